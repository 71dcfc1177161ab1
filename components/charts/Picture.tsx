import type { ReactElement } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { type Drawing, type Ink, paintOf } from '@/lib/domain/charts/drawing';
import { FONTS } from '@/lib/platform/fonts';
import { type Palette, usePalette } from '../ui/palette';

const NO_SHRINK = { flexShrink: 0 };

function inksOf(palette: Palette): Record<Ink, string> {
  const { mark, tint, carbs, rapid, basal, divider, edge, accentDeep, ink } = palette;
  return {
    ...mark,
    carbs,
    rapid,
    basal,
    band: tint.inRange,
    grid: divider,
    line: edge,
    median: accentDeep,
    text: ink,
  };
}

/** Hidden from screen readers: its parent must describe it. */
export function Picture({ drawing }: { drawing: Drawing }): ReactElement {
  const { width, height, fontSize, shapes, labels } = drawing;
  const palette = usePalette();
  const inks = inksOf(palette);
  return (
    <Svg aria-hidden width={width} height={height} style={NO_SHRINK}>
      {shapes.map(
        (shape, index) =>
          shape.path !== '' && <Path key={index} d={shape.path} {...paintOf(shape, inks[shape.ink])} />,
      )}
      {labels.map(({ text, x, y, anchor, ink, bold }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          textAnchor={anchor ?? 'middle'}
          fontSize={fontSize}
          fontFamily={bold ? FONTS.bold : FONTS.regular}
          fill={ink ? inks[ink] : palette.muted}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}
