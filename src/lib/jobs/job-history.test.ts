import { buildJob, buildSentJob } from '../../../tests/support/builders';
import { buildStatusEvent } from '../../../tests/support/pricing-builders';

import { getStatusTime, listJobHistory } from './job-history';

test('lists the history newest first, with the revision that an entry opens', () => {
  const job = buildSentJob({
    statusEvents: [buildStatusEvent('draft', 'sent', '2027-01-04')],
    declinedAt: '2027-01-09T12:00:00.000Z',
  });

  expect(listJobHistory(job)).toMatchObject([
    { label: 'Declined' },
    { label: 'Draft to sent' },
    { label: 'Original quote', revision: 1 },
    { label: 'Created' },
  ]);
});

test('dates a status by the latest move to it', () => {
  const statusEvents = [
    buildStatusEvent('draft', 'sent', '2027-01-04'),
    buildStatusEvent('sent', 'draft', '2027-01-05'),
    buildStatusEvent('draft', 'sent', '2027-01-06'),
  ];

  expect(getStatusTime(buildJob({ statusEvents }), 'sent')).toBe(statusEvents[2].at);
});
