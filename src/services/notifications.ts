import type { Timestamp } from '@/lib/field-schemas';

/** `undetermined` means that the system can still show its permission prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  jobId: string;
  title: string;
  body: string;
  fireAt: Timestamp;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Replaces any scheduled notification that has the same `id`. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (jobId: string) => void): () => void;
}
