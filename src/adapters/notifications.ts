import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '@/services/clock';
import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '@/services/notifications';

const CHANNEL_ID = 'reminders';

export function createNotificationService(clock: Clock): NotificationService {
  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return parsePermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await createAndroidChannel();
      return parsePermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    async getScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(parseRequest).filter((notification) => notification !== null);
    },

    async scheduleNotification({ id, jobId, title, body, fireAt }) {
      const date = new Date(fireAt);
      // iOS rejects a past date, but Android reports success and drops the notification.
      if (date <= clock.getCurrentTime()) {
        throw new RangeError(`fireAt ${fireAt} is not in the future`);
      }
      // The permission can be granted without requestPermission, in the system settings.
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS reports a scheduled date trigger as an interval, so the data carries fireAt.
        content: { title, body, sound: true, data: { jobId, fireAt } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps,
  };
}

function subscribeToTaps(listener: (jobId: string) => void): () => void {
  let previousTapKey: string | null = null;

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // The library retains the response, so the next subscriber would receive it again.
    Notifications.clearLastNotificationResponse();

    // The tap that launches the app can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === previousTapKey) return;
    previousTapKey = tapKey;

    const reminder = parseRequest(notification.request);
    if (reminder !== null) listener(reminder.jobId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Follow-up reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Ignores `status`, which Android 13 reports as denied before it has shown the prompt. */
function parsePermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Returns null for a request that this service did not schedule. */
function parseRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): ScheduledNotification | null {
  const { jobId, fireAt } = content.data ?? {};
  if (typeof jobId !== 'string' || typeof fireAt !== 'string') return null;
  return { id: identifier, jobId, title: content.title ?? '', body: content.body ?? '', fireAt };
}
