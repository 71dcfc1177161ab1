import type { DiaryNoteValues } from '../diaryNote';
import type { EntryValues } from '../entry';
import { dayAndTime, isolate, type Wording } from '../format';
import type { Medication } from '../medication';
import type { Day } from '../time';

type Saved = DiaryNoteValues & Partial<EntryValues>;

/** What an edit changed, one sentence for each field. `before` and `after` are a diary note, or an entry and any second dose. */
export function describeChanges(
  [before, after]: [Saved[], Saved[]],
  medications: Medication[],
  today: Day,
  { t, format }: Wording,
): string {
  function fieldsOf(entries: Saved[]): Record<string, string | false> {
    const [main] = entries as [Saved];
    const { glucoseMgdl = null, context = null, carbsGrams = null } = main;
    const doses = entries.flatMap(({ medicationId, insulinUnits = null }) => {
      const name = medications.find(({ id }) => id === medicationId)?.name ?? '';
      return insulinUnits === null ? [] : `${isolate(name)} ${format.dose(insulinUnits)}`;
    });
    return {
      [t('editor.time.time')]: dayAndTime(format, main, today),
      [t('common.glucose')]: glucoseMgdl !== null && format.glucoseWithUnit(glucoseMgdl),
      [t('editor.context')]: context !== null && format.contextName(context),
      [t('common.carbs')]: carbsGrams !== null && format.carbsWithUnit(carbsGrams),
      [t('common.insulin')]: doses.length > 0 && doses.join(' + '),
    };
  }
  const was = fieldsOf(before);
  const none = t('editor.changed.none');
  const lines = Object.entries(fieldsOf(after))
    .filter(([field, value]) => value !== was[field])
    .map(([field, value]) =>
      t('editor.changed.field', { field, now: value || none, was: was[field] || none }),
    );
  if (before[0]?.note !== after[0]?.note) lines.push(t('editor.changed.note'));
  return lines.join('\n') || t('editor.saved');
}
