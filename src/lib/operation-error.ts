import { FREE_JOB_LIMIT } from './entitlement/free-plan';

/** The text that the user sees for each expected failure. */
const USER_MESSAGES = {
  storageWriteFailed: 'Your phone could not save this. Free up some storage space, then try again.',
  recordTooLarge: 'This is too large to save. Shorten its text or remove some costs.',
  jobNotFound: 'This job has been deleted.',
  jobLocked: 'This job is view-only on the free plan. Go Pro or delete a newer job to change it.',
  jobLimitReached: `You are using all ${FREE_JOB_LIMIT} free jobs. Go Pro, or delete one to free a slot.`,
  proRequired: 'This needs Quotewright Pro.',
  invalidStatusChange: 'This job’s status has already changed.',
  actualsUnavailable: 'Mark the job as accepted before you record actuals.',
  tooManyCostLines: 'A job can have up to 500 costs. Remove one to add another.',
  clientNotFound: 'This client has been deleted.',
  clientHasJobs: 'Delete this client’s jobs first.',
  notificationFailed: 'Your phone could not schedule the reminder. Try again.',
  imageUnreadable: 'That file is not an image this phone can read. Choose a PNG or JPEG.',
  imageTooLarge: 'That image is over 50 MB. Choose a smaller one.',
  backupTooLarge: 'A backup can be up to 100 MB. Export and delete some old jobs, then try again.',
  exportFailed: 'Your phone could not write the file. Free up some storage space, then try again.',
  fileUnreadable:
    'That file could not be read. Choose a Quotewright backup that is saved on this phone.',
} as const;

type OperationErrorCode = keyof typeof USER_MESSAGES;

/** An expected failure of a user operation. No data has changed when it is thrown. */
export class OperationError extends Error {
  constructor(
    readonly code: OperationErrorCode,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(`${code}: ${detail}`, options);
    this.name = 'OperationError';
  }
}

export function getUserMessage(error: unknown): string {
  return error instanceof OperationError
    ? USER_MESSAGES[error.code]
    : 'Nothing was changed. Try again.';
}
