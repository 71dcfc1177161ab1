import { keepPreviousData, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { removeMedication, saveMedication } from '../../actions/profile/medications';
import { readHandover } from '../../actions/reminders/edit';
import { isolate } from '../../domain/format';
import type { Medication } from '../../domain/medication';
import { type KnownInsulin, MedicationNames } from '../../domain/profile/medicationNames';
import type { Handover } from '../../domain/reminders/insulins';
import { describeHandover } from '../../domain/reminders/wording';
import { attempt } from '../core/attempt';
import { useDiary, useWording } from '../core/contexts';
import { showNotice } from '../core/notices';
import { ask } from '../core/questions';

/** A slow or failed look-up offers nothing, and so never holds up a save. */
export function useInsulinsLike(text: string): KnownInsulin[] {
  const { data = [] } = useQuery({
    queryKey: ['insulinsLike', text],
    queryFn: () => MedicationNames.search(text),
    placeholderData: keepPreviousData,
  });
  return data;
}

type ValidForm = Parameters<typeof saveMedication>[1];

export function useSaveMedication(): UseMutationResult<Medication, Error, ValidForm> {
  const diary = useDiary();
  const wording = useWording();
  function tell(handover: Handover): void {
    const text = describeHandover(handover, wording);
    if (text) showNotice({ text, isLong: true });
  }
  return useMutation({ networkMode: 'always', mutationFn: (form) => saveMedication(diary, form, tell) });
}

/** Asks first, and says what becomes of the insulin's entries and reminders. */
export function useRemoveMedication(): (medication: Medication) => void {
  const diary = useDiary();
  const wording = useWording();
  const { t } = wording;

  async function remove({ id, name }: Medication): Promise<void> {
    const reminders = describeHandover(await diary.db.read((sql) => readHandover(sql, id)), wording);
    const answer = await ask({
      title: t('profile.medications.deleteQuestion', { name: isolate(name) }),
      message: [t('profile.medications.deleteHelp'), reminders].filter(Boolean).join('\n\n'),
      choices: [
        { answer: 'delete', label: t('common.delete'), look: 'danger' },
        { answer: 'cancel', label: t('common.cancel') },
      ],
    });
    if (answer === 'delete') await removeMedication(diary, id);
  }
  return (medication) => void attempt(remove(medication), 'notDeleted');
}
