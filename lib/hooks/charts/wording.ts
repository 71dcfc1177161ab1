import { useTranslation } from 'react-i18next';
import type { Wording } from '../../domain/format';
import { useFormat } from '../contexts';

export function useWording(): Wording {
  return { t: useTranslation().t, format: useFormat() };
}
