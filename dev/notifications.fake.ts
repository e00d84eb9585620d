import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '@/services/notifications';

interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResponse: 'granted' | 'denied';
  promptCount: number;
  failsScheduling: boolean;
  scheduled: Map<string, ScheduledNotification>;
  /** A tap before any listener has subscribed is buffered, as on a cold start. */
  tapNotification(jobId: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((jobId: string) => void) | null = null;
  let bufferedJobId: string | null = null;

  const notifications: FakeNotifications = {
    permission: 'undetermined',
    promptResponse: 'granted',
    promptCount: 0,
    failsScheduling: false,
    scheduled: new Map(),
    getPermission: async () => notifications.permission,
    requestPermission: async () => {
      if (notifications.permission === 'undetermined') {
        notifications.promptCount += 1;
        notifications.permission = notifications.promptResponse;
      }
      return notifications.permission;
    },
    getScheduledNotifications: async () => [...notifications.scheduled.values()],
    scheduleNotification: async (notification) => {
      if (notifications.failsScheduling) throw new Error('Simulated scheduling failure');
      notifications.scheduled.set(notification.id, notification);
    },
    cancelNotification: async (id) => void notifications.scheduled.delete(id),
    subscribeToTaps: (listener) => {
      tapListener = listener;
      if (bufferedJobId !== null) listener(bufferedJobId);
      bufferedJobId = null;
      return () => {
        tapListener = null;
      };
    },
    tapNotification: (jobId) => {
      if (tapListener === null) bufferedJobId = jobId;
      else tapListener(jobId);
    },
  };
  return notifications;
}
