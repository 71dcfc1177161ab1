import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ListItem } from '@/lib/domain/diary/items';
import { DiaryItem } from './DiaryItem';

/** With the screen's header and tabs counted in, so that the items fill the list's place. */
const HEIGHT_PER_ITEM = 64;

/** A new list takes several passes to measure itself. This stands in for it, and is drawn in one. */
export function FirstItems({ items }: { items: ListItem[] }): ReactElement {
  const count = Math.ceil(useWindowDimensions().height / HEIGHT_PER_ITEM);
  return (
    <View className="flex-1 overflow-hidden">
      {items.slice(0, count).map((item) => (
        <DiaryItem key={item.key} item={item} />
      ))}
    </View>
  );
}
