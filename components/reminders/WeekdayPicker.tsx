import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { WEEKDAYS } from '@/lib/domain/reminders/reminder';
import { shortWeekday } from '@/lib/domain/reminders/wording';
import { useFormat } from '@/lib/hooks/contexts';
import { Text } from '../ui/Text';

interface Props {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toggle = (toggled: number): void =>
    onChange(WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggled)));

  return (
    <View className="gap-1">
      <Text bold>{t('reminders.form.days')}</Text>
      <View role="group" aria-label={t('reminders.form.days')} className="flex-row flex-wrap gap-0.5">
        {WEEKDAYS.map((day) => {
          const isOn = weekdays.includes(day);
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-label={t(`reminders.weekday.${day}`)}
              aria-checked={isOn}
              onPress={() => toggle(day)}
              className={`min-h-tap min-w-tap grow items-center justify-center rounded-lg border px-0.5 active:opacity-70 ${isOn ? 'border-accent bg-accent' : 'border-edge'}`}
            >
              <Text size="small" bold={isOn} tone={isOn ? 'onAccent' : 'ink'}>
                {shortWeekday(day, format)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
