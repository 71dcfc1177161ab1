import type { ReactElement } from 'react';
import { CARB_UNITS } from '@/lib/domain/carbs';
import { type UsualMeal, withCarbUnit, withMealToggled } from '@/lib/domain/editor/carbSum';
import { valueOf } from '@/lib/domain/editor/draft';
import { createFormatter, type Formatter, isolate, type Wording } from '@/lib/domain/format';
import { useOfferedMeals } from '@/lib/hooks/editor/hints';
import { editDraft, useDraft } from '@/lib/hooks/editor/store';
import { ChipRow } from '../ui/ChipRow';
import { Pressable } from '../ui/Pressable';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { AmountRow } from './AmountRow';
import { FieldCard } from './FieldCard';

const NAME_CHARACTERS = 14;

interface MealProps {
  meal: UsualMeal;
  format: Formatter;
  isChosen?: boolean;
  onPress(meal: UsualMeal): void;
}

/** The name stands over the amount, so that about three fit across a phone. */
export function MealChip({ meal, format, isChosen = false, onPress }: MealProps): ReactElement {
  const name = meal.note.replace(/\s+/g, ' ');
  const characters = Array.from(name);
  const short =
    characters.length > NAME_CHARACTERS
      ? `${characters
          .slice(0, NAME_CHARACTERS - 1)
          .join('')
          .trim()}…`
      : name;
  const amount = format.carbsWithUnit(meal.carbsGrams);
  return (
    <Pressable
      role="button"
      aria-label={name ? `${isolate(name)} · ${amount}` : amount}
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      onPress={() => onPress(meal)}
      className={`min-h-tap min-w-[76px] justify-center rounded-md border px-1.5 active:opacity-70 ${isChosen ? 'border-accent bg-accent' : 'border-edge'}`}
    >
      <Text size="small" bold tone={isChosen ? 'onAccent' : 'ink'} className="text-center">
        {`${name && `${isolate(short)}\n`}${isChosen ? '✓ ' : ''}${amount}`}
      </Text>
    </Pressable>
  );
}

function UsualMeals({ format }: { format: Formatter }): ReactElement | null {
  const meals = useOfferedMeals();
  const toggle = (meal: UsualMeal): void =>
    editDraft('carbs', (draft) => withMealToggled(draft, meal, format));
  if (meals.length === 0) return null;
  return (
    <ChipRow>
      {meals.map(({ meal, isChosen }) => (
        <MealChip
          key={`${meal.carbsGrams} ${meal.note}`}
          meal={meal}
          format={format}
          isChosen={isChosen}
          onPress={toggle}
        />
      ))}
    </ChipRow>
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
