import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinWords } from '@/lib/domain/diary/words';
import type { Entry } from '@/lib/domain/entry';
import type { Wording } from '@/lib/domain/format';
import {
  allTerms,
  type Found,
  isMeal,
  isTag,
  mealChoiceOf,
  MOST_COUNTED,
  notesHave,
  type ResultItem,
  resultItems,
  type Search,
} from '@/lib/domain/search/search';
import type { DaySpan } from '@/lib/domain/time';
import { useTemporaryPeriod } from '@/lib/hooks/charts/period';
import { useTodaySpan } from '@/lib/hooks/diary/pages';
import { showMeals } from '@/lib/hooks/review/navigation';
import { useFound } from '@/lib/hooks/search/search';
import { DayList } from '../diary/DayList';
import { useRowTools } from '../diary/RowsArea';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Result } from './Result';

/** A new search starts from its top, not from a result that it shares with the last one. */
const NO_ANCHOR = { disabled: true };

/** "12 entries · 1 diary note". */
function countWords({ count, noteCount }: Found, { t, format }: Wording): string {
  const counted = Math.min(count, MOST_COUNTED);
  return joinWords([
    count > 0 &&
      t('search.count', { count: counted, shown: format.count(counted) + (count > counted ? '+' : '') }),
    noteCount > 0 && t('search.noteCount', { count: noteCount, shown: format.count(noteCount) }),
  ]);
}

interface ListProps {
  found: Found;
  movePeriod(days: DaySpan): void;
  onEndReached(): void;
}

/** Apart from the search, so that a key leaves the last results alone until the next are read. */
function ResultList({ found, movePeriod, onEndReached }: ListProps): ReactElement {
  const tools = useRowTools();
  const { t } = tools;
  const today = useTodaySpan();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<ResultItem>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [found.search]);

  const terms = allTerms(found.search);
  const compare = (meal: Entry): void => {
    if (found.mealDays) movePeriod(found.mealDays);
    showMeals(mealChoiceOf(found.search, meal));
  };
  // Meals knows a meal by its note, not by its insulin.
  const firstMeal =
    terms.length > 0 && found.entries.filter(isMeal).find(({ note }) => notesHave([note], terms));
  const header = (
    <View className="min-h-tap flex-row flex-wrap content-center items-center justify-between gap-x-2 pr-2 pl-3">
      <Text role="status" aria-live="polite" testID="result-count" bold maxScale={1.5}>
        {countWords(found, tools)}
      </Text>
      {firstMeal && (
        <Button look="quiet" maxScale={1.5} label={t('search.meals')} onPress={() => compare(firstMeal)} />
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
  // Here it outlives the list, which goes when its last result is deleted.
  const movePeriod = useTemporaryPeriod();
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
  if (found?.entries.length)
    return <ResultList found={found} movePeriod={movePeriod} onEndReached={readMore} />;

  const help = found && allTerms(found.search).some(isTag) ? 'search.noneTagged' : 'search.noneHelp';
  return (
    <Column>
      <Card role="status" title={t(found ? 'search.none' : 'search.hintTitle')}>
        <Text tone="muted">{t(found ? help : 'search.hint')}</Text>
      </Card>
    </Column>
  );
}
