import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wasNote } from '@/lib/domain/charts/figures';
import { type Period, periodOfDays } from '@/lib/domain/charts/period';
import { joinWords } from '@/lib/domain/diary/words';
import { dayAndTime } from '@/lib/domain/format';
import { excerpt, spokenGlucose, withOffset } from '@/lib/domain/review/logged';
import {
  chosenMeals,
  firstChoice,
  isSameChoice,
  type MealChoice,
  mealChips,
  mealsInPeriod,
  type NamedChoice,
  withChoices,
} from '@/lib/domain/review/mealChoice';
import { type MealOutcome, outcomeOf, summaryOf } from '@/lib/domain/review/mealOutcomes';
import { mealWords } from '@/lib/domain/review/mealWords';
import type { MealRecords } from '@/lib/domain/review/records';
import { dayOf, type DaySpan } from '@/lib/domain/time';
import { useChosenSource, usePeriodSpan } from '@/lib/hooks/charts/period';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { useNoteReminderTexts } from '@/lib/hooks/reminders/noteTexts';
import { showTimeline } from '@/lib/hooks/review/navigation';
import { useMealRecords, useTimeZone } from '@/lib/hooks/review/records';
import { useCanvas } from '../charts/canvas';
import { PeriodBar } from '../charts/PeriodBar';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { MealsCard } from './MealsCard';
import { PartPicker } from './PartPicker';
import {
  CARD_INSETS,
  NothingToShow,
  ReviewPage,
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
  const { meal } = outcome;
  const time = withOffset(dayAndTime(format, meal, useToday()), meal, useTimeZone());
  const when = meal.carbsGrams === null ? t('review.meals.checkedAt', { when: time }) : time;
  const spoken = figures.map(
    ({ label, mgdl, context }) => `${label} ${spokenGlucose(format, mgdl, context)}`,
  );
  return (
    <Pressable
      role="button"
      testID="meal"
      aria-label={joinWords([title, when, ...spoken, remarks], '. ')}
      accessibilityHint={t('review.opensTimeline')}
      onPress={() => showTimeline(dayOf(meal))}
      className={`${className} flex-row flex-wrap content-center items-center gap-x-2`}
    >
      <View className={isStacked ? 'w-full' : 'flex-1'}>
        <Text>{title}</Text>
        <Caption>{when}</Caption>
      </View>
      <View className={isStacked ? 'w-full' : 'max-w-[60%] items-end gap-[2px]'}>
        {figures.map(({ label, mgdl, context = null }) => (
          <Text key={label} size="small" tone="muted">
            {label}{' '}
            <Text size="small" bold figures tone={format.range(mgdl)}>
              {format.glucose(mgdl)}
            </Text>
            {format.targetMiss(mgdl, context) && (
              <Text size="small" bold>{` ${format.status(mgdl, context)}`}</Text>
            )}
          </Text>
        ))}
      </View>
      {remarks !== '' && (
        <Text size="small" tone={meal.nextMs === null ? 'muted' : 'carbs'} className="w-full">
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
            key={choice.name}
            role="radio"
            label={excerpt(choice.name, CHIP_LETTERS)}
            selected={isSameChoice(choice, chosen)}
            onPress={() => onChoose(choice)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

interface ListProps {
  records: MealRecords;
  start: MealChoice | null;
  ownPeriod: Period | undefined;
}

function Meals({ records, start, ownPeriod }: ListProps): ReactElement {
  const columns = useColumns();
  const canvas = useCanvas(columns.summaryWidth - CARD_INSETS);
  const { t } = canvas;
  const isStacked = useIsCramped(columns.listWidth - CARD_INSETS);
  const [picked, setPicked] = useState(start);
  const { before } = records.review;
  const meals = mealsInPeriod(records);
  const earlierMeals = mealsInPeriod({ ...before, entriesAround: records.earlierEntries });
  const chips = mealChips(meals, useNoteReminderTexts());
  const choice = picked ?? firstChoice(meals, chips);
  const choices = withChoices(chips, start, choice);
  const outcomes = chosenMeals(meals, choice)
    .map((meal) => outcomeOf(meal, records.around))
    .reverse();
  const earlier = chosenMeals(earlierMeals, choice).map((meal) => outcomeOf(meal, before.around));
  const figures = summaryOf({ ...records, outcomes }, { ...before, outcomes: earlier }, useChosenSource());

  if (meals.length === 0)
    return <NothingToShow title={t('review.meals.none')} help={t('review.meals.noneHelp')} />;
  const summary = (
    <>
      <PartPicker part={'part' in choice ? choice.part : null} onChoose={(part) => setPicked({ part })} />
      {choices.length > 0 && <NamedChips choices={choices} chosen={choice} onChoose={setPicked} />}
      {outcomes.length > 0 ? (
        <MealsCard summary={figures} wasNote={wasNote(records.review, canvas)} canvas={canvas} />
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
      ownPeriod={ownPeriod}
      filter={choice}
      firstRows={columns.isWide ? 10 : 4}
      items={outcomes}
      keyOf={({ meal }) => meal.entryIds[0]!}
      row={(item, index) => (
        <MealRow outcome={item} isStacked={isStacked} className={sliceClass(index, outcomes.length)} />
      )}
    />
  );
}

interface Props {
  start: MealChoice | null;
  /** The dates from Search. Without them, the screen shares the period of Charts. */
  days: DaySpan | null;
}

export function MealsScreen({ start, days }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [ownPeriod, setOwnPeriod] = useState(days ? periodOfDays(days, today) : undefined);
  const query = useMealRecords(usePeriodSpan(ownPeriod));
  const bar = <PeriodBar shown={query.data?.span} period={ownPeriod} onChange={ownPeriod && setOwnPeriod} />;
  return (
    <ReviewPage title={t('review.meals.title')} bar={bar} query={query}>
      {(records) => <Meals records={records} start={start} ownPeriod={ownPeriod} />}
    </ReviewPage>
  );
}
