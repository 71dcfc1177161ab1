import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FOLLOW_UP_MINUTES } from '@/lib/domain/reminders/reminder';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useRecheck } from '@/lib/hooks/reminders/recheck';
import { Button } from '../ui/Button';
import { ComingCheck } from './ComingCheck';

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
    <ComingCheck
      kind="recheck"
      text={t('reminders.recheck.set', { time: format.time(recheck.due) })}
      action={{ label: t('common.cancel'), onPress: recheck.cancel }}
    />
  );
}
