import { screen } from 'expo-router/testing-library';

import { buildBusinessProfile, buildJob, buildJobs, buildSentJob } from '../support/builders';
import { buildPickedFile } from '../support/device-fakes';
import { renderApp } from '../support/render-app';
import { chooseOption, pressButton } from '../support/user-actions';

const url = '/settings/backup';

async function createBackupText(options) {
  const app = await renderApp({ url, ...options });
  await pressButton('Back up now');
  screen.unmount();
  return app.services.files.sharedFiles[0].text;
}

async function pickBackup({ services }, text) {
  services.files.pickedFile = buildPickedFile(text);
  await pressButton('Choose a backup file');
}

test('Settings shows when a backup was last made', async () => {
  await renderApp({ url });
  await pressButton('Back up now');
  await pressButton('Yes, it is saved');

  expect(screen.getByText('Last backup today')).toBeOnTheScreen();
});

test('a backup that the user did not save is not recorded as made', async () => {
  await renderApp({ url });
  await pressButton('Back up now');
  await pressButton('No');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a failed backup is not recorded as made', async () => {
  const { services } = await renderApp({ url });
  services.files.failsWrites = true;
  await pressButton('Back up now');

  expect(screen.getByText('Backup not made')).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('Jobs prompts for a backup when changes are over 30 days old', async () => {
  await renderApp({ jobs: [buildJob()], now: new Date(2027, 1, 5, 9) });
  expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
});

test('Jobs does not prompt for a backup of recent changes', async () => {
  await renderApp({ jobs: [buildJob()] });
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

test('a restore on first run brings back every job, beyond the free limit', async () => {
  const text = await createBackupText({ jobs: buildJobs(5) });
  const app = await renderApp({ business: null });
  await pressButton('Restore a backup');
  await pickBackup(app, text);
  await pressButton('Restore this backup');

  expect(screen.getByRole('radio', { name: 'All, 5' })).toBeOnTheScreen();
});

test('a restore previews what it will add before it changes anything', async () => {
  const text = await createBackupText({ jobs: buildJobs(2) });
  const app = await renderApp({ url });
  await pickBackup(app, text);

  expect(screen.getByLabelText('Jobs, 2 new')).toBeOnTheScreen();
  expect((await app.readDatabase()).jobs).toEqual({});
});

test('the preview lists references that collide', async () => {
  const text = await createBackupText({ jobs: [buildJob({ id: 'other-phone' })] });
  await pickBackup(await renderApp({ jobs: [buildJob()], url }), text);

  expect(screen.getByText(/either PDF: Q-0001\./)).toBeOnTheScreen();
});

test('the user chooses between differing business profiles', async () => {
  const text = await createBackupText({
    business: buildBusinessProfile({ name: 'Northside Heating' }),
  });
  const app = await renderApp({ url });
  await pickBackup(app, text);
  await chooseOption('The backup’s');
  await pressButton('Restore this backup');

  expect((await app.readDatabase()).business.name).toBe('Northside Heating');
});

test('a restore schedules reminders and indexes jobs', async () => {
  const reminders = [
    { id: 'reminder-1', fireAt: new Date(2027, 0, 12, 9).toISOString(), message: '', done: false },
  ];
  const text = await createBackupText({ jobs: [buildSentJob({ reminders })] });
  const app = await renderApp({
    url,
    configure: ({ notifications }) => (notifications.permission = 'granted'),
  });
  await pickBackup(app, text);
  await pressButton('Restore this backup');

  expect([...app.services.notifications.scheduled.keys()]).toEqual(['reminder-1']);
  expect([...app.services.systemSearch.records.keys()]).toEqual(['/jobs/job-1']);
});

test.each([
  ['another kind of file', () => 'Reference,Title', /not a Quotewright backup/],
  ['a truncated file', (text) => text.slice(0, -40), /cut short/],
  [
    'a newer version',
    (text) => text.replace('"schemaVersion":1', '"schemaVersion":2'),
    /newer version/,
  ],
])('%s is refused with its cause', async (_description, changeText, message) => {
  const text = await createBackupText({ jobs: [buildJob()] });
  await pickBackup(await renderApp({ url }), changeText(text));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the recovery screen can restore a corrupt job from a backup', async () => {
  const text = await createBackupText({ jobs: buildJobs(2) });
  const app = await renderApp({
    jobs: buildJobs(2),
    configure: ({ storage }) => storage.values.set('quotewright/jobs/job-1', '{'),
  });
  await pressButton('Restore a backup');
  await pressButton('Set aside and continue');
  await pickBackup(app, text);
  await pressButton('Restore this backup');

  expect(screen.getByRole('radio', { name: 'All, 2' })).toBeOnTheScreen();
});
