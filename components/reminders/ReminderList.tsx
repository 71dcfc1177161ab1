import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { draftOf, type ReminderDraft } from '@/lib/domain/reminders/draft';
import { outlookOf } from '@/lib/domain/reminders/outlook';
import { planReminders } from '@/lib/domain/reminders/plan';
import { type Records, type Reminder, REMINDER_TYPES } from '@/lib/domain/reminders/reminder';
import { useDevice } from '@/lib/hooks/core/device';
import { useNow } from '@/lib/hooks/core/now';
import { useReminderEditing, useReminderRecords } from '@/lib/hooks/reminders/list';
import { openSilencingSettings, openSystemPage, useSendTestReminder } from '@/lib/hooks/reminders/permission';
import { scheduler } from '@/lib/platform/reminders/scheduler';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Divider, LinkRow } from '../ui/Rows';
import { Caption, Text } from '../ui/Text';
import { DeliveryWarning } from './DeliveryWarning';
import { KindBadge } from './KindBadge';
import { ReminderRow } from './ReminderRow';
import { ReminderSheet } from './ReminderSheet';

function Introduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('reminders.empty')}>
      {REMINDER_TYPES.map((type) => (
        <View key={type} className="flex-row items-center gap-2">
          <KindBadge kind={type} />
          <Caption className="flex-1">{t(`reminders.purpose.${type}`)}</Caption>
        </View>
      ))}
    </Card>
  );
}

function Rows({ records, onEdit }: { records: Records; onEdit(reminder: Reminder): void }): ReactElement {
  const situation = { ...records, nowMs: useNow().atMs, timeZone: useDevice().timeZone };
  const plan = planReminders(situation);
  return (
    <>
      {records.reminders.some(({ enabled }) => enabled) && <DeliveryWarning />}
      <Card flush>
        {records.reminders.map((reminder, index) => (
          <Fragment key={reminder.id}>
            {index > 0 && <Divider />}
            <ReminderRow
              reminder={reminder}
              outlook={outlookOf(reminder, plan, situation)}
              onEdit={() => onEdit(reminder)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

/** Ways to make sure that reminders get through. */
function DeliveryLinks(): ReactElement {
  const { t } = useTranslation();
  const sendTest = useSendTestReminder();
  const { openExactAlarmSettings, silencing } = scheduler;
  return (
    <Card flush>
      <LinkRow
        icon="notifications-outline"
        label={t('reminders.test.send')}
        caption={t('reminders.test.why')}
        onPress={sendTest}
      />
      {silencing && (
        <>
          <Divider />
          <LinkRow
            icon="moon-outline"
            label={t(`reminders.${silencing.by}.title`)}
            caption={t(`reminders.${silencing.by}.how`)}
            onPress={openSilencingSettings}
          />
        </>
      )}
      {openExactAlarmSettings && (
        <>
          <Divider />
          <LinkRow
            icon="alarm-outline"
            label={t('reminders.exact.title')}
            caption={t('reminders.exact.why')}
            onPress={() => void openSystemPage(openExactAlarmSettings)}
          />
        </>
      )}
    </Card>
  );
}

export function ReminderList(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDevice();
  const query = useReminderRecords();
  const { newDraft } = useReminderEditing();
  const [form, setForm] = useState<{ initial: ReminderDraft; saved?: Reminder } | null>(null);

  return (
    <>
      <Loaded query={query}>
        {(records) =>
          records.reminders.length === 0 ? (
            <Introduction />
          ) : (
            <Rows records={records} onEdit={(saved) => setForm({ initial: draftOf(saved), saved })} />
          )
        }
      </Loaded>
      <Button icon="add" label={t('reminders.add')} onPress={() => setForm({ initial: newDraft() })} />
      <DeliveryLinks />
      <View className="gap-1 px-1">
        {!scheduler.outlivesApp && (
          <Text size="small" bold>
            {t('reminders.onlyWhileOpen')}
          </Text>
        )}
        <Caption>{t('reminders.clock', { zone: timeZone.replaceAll('_', ' ') })}</Caption>
      </View>
      {form && <ReminderSheet {...form} onClose={() => setForm(null)} />}
    </>
  );
}
