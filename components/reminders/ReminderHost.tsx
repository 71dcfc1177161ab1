import type { ReactElement, ReactNode } from 'react';
import { useDelivery } from '@/lib/hooks/reminders/delivery';
import { useReplanning } from '@/lib/hooks/reminders/replanning';
import { useRingListener } from '@/lib/hooks/reminders/rings';
import { RingBanner } from './RingBanner';

/** Keeps the system's notifications up to date, answers taps on them, and shows what rings in the app. */
export function ReminderHost({ children }: { children?: ReactNode }): ReactElement {
  useReplanning();
  useRingListener();
  const ring = useDelivery(({ ringing }) => ringing.at(-1));
  return (
    <>
      {children}
      {ring && <RingBanner key={`${ring.requestId} ${ring.atMs}`} ring={ring} />}
    </>
  );
}
