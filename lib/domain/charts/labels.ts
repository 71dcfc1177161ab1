import { textWidth } from '../textWidth';
import type { Label } from './drawing';
import { tenth } from './plot';

/** The least space between two labels on a line, in ems. */
const GAP = 0.35;

export function overlap(a: Label, b: Label, fontSize: number): boolean {
  if (Math.abs(a.y - b.y) >= fontSize) return false;
  const halves = (textWidth(a.text, fontSize) + textWidth(b.text, fontSize)) / 2;
  return Math.abs(a.x - b.x) < halves + GAP * fontSize;
}

/** Moves a label sideways until all of it lies between `left` and `right`. */
export function keptBetween(left: number, right: number, label: Label, fontSize: number): Label {
  const half = textWidth(label.text, fontSize) / 2;
  return { ...label, x: tenth(Math.min(Math.max(label.x, left + half), right - half)) };
}

/** Leaves out each label that would touch an earlier one. */
export function withoutOverlaps(labels: Label[], fontSize: number): Label[] {
  const kept: Label[] = [];
  for (const label of labels) placeLabel(kept, [label], fontSize);
  return kept;
}

/** Adds the first of `places` that touches none of `placed`. Returns whether there was one. */
export function placeLabel(placed: Label[], places: Label[], fontSize: number): boolean {
  const free = places.find((place) => !placed.some((other) => overlap(place, other, fontSize)));
  if (free) placed.push(free);
  return free !== undefined;
}
