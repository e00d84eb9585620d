import type { Client } from '../clients/client';
import type { Job } from '../jobs/job';
import type { DeviceLocale } from '../locale/device-locale';

import { getPriceEntry, toClientEntry } from './create-estimate-form';
import type { EstimateForm, UnsavedEstimate } from './estimate-form';

interface StoredRecords {
  /** Undefined for a job that was never saved. */
  job: Job | undefined;
  /** The client that the form names, if that client is stored. */
  client: Client | undefined;
}

/** Returns the autosaved form, with the fields that other screens have changed since then. */
export function resumeForm(
  { form, updatedAt }: UnsavedEstimate,
  { job, client }: StoredRecords,
  locale: DeviceLocale,
): EstimateForm {
  const resumedForm = { ...form };
  if (client && client.updatedAt > updatedAt) resumedForm.client = toClientEntry(client);
  if (job && job.updatedAt > updatedAt) {
    resumedForm.deadline = job.deadline;
    const wasSentSince = job.sentAt !== null && job.sentAt > updatedAt;
    if (wasSentSince && form.priceEntry.source === 'suggested') {
      resumedForm.priceEntry = getPriceEntry(job, locale);
    }
  }
  return resumedForm;
}
