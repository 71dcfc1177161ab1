import type { ReactNode } from 'react';

export function BesideEditor({ children }: { children: ReactNode }): ReactNode {
  return children;
}
