import type {Random} from 'random';

/** Random.choice for a non-empty, read-only array. */
export function chooseItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[random.int(0, items.length - 1)];
}
