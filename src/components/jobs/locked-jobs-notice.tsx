import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { FREE_JOB_LIMIT } from '@/lib/entitlement/free-plan';
import { selectHasProEnded, selectLockedJobCount } from '@/store/entitlement/entitlement-selectors';
import { useAppSelector } from '@/store/hooks';

import { openPaywall } from '../paywall/paywall-reasons';
import { useCsvExport } from '../settings/use-csv-export';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';

export function LockedJobsNotice(): ReactElement | null {
  const lockedCount = useAppSelector(selectLockedJobCount);
  const hasProEnded = useAppSelector(selectHasProEnded);
  const { exportCsv, fraction } = useCsvExport();
  if (lockedCount === 0) return null;

  const cause = hasProEnded
    ? 'Pro has ended. Nothing was deleted:'
    : `The free plan edits ${FREE_JOB_LIMIT} jobs, so`;
  const lockedJobs = lockedCount === 1 ? 'oldest job is' : `${lockedCount} oldest jobs are`;
  return (
    <>
      <Notice
        icon={Lock}
        message={`${cause} your ${lockedJobs} view-only.`}
        actions={[
          { label: 'Export all jobs', onPress: exportCsv },
          { label: 'Get Pro', onPress: () => openPaywall('lockedJob') },
        ]}
      />
      {fraction !== null && <ProgressBar label="Exporting jobs" fraction={fraction} />}
    </>
  );
}
