import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { dayOf, type Moment } from '../../domain/time';
import { useNow } from '../core/now';
import { useLastSaved } from '../editor/openEditor';

export interface SavedRow extends Moment {
  id: string;
  isNew: boolean;
}

/**
 * Calls `onSaved` for each Save that the list at `path` should scroll to: one made from this list's screen, or
 * a new entry for today. After a Save made from another screen, the list keeps its place.
 */
export function useOnSaved(path: string, onSaved: (saved: SavedRow) => void): void {
  const pathname = usePathname();
  const isInFront = useRef(true);
  useEffect(() => {
    if (pathname !== '/entry') isInFront.current = pathname === path;
  }, [pathname, path]);

  const saved = useLastSaved();
  const reported = useRef(saved);
  const report = useEffectEvent((row: SavedRow) => {
    if (isInFront.current || (row.isNew && path === '/' && dayOf(row) === dayOf(useNow.getState())))
      onSaved(row);
  });
  useEffect(() => {
    if (saved && saved !== reported.current) report(saved);
    reported.current = saved;
  }, [saved]);
}
