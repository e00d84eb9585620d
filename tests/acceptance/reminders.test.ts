import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildSentJob } from '../support/builders';
import { renderApp } from '../support/render-app';
import { chooseOption, pressButton, waitUntilIdle } from '../support/user-actions';

const url = '/jobs/job-1';

function buildJobWithReminder(fireAt) {
  return buildSentJob({
    reminders: [{ id: 'reminder-1', fireAt: fireAt.toISOString(), message: '', done: false }],
  });
}

function renderWithReminder(fireAt, options) {
  return renderApp({
    jobs: [buildJobWithReminder(fireAt)],
    isPro: true,
    url,
    configure: ({ notifications }) => (notifications.permission = 'granted'),
    ...options,
  });
}

function getScheduledTimes({ notifications }) {
  return [...notifications.scheduled.values()].map(({ fireAt }) => new Date(fireAt));
}

const TUESDAY = new Date(2027, 0, 12, 9);
const YESTERDAY = new Date(2027, 0, 9, 9);

test('permission is not requested before the first reminder', async () => {
  const { services } = await renderApp({ jobs: [buildSentJob()], isPro: true, url });
  await pressButton(/^Reminder, /);

  expect(services.notifications.promptCount).toBe(0);
});

test.each([
  ['Tomorrow', 11],
  ['In 3 days', 13],
  ['In a week', 17],
])('"%s" schedules a notification for 09:00 on January %i', async (preset, day) => {
  const { services } = await renderApp({ jobs: [buildSentJob()], isPro: true, url });
  await pressButton(/^Reminder, /);
  await chooseOption(preset);
  await pressButton(/^Remind me/);

  expect(getScheduledTimes(services)).toEqual([new Date(2027, 0, day, 9)]);
});

test('editing a reminder moves its notification', async () => {
  const { services } = await renderWithReminder(TUESDAY);
  await pressButton(/^Reminder, /);
  fireEvent(screen.getByLabelText('Reminder time'), 'change', new Date(2027, 0, 12, 16, 30));
  await pressButton(/^Remind me/);

  expect(getScheduledTimes(services)).toEqual([new Date(2027, 0, 12, 16, 30)]);
});

test('a time in the past is refused', async () => {
  await renderWithReminder(TUESDAY);
  await pressButton(/^Reminder, /);
  fireEvent(screen.getByLabelText('Reminder date'), 'change', YESTERDAY);

  expect(screen.getByText('Choose a time in the future')).toBeOnTheScreen();
});

test.each(['Mark as done', 'Delete'])('"%s" cancels the notification', async (buttonName) => {
  const { services } = await renderWithReminder(TUESDAY);
  expect(getScheduledTimes(services)).toEqual([TUESDAY]);
  await pressButton(/^Reminder, /);
  await pressButton(buttonName);

  expect(getScheduledTimes(services)).toEqual([]);
});

test('deleting a job cancels its notification', async () => {
  const { services } = await renderWithReminder(TUESDAY);
  await pressButton('Delete job');
  await pressButton('Delete job');

  expect(getScheduledTimes(services)).toEqual([]);
});

test('a failed schedule says so and saves no reminder', async () => {
  const app = await renderApp({ jobs: [buildSentJob()], isPro: true, url });
  app.services.notifications.failsScheduling = true;
  await pressButton(/^Reminder, /);
  await pressButton(/^Remind me/);

  expect(screen.getByText('Reminder not saved')).toBeOnTheScreen();
  expect((await app.readDatabase()).jobs['job-1'].reminders).toEqual([]);
});

test('the banner opens the phone’s settings when permission is denied', async () => {
  const { services } = await renderWithReminder(TUESDAY, {
    configure: ({ notifications }) => (notifications.permission = 'denied'),
  });
  await pressButton('Turn on notifications');

  expect(services.application.openSystemSettings).toHaveBeenCalled();
});

test('allowing notifications later schedules the saved reminder', async () => {
  const app = await renderWithReminder(TUESDAY, {
    configure: ({ notifications }) => (notifications.permission = 'denied'),
  });
  app.services.notifications.permission = 'granted';
  await app.returnToForeground();

  expect(getScheduledTimes(app.services)).toEqual([TUESDAY]);
});

test('a due reminder shows on Jobs and opens its job', async () => {
  const app = await renderWithReminder(YESTERDAY, { url: '/' });
  await pressButton('Follow up Harbour Bakery, Q-0001 was sent 6 days ago');

  expect(app.getPathname()).toBe(url);
});

test('a notification tap opens its job', async () => {
  const app = await renderWithReminder(YESTERDAY, { url: '/settings' });
  act(() => app.services.notifications.tapNotification('job-1'));
  await waitUntilIdle();

  expect(app.getPathname()).toBe(url);
});

test('a notification tap opens its job from a cold start', async () => {
  const app = await renderWithReminder(YESTERDAY, {
    url: '/',
    configure: ({ notifications }) => notifications.tapNotification('job-1'),
  });

  expect(app.getPathname()).toBe(url);
});
