// Text that only looks escaped is escaped too, so that taking one apostrophe off is always right.
export const NEEDS_ESCAPE = /^'*(?:[\t\r]|\s*[=+\-@])/;

/** Takes off the apostrophe that stops a spreadsheet from running a cell as a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPE.test(cell) ? cell.slice(1) : cell;
}
