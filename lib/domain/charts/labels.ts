import type { Label } from './drawing';
import { tenth } from './plot';

/** The least space between two labels on a line, in ems. */
const GAP = 0.35;
/** Chinese, Japanese and Korean letters, which a tag may hold, are square. */
const WIDE_SCRIPTS_START = '\u2e80';

/** A little over the true width: text cannot be measured before it is drawn, and must never overlap. */
export function textWidth(text: string, fontSize: number): number {
  const ems = (letter: string): number =>
    /[\s.,:il]/.test(letter)
      ? 0.3
      : /[MWmwЖШжшщюы]/.test(letter)
        ? 0.92
        : letter >= WIDE_SCRIPTS_START
          ? 1.05
          : 0.66;
  return Math.ceil(Array.from(text).reduce((width, letter) => width + ems(letter), 0) * fontSize);
}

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
  for (const label of labels) {
    if (!kept.some((other) => overlap(label, other, fontSize))) kept.push(label);
  }
  return kept;
}
