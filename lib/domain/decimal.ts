const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a text that is one number and nothing else, with a comma or a point as its decimal mark. Anything else is null. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return trimmed.length <= 32 && DECIMAL.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}
