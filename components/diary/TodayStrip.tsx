import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Summary } from '@/lib/domain/diary/summary';
import { rangeShares, valueStatistics } from '@/lib/domain/statistics';
import { useLastDoses, useLastLines } from '@/lib/hooks/diary/lastLogged';
import { Card } from '../ui/Card';
import { type Figure, Figures } from '../ui/Figures';
import { LastDoses } from '../ui/LastDoses';
import { Text } from '../ui/Text';
import { type RowTools, useRowTools } from './RowsArea';

/** Nothing logged is a gap, not a zero. */
const GAP = '—';

type Props = Pick<Summary, 'today' | 'amounts'>;

/** Two groups: the glucose figures, and the amounts. */
function figuresOf({ today, amounts }: Props, { t, format }: RowTools): Figure[][] {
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
      figure(
        t('charts.inLimits', { limits: format.inRangeLimits }),
        statistics && rangeShares(statistics).inRange,
        format.share,
        (share) => t('diary.today.shareOfReadings', { share: format.share(share) }),
      ),
    ],
    amounts.map((amount) =>
      amount === 'carbs'
        ? figure(t('common.carbs'), today.carbsGrams, format.carbsWithUnit)
        : {
            ...figure(t(`common.kind.${amount}`), today[`${amount}Units`], format.number, format.dose),
            label: t(`diary.today.${amount}Short`),
          },
    ),
  ];
}

/** At large text or on a narrow screen the tiles would wrap, so each group is a line of text. */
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

export function TodayStrip(props: Props): ReactElement | null {
  const tools = useRowTools();
  const lines = useLastLines();
  const hasLastLogged = [useLastDoses(), lines].some(({ isError, data }) => isError || data?.length);
  const groups = figuresOf(props, tools);
  const [glucose = [], amounts = []] = groups.map((figures) => figures.filter(({ value }) => value !== GAP));
  const hasFigures = !tools.isTight || glucose.length + amounts.length > 0;
  if (!hasFigures && !hasLastLogged) return null;
  return (
    <Card flush testID="today" className="px-0.5 py-2">
      {tools.isTight ? <FigureLines groups={[glucose, amounts]} /> : <Figures figures={groups.flat()} />}
      {hasLastLogged && (
        <View className={hasFigures ? 'mx-2.5 mt-1 border-t border-divider pt-1' : 'mx-2.5'}>
          <LastDoses lines={lines} isRoomy={!tools.isTight} />
        </View>
      )}
    </Card>
  );
}
