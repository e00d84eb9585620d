import type { ReactElement } from 'react';

import { formatCount } from '@/lib/numbers/format-number';

import { Text } from '../ui/text';

/** Goes beneath a total across jobs, which covers the business currency only. */
export function OtherCurrencyNote({ jobCount }: { jobCount: number }): ReactElement | null {
  if (jobCount === 0) return null;
  return (
    <Text variant="secondary" color="textSecondary">
      {`Leaves out ${formatCount(jobCount, 'job')} in another currency.`}
    </Text>
  );
}
