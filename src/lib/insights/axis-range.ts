const TARGET_INTERVAL_COUNT = 4;
const ROUND_MULTIPLIERS = [1, 2, 2.5, 5, 10];

interface AxisRange {
  min: number;
  max: number;
  /** Round amounts between `min` and `max`, ascending. They include 0. */
  ticks: number[];
}

/** Returns an axis that covers 0 and each of `amounts`. */
export function calculateAxisRange(amounts: number[]): AxisRange {
  const min = Math.min(0, ...amounts);
  const max = Math.max(min + TARGET_INTERVAL_COUNT, 0, ...amounts);
  const roughInterval = (max - min) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughInterval));
  const multiplier =
    ROUND_MULTIPLIERS.find((candidate) => candidate * magnitude >= roughInterval) ?? 10;
  const interval = multiplier * magnitude;

  const ticks: number[] = [];
  for (let index = Math.ceil(min / interval); index * interval <= max; index += 1) {
    ticks.push(index === 0 ? 0 : index * interval);
  }
  return { min, max, ticks };
}
