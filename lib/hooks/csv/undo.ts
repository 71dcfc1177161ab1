import { undoImport } from '../../actions/csv/undoImport';
import { allImports, type ImportRecord } from '../../storage/imports';
import { useDiary, useWording } from '../core/contexts';
import { useLiveQuery } from '../core/live';
import { ask } from '../core/questions';
import { type CsvStatus, showProgress, transfer, useCsvStatus } from './status';

export function useLastImport(): ImportRecord | undefined {
  return useLiveQuery({ key: ['imports'], topics: ['imports'], read: allImports }).data?.[0];
}

/** Never rejects: progress and the outcome go to `useCsvStatus`. */
export function useUndoImport(): () => Promise<void> {
  const { t, format } = useWording();
  const diary = useDiary();

  async function undo(): Promise<CsvStatus> {
    const kept = await undoImport(diary, showProgress('undoing'));
    const details = kept > 0 ? [t('csv.undo.kept', { number: format.count(kept) })] : [];
    return { phase: 'done', summary: t('csv.undo.done'), details };
  }

  return async () => {
    // Under its own report it is plain what would go. Weeks later the file may be gone too.
    const status = useCsvStatus.getState();
    if (status.phase !== 'done' || !status.hasImported) {
      const answer = await ask({
        title: t('csv.undo.question'),
        message: t('csv.undo.message'),
        choices: [
          { answer: 'undo', label: t('csv.undo.confirm'), look: 'danger' },
          { answer: 'keep', label: t('csv.undo.keep') },
        ],
      });
      if (answer !== 'undo') return;
    }
    await transfer(undo, (error) => t('csv.undo.failed', { cause: format.failure(error) }));
  };
}
