import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FOLLOW_UP_MINUTES } from '@/lib/domain/reminders/reminder';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useRecheck } from '@/lib/hooks/reminders/recheck';
import { scheduler } from '@/lib/platform/reminders/scheduler';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DeliveryWarning } from './DeliveryWarning';
import { KindBadge } from './KindBadge';

/** After a low, one tap sets a reminder to check again. */
export function RecheckOffer(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const recheck = useRecheck();
  if (!recheck) return null;
  if (!recheck.due) {
    const label = t('reminders.recheck.offer', { minutes: FOLLOW_UP_MINUTES });
    return (
      <Button look="outline" icon="timer-outline" label={label} className="bg-card" onPress={recheck.start} />
    );
  }

  return (
    <View className="gap-2">
      <Card flush className="flex-row flex-wrap items-center gap-x-2 px-2 py-1.5">
        <KindBadge kind="recheck" />
        <View role="status" aria-live="polite" className="min-w-[160px] flex-1">
          <Text bold>{t('reminders.recheck.set', { time: format.time(recheck.due) })}</Text>
          {!scheduler.outlivesApp && (
            <Text size="small" tone="muted">
              {t('reminders.recheck.keepOpen')}
            </Text>
          )}
        </View>
        <Button look="quiet" label={t('common.cancel')} onPress={recheck.cancel} />
      </Card>
      <DeliveryWarning />
    </View>
  );
}
