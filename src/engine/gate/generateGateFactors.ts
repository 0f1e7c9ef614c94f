import type {Random} from 'random';

// A units digit of 0 or 1 would let a child do the product mentally.
function generateFactor(random: Random): number {
  return random.int(1, 4) * 10 + random.int(2, 9);
}

export function generateGateFactors(
  random: Random,
  previousProduct?: number,
): [number, number] {
  const left = generateFactor(random);
  const right = generateFactor(random);
  return left * right === previousProduct
    ? generateGateFactors(random, previousProduct)
    : [left, right];
}
