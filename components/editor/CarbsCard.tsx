import type { ReactElement } from 'react';
import { CARB_UNITS } from '@/lib/domain/carbs';
import { valueOf, withCarbUnit } from '@/lib/domain/editor/draft';
import { withMeal } from '@/lib/domain/editor/shortcuts';
import { createFormatter, type Wording } from '@/lib/domain/format';
import { useUsualMeals } from '@/lib/hooks/editor/hints';
import { editDraft, useDraft } from '@/lib/hooks/editor/store';
import { Chip } from '../ui/Chip';
import { Segments } from '../ui/Segments';
import { AmountRow } from './AmountRow';
import { ChipRow } from '../ui/ChipRow';
import { FieldCard } from './FieldCard';

const CHIP_CHARACTERS = 28;

function shortened(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  return characters.length > CHIP_CHARACTERS
    ? `${characters.slice(0, CHIP_CHARACTERS - 1).join('')}…`
    : characters.join('');
}

function UsualMeals({ format }: Pick<Wording, 'format'>): ReactElement | null {
  const meals = useUsualMeals() ?? [];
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
          onPress={() => editDraft('carbs', (draft) => withMeal(draft, meal, meals, format))}
        />
      ))}
    </ChipRow>
  );
}

export function CarbsCard({ t, format }: Wording): ReactElement {
  const { carbUnit } = format;
  return (
    <FieldCard field="carbs">
      <AmountRow field="carbs" label={t('common.carbs')} unit={t(`common.carbUnit.${carbUnit}`)}>
        <Segments
          label={t('editor.carbUnit')}
          size="small"
          snug
          options={CARB_UNITS.map((value) => ({ value, label: t(`common.carbUnit.${value}`) }))}
          value={carbUnit}
          onChange={(unit) =>
            editDraft('carbs', (draft) =>
              withCarbUnit(draft, unit, (units) => createFormatter(t, format, units)),
            )
          }
        />
      </AmountRow>
      <UsualMeals format={format} />
    </FieldCard>
  );
}
