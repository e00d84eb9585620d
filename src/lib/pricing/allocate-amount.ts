import { getMinorUnit, roundToMinorUnit, toDecimal } from '../money/decimal';

/**
 * Splits `total` in proportion to `weights` by the largest remainder method, so that the shares
 * sum exactly to it. Equal remainders favour the lower index. When every weight is 0, the split
 * is even. `total` and `weights` must not be negative.
 */
export function allocateAmount(total: number, weights: number[], currency: string): number[] {
  const minorUnit = getMinorUnit(currency);
  const totalUnits = roundToMinorUnit(toDecimal(total), currency).div(minorUnit);
  const effectiveWeights = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
  const weightSum = effectiveWeights.reduce((sum, weight) => sum.plus(weight), toDecimal(0));

  const shares = effectiveWeights.map((weight) => {
    const numerator = totalUnits.times(weight);
    const remainder = numerator.mod(weightSum);
    return { units: numerator.minus(remainder).div(weightSum), remainder };
  });

  const unallocatedUnits = shares.reduce((rest, { units }) => rest.minus(units), totalUnits);
  const sharesByRemainder = [...shares].sort((first, second) =>
    second.remainder.cmp(first.remainder),
  );
  for (const share of sharesByRemainder.slice(0, unallocatedUnits.toNumber())) {
    share.units = share.units.plus(1);
  }
  return shares.map(({ units }) => units.times(minorUnit).toNumber());
}
