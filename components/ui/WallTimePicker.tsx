import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { DAY_MS, startOfMinute } from '@/lib/domain/time';
import { useFormat } from '@/lib/hooks/core/contexts';
import { Button } from './Button';
import { usePalette } from './palette';
import type { WallTimePickerProps } from './wallTimePickerProps';

export function WallTimePicker({
  label,
  part,
  wallMs,
  latestWallMs,
  onChange,
}: WallTimePickerProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const picker = {
    mode: part,
    value: new Date(wallMs),
    timeZoneName: 'UTC',
    maximumDate: part === 'date' && latestWallMs !== undefined ? new Date(latestWallMs) : undefined,
    onValueChange: (_: unknown, picked: Date) => onChange(startOfMinute(picked.getTime())),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker {...picker} display="compact" accentColor={palette.accent} accessibilityLabel={label} />
    );
  }
  const shown =
    part === 'date'
      ? format.date(Math.floor(wallMs / DAY_MS), 'full')
      : format.time({ atMs: wallMs, offsetMin: 0 });
  return (
    <Button
      look="outline"
      icon={part === 'date' ? 'calendar-outline' : 'time-outline'}
      label={shown}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: format.uses24Hours })}
    />
  );
}
