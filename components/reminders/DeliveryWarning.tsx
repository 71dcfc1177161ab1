import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiary } from '@/lib/hooks/core/contexts';
import { useDelivery } from '@/lib/hooks/reminders/delivery';
import { askToRing, openSystemPage } from '@/lib/hooks/reminders/permission';
import { replan } from '@/lib/hooks/reminders/replanning';
import { scheduler } from '@/lib/platform/reminders/scheduler';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Problem } from '../ui/Problem';

function Warning({ text, remedy, onPress }: { text: string; remedy: string; onPress(): void }): ReactElement {
  return (
    <Card>
      <Problem text={text} />
      <Button look="outline" label={remedy} onPress={onPress} />
    </Card>
  );
}

/** Warns that reminders cannot ring, and offers the remedy. */
export function DeliveryWarning(): ReactElement | null {
  const { t } = useTranslation();
  const diary = useDiary();
  const permission = useDelivery((delivery) => delivery.permission);
  const hasFailed = useDelivery((delivery) => delivery.hasFailed);

  if (permission === 'denied') {
    const openSettings = (): void => void openSystemPage(scheduler.openSettings);
    return (
      <Warning text={t('reminders.denied')} remedy={t('reminders.openSettings')} onPress={openSettings} />
    );
  }
  if (permission === 'askable') {
    return (
      <Warning text={t('reminders.denied')} remedy={t('reminders.allow')} onPress={() => askToRing(diary)} />
    );
  }
  if (!hasFailed) return null;
  return (
    <Warning text={t('reminders.failed')} remedy={t('common.tryAgain')} onPress={() => void replan(diary)} />
  );
}
