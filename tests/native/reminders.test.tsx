import { beforeEach, expect, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import { useQuestions } from '@/lib/hooks/core/questions';
import { useDelivery } from '@/lib/hooks/reminders/delivery';
import { putReminder } from '@/lib/storage/reminders';
import {
  AndroidImportance,
  phone,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from '@/tests/fakes/expoNotifications';
import { addEntries, valuesAt } from '@/tests/support/diary';
import { BASAL_DOSE, basalAt, checkAt, noteAt } from '@/tests/support/reminders';
import { renderApp } from './support/app';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('@/app.json').expo },
}));

const { startActivity } = jest.requireMock('expo-intent-launcher/build/ExpoIntentLauncher');
const isAndroid = Platform.OS === 'android';
const EVENING = '2027-01-06T21:50:00+01:00';
const CHANNEL = 'reminders-2';
const PAGE = '/profile/reminders';
const appStateListeners = new Set();

beforeEach(() => {
  phone.reset();
  useDelivery.setState(useDelivery.getInitialState());
  useQuestions.setState(useQuestions.getInitialState());
  startActivity.mockClear();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isAndroid ? 34 : '18.0');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const settle = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
const setAppState = (state) => act(async () => [...appStateListeners].forEach((listener) => listener(state)));
const control = (role, name) => screen.getByRole(role, { name });

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

async function openWith(reminders, options) {
  phone.scheduler.status = 'granted';
  const fill = ({ sql }) => Promise.all(reminders.map((reminder) => putReminder(sql, reminder)));
  const diary = await renderApp({ now: EVENING, fill, ...options });
  await settle();
  return diary;
}

/** Moves the clock on, and resolves to what rang. */
async function passMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  let rings;
  await act(async () => void (rings = phone.scheduler.deliverUntil(Date.now())));
  return rings;
}

async function tap(ring, action) {
  phone.tap(ring, action);
  await settle();
}

test('a post-meal reminder fires 90 minutes after carbs, and a tap opens the editor at After meal', async () => {
  await renderApp({ path: PAGE });
  await settle();
  expect(phone.scheduler.status).toBe('askable');
  await press('button', 'Add reminder');
  await press('radio', 'Post-meal check');
  await press('radio', '90 min');
  await press('button', 'Save');
  expect(phone.scheduler.status).toBe('granted');
  if (isAndroid) await press('button', 'Not now');

  await press('tab', 'Diary');
  await press('button', 'Add entry');
  await press('button', 'Next');
  await press('button', '9');
  await press('button', 'Save');
  expect(await passMinutes(89)).toEqual([]);
  const [ring] = await passMinutes(1);
  expect(control('button', 'Log now')).toBeTruthy();
  await tap(ring);
  expect(await screen.findByRole('radio', { name: 'After meal' })).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Log now' })).toBeNull();
});

test('a tap that starts the app opens the editor once, at Insulin with no dose', async () => {
  await openWith([basalAt('22:00')]);
  screen.unmount();
  const [ring] = phone.scheduler.deliverUntil(Date.parse(EVENING) + 600_000);
  phone.tap(ring);

  const { sql } = await openWith([basalAt('22:00')], { now: '2027-01-06T22:01:00+01:00' });
  expect(screen).toHavePathname('/entry');
  expect(screen.getByLabelText('Insulin')).toHaveDisplayValue('');
  await press('button', '8');
  expect(screen.getByLabelText('Insulin')).toHaveDisplayValue('8');
  expect(phone.lastResponse).toBeNull();
  await press('button', 'Save');
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
  expect(await sql.all('SELECT medication_id AS id FROM entries')).toEqual([{ id: 'basal' }]);
});

test('Snooze on the notification rings again in 15 minutes, and opens no editor', async () => {
  await openWith([basalAt('22:00')]);
  const [ring] = await passMinutes(10);
  const [snooze] = phone.actionsOf(ring);
  expect(snooze).toMatchObject({ buttonTitle: 'Snooze 15 min', options: { opensAppToForeground: true } });
  await tap(ring, snooze.identifier);
  expect(screen.getByText('Snoozed until 22:15')).toBeTruthy();
  expect(screen).toHavePathname('/');
  expect(await phone.scheduler.shown()).toEqual([]);
  expect(await passMinutes(14)).toEqual([]);
  expect(await passMinutes(1)).toHaveLength(1);
});

test('a dose saved just before leaving the app is acted on without waiting for a timer', async () => {
  const diary = await openWith([basalAt('22:00')]);
  const before = phone.scheduler.changes;
  await act(() => addEntries(diary, [valuesAt(Date.now(), BASAL_DOSE)]));
  expect(phone.scheduler.changes).toBe(before);
  await setAppState('background');
  expect(await passMinutes(20)).toEqual([]);
  expect(await passMinutes(24 * 60)).toHaveLength(1);
});

test('Sunday is the first day of the library’s week', async () => {
  await openWith([checkAt('07:30', { weekdays: [1, 7] })]);
  expect([...phone.inputs.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'weekly', weekday: 2, hour: 7, minute: 30, channelId: CHANNEL },
    { type: 'weekly', weekday: 1, hour: 7, minute: 30, channelId: CHANNEL },
  ]);
});

test('a refusal shows a banner that opens the settings, and it goes on return with permission', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.scheduler.answer = 'denied';
  await renderApp({ path: PAGE, now: EVENING });
  await press('button', 'Add reminder');
  await press('radio', 'Basal insulin');
  await press('button', 'Save');
  // Android asks a second time.
  if (isAndroid) await press('button', 'Allow notifications');
  expect(screen.getByText('Will not ring: notifications are off')).toBeTruthy();
  expect(screen.queryByText(/^Next:/)).toBeNull();
  await press('button', 'Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  phone.scheduler.status = 'granted';
  await setAppState('active');
  expect(screen.queryByText(/otifications are off/)).toBeNull();
  expect(await passMinutes(10)).toHaveLength(1);
});

test('a recheck asks for permission, and on Android offers exact alarms, once', async () => {
  await renderApp({ fill: (diary) => addEntries(diary, [valuesAt(diary.clock.now, { glucoseMgdl: 62 })]) });
  await press('button', 'Remind me to recheck in 15 min');
  expect(phone.scheduler.status).toBe('granted');
  if (isAndroid) await press('button', 'Open settings');
  const exactAlarms = ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.glucosediary' }];
  expect(startActivity.mock.calls).toEqual(isAndroid ? [exactAlarms] : []);

  await press('button', 'Cancel');
  await press('button', 'Remind me to recheck in 15 min');
  expect(screen.queryByText('Ring on time')).toBeNull();
  expect(await passMinutes(15)).toHaveLength(1);
});

test('a recheck that is due between two seconds never rings early, or it would be set again in the past', async () => {
  await openWith([], {
    fill: (diary) => addEntries(diary, [valuesAt(diary.clock.now, { glucoseMgdl: 62 })]),
  });
  await settle(1900 - (Date.now() % 1000));
  const dueMs = Date.now() + 15 * 60_000;
  await press('button', 'Remind me to recheck in 15 min');
  expect(await passMinutes((dueMs - 500 - Date.now()) / 60_000)).toEqual([]);
  expect(await passMinutes(1 / 60)).toHaveLength(1);
  await settle();
  expect(screen.queryByText(/could not be updated/)).toBeNull();
});

test.each([
  ['scheduled', 'Glucose', /^.?Tresiba.?, 22:00/],
  ['basal', 'Insulin', 'Scheduled check, 22:00'],
])(
  'of two notifications, a tap on the %s one opens one entry for both, at %s',
  async (kind, field, other) => {
    const reminders = [checkAt('22:00', { context: 'night' }), basalAt('22:00')];
    await openWith(reminders);
    screen.unmount();
    const rings = phone.scheduler.deliverUntil(Date.parse(EVENING) + 600_000);
    phone.tap(rings.find(({ prompt }) => prompt.kind === kind));

    await openWith(reminders, { now: '2027-01-06T22:01:00+01:00' });
    expect(control('radio', /^Tresiba/)).toBeChecked();
    for (const key of field === 'Glucose' ? '142' : '14') await press('button', key);
    expect(screen.getByLabelText(field)).toHaveDisplayValue(/^14/);
    await press('button', 'Save');
    expect(screen.getByText(other)).toBeTruthy();
  },
);

test('Log now on a check keeps the basal dose that the open entry is still waiting for', async () => {
  await openWith([basalAt('22:00'), checkAt('22:01')]);
  await passMinutes(10);
  await press('button', 'Log now');
  await passMinutes(1);
  await press('button', 'Log now');
  expect(control('radio', /^Tresiba/)).toBeChecked();
  for (const key of '142') await press('button', key);
  await press('button', 'Save');
  expect(screen.getByText(/^.?Tresiba.?, 22:00/)).toBeTruthy();
});

test('a key pressed straight after Log now goes to the basal dose, not to the number being typed', async () => {
  await openWith([basalAt('22:00')]);
  await press('button', 'Add entry');
  for (const key of '14') await press('button', key);
  await passMinutes(10);
  await settle();
  fireEvent.press(control('button', 'Log now'));
  fireEvent.press(control('button', '8'));
  await settle();
  expect(screen.getByLabelText('Glucose')).toHaveDisplayValue('14');
  expect(screen.getByLabelText('Insulin')).toHaveDisplayValue('8');
});

test('a scheduler that fails is reported, and Try again mends it', async () => {
  const add = jest.spyOn(phone.scheduler, 'add').mockRejectedValue(new Error('Refused'));
  await openWith([basalAt('22:00')], { path: PAGE });
  expect(screen.getAllByText(/could not be updated/)).toHaveLength(2);
  add.mockRestore();
  await press('button', 'Try again');
  expect(await passMinutes(10)).toHaveLength(1);
});

test('before the system has ever asked, the remedy is Allow and not the settings', async () => {
  await renderApp({ path: PAGE, now: EVENING, fill: ({ sql }) => putReminder(sql, basalAt('22:00')) });
  await settle();
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  await press('button', 'Allow notifications');
  expect(await passMinutes(10)).toHaveLength(1);
});

test('what version 1.0.0 scheduled is made again, to vibrate and to ring during Sleep on iOS', async () => {
  const prompt = { kind: 'basal', sourceId: 'basal 22:00', context: 'bedtime' };
  const texts = ['Basal insulin', 'Check your diary: is your basal insulin logged?'];
  const fingerprint = JSON.stringify([
    { kind: 'daily', minuteOfDay: 1320 },
    prompt,
    ...texts,
    ['Europe/Berlin', 'granted'],
  ]);
  phone.scheduler.status = 'granted';
  if (isAndroid) await setNotificationChannelAsync('reminders', { importance: AndroidImportance.HIGH });
  await scheduleNotificationAsync({
    identifier: 'basal 22:00/daily',
    content: { sound: true, data: { prompt, fingerprint } },
    trigger: { type: 'daily', hour: 22, minute: 0, channelId: 'reminders' },
  });

  await openWith([basalAt('22:00')]);
  phone.isInFocus = !isAndroid;
  const alerts = await Promise.all((await passMinutes(10)).map((ring) => phone.alertOf(ring)));
  expect(alerts).toEqual([{ isRaised: true, sounds: true, vibrates: true }]);
  expect([...phone.channels.keys()]).toEqual(isAndroid ? [CHANNEL] : []);
});

test('with the app open, its banner is the only alert, and it is heard and felt', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  await openWith([basalAt('22:00')]);
  const [ring] = await passMinutes(10);
  const { isRaised, sounds, vibrates } = await phone.alertOf(ring, { isAppOpen: true });
  expect(screen.getByText(/^.?Tresiba.?, 22:00/)).toBeTruthy();
  expect([isRaised, sounds, Number(vibrates) + vibrate.mock.calls.length]).toEqual([false, true, 1]);
});

test('a note reminder’s notification has no text, and a tap on it is one tap from a kept note', async () => {
  const { sql } = await openWith([noteAt('22:00', 'Metformin 500', { id: 'tablet' })]);
  expect(JSON.stringify([...phone.inputs.values()])).not.toMatch(/metformin/i);
  const [ring] = await passMinutes(10);
  await tap(ring);
  await press('button', 'Keep as a diary note');
  expect(await sql.all('SELECT note FROM diary_notes')).toEqual([{ note: 'Metformin 500' }]);
  expect([screen.queryByTestId('reminder-banner'), await phone.scheduler.shown()]).toEqual([null, []]);
});

test('a test reminder asks for permission, and in ten seconds the system shows it', async () => {
  await renderApp({ path: PAGE });
  await press('button', 'Send a test reminder');
  if (isAndroid) await press('button', 'Not now');
  expect(screen.getByText(/rings in 10 seconds. Lock your phone/)).toBeTruthy();
  await setAppState('background');
  expect(await passMinutes(0.1)).toEqual([]);
  const [ring] = await passMinutes(0.1);
  expect((await phone.alertOf(ring, { isAppOpen: true })).isRaised).toBe(true);
  expect([screen.queryByTestId('reminder-banner'), phone.actionsOf(ring)]).toEqual([null, undefined]);
  await tap(ring);
  expect(screen).toHavePathname(PAGE);
});

test('the page says how to let reminders through at night, and leads to where that is set', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  await renderApp({ path: PAGE });
  await press('button', isAndroid ? 'Ring during Do Not Disturb' : 'Ring during Sleep');
  if (!isAndroid) return expect(openSettings).toHaveBeenCalledTimes(1);
  const extra = {
    'android.provider.extra.APP_PACKAGE': 'app.glucosediary',
    'android.provider.extra.CHANNEL_ID': CHANNEL,
  };
  expect(startActivity.mock.calls).toEqual([['android.settings.CHANNEL_NOTIFICATION_SETTINGS', { extra }]]);
  expect(phone.channels.has(CHANNEL)).toBe(true);
});

test('with no reminder set, a Save asks nothing of the system', async () => {
  const diary = await openWith([checkAt('07:00', { enabled: false })]);
  const listed = jest.spyOn(phone.scheduler, 'requests');
  await act(() => addEntries(diary, [valuesAt(Date.now(), { carbsGrams: 40 })]));
  await settle();
  expect(listed).not.toHaveBeenCalled();
});

if (isAndroid) {
  test('a channel that the user has switched off counts as a refusal', async () => {
    await openWith([basalAt('22:00')], { path: PAGE });
    expect(phone.channels.get(CHANNEL).importance).toBe(AndroidImportance.HIGH);
    phone.channels.set(CHANNEL, { importance: AndroidImportance.NONE });
    await setAppState('active');
    expect(screen.getByText(/Notifications are off/)).toBeTruthy();
  });
}
