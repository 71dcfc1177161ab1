import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { traceOf } from '@/lib/domain/charts/trace';
import type { ReadingSeries } from '@/lib/domain/readings';
import type { InstantSpan } from '@/lib/domain/time';
import { useFormat } from '@/lib/hooks/core/contexts';
import { usePalette } from '../ui/palette';

/** The page's margins plus a card's padding, on both sides. */
export const CARD_INSETS = 60;

interface Props {
  series: ReadingSeries;
  span: InstantSpan;
  width: number;
  height: number;
  /** Draws an upright line at this instant. */
  markedMs?: number;
}

/** Readings over the in-range band, with no axes. It is hidden from screen readers, so the caller must describe it. */
export function SmallTrace({ series, span, width, height, markedMs }: Props): ReactElement {
  const palette = usePalette();
  const unit = useFormat().glucoseUnit;
  const dotSize = Math.min(height / 6, 9);
  const box = { left: dotSize / 2, top: dotSize / 2, width: width - dotSize, height: height - dotSize };
  const { x, band, line, marks, isDense } = traceOf(series, { span, box, unit });
  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect y={band.top} width={width} height={band.height} rx={4} fill={palette.tint.inRange} />
      {markedMs !== undefined && (
        <Path
          d={`M${x(markedMs)} 0v${height}`}
          stroke={palette.carbs}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
      )}
      <Path d={line} fill="none" stroke={palette.edge} strokeWidth={1.2} strokeLinejoin="round" />
      {marks.map(({ range, path }) => (
        <Path
          key={range}
          d={path}
          stroke={palette.mark[range]}
          strokeWidth={isDense ? dotSize * 0.4 : dotSize}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
