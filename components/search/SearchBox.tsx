import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { type Search, SEARCH_TEXT_MAX } from '@/lib/domain/search/search';
import { IconButton } from '../ui/Button';
import { Input } from '../ui/Input';

export function SearchBox({
  store,
  autoFocus,
}: {
  store: StoreApi<Search>;
  autoFocus: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const text = useStore(store, (search) => search.text);
  const setText = (typed: string): void => store.setState({ text: typed });
  return (
    <View className="flex-1 justify-center">
      <Input
        label={t('search.field')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={SEARCH_TEXT_MAX}
        maxScale={1.5}
        autoFocus={autoFocus}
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
  );
}
