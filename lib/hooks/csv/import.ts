import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { type Preview, previewImport } from '../../actions/csv/compareFile';
import { importCsv } from '../../actions/csv/importCsv';
import {
  markedColumns,
  type OpenedFile,
  openFile,
  type ReadFile,
  readFile,
} from '../../actions/csv/readFile';
import { undoImport } from '../../actions/csv/undoImport';
import type { Diary } from '../../actions/diary';
import { canChooseOrder } from '../../domain/csv/dateOrder';
import { type InsulinChoice, newInsulinNames } from '../../domain/csv/insulins';
import { problemOf } from '../../domain/csv/proposal';
import { describeImport } from '../../domain/csv/report';
import type { ByteSource } from '../../domain/csv/table';
import { allImports, type ImportRecord } from '../../storage/imports';
import { counted, plainFormat } from '../backup/status';
import { translator } from '../core/device';
import { useLiveQuery } from '../core/live';
import { confirm } from '../core/questions';
import { currentDiary } from '../core/startup';
import { cancelJob, type Outcome, runJob, showProgress, useLongJob } from '../longJobs';

export { openQuestion } from '../../actions/csv/readFile';
export { markedColumns, type OpenedFile, type Preview, type ReadFile };

const { t } = translator;

/** Reading's share of the progress bar, before storing and before a preview. */
const READING = { import: 0.25, preview: 0.7 };

type Answers = OpenedFile['answers'];
type Step = { name: 'columns'; opened: OpenedFile } | { name: 'preview'; read: ReadFile; preview: Preview };

/** Whether the import screen is open, and what it asks. With no step it shows the job's progress or outcome. */
export const useImportScreen = create(() => ({ isOpen: false, step: null as Step | null }));

const showStep = (step: Step | null): void => useImportScreen.setState({ step });

function withAnswers<File extends OpenedFile>(file: File, changes?: Partial<Answers>): File {
  return { ...file, answers: { ...file.answers, ...changes } };
}

export function showColumns(opened: OpenedFile, changes?: Partial<Answers>): void {
  showStep({ name: 'columns', opened: withAnswers(opened, changes) });
}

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

export function useLastImport(): ImportRecord | undefined {
  return useLiveQuery({ key: ['imports'], topics: ['imports'], read: allImports }).data?.[0];
}

async function store(diary: Diary, read: ReadFile, from = 0): Promise<Outcome> {
  showStep(null);
  const report = await importCsv(diary, read, showProgress('import', from));
  return { ...describeImport(t, plainFormat(), report), hasImported: report.imported > 0 };
}

async function showPreview(diary: Diary, opened: OpenedFile, read?: ReadFile): Promise<void> {
  showStep(null);
  read ??= await readFile(diary, opened, newInsulinNames(t), showProgress('read', 0, READING.preview));
  const preview = await previewImport(diary, read, showProgress('read', READING.preview));
  showStep({ name: 'preview', read, preview });
}

/** For use inside `runJob`. */
export async function importFile(
  diary: Diary,
  file: ByteSource,
  { showsScreen = true, asksFirst = true } = {},
): Promise<Outcome | void> {
  showProgress('read');
  if (showsScreen) openScreen();
  const opened = await openFile(diary, file);
  let read: ReadFile | undefined;
  if (opened.table.layout?.source === 'diary' && !asksFirst) {
    read = await readFile(diary, opened, newInsulinNames(t), showProgress('import', 0, READING.import));
    if (!canChooseOrder(read.contents.dates)) return store(diary, read, READING.import);
  }
  openScreen();
  const asksColumns = !opened.table.layout && (!opened.isRemembered || problemOf(markedColumns(opened)));
  return asksColumns ? showColumns(opened) : showPreview(diary, opened, read);
}

export const startPreview = (opened: OpenedFile, changes?: Partial<Answers>): void =>
  void runJob('read', (diary) => showPreview(diary, withAnswers(opened, changes)));

export const startImport = (read: ReadFile): void => void runJob('import', (diary) => store(diary, read));

/** The choice shows at once, and the counts follow. */
export async function chooseInsulin(label: string, choice: InsulinChoice): Promise<void> {
  const { step } = useImportScreen.getState();
  if (step?.name !== 'preview') return;
  const read = withAnswers(step.read, { insulins: { ...step.read.answers.insulins, [label]: choice } });
  const asked = { ...step, read };
  const isCurrent = (): boolean => useImportScreen.getState().step === asked;
  showStep(asked);
  try {
    const preview = await previewImport(currentDiary(), read, () => {
      if (!isCurrent()) throw new Error('A newer choice was made');
    });
    if (isCurrent()) showStep({ ...asked, preview });
  } catch (error) {
    if (!isCurrent()) return;
    showStep(null);
    await runJob('read', () => Promise.reject(error));
  }
}

export async function undoLastImport(asksFirst: boolean): Promise<void> {
  const question = { title: t('csv.undo.question'), message: t('csv.undo.message') };
  const choices = { action: t('csv.undo.confirm'), look: 'danger', cancel: t('csv.undo.keep') } as const;
  if (asksFirst && !(await confirm({ ...question, ...choices }))) return;
  await runJob('undo', async (diary) => {
    const kept = await undoImport(diary, showProgress('undo'));
    return { summary: t('csv.undo.done'), details: kept > 0 ? [t('csv.undo.kept', counted(kept))] : [] };
  });
}
