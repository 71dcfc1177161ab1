import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isOnlyNote } from '@/lib/domain/editor/resolve';
import { withLineToggled } from '@/lib/domain/editor/usualNotes';
import type { Wording } from '@/lib/domain/format';
import { hasLine } from '@/lib/domain/note';
import { useOfferedNotes } from '@/lib/hooks/editor/hints';
import { dispatch, editorState, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { Problem } from '../ui/Problem';
import { NameChip } from './NameChip';

function UsualNotes({ lines }: { lines: string[] }): ReactElement {
  const note = useDraft((draft) => draft.note);
  function toggle(line: string): void {
    const { draft, activeField } = editorState();
    dispatch({ type: 'edit', changes: withLineToggled(draft, line, activeField === 'note') });
  }
  return (
    <ChipRow>
      {lines.map((line) => (
        <NameChip key={line} name={line} isChosen={hasLine(note, line)} onPress={() => toggle(line)} />
      ))}
    </ChipRow>
  );
}

/**
 * What stays above the keys while the cards scroll: why Save failed, the offer to keep text as a diary note, and
 * the usual notes. Those come last, so that the offer never moves or covers them.
 */
export function SaveBar({ t }: Wording): ReactElement | null {
  const problem = useEditor(
    ({ failure, problems }) => failure ?? (problems.entry && t('editor.problem.empty')),
  );
  const isNoteOffered = useDraft(isOnlyNote);
  const lines = useOfferedNotes();
  if (!problem && !isNoteOffered && lines.length === 0) return null;
  return (
    <View className="gap-0.5 px-2 pt-0.5">
      {(problem || isNoteOffered) && (
        <View className="flex-row flex-wrap items-center gap-1 pb-0.5">
          {problem && (
            <View className="min-w-[130px] flex-1">
              <Problem text={problem} />
            </View>
          )}
          {isNoteOffered && (
            <Button
              maxScale={1.3}
              label={t('editor.note.keep')}
              onPress={() => dispatch({ type: 'keepAsNote' })}
              className="grow"
            />
          )}
        </View>
      )}
      {lines.length > 0 && <UsualNotes lines={lines} />}
    </View>
  );
}
