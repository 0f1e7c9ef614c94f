import type {Paint} from '../../types/games/mirror';
import type {Hue} from '../../types/hue';

export const EMPTY_CELL = '.';

/** A spot serves as an eye, a porthole, a wheel or a jewel. */
export const PAINTS: Record<Paint, {hue: Hue; pattern: 'plain' | 'spot'}> = {
  p: {hue: 'pink', pattern: 'plain'},
  o: {hue: 'orange', pattern: 'plain'},
  y: {hue: 'yellow', pattern: 'plain'},
  g: {hue: 'green', pattern: 'plain'},
  b: {hue: 'blue', pattern: 'plain'},
  v: {hue: 'violet', pattern: 'plain'},
  n: {hue: 'brown', pattern: 'plain'},
  P: {hue: 'pink', pattern: 'spot'},
  O: {hue: 'orange', pattern: 'spot'},
  Y: {hue: 'yellow', pattern: 'spot'},
  G: {hue: 'green', pattern: 'spot'},
  B: {hue: 'blue', pattern: 'spot'},
};

const PAINT_LETTERS = new Set<unknown>(Object.keys(PAINTS));

export function isPaint(value: unknown): value is Paint {
  return PAINT_LETTERS.has(value);
}
