import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type Chart, type Destination, type Stop, swatchOf } from '@/lib/domain/charts/drawing';
import { type Point, stopTapped, stopText, stopUnder } from '@/lib/domain/charts/touch';
import { Caption } from '../ui/Text';
import { Picture } from './Picture';
import { Readout } from './Readout';

/** How far a finger moves before it is clear whether it reads the chart or scrolls the page. */
const SLOP = 8;

interface Props {
  chart: Chart;
  onOpen?(destination: Destination): void;
}

/** A sideways drag reads the chart, a tap opens what it lands on, and an upright drag still scrolls. */
export function TouchChart({ chart, onOpen }: Props): ReactElement {
  const { stops } = chart;
  const [touched, setTouched] = useState<Stop>();
  // The readout closes when the chart is redrawn, so it never shows another period's values.
  const stop = touched && stops.includes(touched) ? touched : undefined;
  const read = (finger: Point): void => setTouched(stopUnder(stops, finger));

  function tap(finger: Point): void {
    const destination = stopTapped(stops, finger)?.opens;
    if (destination && onOpen) onOpen(destination);
    else read(finger);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(read)
      .onUpdate(read),
    Gesture.Tap().runOnJS(true).maxDistance(SLOP).onStart(tap),
  );

  return (
    <View className="gap-1">
      <View className="z-10 flex-row flex-wrap gap-x-2 gap-y-0.5">
        {chart.key.map(({ text, shape }) => (
          <View key={text} className="max-w-full flex-row items-center gap-0.5">
            <Picture drawing={swatchOf(shape)} />
            <Caption className="shrink">{text}</Caption>
          </View>
        ))}
        {stop && (
          <Readout
            text={stopText(chart, stop)}
            onOpen={onOpen && stop.opens && (() => onOpen(stop.opens!))}
            onClose={() => setTouched(undefined)}
          />
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={chart.summary} collapsable={false}>
          <Picture drawing={chart} />
          {stop && (
            <View
              className="absolute top-0 w-px bg-ink"
              style={{ left: stop.x - 0.5, height: chart.plotBottom }}
            />
          )}
          {stop?.markYs && (
            <View
              className="absolute size-[16px] rounded-full border-2 border-ink"
              style={{ left: stop.x - 8, top: stop.markYs[0]! - 8 }}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
