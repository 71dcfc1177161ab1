import { useTranslation } from 'react-i18next';
import type { Wording } from '../../domain/charts/wording';
import { useFormat } from '../contexts';

export function useWording(): Wording {
  return { t: useTranslation().t, format: useFormat() };
}
