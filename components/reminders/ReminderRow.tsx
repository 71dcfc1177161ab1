import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Outlook } from '@/lib/domain/reminders/outlook';
import type { Reminder } from '@/lib/domain/reminders/reminder';
import { describeOutlook, describeReminder } from '@/lib/domain/reminders/wording';
import { useFormat, useMedications } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { useDelivery } from '@/lib/hooks/reminders/delivery';
import { useReminderEditing } from '@/lib/hooks/reminders/list';
import { useTextScale } from '@/lib/platform/textScale';
import { Pressable } from '../ui/Pressable';
import { SwitchTrack } from '../ui/Rows';
import { Caption, Text } from '../ui/Text';
import { KindBadge } from './KindBadge';

interface Props {
  reminder: Reminder;
  outlook: Outlook;
  onEdit(): void;
}

export function ReminderRow({ reminder, outlook, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { change } = useReminderEditing();
  const { name, when, details } = describeReminder(reminder, useMedications(), t, format);
  const { enabled } = reminder;
  const isAllowed = useDelivery(({ permission }) => permission === null || permission === 'granted');
  const willRing = enabled && isAllowed;
  const status = willRing
    ? describeOutlook(outlook, today, t, format)
    : [t(enabled ? 'reminders.notAllowed' : 'reminders.off')];
  const isStacked = useTextScale() > 1.5;

  return (
    <View testID="reminder" className={isStacked ? '' : 'flex-row'}>
      <Pressable
        role="button"
        aria-label={[name, when, details, ...status].join(', ')}
        accessibilityHint={t('reminders.edit')}
        onPress={onEdit}
        className="shrink grow flex-row items-center gap-2 py-2 pr-1 pl-3 active:bg-well"
      >
        <KindBadge kind={reminder.type} />
        <View className="flex-1">
          <Text size="title" bold figures maxScale={1.6} tone={enabled ? 'ink' : 'muted'}>
            {when}
          </Text>
          <Text tone={enabled ? 'ink' : 'muted'}>{name}</Text>
          <Caption>{details}</Caption>
          <Text size="small" bold tone={willRing ? 'accent' : enabled ? 'low' : 'muted'} className="pt-0.5">
            {status.join('\n')}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="switch"
        aria-label={`${name}, ${when}`}
        aria-checked={enabled}
        onPress={() => change({ ...reminder, enabled: !enabled })}
        className={`min-h-control justify-center pr-3 active:opacity-60 ${isStacked ? 'self-start pl-3' : ''}`}
      >
        <SwitchTrack isOn={enabled} />
      </Pressable>
    </View>
  );
}
