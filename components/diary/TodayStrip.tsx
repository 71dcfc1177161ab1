import type { ReactElement } from 'react';
import { View } from 'react-native';
import { INSULIN_KINDS } from '@/lib/domain/medication';
import { glucoseStatistics, rangeShares } from '@/lib/domain/statistics';
import type { Summary } from '@/lib/hooks/diary/summary';
import { useLastDoses } from '@/lib/hooks/diary/lastDoses';
import { Card } from '../ui/Card';
import { type Figure, Figures } from '../ui/Figures';
import { LastDoses } from '../ui/LastDoses';
import { type RowTools, useRowTools } from './RowsArea';

function figuresOf({ series, totals }: Summary['today'], { t, format }: RowTools): Figure[] {
  /** Nothing logged is a gap, not a zero. */
  function figure<Value>(
    label: string,
    value: Value | null | undefined,
    show: (value: Value) => string,
    say = show,
  ): Figure {
    const isGap = value === null || value === undefined;
    const spoken = t('diary.today.spoken', { label, value: isGap ? t('diary.today.none') : say(value) });
    return { label, value: isGap ? '—' : show(value), spoken };
  }

  const statistics = glucoseStatistics(series, format.glucoseUnit);
  return [
    figure(t('diary.today.average'), statistics?.meanMgdl, format.glucose, format.glucoseWithUnit),
    figure(t('diary.today.inRange'), statistics && rangeShares(statistics).inRange, format.share, (share) =>
      t('diary.today.shareOfReadings', { share: format.share(share) }),
    ),
    figure(t('common.carbs'), totals?.carbsGrams, format.carbsWithUnit),
    ...INSULIN_KINDS.map((kind) => ({
      ...figure(t(`common.kind.${kind}`), totals?.[`${kind}Units`], format.number, format.dose),
      label: t(`diary.today.${kind}Short`),
    })),
  ];
}

export function TodayStrip({ today }: Pick<Summary, 'today'>): ReactElement {
  const tools = useRowTools();
  const hasDoses = Boolean(useLastDoses().data?.length);
  return (
    <Card flush testID="today" className="px-0.5 py-2">
      <Figures figures={figuresOf(today, tools)} />
      <View className={hasDoses ? 'mx-2.5 mt-1 border-t border-divider pt-1' : 'mx-2.5'}>
        <LastDoses />
      </View>
    </Card>
  );
}
