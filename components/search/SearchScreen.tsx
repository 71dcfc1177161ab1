import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { BLANK_SEARCH, type Search } from '@/lib/domain/search/search';
import { goBack } from '@/lib/hooks/core/navigation';
import { useCountVisit } from '@/lib/hooks/core/usage';
import { RowsArea } from '../diary/RowsArea';
import { BesideEditor } from '../editor/BesideEditor';
import { IconButton } from '../ui/Button';
import { Page } from '../ui/Screen';
import { Filters } from './Filters';
import { Results } from './Results';
import { SearchBox } from './SearchBox';

export function SearchScreen({ start }: { start: Pick<Search, 'level' | 'span'> }): ReactElement {
  const { t } = useTranslation();
  // In a store, so that a key renders only the box and the results.
  const [store] = useState(() => createStore<Search>(() => ({ ...BLANK_SEARCH, ...start })));
  const filters = useStore(
    store,
    useShallow(({ text, ...rest }) => rest),
  );
  useCountVisit('searchOpened');

  return (
    <BesideEditor>
      <Page>
        <View className="flex-row items-center gap-0.5 py-1 pr-2 pl-1">
          <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
          <SearchBox store={store} autoFocus={start.level === null} />
        </View>
        <Filters filters={filters} onChange={store.setState} />
        <RowsArea>
          <Results store={store} />
        </RowsArea>
      </Page>
    </BesideEditor>
  );
}
