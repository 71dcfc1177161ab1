import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type UsualCheck, usualCheck } from '@/lib/domain/reminders/firstReminder';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useFirstReminder } from '@/lib/hooks/reminders/list';
import { useFromHandReadings, useReminderSetup } from '@/lib/hooks/reminders/setup';
import { Button, IconButton } from '../ui/Button';

function Offer({ check }: { check: UsualCheck }): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().timeOfDay(check.minuteOfDay);
  const { accept, decline } = useFirstReminder(check);
  return (
    <View className="flex-row items-center justify-between rounded-lg bg-well pl-1">
      <Button
        look="quiet"
        icon="notifications-outline"
        label={t('reminders.first.offer', { time })}
        className="shrink"
        onPress={accept}
      />
      <IconButton icon="close" tone="muted" label={t('reminders.first.decline')} onPress={decline} />
    </View>
  );
}

function OfferIfUsual(): ReactElement | null {
  const check = useFromHandReadings(usualCheck);
  return check ? <Offer check={check} /> : null;
}

/** Offers a newcomer a reminder at the time when they usually test. Either answer ends the offer for good. */
export function FirstReminderOffer(): ReactElement | null {
  return useReminderSetup()?.isNewcomer ? <OfferIfUsual /> : null;
}
