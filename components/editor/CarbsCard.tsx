import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CARB_UNITS } from '@/lib/domain/carbs';
import { valueOf, withCarbUnit } from '@/lib/domain/editor/draft';
import { withMeal } from '@/lib/domain/editor/shortcuts';
import { useDraftFormat, useFormatIn } from '@/lib/hooks/editor/draftFormat';
import { useHints } from '@/lib/hooks/editor/hints';
import { editDraft, useDraft, useEditor } from '@/lib/hooks/editor/session';
import { Chip } from '../ui/Chip';
import { Segments } from '../ui/Segments';
import { AmountRow } from './AmountRow';
import { ChipRow } from '../ui/ChipRow';
import { FieldCard } from './FieldCard';
import { FieldProblem } from './FieldProblem';

const CHIP_CHARACTERS = 28;

function shortened(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  return characters.length > CHIP_CHARACTERS
    ? `${characters.slice(0, CHIP_CHARACTERS - 1).join('')}…`
    : characters.join('');
}

function UsualMeals(): ReactElement | null {
  const format = useDraftFormat();
  const { meals } = useHints();
  const chosen = useDraft((draft) =>
    meals.find(
      ({ note, carbsGrams }) => carbsGrams === valueOf(draft, 'carbs') && draft.note.startsWith(note),
    ),
  );
  if (meals.length === 0) return null;
  return (
    <ChipRow>
      {meals.map((meal) => (
        <Chip
          key={`${meal.carbsGrams} ${meal.note}`}
          label={`${shortened(meal.note)} · ${format.carbsWithUnit(meal.carbsGrams)}`}
          selected={meal === chosen}
          onPress={() => editDraft(['carbs', 'note'], (draft) => withMeal(draft, meal, meals, format))}
        />
      ))}
    </ChipRow>
  );
}

export function CarbsCard(): ReactElement {
  const { t } = useTranslation();
  const formatIn = useFormatIn();
  const carbUnit = useDraft((draft) => draft.units.carbUnit);
  return (
    <FieldCard isActive={useEditor(({ activeField }) => activeField === 'carbs')}>
      <AmountRow field="carbs" label={t('common.carbs')} unit={t(`common.carbUnit.${carbUnit}`)}>
        <Segments
          label={t('editor.carbUnit')}
          size="small"
          snug
          options={CARB_UNITS.map((value) => ({ value, label: t(`common.carbUnit.${value}`) }))}
          value={carbUnit}
          onChange={(unit) => editDraft(['carbs'], (draft) => withCarbUnit(draft, unit, formatIn))}
        />
      </AmountRow>
      <FieldProblem place="carbs" />
      <UsualMeals />
    </FieldCard>
  );
}
