import { expect, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { useState } from 'react';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { NOW, valuesAt } from '@/tests/support/diary';
import { renderApp } from './support/app';

const PATIENT = { timeout: 20_000 };
const find = (name, role = 'button') => screen.findByRole(role, { name }, PATIENT);
async function press(...names) {
  for (const name of names) {
    const control = await find(name);
    await act(async () => fireEvent.press(control));
  }
}
const typed = (label) => screen.getByLabelText(label).props.value;
const expectPath = (path) => waitFor(() => expect(screen).toHavePathname(path), PATIENT);
const expectHero = (text) =>
  waitFor(() => expect(within(screen.getByTestId('hero')).getByText(text)).toBeTruthy(), PATIENT);
function resize(width) {
  const window = { width, height: 844, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

/** As Android does it: the newest listener first, until one takes the press. */
function listenForBack() {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.includes(listener) && listeners.splice(listeners.indexOf(listener), 1) };
  });
  return () => act(async () => void listeners.findLast((listener) => listener()));
}

(Platform.OS === 'android' ? test.each : test.skip.each)([390, 840])(
  'at %i pt, Back asks before a typed value is lost, and closes a question before the form',
  async (width) => {
    const goBack = listenForBack();
    await renderApp();
    resize(width);
    await press('Add entry', '9', '9');
    await goBack();
    await find('Keep editing');
    await goBack();
    expect([screen.queryByRole('button', { name: 'Keep editing' }), typed('Glucose')]).toEqual([null, '99']);
    await expectPath(width > 600 ? '/' : '/entry');
    await goBack();
    await press('Discard');
    await expectPath('/');
    expect(screen.queryByDisplayValue('99')).toBeNull();
  },
);

test('unfolding moves the editor to its column, and folding to its route, with what was typed', async () => {
  await renderApp();
  await press('Add entry', '1');
  resize(840);
  await expectPath('/');
  await press('4');
  resize(390);
  await expectPath('/entry');
  await press('2');
  resize(840);
  await expectPath('/');
  await press('Save');
  await expectHero('142');
  await waitFor(() => expect(typed('Glucose')).toBe(''), PATIENT);
});

test('dragging the ruler sets Glucose from the last reading, and takes the keys there', async () => {
  // Reanimated's stand-in keeps no values and runs no reactions, so the test plays the frame after the drag.
  const reanimated = jest.requireMock('react-native-reanimated');
  const newValue = reanimated.useSharedValue;
  jest.spyOn(reanimated, 'useSharedValue').mockImplementation((first) => useState(() => newValue(first))[0]);
  jest.spyOn(reanimated, 'withDecay').mockImplementation(() => (position) => position);
  const reactions = jest.spyOn(reanimated, 'useAnimatedReaction');
  await renderApp({ path: '/entry' });
  await press('Next', '2', '0');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('ruler'), [
      { translationX: 0 },
      { translationX: -45 },
      { translationX: -90 },
    ]),
  );
  await waitFor(() => expect(reactions).toHaveBeenCalled());
  const [read, react] = reactions.mock.lastCall;
  await act(async () => react(read(), null));
  await waitFor(() => expect(typed('Glucose')).toBe('130'), PATIENT);
  await press('Backspace');
  expect([typed('Glucose'), typed('Carbs')]).toEqual(['13', '20']);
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

test('a usual note is kept in three taps', async () => {
  const earlier = valuesAt(Date.parse(NOW) - 86_400_000, { note: 'Metformin 500' });
  const { sql } = await renderApp({
    fill: (diary) => Promise.all(['one', 'two'].map((id) => putDiaryNote(diary.sql, id, earlier, 0))),
  });
  await press('Add entry', 'Metformin 500', 'Keep as a diary note');
  await expectPath('/');
  expect(await sql.all('SELECT note FROM diary_notes WHERE created_at > 0')).toEqual([
    { note: 'Metformin 500' },
  ]);
});
