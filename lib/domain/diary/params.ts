import type { Day, Span } from '../time';

// A deep link can hold anything, so a number too long to be a date is ignored.
function wholeNumber(param: unknown, digits: number): number | null {
  const text = String(param);
  return /^\d+$/.test(text) && text.length <= digits ? Number(text) : null;
}

export function dayParam(param: unknown): Day | null {
  return wholeNumber(param, 5);
}

export function spanParam(params: Record<string, unknown>): Span | null {
  const [firstDay, lastDay] = [dayParam(params.firstDay), dayParam(params.lastDay)];
  if (firstDay !== null && lastDay !== null) return { firstDay, lastDay };
  const [fromMs, toMs] = [wholeNumber(params.fromMs, 13), wholeNumber(params.toMs, 13)];
  return fromMs !== null && toMs !== null ? { fromMs, toMs } : null;
}
