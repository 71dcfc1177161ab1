import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLANK_SEARCH, isBlank, type Search, SEARCH_TEXT_MAX } from '@/lib/domain/search/search';
import { goBack } from '@/lib/hooks/navigation';
import { useCountVisit } from '@/lib/hooks/usage';
import { RowsArea } from '../diary/RowsArea';
import { BesideEditor } from '../editor/BesideEditor';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Input } from '../ui/Input';
import { Column, Page } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Filters } from './Filters';
import { Results } from './Results';

export function SearchScreen({ start }: { start: Pick<Search, 'level' | 'span'> }): ReactElement {
  const { t } = useTranslation();
  // Apart from each other, so that typing does not render the chips again.
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Omit<Search, 'text'>>({ ...BLANK_SEARCH, ...start });
  const search = { ...filters, text };
  useCountVisit('searchOpened');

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
              autoFocus={start.level === null}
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
        <Filters
          filters={filters}
          onChange={(change) => setFilters((before) => ({ ...before, ...change }))}
        />
        <RowsArea>
          {isBlank(search) ? (
            <Column>
              <Card title={t('search.hintTitle')}>
                <Text tone="muted">{t('search.hint')}</Text>
              </Card>
            </Column>
          ) : (
            <Results search={search} />
          )}
        </RowsArea>
      </Page>
    </BesideEditor>
  );
}
