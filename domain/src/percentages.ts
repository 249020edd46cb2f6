import { calculateSum } from './math';

/**
 * Returns each value's share of the total as a whole percentage. The largest remainders round up,
 * so the shares add up to 100 unless the total is 0.
 */
export function calculatePercentages(values: readonly number[]): number[] {
  const total = calculateSum(values);
  if (total === 0) return values.map(() => 0);
  const floors = values.map((value) => Math.floor((100 * value) / total));
  const roundedUpIndexes = values
    .map((value, index) => ({ index, remainder: (100 * value) % total }))
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, 100 - calculateSum(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => (roundedUpIndexes.includes(index) ? floor + 1 : floor));
}
