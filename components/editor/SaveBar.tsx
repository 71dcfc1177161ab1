import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isOnlyNote } from '@/lib/domain/editor/resolve';
import type { Wording } from '@/lib/domain/format';
import { dispatch, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { Button } from '../ui/Button';
import { Problem } from '../ui/Problem';

/** Above the keys: why Save failed, where no one field is at fault, and the offer to keep text as a diary note. */
export function SaveBar({ t }: Wording): ReactElement | null {
  const problem = useEditor(
    ({ failure, problems }) => failure ?? (problems.entry && t('editor.problem.empty')),
  );
  const isNoteOffered = useDraft(isOnlyNote);
  if (!problem && !isNoteOffered) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-1 border-t border-divider bg-card px-2 py-1">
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
  );
}
