import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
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
