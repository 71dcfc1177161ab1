import { useUniwind } from 'uniwind';
import type { GlucoseRange } from '@/lib/domain/glucose';
import { themeColour } from '@/lib/platform/themeColour';

const RANGE_TOKENS = {
  veryLow: 'very-low',
  low: 'low',
  inRange: 'in-range',
  high: 'high',
  veryHigh: 'very-high',
} as const;

const TOKENS = {
  page: 'page',
  card: 'card',
  well: 'well',
  ink: 'ink',
  muted: 'muted',
  divider: 'divider',
  edge: 'edge',
  accent: 'accent',
  onAccent: 'on-accent',
  accentDeep: 'accent-deep',
  carbs: 'carbs',
  rapid: 'rapid',
  basal: 'basal',
  ...RANGE_TOKENS,
} as const;

/** The colours of theme.css, for SVG and native controls, which take no class names. */
export interface Palette extends Record<keyof typeof TOKENS, string> {
  mark: Record<GlucoseRange, string>;
  tint: Record<GlucoseRange, string>;
}

function colours<Name extends string>(tokens: Record<Name, string>, suffix = ''): Record<Name, string> {
  const pairs = Object.entries(tokens).map(([name, token]) => [
    name,
    themeColour(`--color-${token}${suffix}`),
  ]);
  return Object.fromEntries(pairs);
}

// Reading a variable makes a browser work out its styles, so each theme is read once.
const palettes = new Map<string, Palette>();

function paletteOf(theme: string): Palette {
  const palette = palettes.get(theme) ?? {
    ...colours(TOKENS),
    mark: colours(RANGE_TOKENS, '-mark'),
    tint: colours(RANGE_TOKENS, '-tint'),
  };
  palettes.set(theme, palette);
  return palette;
}

export function usePalette(): Palette {
  return paletteOf(useUniwind().theme);
}
