import { expect, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import { fillDiary } from '@/tests/support/generatedDiary';
import { renderApp } from './support/app';

const PATIENT = { timeout: 20_000 };
const find = (role, name) => screen.findByRole(role, { name }, PATIENT);
async function press(name, role = 'button') {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
}
const perform = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
const expectHero = (text) =>
  waitFor(() => expect(within(screen.getByTestId('hero')).getByText(text)).toBeTruthy(), PATIENT);

test('the Diary, Charts and Profile show a diary', async () => {
  await renderApp({ fill: (diary) => fillDiary(diary, { count: 60 }) });
  expect((await screen.findAllByTestId('entry', {}, PATIENT)).length).toBeGreaterThan(3);
  await press('Charts', 'tab');
  fireEvent(await screen.findByTestId('period-name'), 'layout', { nativeEvent: { layout: { width: 366 } } });
  expect(await screen.findByTestId('typical-day', {}, PATIENT)).toBeTruthy();
  expect(screen.getByTestId('statistics')).toHaveTextContent(/on 7 of 7 days/);
  await press('Profile', 'tab');
  expect(await find('button', 'Import CSV')).toBeTruthy();
});

test('accessibility actions alone step the ruler, save, edit, delete and undo, however long it takes', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  await renderApp();
  await press('Add entry');
  perform(await find('adjustable', 'Ruler'), 'increment');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '121\u00a0mg/dL, In range' });
  await press('Save');
  await expectHero('121');

  perform(await screen.findByTestId('entry'), 'edit');
  perform(await find('adjustable', 'Ruler'), 'decrement');
  await press('Save');
  await expectHero('120');

  perform(await screen.findByTestId('entry'), 'delete');
  await expectHero(/No readings yet/);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await press('Undo');
  await expectHero('120');
});

test('the phone’s own time picker sets the entry’s time', async () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const { sql } = await renderApp({ path: '/entry' });
  await press('9');
  await press('9');
  await press(/^When/);
  if (Platform.OS === 'android') await press('12:29');
  const picker = open.mock.lastCall?.[0] ?? screen.UNSAFE_getAllByType(DateTimePicker)[1].props;
  expect(picker).toMatchObject({ mode: 'time', timeZoneName: 'UTC', value: new Date('2027-01-06T12:29Z') });

  act(() => picker.onValueChange({}, new Date('2027-01-06T07:05Z')));
  await press('Save');
  await expectHero('99');
  expect(await sql.all('SELECT at_ms AS atMs, context FROM entries')).toEqual([
    { atMs: Date.parse('2027-01-06T07:05+01:00'), context: 'fasting' },
  ]);
});
