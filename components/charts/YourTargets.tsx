import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { across, type Scale } from '@/lib/domain/charts/plot';
import type { ContextRow, TargetFigures, TargetRow } from '@/lib/domain/charts/targetFigures';
import { joinWords } from '@/lib/domain/diary/words';
import { showReadings } from '@/lib/hooks/review/navigation';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';

/** A track in percent of its own width. */
const TRACK = { left: 0, top: 0, width: 100, height: 0 };
const TRACK_MARGIN_MGDL = 25;
/** The widths of a meal's name and mean, in ems, so that its counts line up with the other rows'. */
const COLUMN_EMS = { name: 6.1, mean: 2.6 };
/** With less width than this, in ems, a meal's counts take a line of their own. */
const ONE_LINE_EMS = 21;

/** One scale for all contexts, so that they can be compared. */
function trackScale(rows: ContextRow[]): Scale {
  const values = rows.flatMap(({ meanMgdl, target }) =>
    target ? [meanMgdl, target.lowMgdl, target.highMgdl] : meanMgdl,
  );
  return across(TRACK, Math.min(...values) - TRACK_MARGIN_MGDL, Math.max(...values) + TRACK_MARGIN_MGDL);
}

/** A context's mean as a dot, over its target as a band. */
function Track({ row: { target, meanMgdl }, x }: { row: ContextRow; x: Scale }): ReactElement {
  return (
    <View className="h-[16px] justify-center">
      <View className="h-[4px] rounded-full bg-divider" />
      {target && (
        <View
          className="absolute h-[12px] rounded-full border border-in-range-mark bg-in-range-tint"
          style={{ left: `${x(target.lowMgdl)}%`, right: `${100 - x(target.highMgdl)}%` }}
        />
      )}
      <View
        className="absolute -ml-[8px] size-[16px] rounded-full border-2 border-card bg-ink"
        style={{ left: `${x(meanMgdl)}%` }}
      />
    </View>
  );
}

/** Bold where most readings missed, so that the eye finds that row first. */
function Counts({ row, separator }: { row: TargetRow; separator: string }): ReactElement {
  const { counts, before, count, over, under } = row;
  return (
    <View className="max-w-full shrink grow flex-row items-center justify-end gap-0.5">
      <View className="shrink flex-row flex-wrap justify-end gap-x-1.5">
        <Text size="small" bold={(over + under) * 2 > count} className="text-right">
          {counts.join(separator)}
        </Text>
        {before.length > 0 && <Caption className="text-right">{before.join(separator)}</Caption>}
      </View>
      <Caption>›</Caption>
    </View>
  );
}

function spoken({ t, format }: Canvas, row: TargetRow, names: string[]): string {
  const mean = `${t('charts.targets.mean')} ${format.glucoseWithUnit(row.meanMgdl)}`;
  return joinWords([...names, mean, ...row.counts, ...row.before], ', ');
}

function MealRow({
  row,
  context,
  canvas,
}: {
  row: TargetRow;
  context: string;
  canvas: Canvas;
}): ReactElement {
  const { t, width, fontSize } = canvas;
  const isOneLine = width / fontSize >= ONE_LINE_EMS;
  return (
    <Pressable
      role="button"
      aria-label={spoken(canvas, row, [row.name, context])}
      accessibilityHint={t('charts.targets.hint')}
      onPress={() => showReadings(row.context, row.mealtime)}
      className={`min-h-tap flex-row content-center items-center border-t border-divider active:opacity-60 ${isOneLine ? '' : 'flex-wrap py-0.5'}`}
    >
      <Text
        className="shrink-0"
        style={{ width: isOneLine ? COLUMN_EMS.name * fontSize : width - COLUMN_EMS.mean * fontSize * 1.2 }}
      >
        {row.name}
      </Text>
      <Text bold figures className={isOneLine ? 'shrink-0 pr-2' : 'grow text-right'}>
        {row.mean}
      </Text>
      <Counts row={row} separator={isOneLine ? '\n' : ', '} />
    </Pressable>
  );
}

function ContextGroup({ row, x, canvas }: { row: ContextRow; x: Scale; canvas: Canvas }): ReactElement {
  const { t } = canvas;
  return (
    <View>
      <Pressable
        role="button"
        aria-label={spoken(canvas, row, [row.name, row.targetName])}
        accessibilityHint={t('charts.targets.hint')}
        onPress={() => showReadings(row.context)}
        className="min-h-tap active:opacity-60"
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
          <Text bold className="max-w-full">
            {`${row.name} `}
            <Caption>{row.targetName}</Caption>
          </Text>
          <Caption className="ml-auto">
            {`${t('charts.targets.mean')} `}
            <Text bold figures>
              {row.mean}
            </Text>
          </Caption>
        </View>
        <Track row={row} x={x} />
        {row.meals.length === 0 && <Counts row={row} separator=", " />}
      </Pressable>
      {row.meals.map((meal) => (
        <MealRow key={meal.mealtime} row={meal} context={row.name} canvas={canvas} />
      ))}
    </View>
  );
}

/** Each row gives all its values in words, so the card needs no table. */
export function YourTargets({ figures, canvas }: { figures: TargetFigures; canvas: Canvas }): ReactElement {
  const x = trackScale(figures.rows);
  return (
    <Card testID="targets" title={canvas.t('charts.targets.title')} className="pt-1.5 pb-2">
      <View className="-mt-1.5 gap-1">
        {figures.rows.map((row) => (
          <ContextGroup key={row.context} row={row} x={x} canvas={canvas} />
        ))}
        {figures.leftOut && <Caption>{figures.leftOut}</Caption>}
      </View>
    </Card>
  );
}
