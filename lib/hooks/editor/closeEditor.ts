import { translator } from '../core/device';
import { ask } from '../core/questions';
import { unsavedDraft, useEditor } from './session';

/** True at once if nothing would be lost, and otherwise once the user agrees. */
export async function mayDropDraft(): Promise<boolean> {
  if (useEditor.getState().status === 'saving') return false;
  const draft = unsavedDraft();
  if (!draft) return true;
  const answer = await ask({
    title: translator.t(draft.original ? 'editor.discard.changes' : 'editor.discard.entry'),
    choices: [
      { answer: 'keep', label: translator.t('editor.discard.keep'), look: 'primary' },
      { answer: 'discard', label: translator.t('editor.discard.confirm'), look: 'danger' },
    ],
  });
  return answer === 'discard';
}

export function closeEditor(): void {
  useEditor.setState({ status: 'closed' });
}

export async function askToCloseEditor(): Promise<void> {
  if (await mayDropDraft()) closeEditor();
}
