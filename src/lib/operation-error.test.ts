import { getUserMessage, OperationError } from './operation-error';

test('the user sees the message of an expected failure without its technical detail', () => {
  expect(getUserMessage(new OperationError('jobNotFound', 'jobId job-1'))).toBe(
    'This job has been deleted.',
  );
});

test('the user sees a general message for an unexpected failure', () => {
  expect(getUserMessage(new TypeError('job is undefined'))).toBe('Nothing was changed. Try again.');
});
