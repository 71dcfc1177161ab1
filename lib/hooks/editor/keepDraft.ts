import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Diary } from '../../actions/diary';
import { keepDraft } from '../../actions/saveEntries';
import { startDraft } from '../../domain/editor/draft';
import { dayAndTime } from '../../domain/format';
import { dayOf } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { onLeavingApp } from '../../platform/foreground';
import type { Database } from '../../storage/database';
import { readDraft } from '../../storage/draft';
import { useDiary, useFormat } from '../core/contexts';
import { useNow } from '../core/now';
import { ask } from '../core/questions';
import { beginNewEntry, beginSession, editDraft, isDraftOld, unsavedDraft, useEditor } from './session';

/** Fast typing makes one write, not one a key. */
const PAUSE_MS = 200;

/** Keeps the stored draft equal to the one in the editor. Returns how to stop. */
function mirrorDraft(diary: Diary): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write(): void {
    clearTimeout(timer);
    const { status, changedAtMs } = useEditor.getState();
    // Queued behind a Save, a write would bring back the draft that the Save has just cleared.
    if (status === 'saving') return;
    const draft = unsavedDraft();
    // The form itself is unharmed, and Save will name the cause if it lasts.
    keepDraft(diary, draft && { draft, changedAtMs }).catch(() => {});
  }

  const stopListening = onLeavingApp(write);
  const unsubscribe = useEditor.subscribe(({ status, draft }, before) => {
    if (draft === before.draft && status === before.status) return;
    clearTimeout(timer);
    if (status === 'open') timer = setTimeout(write, PAUSE_MS);
    else if (status === 'closed' && before.status === 'open') write();
  });
  return () => {
    clearTimeout(timer);
    stopListening();
    unsubscribe();
  };
}

/** Stores the draft as it changes, and asks about one that has lain too long to be about "now". */
export function useDraftKeeping(): void {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useFormat();
  const now = useNow();
  useEffect(() => mirrorDraft(diary), [diary]);

  useEffect(() => {
    const { changedAtMs, isAskingAboutAge } = useEditor.getState();
    const draft = unsavedDraft();
    if (!draft || !isDraftOld() || isAskingAboutAge) return;

    // Pinned before asking, so that however the question ends the draft keeps its own time.
    const moment = draft.moment ?? momentIn(diary.clock.timeZone(), changedAtMs);
    useEditor.setState({ draft: { ...draft, moment }, isAskingAboutAge: true });
    void ask({
      title: t('editor.old.title'),
      message: t('editor.old.message', { when: dayAndTime(format, moment, dayOf(now)) }),
      choices: [
        { answer: 'continue', label: t('editor.old.continue', { time: format.time(moment) }) },
        { answer: 'new', label: t('editor.old.new') },
      ],
    }).then((answer) => {
      useEditor.setState({ isAskingAboutAge: false });
      if (answer === 'new') beginNewEntry(startDraft(null, format), useEditor.getState().waitingRequest);
      else editDraft([], (unchanged) => unchanged);
    });
  }, [now, diary, format, t]);
}

/** Reopens what was being typed when the app last stopped. */
export async function restoreDraft(db: Database): Promise<void> {
  const kept = await db.read(readDraft);
  if (kept) beginSession(kept.draft, { changedAtMs: kept.changedAtMs });
}
