import { useLayoutEffect } from 'react';
import { startDraft } from '../../domain/editor/draft';
import { useFormat } from '../core/contexts';
import { beginSession, useEditor } from './session';

/** Gives an editor with nothing in hand a blank draft: on mounting, in new units, and when `again` changes. */
export function useRestingDraft(again?: unknown): void {
  const format = useFormat();
  useLayoutEffect(() => {
    const { status } = useEditor.getState();
    if (status === 'closed' || status === 'resting')
      beginSession(startDraft(null, format), { status: 'resting' });
  }, [format, again]);
}
