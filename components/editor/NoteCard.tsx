import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Draft } from '@/lib/domain/editor/draft';
import { withTag } from '@/lib/domain/editor/tags';
import { hasOwnCarbs, type UsualMeal, withFoundMeal } from '@/lib/domain/editor/usualMeals';
import type { Formatter, Wording } from '@/lib/domain/format';
import { characterCount, NOTE_MAX } from '@/lib/domain/note';
import { useFoundMeals, useOfferedTags } from '@/lib/hooks/editor/hints';
import { dispatch, editDraft, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { ChipRow } from '../ui/ChipRow';
import { useFieldFocus } from './AmountRow';
import { MEAL_NAME_CHARACTERS } from './CarbsCard';
import { FieldCard, FieldProblem } from './FieldCard';
import { NameChip } from './NameChip';

const COUNTER_FROM = 400;

/** Earlier meals whose name is being typed, then the user's own tags. */
function Offers({
  note,
  format,
  onAdded,
}: {
  note: string;
  format: Formatter;
  onAdded(): void;
}): ReactElement | null {
  const found = useFoundMeals(note);
  // Beside carbs that the user gave, a meal only completes its name, so its amount is not shown.
  const isNameOnly = useDraft(hasOwnCarbs);
  const tags = useOfferedTags(note);
  const isNewName = ({ note: name }: UsualMeal, index: number): boolean =>
    !tags.includes(name) && found.findIndex((other) => other.note === name) === index;
  const meals = isNameOnly ? found.filter(isNewName) : found;
  if (meals.length + tags.length === 0) return null;

  function add(change: (draft: Draft) => Partial<Draft>): void {
    editDraft('note', change);
    onAdded();
  }

  return (
    <ChipRow>
      {meals.map((meal) => (
        <NameChip
          key={`${meal.carbsGrams} ${meal.note}`}
          name={meal.note}
          mostCharacters={isNameOnly ? undefined : MEAL_NAME_CHARACTERS}
          detail={isNameOnly ? undefined : format.carbsWithUnit(meal.carbsGrams)}
          onPress={() => add((draft) => withFoundMeal(draft, meal, format))}
        />
      ))}
      {tags.map((tag) => (
        <NameChip key={tag} name={tag} onPress={() => add((draft) => ({ note: withTag(draft, tag) }))} />
      ))}
    </ChipRow>
  );
}

/** The field has no maximum length: a long paste is kept whole, and Save says what is too much. */
export function NoteCard({ t, format }: Wording): ReactElement {
  const note = useDraft((draft) => draft.note);
  const isActive = useEditor(({ activeField }) => activeField === 'note');
  const input = useFieldFocus('note');
  const length = characterCount(note);
  // Until the field has focus the cursor is put at the end, so that typing continues a text such as "#a1c ".
  const [hasFocus, setHasFocus] = useState(false);
  const selection = hasFocus || note === '' ? undefined : { start: note.length, end: note.length };

  function onFocus(): void {
    setHasFocus(true);
    dispatch({ type: 'focus', field: 'note' });
  }

  return (
    <FieldCard field="note">
      <View className="-my-1 flex-row flex-wrap gap-x-1">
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
          selection={selection}
          onFocus={onFocus}
          onBlur={() => setHasFocus(false)}
          onChangeText={(text) => dispatch({ type: 'text', field: 'note', text })}
          className="min-h-[40px] min-w-[170px] flex-1 px-0 py-[9px] web:field-sizing-content web:resize-none web:outline-none"
        />
      </View>
      {length >= COUNTER_FROM && (
        <Text size="small" figures tone={length > NOTE_MAX ? 'low' : 'muted'} className="text-right">
          {length} / {NOTE_MAX}
        </Text>
      )}
      <FieldProblem place="note" />
      {isActive && <Offers note={note} format={format} onAdded={() => input.current?.focus()} />}
    </FieldCard>
  );
}
