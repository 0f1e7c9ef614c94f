import {createRange} from '../../../utils/numbers';

const KEY_WIDTH = 20;

/** Traces a Greek key border, 13 units high, whose bottom left corner is (`x`, `y`). */
export function traceMeander(x: number, y: number, keyCount: number): string {
  const keys = createRange(keyCount).map(
    index => `M${x + index * KEY_WIDTH} ${y}v-13h14v9h-8v-4`,
  );
  return `M${x} ${y}h${keyCount * KEY_WIDTH}${keys.join('')}`;
}
