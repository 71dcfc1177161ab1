import type { Wording } from '../format';
import type { GlucoseRange } from '../glucose';
import type { InsulinKind } from '../medication';
import type { Day } from '../time';

/** A colour's role. The screen and the report each map roles to their own colours. */
export type Ink = GlucoseRange | InsulinKind | 'carbs' | 'band' | 'grid' | 'line' | 'median' | 'text';

export interface Shape {
  path: string;
  ink: Ink;
  /** The width of its stroke. A shape without one is filled. */
  stroke?: number;
  /** The lengths of a dash and of the space after it. */
  dashes?: [number, number];
  opacity?: number;
}

export interface Label {
  text: string;
  x: number;
  /** Of its baseline. */
  y: number;
  /** Without one it is centred on `x`. */
  anchor?: 'start' | 'end';
  ink?: Ink;
  bold?: boolean;
}

export interface Drawing {
  width: number;
  height: number;
  fontSize: number;
  /** Back to front. */
  shapes: Shape[];
  labels: Label[];
}

/** The size and the wording that a chart is given. */
export interface Canvas extends Wording {
  width: number;
  plotHeight: number;
  fontSize: number;
}

export type Destination = { day: Day } | { hour: number } | { entryId: string } | { noteId: string };

/** A point of a chart that can be touched, and its row in the chart's table. Its texts are made on demand. */
export interface Stop {
  x: number;
  cells(): string[];
  /** Replaces the line that is otherwise made from its cells. */
  text?(): string;
  opens?: Destination;
  /** Where its marks are. Without them, a touch at any height reaches it. */
  markYs?: number[];
  /** Preferred to nearby stops, which would otherwise make it too hard to hit. */
  isMagnet?: boolean;
}

export interface KeyItem {
  text: string;
  shape: Shape;
}

export interface Chart extends Drawing {
  title: string;
  /** What a screen reader says in place of the picture. */
  summary: string;
  key: KeyItem[];
  /** Where the line under the finger ends, so that it does not cross the axis labels. */
  plotBottom: number;
  columns: string[];
  stops: Stop[];
}

export function rectangle(left: number, top: number, width: number, height: number): string {
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

export function swatchOf(shape: Shape): Drawing {
  return { width: 16, height: 12, fontSize: 0, shapes: [shape], labels: [] };
}

/** Paths that fit a swatch. */
export const SWATCH_PATHS = {
  block: rectangle(1, 0, 14, 12),
  line: 'M2 6h12',
  bar: 'M8 12V0',
  dot: 'M8 6h.01',
} as const;

/** The SVG attributes that paint a shape. */
export function paintOf(
  { stroke, dashes, opacity }: Shape,
  colour: string,
): Record<string, string | number | undefined> {
  if (stroke === undefined) return { fill: colour, fillOpacity: opacity };
  return {
    fill: 'none',
    stroke: colour,
    strokeWidth: stroke,
    strokeOpacity: opacity,
    strokeDasharray: dashes?.join(),
    strokeLinecap: dashes ? 'butt' : 'round',
    strokeLinejoin: 'round',
  };
}
