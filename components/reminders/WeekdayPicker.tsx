import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { WEEKDAYS } from '@/lib/domain/reminders/reminder';
import { shortWeekday } from '@/lib/domain/reminders/wording';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { useTextScale } from '@/lib/platform/textScale';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** The narrowest window in which seven thumb-sized days fit side by side. */
const ONE_ROW_WIDTH = 360;

interface Props {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const textScale = useTextScale();
  const isOneRow = useWindowDimensions().width >= ONE_ROW_WIDTH && textScale <= 1.1;
  const { firstWeekday } = useDevice();
  const week = [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
  const toggle = (toggled: number): void =>
    onChange(WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggled)));

  return (
    <View className="gap-1">
      <Text bold>{t('reminders.form.days')}</Text>
      <View
        role="group"
        aria-label={t('reminders.form.days')}
        className={`flex-row flex-wrap ${isOneRow ? 'gap-[2px]' : 'gap-1'}`}
      >
        {week.map((day) => {
          const isOn = weekdays.includes(day);
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-label={t(`reminders.weekday.${day}`)}
              aria-checked={isOn}
              onPress={() => toggle(day)}
              className={`min-h-tap items-center justify-center rounded-lg border px-0.5 active:opacity-70 ${isOneRow ? 'flex-1' : 'min-w-[22%]'} ${isOn ? 'border-accent bg-accent' : 'border-edge'}`}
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
