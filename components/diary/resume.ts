import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ListItem } from '@/lib/domain/diary/items';
import type { Visit } from '@/lib/hooks/diary/visit';

interface Resume {
  isHidden: boolean;
  /** Where to mount the list again, unless that is its top. */
  index: number | undefined;
  /** Takes the item at the top of the screen. */
  remember(item: ListItem): void;
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * A browser gives a screen beneath another no size, and FlashList then measures every row as nothing and
 * loses its place. So the list is taken down while it is hidden, and put back where it was.
 */
export function useResume(items: ListItem[], visit: Visit): Resume {
  const top = useRef<{ item: ListItem; visit: Visit }>(null);
  const [isHidden, setIsHidden] = useState(false);
  const [start, setStart] = useState({ index: 0, visit });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setIsHidden(layout.height === 0);
    if (!isHidden || !top.current) return;
    const { item } = top.current;
    const index = items.findIndex(({ key }) => key === item.key);
    // If that item has been deleted meanwhile, its day will do.
    const dayIndex = items.findIndex(({ day }) => day <= item.day);
    setStart({ index: index >= 0 ? index : dayIndex, visit: top.current.visit });
  }

  return {
    isHidden,
    index: start.visit === visit && start.index > 0 ? start.index : undefined,
    remember(item) {
      top.current = { item, visit };
    },
    onLayout,
  };
}
