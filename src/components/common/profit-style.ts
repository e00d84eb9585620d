import { roundHalfUp, roundToMinorUnit, toDecimal } from '@/lib/money/decimal';
import type { ColorName } from '@/theme';

interface ProfitStyle {
  isLoss: boolean;
  label: 'Profit' | 'Loss';
  color: ColorName;
}

/** A loss is named as well as coloured. An amount that is displayed as zero is not a loss. */
export function getProfitStyle(profit: number | undefined, currency: string): ProfitStyle {
  return roundToMinorUnit(toDecimal(profit ?? 0), currency).lt(0)
    ? { isLoss: true, label: 'Loss', color: 'errorText' }
    : { isLoss: false, label: 'Profit', color: 'successText' };
}

/** A null `overrunPct` means a cost that had no estimate. */
export function getOverrunColor(overrunPct: number | null): ColorName {
  if (overrunPct === null) return 'warningText';
  const displayedPct = roundHalfUp(overrunPct, 1);
  if (displayedPct === 0) return 'textPrimary';
  return displayedPct > 0 ? 'warningText' : 'successText';
}
