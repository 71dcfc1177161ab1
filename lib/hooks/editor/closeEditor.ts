import { isChanged } from '../../domain/editor/draft';
import { translator } from '../device';
import { ask } from '../questions';
import { useEditor } from './session';

/** True at once if nothing would be lost, and otherwise once the user agrees. */
export async function mayDropDraft(): Promise<boolean> {
  const { status, draft } = useEditor.getState();
  if (status === 'saving') return false;
  if (status === 'closed' || !draft || !isChanged(draft)) return true;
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
