import type { ReactElement } from 'react';
import { partName } from '@/lib/domain/charts/wording';
import { DAY_PARTS, type DayPart } from '@/lib/domain/dayParts';
import { useWording } from '@/lib/hooks/core/contexts';
import { Segments } from '../ui/Segments';

interface Props {
  part: DayPart | null;
  onChoose(part: DayPart): void;
  /** Adds "All", which stands for no part. */
  onClear?(): void;
}

export function PartPicker({ part, onChoose, onClear }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const parts = DAY_PARTS.map((value) => ({ value, label: partName(wording, value) }));
  return (
    <Segments<DayPart | null>
      size="small"
      label={t('review.partOfDay')}
      options={onClear ? [{ value: null, label: t('review.lows.all') }, ...parts] : parts}
      value={part}
      onChange={(chosen) => (chosen ? onChoose(chosen) : onClear?.())}
    />
  );
}
