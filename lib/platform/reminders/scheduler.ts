import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform, Vibration } from 'react-native';
import type { Prompt, Ring } from '../../domain/reminders/reminder';
import type { Trigger } from '../../domain/reminders/triggers';
import type { Permission, Scheduler } from './contract';

const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes: Types } = Notifications;

/** A channel's sound and vibration are fixed once it exists, so changing them takes a new id. */
const CHANNEL = 'reminders-2';
const FIRST_CHANNEL = 'reminders';
const CATEGORY = 'reminder';
const SNOOZE = 'snooze';
const ANDROID_12 = 31;

const isAndroid = Platform.OS === 'android';

let listenerCount = 0;

/** The system shows a test reminder, because the app's banner would appear even when notifications are silenced. */
function isForBanner(notification: Notifications.Notification): boolean {
  return listenerCount > 0 && ringsOf(notification).some(({ prompt }) => prompt.kind !== 'test');
}

// With no handler, a notification that falls due while the app is open is thrown away.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const hasOwnBanner = isForBanner(notification);
    return {
      shouldShowBanner: !hasOwnBanner,
      // Android cannot list a notification with sound without also raising it over the app.
      shouldShowList: !hasOwnBanner || !isAndroid,
      shouldPlaySound: true,
      shouldSetBadge: false,
    };
  },
});

function nativeTrigger(trigger: Trigger): Notifications.SchedulableNotificationTriggerInput {
  if (trigger.kind === 'once') {
    // On iOS the library drops the milliseconds. A request that rang early would be made again, and be refused.
    return { type: Types.DATE, date: Math.ceil(trigger.atMs / 1000) * 1000, channelId: CHANNEL };
  }
  const time = {
    hour: Math.floor(trigger.minuteOfDay / 60),
    minute: trigger.minuteOfDay % 60,
    channelId: CHANNEL,
  };
  if (trigger.kind === 'daily') return { type: Types.DAILY, ...time };
  // The library's week starts on Sunday.
  return { type: Types.WEEKLY, weekday: (trigger.weekday % 7) + 1, ...time };
}

/** Empty for a notification that is not a reminder, such as the summary that Android puts over a group. */
function ringsOf({ request, date }: Notifications.Notification): Ring[] {
  const prompt = request.content.data?.prompt as Prompt | undefined;
  // iOS gives seconds, where Android and later versions of the library give milliseconds.
  const atMs = Math.round(date < 1e11 ? date * 1000 : date);
  return prompt ? [{ requestId: request.identifier, prompt, atMs }] : [];
}

async function permissionOf(answer: Notifications.NotificationPermissionsStatus): Promise<Permission> {
  // Android 13 answers "denied" before its first prompt too.
  if (!answer.granted && answer.canAskAgain) return 'askable';
  // Android lets the user switch off the channel alone.
  const channel = isAndroid ? await Notifications.getNotificationChannelAsync(CHANNEL) : null;
  const isAllowed =
    answer.status === PermissionStatus.GRANTED && channel?.importance !== AndroidImportance.NONE;
  return isAllowed ? 'granted' : 'denied';
}

const androidPackage = (): string | undefined => Constants.expoConfig?.android?.package;

async function openChannelSettings(): Promise<void> {
  const extra = {
    'android.provider.extra.APP_PACKAGE': androidPackage(),
    'android.provider.extra.CHANNEL_ID': CHANNEL,
  };
  await startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, { extra });
}

async function openExactAlarmSettings(): Promise<void> {
  const data = `package:${androidPackage()}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}

export const scheduler: Scheduler = {
  outlivesApp: true,
  needsRearming: isAndroid,
  openExactAlarmSettings: isAndroid && Number(Platform.Version) >= ANDROID_12 ? openExactAlarmSettings : null,
  openSettings: () => Linking.openSettings(),
  silencing: isAndroid
    ? { by: 'doNotDisturb', openSettings: openChannelSettings }
    : { by: 'focus', openSettings: () => Linking.openSettings() },

  async prepare({ channel, snooze }) {
    if (isAndroid) {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channel,
        importance: AndroidImportance.HIGH,
        enableVibrate: true,
      });
      await Notifications.deleteNotificationChannelAsync(FIRST_CHANNEL);
    }
    // A closed app receives an action only if the action opens it.
    await Notifications.setNotificationCategoryAsync(CATEGORY, [
      { identifier: SNOOZE, buttonTitle: snooze, options: { opensAppToForeground: true } },
    ]);
  },
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  askPermission: async () =>
    permissionOf(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      fingerprint: String(content.data?.fingerprint),
    }));
  },
  async add({ id, title, body, prompt, fingerprint, trigger }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        // Without this, iOS's Sleep and Do Not Disturb silence the reminder.
        interruptionLevel: 'timeSensitive',
        ...(prompt.kind !== 'test' && { categoryIdentifier: CATEGORY }),
        data: { prompt, fingerprint },
      },
      trigger: nativeTrigger(trigger),
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  shown: async () => (await Notifications.getPresentedNotificationsAsync()).flatMap(ringsOf),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  listen({ onRing, onResponse }) {
    function respond({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const action = actionIdentifier === SNOOZE ? 'snooze' : 'open';
      for (const ring of ringsOf(notification)) onResponse({ ring, action });
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => {
        if (!isForBanner(notification)) return;
        // Android vibrates only for a notification that it shows itself.
        if (isAndroid) Vibration.vibrate();
        for (const ring of ringsOf(notification)) onRing(ring);
      }),
      Notifications.addNotificationResponseReceivedListener(respond),
    ];
    listenerCount++;
    const atLaunch = Notifications.getLastNotificationResponse();
    if (atLaunch) respond(atLaunch);
    return () => {
      listenerCount--;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
