import { keepPreviousData, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { removeMedication, saveMedication } from '../../actions/profile/medications';
import type { Medication } from '../../domain/medication';
import { type KnownInsulin, MedicationNames } from '../../domain/profile/medicationNames';
import { attempt } from '../core/attempt';
import { useDiary } from '../core/contexts';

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
  return useMutation({ networkMode: 'always', mutationFn: (form) => saveMedication(diary, form) });
}

export function useRemoveMedication(): (id: string) => Promise<boolean> {
  const diary = useDiary();
  return (id) => attempt(removeMedication(diary, id), 'notDeleted');
}
