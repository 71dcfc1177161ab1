import type { ReactElement } from 'react';
import { View } from 'react-native';
import { withTag } from '@/lib/domain/editor/shortcuts';
import type { Wording } from '@/lib/domain/format';
import { characterCount, NOTE_MAX } from '@/lib/domain/note';
import { useOfferedTags } from '@/lib/hooks/editor/hints';
import { dispatch, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { Chip } from '../ui/Chip';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { ChipRow } from '../ui/ChipRow';
import { useFieldFocus } from './AmountRow';
import { FieldCard, FieldProblem } from './FieldCard';

const COUNTER_FROM = 400;

function writeNote(note: string): void {
  dispatch({ type: 'edit', field: 'note', changes: { note } });
}

function OfferedTags({ note, onAdded }: { note: string; onAdded(): void }): ReactElement | null {
  const tags = useOfferedTags(note);
  if (tags.length === 0) return null;

  function add(tag: string): void {
    writeNote(withTag(note, tag));
    onAdded();
  }

  return (
    <ChipRow>
      {tags.map((tag) => (
        <Chip key={tag} label={tag} onPress={() => add(tag)} />
      ))}
    </ChipRow>
  );
}

/** The field has no maximum length: a long paste is kept whole, and Save says what is too much. */
export function NoteCard({ t }: Wording): ReactElement {
  const note = useDraft((draft) => draft.note);
  const isActive = useEditor(({ activeField }) => activeField === 'note');
  const input = useFieldFocus('note');
  const length = characterCount(note);

  return (
    <FieldCard field="note">
      <View className="flex-row flex-wrap gap-x-1">
        <Text aria-hidden bold className="min-w-[74px] py-[9px]">
          {t('common.note')}
        </Text>
        <Input
          ref={input}
          label={t('common.note')}
          placeholder={t('editor.notePlaceholder')}
          value={note}
          multiline
          scrollEnabled={false}
          onFocus={() => dispatch({ type: 'focus', field: 'note' })}
          onChangeText={writeNote}
          className="min-h-[40px] min-w-[170px] flex-1 px-0 py-[9px] web:field-sizing-content web:resize-none web:outline-none"
        />
      </View>
      {length >= COUNTER_FROM && (
        <Text size="small" figures tone={length > NOTE_MAX ? 'low' : 'muted'} className="text-right">
          {length} / {NOTE_MAX}
        </Text>
      )}
      <FieldProblem place="note" />
      {isActive && <OfferedTags note={note} onAdded={() => input.current?.focus()} />}
    </FieldCard>
  );
}
