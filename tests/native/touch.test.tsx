import { beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ENTRY_COLUMNS } from '@/lib/storage/entries';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { renderApp } from './support/app';
import {
  centreOf,
  layOutControls,
  lift,
  rollOver,
  slide,
  tap,
  tapKeys,
  touchDown,
  wait,
} from './support/touch';

const typed = () => ['Glucose', 'Carbs', 'Insulin'].map((label) => screen.getByLabelText(label).props.value);
const button = (name) => screen.getByRole('button', { name });
const press = (name) => act(async () => fireEvent.press(button(name)));
const expectStored = (sql, values) =>
  waitFor(async () => {
    const rows = await sql.all(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE deleted_at IS NULL ORDER BY seq`);
    expect(rows.map((row) => [row.glucoseMgdl, row.carbsGrams, row.insulinUnits])).toEqual(values);
  });

beforeEach(layOutControls);

test('keys whose touches overlap all type, in order, with Next and Save', async () => {
  const { sql } = await renderApp({ path: '/entry' });
  await wait(1000);
  await rollOver([...'112', 'Next', ...'130', 'Next']);
  await tap('Fiasp');
  await rollOver([...'12', 'Decimal point', '5', 'Next', 'Save']);
  await expectStored(sql, [[112, 130, 12.5]]);
});

test('each finger types once or not at all, whatever the other does', async () => {
  await renderApp({ path: '/entry' });
  await wait(1000);
  const [one] = await touchDown('1');
  const [two] = await touchDown('2');
  await lift(two);
  await lift(one);
  expect(typed()[0]).toBe('12');

  const [slipped] = await touchDown('7');
  await slide(slipped, 80);
  await lift(slipped);
  await lift((await touchDown('8'))[0], 'touchCancel');
  await lift((await touchDown('3'))[0], 'noEndArrives');
  await wait(100);
  expect(typed()[0]).toBe('12');

  const [resting] = await touchDown('Fiasp');
  await tapKeys(['5', 'Next'], 100);
  await lift(resting);
  for (const finger of await touchDown('4', '6')) await lift(finger);
  expect(typed()).toEqual(['125', '46', '']);
});

test('a screen reader presses a key as a button, as often as it likes', async () => {
  await renderApp({ path: '/entry' });
  const activation = Platform.select({ ios: 'accessibilityTap', android: 'click' });
  for (const name of ['9', '9', 'Next', 'Next', '4'])
    await act(async () => fireEvent(button(name), activation, { nativeEvent: {} }));
  expect(typed()).toEqual(['99', '', '4']);
});

test('double taps count once, except on a digit, and deliberate keys are never lost', async () => {
  await renderApp({ settings: { glucoseUnit: 'mmol' } });
  await tap('Add entry', 1000, centreOf('9'));
  await screen.findByLabelText('Glucose');
  await tapKeys(['9'], 150);
  expect(typed()[0]).toBe('');
  await press('Close');

  await tap('Add entry', 1000, centreOf('9'));
  await screen.findByLabelText('Glucose');
  await tapKeys(['9', 'Decimal point', '4'], 350);
  await tapKeys(['Next', 'Next'], 130);
  await tapKeys(['1', '1'], 40);
  expect(typed()).toEqual(['9.4', '11', '']);

  await tap('When');
  await tap('When', 130);
  expect(button(/^When/)).toBeExpanded();
  await tap('When');
  expect(button(/^When/)).toBeCollapsed();
});

test('a row deleted twice has one Undo, and a double tap on Undo takes back one delete', async () => {
  const readings = [101, 102].map((glucoseMgdl) =>
    valuesAt(Date.parse(NOW) - glucoseMgdl * 1000, { glucoseMgdl }),
  );
  const { sql } = await renderApp({ fill: (diary) => addEntries(diary, readings) });
  async function remove(glucose, times = 1) {
    const rows = await screen.findAllByTestId('entry');
    const row = rows.find(({ props }) => props.accessibilityLabel.includes(glucose));
    await act(async () => {
      for (let time = 0; time < times; time++)
        fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    });
    await wait(200);
  }
  await remove('101', 2);
  await tap('Undo');
  await expectStored(sql, [
    [101, null, null],
    [102, null, null],
  ]);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

  await wait(200);
  await remove('101');
  await remove('102');
  await tap('Undo');
  await tap('Undo', 130);
  await expectStored(sql, [[102, null, null]]);
});

test('a sheet takes a screen reader to its title and back, stays above the keyboard, and drags shut', async () => {
  const focus = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);
  const lastFocused = () => focus.mock.lastCall[0].props;
  await renderApp({ path: '/profile/medications' });
  const layer = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children[0];
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () => layer.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  // The keyboard is already up, and the sheet's own field will keep it up.
  const shown = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 544, height: 300 } }));

  await press('Add insulin');
  await wait(200);
  expect(lastFocused()).toMatchObject({ role: 'heading', children: 'Add insulin' });
  expect(layer.findByProps({ testID: 'sheet-content' })).toBeTruthy();
  expect(StyleSheet.flatten(layer.props.style).paddingBottom).toBe(300);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet'), [{ translationY: 0 }, { translationY: 200 }]),
  );
  await wait(10);
  await wait(200);
  expect(screen.queryByTestId('sheet-content', { includeHiddenElements: true })).toBeNull();
  expect(lastFocused()).toMatchObject({ role: 'button', accessibilityLabel: 'Add insulin' });
});
