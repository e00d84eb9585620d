import { createSpotlightSearch } from './spotlight-search';

const JOB_RECORD = { href: '/jobs/job-1', title: 'Job 1', description: '' };

function setUp(takePendingRequest = jest.fn().mockResolvedValue(null)) {
  const nativeModule = { takePendingRequest, addListener: jest.fn() };
  const quickActions = { setItems: jest.fn(), addListener: jest.fn() };
  const logger = { logError: jest.fn() };
  const search = createSpotlightSearch(nativeModule, quickActions, logger);
  return { search, nativeModule, quickActions, logger };
}

function waitForRequest(search) {
  return new Promise((resolve) => search.subscribeToRequests(resolve));
}

test('reports the request that launched the app', async () => {
  const { search } = setUp(jest.fn().mockResolvedValue({ type: 'findJobs', query: 'boiler' }));

  expect(await waitForRequest(search)).toBe('/search?q=boiler');
});

test('reports a request that is stored while the app runs', async () => {
  const { search, nativeModule } = setUp();
  const [, notifyPendingRequest] = nativeModule.addListener.mock.lastCall;

  nativeModule.takePendingRequest.mockResolvedValue({ type: 'openHref', href: '/jobs/job-1' });
  notifyPendingRequest();

  expect(await waitForRequest(search)).toBe('/jobs/job-1');
});

test('logs a failure to take the pending request', async () => {
  const error = new Error('Native call failed');
  const { logger } = setUp(jest.fn().mockRejectedValue(error));

  await new Promise((resolve) => setTimeout(resolve));

  expect(logger.logError).toHaveBeenCalledWith('takePendingRequest', error);
});

test('publishes the quick actions and no jobs, with the href as the id that Swift reads', async () => {
  const { search, quickActions } = setUp();

  await search.replaceShortcuts([JOB_RECORD]);

  const [items] = quickActions.setItems.mock.lastCall;
  expect(items.map(({ id }) => id)).toEqual(['/jobs/new', '/clients', '/price']);
});
