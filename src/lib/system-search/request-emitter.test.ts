import { createRequestEmitter } from './request-emitter';

test('reports only the most recent request that preceded the subscription', () => {
  const emitter = createRequestEmitter();
  const listener = jest.fn();
  emitter.emitRequest('/clients');
  emitter.emitRequest('/price');

  emitter.subscribeToRequests(listener);

  expect(listener.mock.calls).toEqual([['/price']]);
});

test('does not replay a reported request to a later listener', () => {
  const emitter = createRequestEmitter();
  const laterListener = jest.fn();
  emitter.emitRequest('/price');
  emitter.subscribeToRequests(jest.fn())();

  emitter.subscribeToRequests(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

test('stops reporting to a listener that unsubscribed', () => {
  const emitter = createRequestEmitter();
  const listener = jest.fn();
  const unsubscribe = emitter.subscribeToRequests(listener);

  unsubscribe();
  emitter.emitRequest('/price');

  expect(listener).not.toHaveBeenCalled();
});
