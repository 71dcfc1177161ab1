import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { addEntries, valuesAt } from '@/tests/support/diary';
import { renderApp } from './support/app';

const ENTRIES = [
  valuesAt('2027-01-06T07:00:00+01:00', { glucoseMgdl: 150 }),
  valuesAt('2027-01-06T09:29:00+01:00', { glucoseMgdl: 62, carbsGrams: 15, note: 'Café juice' }),
];
const fill = (diary) => addEntries(diary, ENTRIES);
const row = () => screen.findByRole('button', { name: /Café juice/ });
const perform = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

test('the hero is spoken with its range, age and change', async () => {
  await renderApp({ fill });
  expect(await screen.findByRole('button', { name: /62\smg\/dL, Low, 3 h ago, down 88/ })).toBeTruthy();
});

test('accessibility actions alone delete, undo and edit', async () => {
  await renderApp({ fill });
  expect((await row()).props.accessibilityActions.map(({ label }) => label)).toEqual(['Edit', 'Delete']);
  perform(await row(), 'delete');
  await waitFor(() => expect(screen.queryByRole('button', { name: /Café juice/ })).toBeNull());
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  perform(await row(), 'edit');
  expect(await screen.findByDisplayValue('Café juice')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await row();
});

test('search finds a note without its accent', async () => {
  await renderApp({ fill });
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  fireEvent.changeText(await screen.findByLabelText('Search notes'), 'cafe');
  expect(await screen.findByText('1 entry')).toBeTruthy();
  expect(await screen.findByTestId('match')).toHaveTextContent('Café');
});

test('a jump shows its day, and Today brings the hero back', async () => {
  await renderApp({
    fill: (diary) =>
      addEntries(diary, [
        ...ENTRIES,
        valuesAt('2027-01-02T08:00:00+01:00', { carbsGrams: 40, note: 'Porridge' }),
      ]),
  });
  fireEvent.press(screen.getByRole('button', { name: 'Go to a date' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Sat 2 Jan/ }));
  await waitFor(() => expect(screen.queryByTestId('hero')).toBeNull());
  expect(await screen.findByRole('button', { name: /Porridge/ })).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Today' }));
  expect(await screen.findByTestId('hero')).toBeTruthy();
});
