// expo-notifications as the app's adapter sees it, over the fake scheduler.
import { Platform } from 'react-native';
import { expo } from '../../app.json';
import { ZONE } from '../support/diary';
import { fakeScheduler } from './scheduler';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };
export const SchedulableTriggerInputTypes = { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' };

const TIME_SENSITIVE = 'com.apple.developer.usernotifications.time-sensitive';
const SILENT = { isRaised: false, sounds: false, vibrates: false };
const SHOW_ALL = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };

const isAndroid = Platform.OS === 'android';
const responseListeners = new Set();
let handler = null;

/** The test's side: the scheduler, and what the app has told the library. */
export const phone = {
  reset() {
    const clock = { nowMs: () => Date.now(), timeZone: () => ZONE };
    phone.scheduler = fakeScheduler(clock, { system: Platform.OS, permission: 'askable' });
    Object.assign(phone, {
      inputs: new Map(),
      channels: new Map(),
      categories: new Map(),
      lastResponse: null,
      /** Sleep or Do Not Disturb. */
      isInFocus: false,
      /** Android 13 shows its prompt until it has been refused twice. */
      refusals: 0,
    });
  },
  tap(ring, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
    const response = { notification: notificationOf(ring), actionIdentifier };
    phone.lastResponse = response;
    for (const listener of responseListeners) listener(response);
  },
  /** What the system does with a ring. An open app decides through its handler. */
  async alertOf(ring, { isAppOpen = false } = {}) {
    const { content, trigger } = phone.inputs.get(ring.requestId);
    const channel = phone.channels.get(trigger.channelId);
    const isTimeSensitive =
      content.interruptionLevel === 'timeSensitive' && expo.ios.entitlements?.[TIME_SENSITIVE];
    if (phone.isInFocus && !(isAndroid ? channel.bypassDnd : isTimeSensitive)) return SILENT;
    const behaviour = isAppOpen ? await handler.handleNotification(notificationOf(ring)) : SHOW_ALL;
    // On Android, listing a notification raises it too, and only one that is raised vibrates.
    const isRaised = behaviour.shouldShowBanner || (isAndroid && behaviour.shouldShowList);
    const sounds = behaviour.shouldPlaySound && content.sound === true;
    return {
      isRaised,
      sounds,
      vibrates: sounds && (!isAndroid || (isRaised && channel.enableVibrate === true)),
    };
  },
  /** The buttons on a notification that has rung. */
  actionsOf: ({ requestId }) => phone.categories.get(phone.inputs.get(requestId).content.categoryIdentifier),
};
phone.reset();

function notificationOf({ requestId, atMs }) {
  const request = { identifier: requestId, content: phone.inputs.get(requestId).content };
  return { request, date: isAndroid ? atMs : atMs / 1000 };
}

function triggerOf({ type, date, weekday, hour, minute, channelId }) {
  if (isAndroid && !phone.channels.has(channelId)) throw new Error('There is no such channel');
  // On iOS the library drops the milliseconds.
  if (type === 'date') return { kind: 'once', atMs: isAndroid ? date : date - (date % 1000) };
  if (!(hour >= 0 && hour < 24 && minute >= 0 && minute < 60)) throw new RangeError('Not a time of day');
  const minuteOfDay = hour * 60 + minute;
  if (type === 'daily') return { kind: 'daily', minuteOfDay };
  if (type !== 'weekly' || !(weekday >= 1 && weekday <= 7)) throw new TypeError('Not a trigger');
  return { kind: 'weekly', weekday: weekday - 1 || 7, minuteOfDay };
}

export async function getPermissionsAsync() {
  const { status } = phone.scheduler;
  // Android 13 calls notifications denied until they are allowed.
  return {
    status: status !== 'askable' ? status : isAndroid ? 'denied' : 'undetermined',
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
  };
}

export async function requestPermissionsAsync() {
  const { scheduler, channels } = phone;
  // Android shows no prompt for an app with no channel.
  if (scheduler.status === 'askable' && (!isAndroid || channels.size > 0)) {
    const isRefused = (await scheduler.askPermission()) === 'denied';
    if (isAndroid && isRefused && ++phone.refusals < 2) scheduler.status = 'askable';
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(input) {
  const { identifier, content, trigger } = JSON.parse(JSON.stringify(input));
  await phone.scheduler.add({ id: identifier, trigger: triggerOf(trigger), prompt: content.data.prompt });
  phone.inputs.set(identifier, { content, trigger });
  return identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return phone.scheduler
    .requests()
    .map(({ id }) => ({ identifier: id, content: phone.inputs.get(id).content }));
}

export function addNotificationReceivedListener(listener) {
  // Without a handler the library throws a foreground notification away.
  return { remove: phone.scheduler.listen({ onRing: (ring) => handler && listener(notificationOf(ring)) }) };
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  // The tap that started the app reaches the listener as well as `getLastNotificationResponse`.
  const atLaunch = phone.lastResponse;
  if (atLaunch) Promise.resolve().then(() => listener(atLaunch));
  return { remove: () => responseListeners.delete(listener) };
}

export const setNotificationHandler = (next) => void (handler = next);
// Of a channel that exists, Android changes only the name.
export const setNotificationChannelAsync = async (id, channel) =>
  void phone.channels.set(id, { ...(phone.channels.get(id) ?? channel), name: channel.name });
export const deleteNotificationChannelAsync = async (id) => void phone.channels.delete(id);
export const getNotificationChannelAsync = async (id) => phone.channels.get(id) ?? null;
export const setNotificationCategoryAsync = async (id, actions) => void phone.categories.set(id, actions);
export const cancelScheduledNotificationAsync = (id) => phone.scheduler.cancel(id);
export const getPresentedNotificationsAsync = async () => (await phone.scheduler.shown()).map(notificationOf);
export const dismissNotificationAsync = (id) => phone.scheduler.dismiss(id);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
