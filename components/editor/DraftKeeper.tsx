import { useDraftKeeping } from '@/lib/hooks/editor/keepDraft';

/** Mounted at the root, because a draft outlives the screen that shows it. */
export function DraftKeeper(): null {
  useDraftKeeping();
  return null;
}
