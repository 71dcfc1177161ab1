import { type KeyboardEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Formatter } from '@/lib/domain/format';
import { glucoseOfSteps, glucoseSteps, toMgdl, VALID_MGDL } from '@/lib/domain/glucose';
import { editDraft } from '@/lib/hooks/editor/store';
import { haptics } from '@/lib/platform/haptics';
import { useRulerMotion } from './rulerMotion';
import { RulerScale } from './RulerScale';

const RESTING_MGDL = 120;
const STEP_BY: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface Props {
  /** The field's value, where that is a valid one. */
  mgdl: number | null;
  lastMgdl: number | null;
  format: Formatter;
}

/** Rests at the last reading, and holds no value until it is moved. */
export function Ruler({ mgdl, lastMgdl, format }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = format.glucoseUnit;
  const step = glucoseSteps(mgdl ?? lastMgdl ?? RESTING_MGDL, unit);
  const [first, last] = [glucoseSteps(VALID_MGDL.min, unit), glucoseSteps(VALID_MGDL.max, unit)];

  function choose(chosen: number): void {
    const exact = toMgdl(glucoseOfSteps(Math.min(Math.max(chosen, first), last), unit), unit);
    haptics.tick();
    editDraft('glucose', () => ({ glucose: { text: format.glucose(exact), exact } }));
  }

  function stepBy(command: string): void {
    const by = STEP_BY[command];
    if (by) choose(step + by);
  }

  const { position, drag } = useRulerMotion({ step, first, last, onStep: choose });
  const spoken =
    mgdl === null
      ? t('editor.ruler.unset')
      : `${format.glucoseWithUnit(mgdl)}, ${format.rangeName(format.range(mgdl))}`;

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('editor.ruler.name')}
      aria-valuemin={first}
      aria-valuemax={last}
      aria-valuenow={step}
      aria-valuetext={spoken}
      accessibilityActions={[
        { name: 'increment', label: t('editor.ruler.higher') },
        { name: 'decrement', label: t('editor.ruler.lower') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => stepBy(nativeEvent.actionName)}
      {...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown: ({ key }: KeyboardEvent) => stepBy(key) })}
      className="h-ruler overflow-hidden"
    >
      {/* Inside, so that a new value does not set the gesture up again. */}
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View collapsable={false} className="absolute inset-0">
          <RulerScale position={position} nearestTen={Math.round(step / 10) * 10} format={format} />
        </View>
      </GestureDetector>
      <View
        className={`pointer-events-none relative h-4 w-[4px] self-center rounded-full ${mgdl === null ? 'bg-edge opacity-60' : 'bg-ink'}`}
      />
    </View>
  );
}
