import { expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WallTimePicker } from '@/components/ui/WallTimePicker';
import { DAY_MS, dayOf, isoDate } from '@/lib/domain/time';
import { momentIn, momentOfWallTime } from '@/lib/domain/zone';
import { FormatContext } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { testFormat } from '@/tests/support/format';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  __esModule: true,
  default: { open: jest.fn() },
}));
const { open } = jest.requireMock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
).default;

/** Android's calendar, where the user picks the last day on offer. It follows the library's Java. */
function pickLastDay(phoneZone, seen) {
  open.mockImplementation(async ({ value, maximumDate, timeZoneName = phoneZone }) => {
    const dayIn = (zone, atMs) => dayOf(momentIn(zone, atMs));
    const endOfLastDay =
      momentOfWallTime(timeZoneName, (dayIn(timeZoneName, maximumDate) + 1) * DAY_MS).atMs - 1;
    // The widget knows only the phone's zone.
    const lastDay = dayIn(phoneZone, endOfLastDay);
    seen.push(isoDate(dayIn(timeZoneName, value)), isoDate(lastDay));
    const { atMs, offsetMin } = momentIn(timeZoneName, value);
    const timeOfDay = (atMs + offsetMin * 60_000) % DAY_MS;
    const picked = momentOfWallTime(timeZoneName, lastDay * DAY_MS + timeOfDay);
    return { action: 'dateSetAction', timestamp: picked.atMs, utcOffset: picked.offsetMin };
  });
}

(Platform.OS === 'android' ? test : test.skip).each([
  'Pacific/Kiritimati',
  'Europe/Berlin',
  'UTC',
  'Pacific/Honolulu',
])('in %s, Android’s calendar opens on the entry’s day, ends today and keeps the time', async (timeZone) => {
  useDevice.setState({ timeZone });
  const [seen, onChange] = [[], jest.fn()];
  pickLastDay(timeZone, seen);
  const times = { wallMs: Date.parse('2027-01-02T23:40Z'), latestWallMs: Date.parse('2027-01-06T00:10Z') };
  render(
    <FormatContext value={testFormat().format}>
      <WallTimePicker label="Date" part="date" {...times} onChange={onChange} />
    </FormatContext>,
  );
  await act(async () => fireEvent.press(screen.getByRole('button')));
  expect(seen).toEqual(['2027-01-02', '2027-01-06']);
  expect(onChange.mock.calls).toEqual([[Date.parse('2027-01-06T23:40Z')]]);
});
