import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { scheduler } from '@/lib/platform/reminders/scheduler';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Caption, Text } from '../ui/Text';
import { DeliveryWarning } from './DeliveryWarning';
import { KindBadge } from './KindBadge';

interface Props {
  kind: 'recheck' | 'postMeal';
  text: string;
  action?: { label: string; onPress(): void };
}

/** The Diary's row for a check that is set to ring, with a warning if it cannot. */
export function ComingCheck({ kind, text, action }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Card flush className="min-h-control flex-row flex-wrap items-center justify-end gap-x-1 px-2 py-1">
        <KindBadge kind={kind} />
        <View role="status" aria-live="polite" className="min-w-[130px] flex-1">
          <Text bold>{text}</Text>
          {!scheduler.outlivesApp && <Caption>{t('reminders.keepOpen')}</Caption>}
        </View>
        {action && <Button look="quiet" {...action} />}
      </Card>
      <DeliveryWarning />
    </View>
  );
}
