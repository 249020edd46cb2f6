/** One value per active second. Null marks a second without a reading. */
export type Series = (number | null)[];

export interface SeriesPoint {
  t: number;
  value: number;
}

export interface Extent {
  min: number;
  max: number;
}

/** Without any value, `min` is Infinity and `max` is −Infinity. */
export function findExtent(values: Series): Extent {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value === null) continue;
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return { min, max };
}

/**
 * Returns `values` as unbroken segments with at most four points per bucket: its first, lowest,
 * highest and last (M4 aggregation). Averaging would flatten the peaks and bridge the gaps.
 */
export function downsampleSeries(values: Series, bucketCount: number): SeriesPoint[][] {
  const bucketSize = Math.ceil(values.length / bucketCount);
  const segments: SeriesPoint[][] = [[]];
  for (let startT = 0; startT < values.length; startT += bucketSize) {
    const bucket = values.slice(startT, startT + bucketSize);
    for (const index of selectBucketIndexes(bucket)) {
      const value = bucket[index] ?? null;
      if (value === null) segments.push([]);
      else segments.at(-1)?.push({ t: startT + index, value });
    }
  }
  return segments.filter((segment) => segment.length > 0);
}

function selectBucketIndexes(bucket: Series): number[] {
  const { min, max } = findExtent(bucket);
  const indexes = new Set([
    0,
    bucket.indexOf(min),
    bucket.indexOf(max),
    bucket.indexOf(null),
    bucket.length - 1,
  ]);
  return [...indexes].filter((index) => index >= 0).sort((first, second) => first - second);
}
