const GAP = 6;
/** The first that the screen is tall enough for. The last is for a phone on its side. */
const SHAPES = [
  { leastScreen: 800, keyHeight: 52, rows: ['123', '456', '789', '.0<'] },
  { leastScreen: 480, keyHeight: 44, rows: ['123', '456', '789', '.0<'] },
  { leastScreen: -Infinity, keyHeight: 44, rows: ['12345<', '67890.'] },
];

export interface KeypadShape {
  height: number;
  keyHeight: number;
  /** A point stands for the decimal key, and < for Backspace. */
  rows: string[];
}

export function keypadShape(screenHeight: number): KeypadShape {
  const { keyHeight, rows } = SHAPES.find(({ leastScreen }) => screenHeight >= leastScreen)!;
  return { height: rows.length * (keyHeight + GAP) - GAP, keyHeight, rows };
}
