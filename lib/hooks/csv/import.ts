import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { type Preview, previewImport } from '../../actions/csv/compareFile';
import { importCsv } from '../../actions/csv/importCsv';
import {
  type Answers,
  markedColumns,
  type OpenedFile,
  openFile,
  openQuestion,
  type ReadFile,
  readFile,
} from '../../actions/csv/readFile';
import { undoImport } from '../../actions/csv/undoImport';
import { canChooseOrder } from '../../domain/csv/dateOrder';
import type { InsulinChoice } from '../../domain/csv/insulins';
import { problemOf } from '../../domain/csv/proposal';
import { describeImport } from '../../domain/csv/report';
import type { ByteSource } from '../../domain/csv/table';
import { allImports, type ImportRecord } from '../../storage/imports';
import { useDiary, useWording } from '../core/contexts';
import { useLiveQuery } from '../core/live';
import { ask } from '../core/questions';
import { cancelJob, type Outcome, runJob, showProgress, useLongJob } from '../longJobs';

export { markedColumns, type OpenedFile, openQuestion, type Preview, type ReadFile };

/** Reading's share of the progress bar, before storing and before a preview. */
const READING = { import: 0.25, preview: 0.7 };

type Step = { name: 'columns'; opened: OpenedFile } | { name: 'preview'; read: ReadFile; preview: Preview };

/** Whether the import screen is open, and what it asks. With no step it shows the job's progress or outcome. */
export const useImportScreen = create<{ isOpen: boolean; step: Step | null }>(() => ({
  isOpen: false,
  step: null,
}));

const showStep = (step: Step | null): void => useImportScreen.setState({ step });

function openScreen(): void {
  if (!useImportScreen.getState().isOpen) router.push('/import');
  useImportScreen.setState({ isOpen: true });
}

/** Leaving the import screen drops the file, unless it is already being stored. */
export function useWhileImportScreenShows(): void {
  useEffect(() => {
    useImportScreen.setState({ isOpen: true });
    return () => {
      if (useLongJob.getState().job === 'read') cancelJob();
      useImportScreen.setState({ isOpen: false, step: null });
    };
  }, []);
}

export function withAnswers<File extends OpenedFile>(file: File, changes: Partial<Answers>): File {
  return { ...file, answers: { ...file.answers, ...changes } };
}

export const showColumns = (opened: OpenedFile): void => showStep({ name: 'columns', opened });

export function useLastImport(): ImportRecord | undefined {
  return useLiveQuery({ key: ['imports'], topics: ['imports'], read: allImports }).data?.[0];
}

interface ImportActions {
  /** For use inside `runJob`. The others start their own job. */
  importFile(
    file: ByteSource,
    options: { showsScreen: boolean; asksFirst: boolean },
  ): Promise<Outcome | void>;
  preview(opened: OpenedFile): void;
  setInsulin(label: string, choice: InsulinChoice): void;
  confirm(read: ReadFile): void;
  undo(asksFirst: boolean): void;
}

export function useImportCsv(): ImportActions {
  const { t, format } = useWording();
  const diary = useDiary();
  const newNames = { rapid: t('csv.newInsulin.rapid'), basal: t('csv.newInsulin.basal') };

  async function store(read: ReadFile, from = 0): Promise<Outcome> {
    showStep(null);
    const report = await importCsv(diary, read, showProgress('import', from));
    return { ...describeImport(t, format, report), hasImported: report.imported > 0 };
  }

  async function showPreview(opened: OpenedFile, known?: ReadFile): Promise<void> {
    showStep(null);
    const read = known ?? (await readFile(diary, opened, newNames, showProgress('read', 0, READING.preview)));
    const preview = await previewImport(diary, read, showProgress('read', READING.preview));
    showStep({ name: 'preview', read, preview });
  }

  async function confirmUndo(): Promise<boolean> {
    const answer = await ask({
      title: t('csv.undo.question'),
      message: t('csv.undo.message'),
      choices: [
        { answer: 'undo', label: t('csv.undo.confirm'), look: 'danger' },
        { answer: 'keep', label: t('csv.undo.keep') },
      ],
    });
    return answer === 'undo';
  }

  return {
    async importFile(file, { showsScreen, asksFirst }) {
      showProgress('read');
      if (showsScreen) openScreen();
      const opened = await openFile(diary, file);
      let read: ReadFile | undefined;
      if (opened.table.layout?.source === 'diary' && !asksFirst) {
        read = await readFile(diary, opened, newNames, showProgress('import', 0, READING.import));
        if (!canChooseOrder(read.contents.dates)) return store(read, READING.import);
      }
      openScreen();
      const asksColumns = !opened.table.layout && (!opened.isRemembered || problemOf(markedColumns(opened)));
      return asksColumns ? showColumns(opened) : showPreview(opened, read);
    },
    preview: (opened) => void runJob('read', () => showPreview(opened)),
    // The choice shows at once, and the counts follow.
    async setInsulin(label, choice) {
      const { step } = useImportScreen.getState();
      if (step?.name !== 'preview') return;
      const read = withAnswers(step.read, { insulins: { ...step.read.answers.insulins, [label]: choice } });
      const asked = { ...step, read };
      const isCurrent = (): boolean => useImportScreen.getState().step === asked;
      showStep(asked);
      try {
        const preview = await previewImport(diary, read, () => {
          if (!isCurrent()) throw new Error('A newer choice was made');
        });
        if (isCurrent()) showStep({ ...asked, preview });
      } catch (error) {
        if (!isCurrent()) return;
        showStep(null);
        await runJob('read', () => Promise.reject(error));
      }
    },
    confirm: (read) => void runJob('import', () => store(read)),
    async undo(asksFirst) {
      if (asksFirst && !(await confirmUndo())) return;
      await runJob('undo', async () => {
        const kept = await undoImport(diary, showProgress('undo'));
        const details = kept > 0 ? [t('csv.undo.kept', { number: format.count(kept) })] : [];
        return { summary: t('csv.undo.done'), details };
      });
    },
  };
}
