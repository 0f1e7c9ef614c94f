import type {Random} from 'random';

const MAX_DRAW_COUNT = 10_000;

/** Random.choice for a non-empty, read-only array. */
export function chooseItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[random.int(0, items.length - 1)];
}

/** Rejection sampling: returns the first drawn value that `isAccepted`. */
export function drawUntil<Value>(
  drawValue: () => Value,
  isAccepted: (value: Value) => boolean,
): Value {
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount++) {
    const value = drawValue();
    if (isAccepted(value)) {
      return value;
    }
  }
  throw new Error(`isAccepted rejected ${MAX_DRAW_COUNT} consecutive values.`);
}
