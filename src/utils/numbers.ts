/** Returns `count` consecutive integers from `start`. */
export function createRange(count: number, start = 0): number[] {
  return Array.from({length: count}, (_, index) => start + index);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
