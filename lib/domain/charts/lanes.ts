import type { DiaryNote } from '../diaryNote';
import type { Entry } from '../entry';
import type { Medication } from '../medication';
import { amountOf } from '../review/logged';
import { textWidth } from '../textWidth';
import { amountName, AMOUNTS } from './amounts';
import { type Axis, rowHeight } from './axes';
import type { Canvas, Ink, Label } from './drawing';
import { keptBetween, placeLabel } from './labels';
import { type Box, dot, type Scale } from './plot';

/** Numbers that would overlap move to lower rows. If all these rows are taken, the mark is drawn without its number. */
const MAX_ROWS = 3;
const MARK_SIZE = 6;

type Logged = Entry | DiaryNote;

export interface Lane {
  name: string;
  ink: Ink;
  /** A note's mark has no text. */
  marks: { entry: Logged; text: string }[];
}

/** A lane each for carbs, rapid and basal insulin, where any was logged. */
export function amountLanes(entries: Entry[], medications: Medication[], canvas: Canvas): Lane[] {
  const { format } = canvas;
  return AMOUNTS.map((amount): Lane => {
    const marks = entries.flatMap((entry) => {
      const value = amountOf(entry, amount, medications);
      if (value === null) return [];
      return { entry, text: amount === 'carbs' ? format.carbs(value) : format.number(value) };
    });
    return { name: amountName(canvas, amount), ink: amount, marks };
  }).filter(({ marks }) => marks.length > 0);
}

/** Entries' notes and diary notes share a lane. */
export function noteLanes(logged: Logged[], { t }: Canvas): Lane[] {
  const marks = logged.filter(({ note }) => note !== '').map((entry) => ({ entry, text: '' }));
  return marks.length > 0 ? [{ name: t('review.timeline.notes'), ink: 'line', marks }] : [];
}

export interface DrawnLanes extends Axis {
  bottom: number;
  /** Where each entry has marks, by its id. */
  markYs: Map<string, number[]>;
}

/** Draws the lanes beneath the plot. A lane's name is in the gutter if it fits there, and otherwise on a row above it. */
export function drawLanes(lanes: Lane[], box: Box, x: Scale, canvas: Canvas): DrawnLanes {
  const { width, fontSize } = canvas;
  const row = rowHeight(canvas);
  const isNameAbove = lanes.some(({ name }) => textWidth(name, fontSize) > box.left);
  const drawn: DrawnLanes = { shapes: [], labels: [], bottom: box.top + box.height + 4, markYs: new Map() };

  for (const { name, ink, marks } of lanes) {
    const y = drawn.bottom + (isNameAbove ? row + MARK_SIZE : row / 2);
    const numbers: Label[] = [];
    for (const { entry, text } of marks) {
      drawn.markYs.set(entry.id, [...(drawn.markYs.get(entry.id) ?? []), y]);
      if (!text) continue;
      const places = Array.from({ length: MAX_ROWS }, (_, index) => {
        const label = { text, ink, bold: true, x: x(entry.atMs), y: y + row * (index + 1) };
        return keptBetween(isNameAbove ? 0 : box.left - MARK_SIZE, width, label, fontSize);
      });
      placeLabel(numbers, places, fontSize);
    }
    drawn.shapes.push(
      { path: `M${box.left} ${y}h${box.width}`, ink: 'grid', stroke: 1 },
      { path: marks.map(({ entry }) => dot(x(entry.atMs), y)).join(''), ink, stroke: MARK_SIZE },
    );
    const nameY = isNameAbove ? y - MARK_SIZE - 2 : y + fontSize * 0.36;
    drawn.labels.push({ text: name, x: 0, y: nameY, anchor: 'start' }, ...numbers);
    drawn.bottom = Math.max(y + MARK_SIZE, ...numbers.map((label) => label.y + 2));
  }
  return drawn;
}
