import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { type Preview, previewImport } from '../../actions/csv/compareFile';
import { importCsv } from '../../actions/csv/importCsv';
import { type OpenedFile, openFile, openQuestion, type ReadFile, readFile } from '../../actions/csv/readFile';
import type { DateOrder } from '../../domain/csv/dates';
import type { InsulinChoice } from '../../domain/csv/insulins';
import type { Meaning } from '../../domain/csv/meanings';
import { CsvRefusal } from '../../domain/csv/refusal';
import { describeImport, describeRefusal } from '../../domain/csv/report';
import { csvFiles } from '../../platform/files/csvFiles';
import { useDiary, useWording } from '../core/contexts';
import { cancelImport, type CsvStatus, isCancellation, showProgress, transfer, useCsvStatus } from './status';

export type { OpenedFile, Preview, ReadFile };

/** Of the time that a file in the app's own format takes. */
const READING_SHARE = 0.25;

type Step = { name: 'columns'; opened: OpenedFile } | { name: 'preview'; read: ReadFile; preview: Preview };

interface ImportScreen {
  isOpen: boolean;
  /** What the user is being asked. */
  step: Step | null;
  /** The work under way ends in a question, so it is of no use once the screen is left. */
  leadsToStep: boolean;
}

export const useImportScreen = create<ImportScreen>(() => ({
  isOpen: false,
  step: null,
  leadsToStep: false,
}));

function openScreen(): void {
  if (!useImportScreen.getState().isOpen) router.push('/import');
  useImportScreen.setState({ isOpen: true });
}

/** For the import's screen. Leaving it drops the file, unless that is being stored already. */
export function useWhileImportScreenShows(): void {
  useEffect(() => {
    useImportScreen.setState({ isOpen: true });
    return () => {
      if (useImportScreen.getState().leadsToStep) cancelImport();
      useImportScreen.setState({ isOpen: false, step: null });
    };
  }, []);
}

function ask(step: Step): CsvStatus {
  useImportScreen.setState({ step });
  return { phase: 'idle' };
}

/** None rejects: progress and the outcome go to `useCsvStatus`, and questions to `useImportScreen`. */
export interface ImportActions {
  /** A file in the app's own format is imported at once, and needs the import's screen only if asked for. */
  pick(options?: { onOwnScreen: boolean }): Promise<void>;
  setColumn(opened: OpenedFile, place: number, meaning: Meaning): void;
  editColumns(read: ReadFile): void;
  confirmColumns(opened: OpenedFile): Promise<void>;
  setDateOrder(read: ReadFile, order: DateOrder): Promise<void>;
  setInsulin(read: ReadFile, label: string, choice: InsulinChoice): Promise<void>;
  confirm(read: ReadFile): Promise<void>;
}

export function useImportCsv(): ImportActions {
  const { t, format } = useWording();
  const diary = useDiary();
  const newNames = { rapid: t('csv.newInsulin.rapid'), basal: t('csv.newInsulin.basal') };

  function explain(error: unknown): string | CsvStatus {
    useImportScreen.setState({ step: null });
    if (isCancellation(error)) return { phase: 'done', summary: t('csv.cancelled'), details: [] };
    if (error instanceof CsvRefusal) return describeRefusal(t, error);
    return t('csv.notImported', { cause: format.failure(error) });
  }

  async function store(read: ReadFile, from = 0): Promise<CsvStatus> {
    useImportScreen.setState({ step: null, leadsToStep: false });
    const report = await importCsv(diary, read, showProgress('importing', from));
    return { phase: 'done', ...describeImport(t, format, report), hasImported: report.imported > 0 };
  }

  async function showPreview(read: ReadFile): Promise<CsvStatus> {
    return ask({
      name: 'preview',
      read,
      preview: await previewImport(diary, read, showProgress('reading', 0.7)),
    });
  }

  function readForPreview(opened: OpenedFile): Promise<ReadFile> {
    useImportScreen.setState({ leadsToStep: true });
    return readFile(diary, opened, newNames, showProgress('reading', 0, 0.7));
  }

  async function pickAndOpen(onOwnScreen: boolean): Promise<CsvStatus> {
    useCsvStatus.setState({ phase: 'picking' }, true);
    useImportScreen.setState({ step: null, leadsToStep: false });
    const file = await csvFiles.pick();
    if (!file) return { phase: 'idle' };
    const onProgress = showProgress('importing', 0, READING_SHARE);
    if (onOwnScreen) openScreen();
    const opened = await openFile(diary, file);

    if (opened.table.layout?.source === 'diary') {
      const read = await readFile(diary, opened, newNames, onProgress);
      if (!openQuestion(read)) return store(read, READING_SHARE);
      openScreen();
      return showPreview(read);
    }
    openScreen();
    if (!opened.table.layout && !opened.isRemembered) return ask({ name: 'columns', opened });
    return showPreview(await readForPreview(opened));
  }

  return {
    pick: (options) => transfer(() => pickAndOpen(options?.onOwnScreen ?? false), explain),
    setColumn(opened, place, meaning) {
      const columns = opened.answers.columns!.map((other, index) => (index === place ? meaning : other));
      ask({ name: 'columns', opened: { ...opened, answers: { ...opened.answers, columns } } });
    },
    editColumns: (opened) => void ask({ name: 'columns', opened }),
    confirmColumns: (opened) => transfer(async () => showPreview(await readForPreview(opened)), explain),
    setDateOrder: (read, dateOrder) =>
      transfer(async () => {
        const answers = { ...read.answers, dateOrder };
        return showPreview({ ...(await readForPreview({ ...read, answers })), answers });
      }, explain),
    // The choice shows at once, and the counts follow.
    async setInsulin(earlier, label, choice) {
      const insulins = { ...earlier.answers.insulins, [label]: choice };
      const read = { ...earlier, answers: { ...earlier.answers, insulins } };
      const { step } = useImportScreen.getState();
      if (step?.name !== 'preview') return;
      const asked = { ...step, read };
      const isCurrent = (): boolean => useImportScreen.getState().step === asked;
      ask(asked);
      try {
        const preview = await previewImport(diary, read, () => {
          if (!isCurrent()) throw new Error('Overtaken');
        });
        if (isCurrent()) ask({ ...asked, preview });
      } catch (error) {
        if (isCurrent()) await transfer(() => Promise.reject(error), explain);
      }
    },
    confirm: (read) => transfer(() => store(read), explain),
  };
}
