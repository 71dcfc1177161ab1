import { type ReactElement, type ReactNode, useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDelivery } from '@/lib/hooks/reminders/delivery';
import { useReplanning } from '@/lib/hooks/reminders/replanning';
import { useRingListener } from '@/lib/hooks/reminders/rings';
import { RingBanner } from './RingBanner';

/** Keeps the system's notifications up to date, answers taps on them, and shows what rings in the app. */
export function ReminderHost({ children }: { children: ReactNode }): ReactElement {
  useReplanning();
  useRingListener();
  const rings = useDelivery(({ ringing }) => ringing);
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const isRinging = rings.length > 0;

  return (
    <>
      {/* Screens keep clear of the banner as they do of the status bar, so it covers nothing. */}
      <SafeAreaInsetsContext value={isRinging ? { ...insets, top: insets.top + bannerHeight } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isRinging && <RingBanner rings={rings} onHeight={setBannerHeight} />}
    </>
  );
}
