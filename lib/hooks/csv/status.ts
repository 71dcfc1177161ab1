import { create } from 'zustand';

type Work = 'reading' | 'importing' | 'cancelling' | 'undoing' | 'exporting';

export type CsvStatus =
  | { phase: 'idle' | 'picking' }
  | { phase: Work; percent: number }
  | { phase: 'done'; summary: string; details: string[]; hasImported?: boolean }
  | { phase: 'failed'; message: string };

/** One transfer runs at a time, and goes on when its screen is left. */
export const useCsvStatus = create<CsvStatus>(() => ({ phase: 'idle' }));

class Cancelled extends Error {}
export const isCancellation = (error: unknown): boolean => error instanceof Cancelled;

export const canCancel = ({ phase }: CsvStatus): boolean => phase === 'reading' || phase === 'importing';

export function cancelImport(): void {
  if (canCancel(useCsvStatus.getState())) useCsvStatus.setState({ phase: 'cancelling' } as CsvStatus);
}

/** The work fills the bar from `from` to `to`. Once it has been cancelled, its next report of progress throws. */
export function showProgress(phase: Work, from = 0, to = 1): (progress: number) => void {
  let shown = -1;
  function show(progress: number): void {
    if (useCsvStatus.getState().phase === 'cancelling') throw new Cancelled();
    const percent = Math.floor((from + (to - from) * progress) * 100);
    if (percent !== shown) useCsvStatus.setState({ phase, percent: (shown = percent) }, true);
  }
  show(0);
  return show;
}

export async function transfer(
  work: () => Promise<CsvStatus>,
  explain: (error: unknown) => string | CsvStatus,
): Promise<void> {
  const status = useCsvStatus.getState();
  if (status.phase === 'picking' || 'percent' in status) return;
  const outcome = await work().catch(explain);
  useCsvStatus.setState(typeof outcome === 'string' ? { phase: 'failed', message: outcome } : outcome, true);
}
