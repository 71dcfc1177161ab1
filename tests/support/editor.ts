import { blankDraft, draftOf } from '@/lib/domain/editor/draft';
import { resolveDraft } from '@/lib/domain/editor/resolve';
import { BASAL, NOW, RAPID, valuesAt } from './diary';
import { testFormat } from './format';

const { atMs, offsetMin } = valuesAt(NOW);
const formats = new Map();

export function formatIn(units = {}) {
  const key = JSON.stringify(units);
  if (!formats.has(key)) formats.set(key, testFormat(units).format);
  return formats.get(key);
}

/** A draft with texts typed into its amount fields. */
export function typedDraft({ units, original = null, medication, secondMedication, ...fields } = {}) {
  const draft = original ? draftOf(original, [], formatIn(units)) : blankDraft(formatIn(units));
  for (const [name, value] of Object.entries(fields)) {
    draft[name] =
      name in draft.medicationIds || name === 'glucose' || name === 'carbs'
        ? { text: value, exact: null }
        : value;
  }
  if (medication) draft.medicationIds.insulin = medication;
  if (secondMedication) draft.medicationIds.secondInsulin = secondMedication;
  return draft;
}

export function resolved(draft, suggestion = 'beforeMeal') {
  return resolveDraft(draft, { now: { atMs, offsetMin }, suggestion, medications: [RAPID, BASAL] });
}
