import { memo, type ReactElement } from 'react';

import { describeCostLine, getCostLineTitle } from '@/lib/jobs/cost-labels';
import type { CostLine } from '@/lib/jobs/cost-line';
import { formatMoney } from '@/lib/money/format-money';
import { calculateLineAmount } from '@/lib/pricing/cost-totals';
import { useServices } from '@/services/services-context';

import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';

import { COST_KIND_STYLES } from './cost-kind-styles';

interface CostLineRowProps {
  line: CostLine;
  currency: string;
  onPress?: (line: CostLine) => void;
}

export const CostLineRow = memo(function CostLineRow({
  line,
  currency,
  onPress,
}: CostLineRowProps): ReactElement {
  const { locale } = useServices();
  return (
    <ListRow
      leading={<IconTile {...COST_KIND_STYLES[line.kind]} />}
      title={getCostLineTitle(line)}
      subtitle={
        line.isContingency ? 'Not shown on the quote' : describeCostLine(line, currency, locale)
      }
      amount={formatMoney(calculateLineAmount(line), currency, locale)}
      onPress={onPress && (() => onPress(line))}
    />
  );
});
