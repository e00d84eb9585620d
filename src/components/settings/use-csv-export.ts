import { selectCanExportCsv } from '@/store/entitlement/entitlement-selectors';
import { exportJobsCsv } from '@/store/export/csv-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useOperation } from '../common/use-operation';
import { useProgress } from '../common/use-progress';
import { useProGate } from '../paywall/use-pro-gate';

/** `fraction` is the progress of a running export. */
export function useCsvExport(): { exportCsv: () => void; fraction: number | null } {
  const dispatch = useAppDispatch();
  const canExport = useAppSelector(selectCanExportCsv);
  const { fraction, trackProgress } = useProgress();
  const { run } = useOperation(
    'Jobs not exported',
    () => trackProgress((onProgress) => dispatch(exportJobsCsv(onProgress))),
    { canRetry: true },
  );
  const exportWithPro = useProGate('csvExport', run);
  return { exportCsv: canExport ? run : exportWithPro, fraction };
}
