import { startDraft } from '../../domain/editor/draft';
import type { Day, Moment } from '../../domain/time';
import { entryById } from '../../storage/entries';
import { useDiary, useFormat } from '../core/contexts';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { mayDropDraft } from './closeEditor';
import { showEditor } from './placement';
import {
  beginNewEntry,
  beginSession,
  isDraftOld,
  type NewEntryRequest,
  unsavedDraft,
  useEditor,
} from './session';

export type EditorRequest =
  { entryId: string } | { noteId: string } | { day: Day; minuteOfDay?: number } | NewEntryRequest;

export function useIsEditorOpen(): boolean {
  return useEditor(({ status }) => status === 'open' || status === 'saving');
}

/** What the last Save stored: a new object each time. */
export function useLastSaved(): (Moment & { id: string }) | null {
  return useEditor(({ lastSaved }) => lastSaved);
}

/** Opens an entry, or a new one. A draft that is already open is never dropped without a question. */
export function useOpenEditor(): (request?: EditorRequest) => void {
  const diary = useDiary();
  const format = useFormat();

  function openNew(request: NewEntryRequest): void {
    const draft = unsavedDraft();
    if (!draft) return beginNewEntry(startDraft(null, format), request);
    if (draft.moment !== null || isDraftOld()) return useEditor.setState({ waitingRequest: request });
    useEditor.setState({
      draft: { ...draft, reminderContext: request.context ?? draft.reminderContext },
      activeField: request.startAt ?? useEditor.getState().activeField,
    });
  }

  async function openStored(entryId: string): Promise<void> {
    const { status, draft } = useEditor.getState();
    if (status === 'open' && draft?.original?.id === entryId) return showEditor();
    const entry = await diary.db.read((sql) => entryById(sql, entryId));
    if (!entry) return;
    if (await mayDropDraft()) beginSession(startDraft(entry, format));
    showEditor();
  }

  return (request = {}) => {
    if (useEditor.getState().status === 'saving') return;
    if ('entryId' in request) {
      openStored(request.entryId).catch((error: unknown) =>
        showNotice({
          text: `${translator.t('common.notLoaded')}. ${format.failure(error)}`,
          isFailure: true,
        }),
      );
    } else {
      openNew('day' in request || 'noteId' in request ? {} : request);
      showEditor();
    }
  };
}
