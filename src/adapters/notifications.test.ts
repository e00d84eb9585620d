import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = '2027-01-10T09:00:00.000Z';
const REMINDER = {
  id: 'reminder-1',
  jobId: 'job-1',
  title: 'Follow up Harbour Bakery',
  body: 'Q-0001',
  fireAt: '2027-01-11T09:00:00.000Z',
};

const service = createNotificationService({ getCurrentTime: () => new Date(NOW) });

function buildResponse(date = 1) {
  const content = { data: { jobId: REMINDER.jobId, fireAt: REMINDER.fireAt } };
  return { notification: { date, request: { identifier: REMINDER.id, content } } };
}

function emitTap(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function setLastResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null));
});

test.each([
  [{ granted: true, canAskAgain: true, status: 'granted' }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
])('reads the system permission %j as %s', async (systemPermission, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(systemPermission);

  expect(await service.getPermission()).toBe(expectedPermission);
});

test('has created the channel by the time of the prompt, on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await service.requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('lists a scheduled notification as it was scheduled', async () => {
  await service.scheduleNotification(REMINDER);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await service.getScheduledNotifications()).toEqual([REMINDER]);
});

test('omits a scheduled notification that names no job', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'other', content: { data: null } },
  ]);

  expect(await service.getScheduledNotifications()).toEqual([]);
});

test('rejects a notification that is not in the future', async () => {
  await expect(service.scheduleNotification({ ...REMINDER, fireAt: NOW })).rejects.toThrow(
    RangeError,
  );
});

test('reports the launching tap once when it also arrives as an event', () => {
  const listener = jest.fn();
  setLastResponse(buildResponse());

  service.subscribeToTaps(listener);
  emitTap(buildResponse());

  expect(listener.mock.calls).toEqual([['job-1']]);
});

test('does not report the launching tap to a later subscriber', () => {
  const laterListener = jest.fn();
  setLastResponse(buildResponse());

  service.subscribeToTaps(jest.fn());
  service.subscribeToTaps(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

test('reports a tap on each delivery of a rescheduled notification', () => {
  const listener = jest.fn();

  service.subscribeToTaps(listener);
  emitTap(buildResponse(1));
  emitTap(buildResponse(2));

  expect(listener).toHaveBeenCalledTimes(2);
});
