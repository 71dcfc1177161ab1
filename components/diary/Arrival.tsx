import { type ReactElement, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ListItem } from '@/lib/domain/diary/items';
import { Box } from '../ui/elements';
import { DiaryItem } from './DiaryItem';

/** Headers and rows are no lower than this on average, so the first items fill the window. */
const ITEM_HEIGHT = 64;

function FirstItems({ items }: { items: ListItem[] }): ReactElement {
  const count = Math.ceil(useWindowDimensions().height / ITEM_HEIGHT);
  return (
    <Box className="absolute inset-0 overflow-hidden bg-page">
      {items.slice(0, count).map((item) => (
        <DiaryItem key={item.key} item={item} />
      ))}
    </Box>
  );
}

interface Props {
  /** The items of a place whose list is not mounted yet. */
  arriving: ListItem[] | null;
  children: ReactElement;
}

/**
 * A new list takes several passes to measure itself. Meanwhile its first items are drawn in one, over the list
 * that it replaces.
 */
export function Arrival({ arriving, children }: Props): ReactElement {
  const earlier = useDeferredValue(children);
  return (
    <Box className="relative flex-1">
      <Box aria-hidden={arriving !== null} className="flex-1">
        {arriving ? earlier : children}
      </Box>
      {arriving && <FirstItems items={arriving} />}
    </Box>
  );
}
