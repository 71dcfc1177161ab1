// Jest lays nothing out and has no touch screen. This places the controls, and delivers touches as each phone does.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, View } from 'react-native';

const KEY_ROWS = [
  ['1', '2', '3', 'Next'],
  ['4', '5', '6', 'Plus'],
  ['7', '8', '9', 'Save'],
  ['Decimal point', '0', 'Backspace'],
];

/** [left, top, width, height] on a 390×844 phone, by label. */
const FRAMES = {
  ...Object.fromEntries(
    KEY_ROWS.flatMap((row, y) => row.map((key, x) => [key, [12 + 93 * x, 609 + 58 * y, 87, 52]])),
  ),
  'Add entry': [228, 720, 150, 56],
  When: [250, 6, 128, 44],
  Undo: [270, 650, 50, 44],
  Fiasp: [26, 420, 120, 44],
};

const frameOf = (label = '') => Object.entries(FRAMES).find(([name]) => label.includes(name))?.[1];

export function layOutControls() {
  jest.mocked(View.prototype.measure).mockImplementation(function (report) {
    const frame = frameOf(this.props['aria-label'] ?? this.props.accessibilityLabel);
    if (frame) report(0, 0, frame[2], frame[3], frame[0], frame[1]);
  });
}

export function centreOf(label) {
  const [left, top, width, height] = frameOf(label);
  return { pageX: left + width / 2, pageY: top + height / 2 };
}

const control = (label) => screen.getByLabelText(label.length > 1 ? new RegExp(`^\\W?${label}`) : label);

const touchOf = ({ identifier, pageX, pageY }) => ({ identifier, pageX, pageY });

let timeStamp = 0;
let down = [];

export async function wait(ms) {
  timeStamp += ms;
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** iOS sends the event to each changed touch's own view. Android sends one per finger, all to the first one's view. */
async function send(type, fingers) {
  const events =
    Platform.OS === 'ios'
      ? fingers.map(({ view }) => [view, fingers])
      : fingers.map((one) => [one.view, [one]]);
  for (const [view, changed] of events) {
    const changedTouches = changed.map(touchOf);
    await act(async () =>
      fireEvent(view, type, {
        timeStamp,
        preventDefault() {},
        nativeEvent: { changedTouches, touches: down.map(touchOf) },
      }),
    );
  }
}

/** Puts a finger on each of these controls at the same moment. */
export async function touchDown(...labels) {
  const fingers = labels.map((label) => {
    const identifier = [0, 1, 2].find((id) => !down.some((other) => other.identifier === id));
    const view = (Platform.OS === 'android' && down[0]?.view) || control(label);
    down.push({ identifier, view, ...centreOf(label) });
    return down.at(-1);
  });
  await send('touchStart', fingers);
  return fingers;
}

export const slide = (finger, dx) => send('touchMove', [Object.assign(finger, { pageX: finger.pageX + dx })]);

export async function lift(finger, type = 'touchEnd') {
  down = down.filter((other) => other !== finger);
  await send(type, [finger]);
}

/** Taps each key, `gapMs` after whatever came before. */
export async function tapKeys(labels, gapMs) {
  for (const label of labels) {
    await wait(gapMs);
    await lift(...(await touchDown(label)));
  }
}

/** Each key goes down 20 ms before the one before it lifts. */
export async function rollOver(labels) {
  let last;
  for (const label of labels) {
    await wait(60);
    const [finger] = await touchDown(label);
    await wait(20);
    if (last) await lift(last);
    last = finger;
  }
  await lift(last);
}

/** Taps a Pressable, `gapMs` after whatever came before. */
export async function tap(label, gapMs = 1000, at = centreOf(label)) {
  await wait(gapMs);
  await act(async () => fireEvent.press(control(label), { timeStamp, nativeEvent: at }));
}
