import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { READING_SOURCES, type ReadingSource } from '@/lib/domain/charts/sensor';
import { setSource } from '@/lib/hooks/charts/period';
import { Segments } from '../ui/Segments';

/** For a period whose sensor and meter figures are kept apart. `source` is the one on screen. */
export function SourceSwitch({ source }: { source: ReadingSource }): ReactElement {
  const { t } = useTranslation();
  const options = READING_SOURCES.map((value) => ({ value, label: t(`charts.sources.${value}`) }));
  return <Segments label={t('charts.sources.label')} options={options} value={source} onChange={setSource} />;
}
