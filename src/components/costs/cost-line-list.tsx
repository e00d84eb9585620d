import { memo, useState, type ReactElement } from 'react';

import type { CostLine } from '@/lib/jobs/cost-line';

import { Button } from '../ui/button';
import { Group } from '../ui/group';

import { CostLineRow } from './cost-line-row';

/** A long estimate opens as fast as a short one, because earlier lines mount on request. */
const PAGE_SIZE = 30;

interface CostLineListProps {
  costLines: CostLine[];
  currency: string;
  /** Omit for a read-only list. It must be referentially stable. */
  onLinePress?: (line: CostLine) => void;
}

export const CostLineList = memo(function CostLineList({
  costLines,
  currency,
  onLinePress,
}: CostLineListProps): ReactElement | null {
  const [hiddenCount, setHiddenCount] = useState(Math.max(0, costLines.length - PAGE_SIZE));
  if (costLines.length === 0) return null;

  return (
    <Group>
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show earlier costs (${hiddenCount})`}
          onPress={() => setHiddenCount(Math.max(0, hiddenCount - 2 * PAGE_SIZE))}
        />
      )}
      {costLines.slice(hiddenCount).map((line) => (
        <CostLineRow key={line.id} line={line} currency={currency} onPress={onLinePress} />
      ))}
    </Group>
  );
});
