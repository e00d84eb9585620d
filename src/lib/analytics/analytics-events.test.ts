import { findScreenName } from './analytics-events';

test.each([
  [['(tabs)'], '/'],
  [['(tabs)', 'clients'], '/clients'],
  [['jobs', '[id]', 'quote'], '/jobs/[id]/quote'],
])('names the segments %j by their route pattern', (segments, expected) => {
  expect(findScreenName(segments)).toBe(expected);
});

test.each([[['jobs', 'job-1']], [['search?q=harbour']], [['[...unmatched]']]])(
  'has no screen name for the segments %j',
  (segments) => {
    expect(findScreenName(segments)).toBeUndefined();
  },
);
