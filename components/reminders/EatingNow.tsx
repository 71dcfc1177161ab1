import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { activePostMealChecks } from '@/lib/domain/reminders/meals';
import type { PostMealReminder } from '@/lib/domain/reminders/reminder';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useEating } from '@/lib/hooks/reminders/eating';
import { useReminderSetup } from '@/lib/hooks/reminders/setup';
import { Button } from '../ui/Button';
import { ComingCheck } from './ComingCheck';

function EatingRow({ checks }: { checks: PostMealReminder[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { due, start, cancel } = useEating(checks);
  const startAction = start && { label: t('reminders.eating.now'), onPress: start };
  if (due.length === 0) {
    return startAction ? (
      <Button look="outline" icon="restaurant-outline" className="bg-card" {...startAction} />
    ) : null;
  }
  return (
    <ComingCheck
      kind="postMeal"
      text={t('reminders.eating.set', { time: due.map((moment) => format.time(moment)).join(', ') })}
      action={cancel ? { label: t('common.cancel'), onPress: cancel } : startAction}
    />
  );
}

/** While a post-meal check is on, one tap starts it without an entry. */
export function EatingNow(): ReactElement | null {
  const checks = activePostMealChecks(useReminderSetup()?.reminders ?? []);
  return checks.length > 0 ? <EatingRow checks={checks} /> : null;
}
