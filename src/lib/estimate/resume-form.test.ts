import { buildClient, buildJob, buildSentJob } from '../../../tests/support/builders';
import { UK_LOCALE } from '../../../tests/support/locales';

import { createFormFromJob } from './create-estimate-form';
import { resumeForm } from './resume-form';

const LATER = '2027-01-09T09:00:00.000Z';

function resumeWith({ job = buildJob(), client = buildClient() }, formChanges = {}) {
  const form = { ...createFormFromJob(buildJob(), buildClient(), UK_LOCALE), ...formChanges };
  return resumeForm(
    { id: job.id, form, updatedAt: '2027-01-08T09:00:00.000Z' },
    { job, client },
    UK_LOCALE,
  );
}

test('keeps an unsaved deadline when the job has not changed since', () => {
  expect(resumeWith({}, { deadline: '2027-02-01' }).deadline).toBe('2027-02-01');
});

test('takes a deadline that was set after the autosave', () => {
  expect(resumeWith({ job: buildJob({ deadline: '2027-02-01', updatedAt: LATER }) }).deadline).toBe(
    '2027-02-01',
  );
});

test('takes a contact that was changed after the autosave', () => {
  expect(
    resumeWith({ client: buildClient({ contact: '9 New Street', updatedAt: LATER }) }).client
      .contact,
  ).toBe('9 New Street');
});

test('fixes the price of a job that was sent after the autosave', () => {
  const job = buildSentJob({ sentAt: LATER, updatedAt: LATER });
  expect(resumeWith({ job }).priceEntry).toEqual({ source: 'price', text: '1333.33' });
});
