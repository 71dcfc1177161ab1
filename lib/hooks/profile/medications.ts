import { keepPreviousData, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { removeMedication, saveMedication } from '../../actions/profile/medications';
import { isolate } from '../../domain/format';
import type { Medication } from '../../domain/medication';
import { type KnownInsulin, MedicationNames } from '../../domain/profile/medicationNames';
import { basalInsulins, type ReminderChoice, remindersFor } from '../../domain/reminders/insulins';
import { allReminders } from '../../storage/reminders';
import { attempt } from '../core/attempt';
import { useDiary, useMedications, useWording } from '../core/contexts';
import { ask, confirm } from '../core/questions';

/** A slow or failed look-up offers nothing, and so never delays a save. */
export function useInsulinsLike(text: string): KnownInsulin[] {
  const { data = [] } = useQuery({
    queryKey: ['insulinsLike', text],
    queryFn: () => MedicationNames.search(text),
    placeholderData: keepPreviousData,
  });
  return data;
}

/** Asks what becomes of an insulin's reminders. Resolves to undefined if it has none, and to null on Cancel. */
type AskAboutReminders = (
  id: string,
  title: string,
  help?: string,
) => Promise<ReminderChoice | null | undefined>;

function useAskAboutReminders(): AskAboutReminders {
  const { db } = useDiary();
  const { t, format } = useWording();
  const medications = useMedications();

  return async (id, title, help) => {
    const reminders = remindersFor(id, await db.read(allReminders));
    if (reminders.length === 0) return undefined;
    const say = (key: 'question' | 'delete' | 'move' | 'keep', values = {}): string =>
      t(`reminders.release.${reminders.length === 1 ? 'single' : 'several'}.${key}`, values);
    const times = reminders.map(({ minuteOfDay }) => format.timeOfDay(minuteOfDay)).join(', ');
    const others = basalInsulins(medications).filter((other) => other.id !== id);
    const moves = others.map((other) => ({
      answer: other.id,
      label: say('move', { name: isolate(other.name) }),
    }));
    const answer = await ask({
      title,
      message: [help, say('question', { times })].filter(Boolean).join('\n\n'),
      choices: [
        { answer: 'delete', label: say('delete'), look: 'danger' },
        ...(moves.length > 0 ? moves : [{ answer: 'keep', label: say('keep') }]),
        { answer: 'cancel', label: t('common.cancel') },
      ],
    });
    if (answer === null || answer === 'cancel') return null;
    return answer === 'delete' ? answer : { moveTo: answer === 'keep' ? null : answer };
  };
}

type ValidForm = Parameters<typeof saveMedication>[1];

/** The result is null if the user cancels at the question about reminders. */
export function useSaveMedication(): UseMutationResult<Medication | null, Error, ValidForm> {
  const diary = useDiary();
  const { t } = useWording();
  const askAboutReminders = useAskAboutReminders();

  async function save(form: ValidForm): Promise<Medication | null> {
    const title = t('profile.medications.rapidQuestion', { name: isolate(form.name) });
    const choice = form.id && form.kind !== 'basal' ? await askAboutReminders(form.id, title) : undefined;
    return choice === null ? null : saveMedication(diary, form, choice);
  }
  return useMutation({ networkMode: 'always', mutationFn: save });
}

/** Asks first, and says what becomes of the insulin's entries. */
export function useRemoveMedication(): (medication: Medication) => void {
  const diary = useDiary();
  const { t } = useWording();
  const askAboutReminders = useAskAboutReminders();

  async function remove({ id, name }: Medication): Promise<void> {
    const title = t('profile.medications.deleteQuestion', { name: isolate(name) });
    const message = t('profile.medications.deleteHelp');
    const choice = await askAboutReminders(id, title, message);
    if (choice) return removeMedication(diary, id, choice);
    if (choice === null) return;
    if (await confirm({ title, message, action: t('common.delete'), look: 'danger' }))
      await removeMedication(diary, id);
  }
  return (medication) => void attempt(remove(medication), 'notDeleted');
}
