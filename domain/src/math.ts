export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the first item with the highest value, or null when `items` is empty. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | null {
  return items.reduce<Item | null>(
    (maxItem, item) => (maxItem === null || getValue(item) > getValue(maxItem) ? item : maxItem),
    null,
  );
}

export function calculateSum(values: readonly number[]): number {
  return sumBy(values, (value) => value);
}

/** Returns null when `values` is empty. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

/** Returns null when `values` is empty. */
export function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
