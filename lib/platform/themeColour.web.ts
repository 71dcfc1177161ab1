/** Asks the browser itself: uniwind's own reader loads a colour library that slows the start. */
export function themeColour(variable: string): string {
  return getComputedStyle(document.documentElement).getPropertyValue(variable);
}
