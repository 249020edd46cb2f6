/** One value per active second. Null marks a second without a reading. */
export type Series = (number | null)[];

/** Without any value, `min` is Infinity and `max` is −Infinity. */
export function findExtent(values: Series): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value === null) continue;
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return { min, max };
}
