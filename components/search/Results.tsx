import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinWords } from '@/lib/domain/diary/words';
import type { Wording } from '@/lib/domain/format';
import { daysAroundMeal, mealChoiceOf, wordsChoice } from '@/lib/domain/review/mealChoice';
import type { Meal } from '@/lib/domain/review/meals';
import {
  allTerms,
  firstFoundMeal,
  type Found,
  type FoundLows,
  isTag,
  MOST_COUNTED,
  type ResultItem,
  resultItems,
  type Search,
} from '@/lib/domain/search/search';
import { dayOf } from '@/lib/domain/time';
import { useTodaySpan } from '@/lib/hooks/diary/pages';
import { showFoundMeals } from '@/lib/hooks/review/navigation';
import { useFound } from '@/lib/hooks/search/search';
import { DayList } from '../diary/DayList';
import { useRowTools } from '../diary/RowsArea';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Result } from './Result';

/** New results start at the top, even if one of them was in the previous list. */
const NO_ANCHOR = { disabled: true };

/** "12 entries · 1 diary note", or "102 lows". */
function countWords(found: Found | FoundLows, { t, format }: Wording): string {
  if ('lows' in found) {
    const { length } = found.lows;
    return t('review.lows.count', {
      count: length,
      shown: format.count(length) + (found.hasMore ? '+' : ''),
    });
  }
  const { count, noteCount } = found;
  const counted = Math.min(count, MOST_COUNTED);
  return joinWords([
    count > 0 &&
      t('search.count', { count: counted, shown: format.count(counted) + (count > counted ? '+' : '') }),
    noteCount > 0 && t('search.noteCount', { count: noteCount, shown: format.count(noteCount) }),
  ]);
}

interface ListProps {
  found: Found | FoundLows;
  onEndReached(): void;
}

/** It takes the results and not the search, so typing renders nothing here until the next results are read. */
function ResultList({ found, onEndReached }: ListProps): ReactElement {
  const tools = useRowTools();
  const { t } = tools;
  const today = useTodaySpan();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<ResultItem>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [found.search]);

  const terms = allTerms(found.search);
  const mealDays = 'lows' in found ? null : found.mealDays;
  const firstMeal = 'lows' in found ? undefined : firstFoundMeal(found);
  const compare = (meal: Meal): void =>
    showFoundMeals(mealChoiceOf(found.search, meal), daysAroundMeal(mealDays, dayOf(meal)));
  const header = (
    <View className="min-h-tap flex-row flex-wrap content-center items-center justify-between gap-x-2 pr-2 pl-3">
      <Text role="status" aria-live="polite" testID="result-count" bold maxScale={1.5}>
        {countWords(found, tools)}
      </Text>
      {firstMeal && (
        <Button
          look="quiet"
          maxScale={1.5}
          label={t('search.meals')}
          onPress={() =>
            showFoundMeals(wordsChoice(found.search), daysAroundMeal(mealDays, dayOf(firstMeal)))
          }
        />
      )}
    </View>
  );
  return (
    <DayList
      ref={list}
      testID="results"
      ListHeaderComponent={header}
      data={resultItems(found, today)}
      renderItem={({ item, target }) => (
        <Result item={item} terms={terms} isStuck={target === 'StickyHeader'} onCompare={compare} />
      )}
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={{ paddingBottom: bottom + 24 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

export function Results({ search }: { search: Search }): ReactElement {
  const { t } = useRowTools();
  const { results, readMore } = useFound(search);
  const { data: found, error, refetch } = results;
  if (error) {
    return (
      <Column>
        <LoadFailed error={error} onRetry={() => void refetch()} />
      </Column>
    );
  }
  if (found === undefined) return <Loading />;
  if (found && ('lows' in found ? found.lows : found.entries).length > 0)
    return <ResultList found={found} onEndReached={readMore} />;

  const help = found && allTerms(found.search).some(isTag) ? 'search.noneTagged' : 'search.noneHelp';
  return (
    <Column>
      <Card role="status" title={t(found ? 'search.none' : 'search.hintTitle')}>
        <Text tone="muted">{t(found ? help : 'search.hint')}</Text>
      </Card>
    </Column>
  );
}
