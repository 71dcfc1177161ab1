import { range } from 'd3-array';
import { type KeyboardEvent, type ReactElement, useId } from 'react';
import { Platform, View } from 'react-native';
import Svg, { LinearGradient, Path, Rect, Stop, Text as Label } from 'react-native-svg';
import { validGlucose } from '@/lib/domain/editor/draft';
import type { Formatter, Wording } from '@/lib/domain/format';
import { glucoseOfSteps, glucoseSteps, toMgdl, VALID_MGDL } from '@/lib/domain/glucose';
import { useSummary } from '@/lib/hooks/diary/summary';
import { editDraft, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { FONTS } from '@/lib/platform/fonts';
import { haptics } from '@/lib/platform/haptics';
import { useTextScale } from '@/lib/platform/textScale';
import { usePalette } from '../ui/palette';
import { TYPE_SCALE } from '../ui/typeScale';
import { RulerMotion, STEP_WIDTH } from './RulerMotion';

const RESTING_MGDL = 120;
/** Steps drawn on each side of the needle: more than the widest editor shows. */
const SIDE = 40;
const STEP_BY: Record<string, number> = { increment: 1, Right: 1, Up: 1, decrement: -1, Left: -1, Down: -1 };

/** Draws only the steps around `middle`, since the whole scale would be 5,000 points long. */
function Scale({
  middle,
  first,
  last,
  format,
}: Record<'middle' | 'first' | 'last', number> & { format: Formatter }): ReactElement {
  const { edge, muted, mark } = usePalette();
  const fontSize = TYPE_SCALE.small.fontSize * Math.min(useTextScale(), 1.3);
  const shown = (step: number): number => glucoseOfSteps(step, format.glucoseUnit);
  const x = (step: number): number => (step - middle + SIDE) * STEP_WIDTH;
  const bands: Record<string, string> = {};
  const steps = range(Math.max(middle - SIDE, first), Math.min(middle + SIDE, last) + 1);
  for (const step of steps) {
    const colour = mark[format.range(toMgdl(shown(step), format.glucoseUnit))];
    bands[colour] = `${bands[colour] ?? `M${x(step - 0.5)} 2`}h${STEP_WIDTH}`;
  }
  const ticks = steps.map((step) => `M${x(step)} 4v${step % 10 === 0 ? 18 : step % 5 === 0 ? 13 : 8}`);
  return (
    <Svg width={2 * SIDE * STEP_WIDTH} height={48} style={{ marginLeft: (middle - SIDE) * STEP_WIDTH }}>
      <Path d={ticks.join('')} stroke={edge} strokeWidth={1.5} />
      {Object.entries(bands).map(([colour, path]) => (
        <Path key={colour} d={path} stroke={colour} strokeWidth={4} />
      ))}
      {steps
        .filter((step) => step % 10 === 0)
        .map((step, index) => (
          <Label
            key={index}
            x={x(step)}
            y={24 + fontSize}
            textAnchor="middle"
            fill={muted}
            fontFamily={FONTS.regular}
            fontSize={fontSize}
          >
            {format.number(shown(step))}
          </Label>
        ))}
    </Svg>
  );
}

/** A label cut at the ruler's end would read as another number: 120 as 20. */
function FadedEnds(): ReactElement {
  const id = useId();
  const { card } = usePalette();
  return (
    <Svg width="100%" height="100%">
      <LinearGradient id={id}>
        {[0.03, 0.13, 0.87, 0.97].map((offset, index) => (
          <Stop key={offset} offset={offset} stopColor={card} stopOpacity={index % 3 === 0 ? 1 : 0} />
        ))}
      </LinearGradient>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** Starts at the last reading, and sets no value until it is moved. */
export function Ruler({ t, format }: Wording): ReactElement {
  const mgdl = useDraft(validGlucose);
  const context = useEditor(({ draft, suggestion }) =>
    mgdl === null ? null : (draft.pickedContext ?? suggestion),
  );
  const unit = format.glucoseUnit;
  const lastMgdl = useSummary().data?.latest[0]?.glucoseMgdl;
  const step = glucoseSteps(mgdl ?? lastMgdl ?? RESTING_MGDL, unit);
  const [first, last] = [glucoseSteps(VALID_MGDL.min, unit), glucoseSteps(VALID_MGDL.max, unit)];

  function choose(chosen: number): void {
    const exact = toMgdl(glucoseOfSteps(Math.min(Math.max(chosen, first), last), unit), unit);
    haptics.tick();
    editDraft('glucose', () => ({ glucose: { text: format.glucose(exact), exact } }));
  }

  function stepBy(command: string): void {
    const by = STEP_BY[command.replace('Arrow', '')];
    if (by) choose(step + by);
  }

  const spoken = mgdl !== null && `${format.glucoseWithUnit(mgdl)}, ${format.spokenStatus(mgdl, context)}`;

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('editor.ruler.name')}
      aria-valuemin={first}
      aria-valuemax={last}
      aria-valuenow={step}
      aria-valuetext={spoken || t('editor.ruler.unset')}
      accessibilityActions={[
        { name: 'increment', label: t('editor.ruler.higher') },
        { name: 'decrement', label: t('editor.ruler.lower') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => stepBy(nativeEvent.actionName)}
      {...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown: ({ key }: KeyboardEvent) => stepBy(key) })}
      className="h-ruler overflow-hidden"
    >
      <RulerMotion step={step} first={first} last={last} onStep={choose} cover={<FadedEnds />}>
        <Scale middle={Math.round(step / 10) * 10} first={first} last={last} format={format} />
      </RulerMotion>
      <View
        className={`pointer-events-none h-4 w-[4px] self-center rounded-full ${mgdl === null ? 'bg-edge opacity-60' : 'bg-ink'}`}
      />
    </View>
  );
}
