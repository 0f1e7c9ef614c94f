/** Returns `count` consecutive integers from `start`. */
export function createRange(count: number, start = 0): number[] {
  return Array.from({length: count}, (_, index) => start + index);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns a copy of `values` in ascending order. */
export function sortNumbers(values: number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

export function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function averageNumbers(values: number[]): number {
  return sumNumbers(values) / values.length;
}

/** Returns the first item with the highest score. `items` must not be empty. */
export function findMaxBy<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
