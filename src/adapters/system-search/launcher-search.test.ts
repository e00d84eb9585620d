import appJson from '../../../app.json';

import { createLauncherSearch } from './launcher-search';

const JOB_RECORDS = [1, 2, 3].map((number) => ({
  href: `/jobs/job-${number}`,
  title: `Job ${number}`,
  description: '',
}));

function setUp(overrides = {}) {
  const quickActions = { maxCount: 5, addListener: jest.fn(), setItems: jest.fn(), ...overrides };
  const search = createLauncherSearch(quickActions);
  const requestedHrefs = [];
  search.subscribeToRequests((href) => requestedHrefs.push(href));
  return {
    search,
    requestedHrefs,
    pressShortcut: quickActions.addListener.mock.calls[0][0],
    getItems: () => quickActions.setItems.mock.lastCall[0],
  };
}

test('publishes the quick actions and then jobs, up to the launcher limit', async () => {
  const { search, getItems } = setUp();

  await search.replaceShortcuts(JOB_RECORDS);

  expect(getItems().map(({ title, params }) => [title, params.href])).toEqual([
    ['New job', '/jobs/new'],
    ['Find a client’s jobs', '/clients'],
    ['Price calculator', '/price'],
    ['Job 1', '/jobs/job-1'],
    ['Job 2', '/jobs/job-2'],
  ]);
});

test('uses the icons that the app config generates', async () => {
  const { search, getItems } = setUp();
  const [, { androidIcons }] = appJson.expo.plugins.find(([name]) => name === 'expo-quick-actions');

  await search.replaceShortcuts(JOB_RECORDS);

  expect(new Set(getItems().map(({ icon }) => icon))).toEqual(new Set(Object.keys(androidIcons)));
});

test('reports the shortcut that launched the app', () => {
  const { requestedHrefs } = setUp({ initial: { params: { href: '/jobs/job-1' } } });

  expect(requestedHrefs).toEqual(['/jobs/job-1']);
});

test('reports a shortcut that is pressed while the app runs', () => {
  const { requestedHrefs, pressShortcut } = setUp();

  pressShortcut({ params: { href: '/price' } });

  expect(requestedHrefs).toEqual(['/price']);
});

test.each([{ href: 'https://example.com' }, null])(
  'ignores a shortcut with params %j',
  (params) => {
    const { requestedHrefs, pressShortcut } = setUp();

    pressShortcut({ params });

    expect(requestedHrefs).toEqual([]);
  },
);

test('supports job shortcuts only', () => {
  expect(setUp().search.getCapabilities()).toEqual({
    systemSearch: false,
    voiceAssistant: false,
    jobShortcuts: true,
  });
});

test('supports no job shortcuts where the system reports no shortcut limit', () => {
  expect(setUp({ maxCount: undefined }).search.getCapabilities().jobShortcuts).toBe(false);
});
