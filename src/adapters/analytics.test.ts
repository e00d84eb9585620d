/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import NetInfo from '@react-native-community/netinfo';

import { createAnalytics } from './analytics';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

let server;
let endpoint;
let receivedEvents;
let handleResponse;

beforeEach(async () => {
  NetInfo.fetch.mockResolvedValue({ isConnected: true, isInternetReachable: false });
  receivedEvents = [];
  handleResponse = (response) => response.end();
  server = createServer(async (request, response) => {
    receivedEvents.push(await json(request));
    handleResponse(response);
    server.emit('eventReceived');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  endpoint = `http://127.0.0.1:${server.address().port}/events`;
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

function trackAndWaitForError(options = {}) {
  return new Promise((resolve) => {
    const logger = { logError: (_operation, error) => resolve(error) };
    createAnalytics({ endpoint, logger, ...options }).track('reminderSet', {});
  });
}

const logger = { logError: jest.fn() };

test('posts the name and properties of an event, and nothing else', async () => {
  createAnalytics({ endpoint, logger }).track('jobDeleted', { jobsCount: 3 });
  await once(server, 'eventReceived');

  expect(receivedEvents).toEqual([{ name: 'jobDeleted', props: { jobsCount: 3 } }]);
});

test('drops an event tracked offline instead of sending it later', async () => {
  const analytics = createAnalytics({ endpoint, logger });

  NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
  analytics.track('reminderSet', {});
  analytics.track('proPurchased', {});
  await once(server, 'eventReceived');

  expect(receivedEvents).toEqual([{ name: 'proPurchased', props: {} }]);
});

test.each([undefined, ''])('does not use the network when the endpoint is %p', (endpoint) => {
  NetInfo.fetch.mockClear();

  createAnalytics({ endpoint, logger }).track('reminderSet', {});

  expect(NetInfo.fetch).not.toHaveBeenCalled();
});

test('does not retry an event that the server refuses', async () => {
  handleResponse = (response) => response.writeHead(503).end();

  await trackAndWaitForError();

  expect(receivedEvents).toHaveLength(1);
});

test('abandons a request that exceeds the timeout', async () => {
  handleResponse = () => {};

  expect(await trackAndWaitForError({ timeoutMs: 50 })).toMatchObject({ code: 'ECONNABORTED' });
});

test('disables the reachability request of NetInfo', () => {
  createAnalytics({ endpoint, logger });

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
