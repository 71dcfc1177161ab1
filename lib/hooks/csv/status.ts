import { create } from 'zustand';

export type CsvStatus =
  | { phase: 'idle' | 'picking' }
  | { phase: 'importing' | 'exporting'; percent: number }
  | { phase: 'done'; summary: string; details: string[] }
  | { phase: 'failed'; message: string };

/** One transfer runs at a time, and goes on when its screen is left. */
export const useCsvStatus = create<CsvStatus>(() => ({ phase: 'idle' }));

export function showProgress(phase: 'importing' | 'exporting'): (progress: number) => void {
  let shown = -1;
  function show(progress: number): void {
    const percent = Math.floor(progress * 100);
    if (percent !== shown) useCsvStatus.setState({ phase, percent: (shown = percent) }, true);
  }
  show(0);
  return show;
}

export async function transfer(
  work: () => Promise<CsvStatus>,
  explain: (error: unknown) => string,
): Promise<void> {
  if (['picking', 'importing', 'exporting'].includes(useCsvStatus.getState().phase)) return;
  const failed = (error: unknown): CsvStatus => ({ phase: 'failed', message: explain(error) });
  useCsvStatus.setState(await work().catch(failed), true);
}
