import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { createFormatter, type Formatter, type Units } from '../../domain/format';
import { useFormat } from '../core/contexts';
import { useDraft } from './session';

export function useFormatIn(): (units: Units) => Formatter {
  const { t } = useTranslation();
  const format = useFormat();
  return (units) => createFormatter(t, format, units);
}

/** The formatter for the units that the draft was typed in. */
export function useDraftFormat(): Formatter {
  const formatIn = useFormatIn();
  const units = useDraft(useShallow((draft) => draft.units));
  return formatIn(units);
}
