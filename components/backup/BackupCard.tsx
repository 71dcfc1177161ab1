import type { ReactElement } from 'react';

export function BackupCard(): ReactElement | null {
  return null;
}
