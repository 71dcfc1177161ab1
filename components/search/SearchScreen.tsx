import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tagBeingTyped } from '@/lib/domain/note';
import { NO_FILTERS, SEARCH_TEXT_MAX, type SearchFilters } from '@/lib/domain/search/search';
import { goBack } from '@/lib/hooks/core/navigation';
import { useCountScreenView } from '@/lib/hooks/core/usage';
import { useTagFilters } from '@/lib/hooks/search/search';
import { RowsArea } from '../diary/RowsArea';
import { BesideEditor } from '../editor/BesideEditor';
import { IconButton } from '../ui/Button';
import { Input } from '../ui/Input';
import { Page } from '../ui/Screen';
import { Filters } from './Filters';
import { Results } from './Results';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const tags = useTagFilters(text);
  useCountScreenView('searchOpened');

  function changeFilters(change: Partial<SearchFilters>): void {
    // An offered tag takes the place of the one that was being typed.
    if (change.tag) setText((typed) => typed.slice(0, tagBeingTyped(typed)?.start));
    setFilters((chosen) => ({ ...chosen, ...change }));
  }

  return (
    <BesideEditor>
      <Page>
        <View className="flex-row items-center gap-0.5 py-1 pr-2 pl-1">
          <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
          <View className="flex-1 justify-center">
            <Input
              label={t('search.field')}
              placeholder={t('search.placeholder')}
              value={text}
              onChangeText={setText}
              maxLength={SEARCH_TEXT_MAX}
              maxScale={1.5}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              className="min-h-[48px] rounded-lg border border-edge bg-card pr-tap pl-3"
            />
            {text !== '' && (
              <IconButton
                icon="close-circle"
                tone="muted"
                label={t('search.clear')}
                onPress={() => setText('')}
                className="absolute right-0"
              />
            )}
          </View>
        </View>
        <Filters filters={filters} tags={tags} onChange={changeFilters} />
        <RowsArea>
          <Results search={{ ...filters, text }} />
        </RowsArea>
      </Page>
    </BesideEditor>
  );
}
