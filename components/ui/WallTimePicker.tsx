import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { DAY_MS, dayOf, startOfMinute } from '@/lib/domain/time';
import { momentIn, momentOfWallTime } from '@/lib/domain/zone';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { Button } from './Button';
import { usePalette } from './palette';

/** Times are wall times read as UTC, so no clock change can skip or repeat one. */
export interface WallTimePickerProps {
  label: string;
  /** The part that this picker changes; the other is kept. */
  part: 'date' | 'time';
  wallMs: number;
  latestWallMs?: number;
  onChange(wallMs: number): void;
}

/** Android's calendar reads its last day in the phone's zone, whichever zone it is given. */
function openAndroidCalendar({ wallMs, latestWallMs, onChange }: WallTimePickerProps): void {
  const { timeZone } = useDevice.getState();
  const noonOf = (ms: number): Date =>
    new Date(momentOfWallTime(timeZone, ms - (ms % DAY_MS) + DAY_MS / 2).atMs);
  DateTimePickerAndroid.open({
    mode: 'date',
    value: noonOf(wallMs),
    maximumDate: latestWallMs === undefined ? undefined : noonOf(latestWallMs),
    onValueChange: (_, picked) =>
      onChange(dayOf(momentIn(timeZone, picked.getTime())) * DAY_MS + startOfMinute(wallMs % DAY_MS)),
  });
}

export function WallTimePicker(props: WallTimePickerProps): ReactElement {
  const { label, part, wallMs, latestWallMs, onChange } = props;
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
  return part === 'date' ? (
    <Button
      look="outline"
      icon="calendar-outline"
      label={format.date(Math.floor(wallMs / DAY_MS), 'full')}
      onPress={() => openAndroidCalendar(props)}
    />
  ) : (
    <Button
      look="outline"
      icon="time-outline"
      label={format.time({ atMs: wallMs, offsetMin: 0 })}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: format.uses24Hours })}
    />
  );
}
