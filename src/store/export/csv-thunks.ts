import { formatCsvHeader, formatCsvRows } from '@/lib/csv/jobs-csv';
import { OperationError } from '@/lib/operation-error';

import { trackEvent } from '../analytics/track-event';
import { selectJobClient } from '../clients/client-selectors';
import { selectCanExportCsv } from '../entitlement/entitlement-selectors';
import { selectJobsNewestFirst } from '../jobs/job-selectors';
import { selectToday } from '../session/session-slice';
import type { AppThunk } from '../store-types';

import { writeExportFile, type ProgressListener } from './write-export-file';

/** Shares every job, oldest first. */
export function exportJobsCsv(onProgress: ProgressListener): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const state = getState();
    if (!selectCanExportCsv(state)) throw new OperationError('proRequired', 'exportJobsCsv');
    const { decimalSeparator } = services.locale;
    const today = selectToday(state);
    const jobs = [...selectJobsNewestFirst(state)].reverse();

    const uri = await writeExportFile(
      services,
      {
        fileName: `Quotewright jobs ${today}.csv`,
        header: formatCsvHeader(decimalSeparator),
        items: jobs,
        formatItems: (batch) => {
          const rows = batch.map((job) => ({ job, client: selectJobClient(state, job) }));
          return formatCsvRows(rows, { decimalSeparator, today });
        },
      },
      onProgress,
    );
    dispatch(trackEvent('csvExported', { jobsCount: jobs.length }));
    await services.files.shareFile(uri, 'csv');
  };
}
