import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import { dayAndTime } from '@/lib/domain/format';
import { excerpt, spokenGlucose, withOffset } from '@/lib/domain/review/logged';
import {
  choiceName,
  chosenMeals,
  firstChoice,
  isSameChoice,
  type MealChoice,
  mealsInPeriod,
  type NamedChoice,
  namedChoices,
} from '@/lib/domain/review/mealChoice';
import { type MealOutcome, outcomeOf } from '@/lib/domain/review/meals';
import { mealWords } from '@/lib/domain/review/mealWords';
import type { PeriodRecords } from '@/lib/domain/review/records';
import { dayOf } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { showTimeline } from '@/lib/hooks/review/navigation';
import { usePeriodRecords, useTimeZone } from '@/lib/hooks/review/records';
import { useCanvas } from '../charts/canvas';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { MealsSummary } from './MealsSummary';
import { PartPicker } from './PartPicker';
import {
  CARD_INSETS,
  NothingToShow,
  PeriodPage,
  sliceClass,
  SummaryAndList,
  useColumns,
  useIsCramped,
} from './ReviewPage';

/** Longer names are cut short on their chips. */
const CHIP_LETTERS = 28;

interface RowProps {
  outcome: MealOutcome;
  isStacked: boolean;
  className: string;
}

function MealRow({ outcome, isStacked, className }: RowProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { title, figures, remarks } = mealWords(wording, outcome);
  const when = withOffset(dayAndTime(format, outcome.meal, useToday()), outcome.meal, useTimeZone());
  const spoken = figures.map(({ label, mgdl }) => `${label} ${spokenGlucose(format, mgdl)}`);
  return (
    <Pressable
      role="button"
      testID="meal"
      aria-label={joinWords([title, when, ...spoken, remarks], '. ')}
      accessibilityHint={t('review.opensTimeline')}
      onPress={() => showTimeline(dayOf(outcome.meal))}
      className={`${className} flex-row flex-wrap content-center items-center gap-x-2`}
    >
      <View className={isStacked ? 'w-full' : 'flex-1'}>
        <Text>{title}</Text>
        <Text size="small" tone="muted">
          {when}
        </Text>
      </View>
      <View className={isStacked ? 'w-full' : 'items-end gap-[2px]'}>
        {figures.map(({ label, mgdl }) => (
          <Text key={label} size="small" tone="muted">
            {label}{' '}
            <Text size="small" bold figures tone={format.range(mgdl)}>
              {format.glucose(mgdl)}
            </Text>
          </Text>
        ))}
      </View>
      {remarks !== '' && (
        <Text size="small" tone={outcome.meal.nextMs === null ? 'muted' : 'carbs'} className="w-full">
          {remarks}
        </Text>
      )}
    </Pressable>
  );
}

interface ChipsProps {
  choices: NamedChoice[];
  chosen: MealChoice;
  onChoose(choice: MealChoice): void;
}

function NamedChips({ choices, chosen, onChoose }: ChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('review.meals.named')} className="-mb-0.5">
      <ChipRow>
        {choices.map((choice) => (
          <Chip
            key={JSON.stringify(choice)}
            role="radio"
            label={excerpt(choiceName(choice), CHIP_LETTERS)}
            selected={isSameChoice(choice, chosen)}
            onPress={() => onChoose(choice)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function Meals({ records, start }: { records: PeriodRecords; start: MealChoice | null }): ReactElement {
  const columns = useColumns();
  const canvas = useCanvas(columns.summaryWidth - CARD_INSETS);
  const { t } = canvas;
  const isStacked = useIsCramped(columns.listWidth - CARD_INSETS);
  const [picked, setPicked] = useState(start);
  const meals = mealsInPeriod(records);
  const choice = picked ?? firstChoice(meals);
  const choices = namedChoices(meals, start, choice);
  const outcomes = chosenMeals(meals, choice)
    .map((meal) => outcomeOf(meal, records.around))
    .reverse();

  if (meals.length === 0)
    return <NothingToShow title={t('review.meals.none')} help={t('review.meals.noneHelp')} />;
  const summary = (
    <>
      <PartPicker part={'part' in choice ? choice.part : null} onChoose={(part) => setPicked({ part })} />
      {choices.length > 0 && <NamedChips choices={choices} chosen={choice} onChoose={setPicked} />}
      {outcomes.length > 0 ? (
        <MealsSummary outcomes={outcomes} canvas={canvas} />
      ) : (
        <Text tone="muted" className="px-1">
          {t('review.meals.noneChosen')}
        </Text>
      )}
    </>
  );
  return (
    <SummaryAndList
      columns={columns}
      summary={summary}
      filter={choice}
      firstRows={columns.isWide ? 10 : 4}
      items={outcomes}
      keyOf={({ meal }) => meal.id}
      row={(item, index) => (
        <MealRow outcome={item} isStacked={isStacked} className={sliceClass(index, outcomes.length)} />
      )}
    />
  );
}

export function MealsScreen({ start }: { start: MealChoice | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <PeriodPage title={t('review.meals.title')} query={usePeriodRecords()}>
      {(records) => <Meals records={records} start={start} />}
    </PeriodPage>
  );
}
