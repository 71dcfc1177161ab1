import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Summary } from '@/lib/domain/diary/latest';
import { INSULIN_KINDS } from '@/lib/domain/medication';
import { rangeShares, valueStatistics } from '@/lib/domain/statistics';
import { useLastDoses } from '@/lib/hooks/diary/lastDoses';
import { Card } from '../ui/Card';
import { type Figure, Figures } from '../ui/Figures';
import { LastDoses } from '../ui/LastDoses';
import { Text } from '../ui/Text';
import { type RowTools, useRowTools } from './RowsArea';

/** Nothing logged is a gap, not a zero. */
const GAP = '—';

/** Those of glucose, and then the amounts. */
function figuresOf(today: Summary['today'], { t, format }: RowTools): Figure[][] {
  function figure<Value>(
    label: string,
    value: Value | null,
    show: (value: Value) => string,
    say = show,
  ): Figure {
    const spoken = t('diary.today.spoken', {
      label,
      value: value === null ? t('diary.today.none') : say(value),
    });
    return { label, value: value === null ? GAP : show(value), spoken };
  }

  const statistics = valueStatistics(today.mgdl, format.glucoseUnit);
  return [
    [
      figure(
        t('diary.today.average'),
        statistics && statistics.meanMgdl,
        format.glucose,
        format.glucoseWithUnit,
      ),
      figure(t('diary.today.inRange'), statistics && rangeShares(statistics).inRange, format.share, (share) =>
        t('diary.today.shareOfReadings', { share: format.share(share) }),
      ),
    ],
    [
      figure(t('common.carbs'), today.carbsGrams, format.carbsWithUnit),
      ...INSULIN_KINDS.map((kind) => ({
        ...figure(t(`common.kind.${kind}`), today[`${kind}Units`], format.number, format.dose),
        label: t(`diary.today.${kind}Short`),
      })),
    ],
  ];
}

/** In place of the tiles at large text: a line for each figure's label and value, and none for a gap. */
function FigureLines({ groups }: { groups: Figure[][] }): ReactElement[] {
  return groups.map((figures, index) => (
    <View key={index} className="flex-row flex-wrap gap-x-2 px-2.5">
      {figures.map(({ label, value, spoken }) => (
        <Text key={label} size="small" tone="muted" aria-label={spoken} role="group">
          {label}{' '}
          <Text size="small" bold figures>
            {value}
          </Text>
        </Text>
      ))}
    </View>
  ));
}

export function TodayStrip({ today }: Pick<Summary, 'today'>): ReactElement | null {
  const tools = useRowTools();
  const doses = useLastDoses();
  const hasDoses = doses.isError || Boolean(doses.data?.length);
  const groups = figuresOf(today, tools);
  const [glucose = [], amounts = []] = groups.map((figures) => figures.filter(({ value }) => value !== GAP));
  const hasFigures = !tools.isLargeText || glucose.length + amounts.length > 0;
  if (!hasFigures && !hasDoses) return null;
  return (
    <Card flush testID="today" className="px-0.5 py-2">
      {tools.isLargeText ? <FigureLines groups={[glucose, amounts]} /> : <Figures figures={groups.flat()} />}
      {hasDoses && (
        <View className={hasFigures ? 'mx-2.5 mt-1 border-t border-divider pt-1' : 'mx-2.5'}>
          <LastDoses />
        </View>
      )}
    </Card>
  );
}
