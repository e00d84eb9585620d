import { buildSentJob } from '../../../tests/support/builders';

import { groupJobsByStage } from './job-status';

test('a declined job is listed under its own stage only', () => {
  const openJob = buildSentJob();
  const declinedJob = buildSentJob({ declinedAt: '2027-01-09T12:00:00.000Z' });

  expect(groupJobsByStage([openJob, declinedJob])).toMatchObject({
    sent: [openJob],
    declined: [declinedJob],
  });
});
