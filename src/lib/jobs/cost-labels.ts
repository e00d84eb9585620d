import type { DeviceLocale } from '../locale/device-locale';
import { formatUnitCost } from '../money/format-money';
import { formatQuantity } from '../numbers/format-number';

import type { CostKind, CostLine } from './cost-line';

type UnitFields = Pick<CostLine, 'kind' | 'quantity' | 'unit'>;

export const COST_KIND_LABELS: Record<CostKind, { singular: string; plural: string }> = {
  labour: { singular: 'Labour', plural: 'Labour' },
  material: { singular: 'Material', plural: 'Materials' },
  overhead: { singular: 'Overhead', plural: 'Overheads' },
  other: { singular: 'Other cost', plural: 'Other' },
};

export function getCostLineTitle({
  kind,
  description,
}: Pick<CostLine, 'kind' | 'description'>): string {
  return description === '' ? COST_KIND_LABELS[kind].singular : description;
}

/** Returns the unit in full, such as "hours", "day" or "m²". */
export function getUnitLabel({ kind, quantity, unit }: UnitFields): string {
  // A labour allowance is a lump sum and has no unit.
  if (kind !== 'labour' || unit === '') return unit;
  const singular = unit === 'day' ? 'day' : 'hour';
  return quantity === 1 ? singular : `${singular}s`;
}

/** Returns "10 h at £50.00". */
export function describeCostLine(
  line: UnitFields & Pick<CostLine, 'unitCost'>,
  currency: string,
  locale: DeviceLocale,
): string {
  const unit = line.kind === 'labour' && line.unit === 'hour' ? 'h' : getUnitLabel(line);
  const quantity = `${formatQuantity(line.quantity, locale)} ${unit}`.trim();
  return `${quantity} at ${formatUnitCost(line.unitCost, currency, locale)}`;
}
