import type { ReactElement } from 'react';

export function EatingNow(): ReactElement | null {
  return null;
}
