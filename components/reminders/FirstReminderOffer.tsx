import type { ReactElement } from 'react';

export function FirstReminderOffer(): ReactElement | null {
  return null;
}
