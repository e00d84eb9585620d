import type { ColorName } from '@/theme';

/** A loss is named as well as coloured, so that colour is not the only signal. */
export function getProfitStyle(profit = 0): { label: 'Profit' | 'Loss'; color: ColorName } {
  return profit < 0
    ? { label: 'Loss', color: 'errorText' }
    : { label: 'Profit', color: 'successText' };
}

export function getOverrunColor(overrun: number): ColorName {
  if (overrun === 0) return 'textPrimary';
  return overrun > 0 ? 'warningText' : 'successText';
}
