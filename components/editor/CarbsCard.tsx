import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARB_UNITS } from '@/lib/domain/carbs';
import { withCarbUnit } from '@/lib/domain/editor/carbSum';
import { valueOf } from '@/lib/domain/editor/draft';
import { withMealToggled } from '@/lib/domain/editor/usualMeals';
import { createFormatter, type Formatter, type Wording } from '@/lib/domain/format';
import { useOfferedMeals } from '@/lib/hooks/editor/hints';
import { editDraft, useDraft } from '@/lib/hooks/editor/store';
import { ChipRow } from '../ui/ChipRow';
import { Segments } from '../ui/Segments';
import { AmountRow } from './AmountRow';
import { FieldCard } from './FieldCard';
import { NameChip } from './NameChip';

export const MEAL_NAME_CHARACTERS = 14;

function UsualMeals({ format }: { format: Formatter }): ReactElement | null {
  const meals = useOfferedMeals(format);
  if (meals.length === 0) return null;
  return (
    <View className="-mb-0.5">
      <ChipRow>
        {meals.map((meal) => (
          <NameChip
            key={`${meal.carbsGrams} ${meal.note}`}
            name={meal.note}
            mostCharacters={MEAL_NAME_CHARACTERS}
            detail={format.carbsWithUnit(meal.carbsGrams)}
            isChosen={meal.isChosen}
            onPress={() => editDraft('carbs', (draft) => withMealToggled(draft, meal, format, meals))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function CarbsCard({ t, format }: Wording): ReactElement {
  const total = useDraft((draft) => {
    if (draft.addedCarbs.length === 0) return undefined;
    const grams = valueOf(draft, 'carbs') ?? NaN;
    return `= ${Number.isNaN(grams) ? '?' : format.carbsWithUnit(grams)}`;
  });
  return (
    <FieldCard field="carbs">
      <AmountRow field="carbs" label={t('common.carbs')} unit={format.carbUnitName} total={total}>
        <Segments
          label={t('editor.carbUnit')}
          size="small"
          snug
          options={CARB_UNITS.map((value) => ({ value, label: t(`common.carbUnit.${value}`) }))}
          value={format.carbUnit}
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
