// expo-notifications as the app's adapter sees it, over the fake scheduler.
import { Platform } from 'react-native';
import { ZONE } from '../support/diary';
import { fakeScheduler } from './scheduler';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };
export const SchedulableTriggerInputTypes = { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' };

const isAndroid = Platform.OS === 'android';
const responseListeners = new Set();
let handler = null;

/** The test's side: the scheduler, and what the app has told the library. */
export const phone = {
  reset() {
    const clock = { nowMs: () => Date.now(), timeZone: () => ZONE };
    phone.scheduler = fakeScheduler(clock, { system: Platform.OS, permission: 'unasked' });
    Object.assign(phone, {
      inputs: new Map(),
      channels: new Map(),
      categories: new Map(),
      lastResponse: null,
    });
  },
  tap(ring, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
    const response = { notification: notificationOf(ring), actionIdentifier };
    phone.lastResponse = response;
    for (const listener of responseListeners) listener(response);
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
  if (type === 'date') return { kind: 'once', atMs: date };
  if (!(hour >= 0 && hour < 24 && minute >= 0 && minute < 60)) throw new RangeError('Not a time of day');
  const minuteOfDay = hour * 60 + minute;
  if (type === 'daily') return { kind: 'daily', minuteOfDay };
  if (type !== 'weekly' || !(weekday >= 1 && weekday <= 7)) throw new TypeError('Not a trigger');
  return { kind: 'weekly', weekday: weekday - 1 || 7, minuteOfDay };
}

export async function getPermissionsAsync() {
  const { status } = phone.scheduler;
  // Android 13 calls notifications denied until they are allowed.
  return { status: status !== 'unasked' ? status : isAndroid ? 'denied' : 'undetermined' };
}

export async function requestPermissionsAsync() {
  // Android shows no prompt for an app with no channel.
  if (!isAndroid || phone.channels.size > 0) await phone.scheduler.askPermission();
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
// Android keeps the importance of a channel that exists.
export const setNotificationChannelAsync = async (id, channel) =>
  void phone.channels.set(id, { ...channel, ...phone.channels.get(id) });
export const getNotificationChannelAsync = async (id) => phone.channels.get(id) ?? null;
export const setNotificationCategoryAsync = async (id, actions) => void phone.categories.set(id, actions);
export const cancelScheduledNotificationAsync = (id) => phone.scheduler.cancel(id);
export const getPresentedNotificationsAsync = async () => (await phone.scheduler.shown()).map(notificationOf);
export const dismissNotificationAsync = (id) => phone.scheduler.dismiss(id);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
