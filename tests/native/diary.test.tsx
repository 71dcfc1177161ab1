import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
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

async function swipe(translationX) {
  // A phone passes a touch down through the row's card before the gesture starts.
  let card = await row();
  while (!card.props.onStartShouldSetResponderCapture) card = card.parent;
  card.props.onStartShouldSetResponderCapture();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: Math.sign(translationX) * 20 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
}

test('a short swipe does nothing, one to the left deletes with Undo, and one to the right edits', async () => {
  const { sql } = await renderApp({ fill });
  const deleted = () => sql.all('SELECT note FROM entries WHERE deleted_at IS NOT NULL');
  await swipe(-60);
  await waitFor(() => expect(screen.queryByTestId('swiped', { includeHiddenElements: true })).toBeNull());
  expect(await deleted()).toEqual([]);

  await swipe(-200);
  const undo = await screen.findByRole('button', { name: 'Undo' });
  expect(await deleted()).toEqual([{ note: 'Café juice' }]);
  await waitFor(() => expect(screen.queryByRole('button', { name: /Café juice/ })).toBeNull());
  fireEvent.press(undo);

  await swipe(200);
  expect(await screen.findByDisplayValue('Café juice')).toBeTruthy();
  expect(await deleted()).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await row();
});

test('a day opened from Search goes back to the same search', async () => {
  await renderApp({ fill });
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  fireEvent.changeText(await screen.findByLabelText('Search notes'), 'juice');
  fireEvent.press(await screen.findByRole('button', { name: 'Day, 6 Jan 2027' }));
  expect(await screen.findByRole('button', { name: /^07:00, 150/ })).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByDisplayValue('juice')).toBeTruthy();
  expect(screen.getByText('1 entry')).toBeTruthy();
});
