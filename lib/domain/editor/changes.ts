import type { EntryValues } from '../entry';
import { dayAndTime, isolate, type Wording } from '../format';
import type { Medication } from '../medication';
import type { Day } from '../time';

/** What an edit changed, one sentence for each field. Both lists are an entry and perhaps its second dose. */
export function describeChanges(
  [before, after]: [EntryValues[], EntryValues[]],
  medications: Medication[],
  today: Day,
  { t, format }: Wording,
): string {
  function fieldsOf(entries: EntryValues[]): Record<string, string | false> {
    const [main] = entries as [EntryValues];
    const doses = entries.flatMap(({ medicationId, insulinUnits }) => {
      const name = medications.find(({ id }) => id === medicationId)?.name ?? '';
      return insulinUnits === null ? [] : `${isolate(name)} ${format.dose(insulinUnits)}`;
    });
    return {
      [t('editor.time.time')]: dayAndTime(format, main, today),
      [t('common.glucose')]: main.glucoseMgdl !== null && format.glucoseWithUnit(main.glucoseMgdl),
      [t('editor.context')]: main.context !== null && format.contextName(main.context),
      [t('common.carbs')]: main.carbsGrams !== null && format.carbsWithUnit(main.carbsGrams),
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
