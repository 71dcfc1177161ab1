import { Uniwind } from 'uniwind';

/** The value that a colour variable of theme.css has in the current theme. */
export function themeColour(variable: string): string {
  return String(Uniwind.getCSSVariable(variable));
}
