import type {ColumnOperator} from '../../../src/types/games/column';

// Simulated children. Nothing here uses the engine.

/** Returns the result, or a quotient and a remainder. */
type FaultyMethod = (left: number, right: number) => number | number[];

const splitDigits = (value: number) => [...String(value)].reverse().map(Number);
const joinDigits = (digits: number[]) => Number([...digits].reverse().join(''));
const sumValues = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0);
const divideWithRemainder = (left: number, right: number) => [
  Math.floor(left / right),
  left % right,
];

function mapColumns(
  left: number,
  right: number,
  writeDigit: (top: number, bottom: number) => number,
): number {
  return joinDigits(
    splitDigits(left).map((top, index) =>
      writeDigit(top, splitDigits(right)[index] ?? 0),
    ),
  );
}

/** Totals each column with the carry that `getCarry` derives from the column before it. */
function propagateCarries(
  totals: number[],
  getCarry: (total: number, carry: number) => number,
): number {
  let carry = 0;
  return joinDigits(
    totals.map((total, index) => {
      const sum = total + carry;
      carry = getCarry(total, carry);
      return index === totals.length - 1 ? sum : sum % 10;
    }),
  );
}

function swapCarries(totals: number[]): number {
  let carry = 0;
  return joinDigits(
    totals.map((total, index) => {
      const text = String(total + carry);
      carry = Number(text[1] ?? 0);
      return Number(index === totals.length - 1 ? text : text[0]);
    }),
  );
}

const listSums = (left: number, right: number) =>
  splitDigits(left).map((top, index) => top + (splitDigits(right)[index] ?? 0));
const listProducts = (left: number, factor: number) =>
  splitDigits(left).map(digit => digit * factor);

/** Subtracts column by column. `applyBorrow` alters the digits from `index`, the column after the borrow. */
function createSubtractionMethod(
  applyBorrow: (top: number[], bottom: number[], index: number) => void,
): FaultyMethod {
  return (left, right) => {
    const top = splitDigits(left);
    const bottom = splitDigits(right);
    const result = splitDigits(left).map((_, index) => {
      const difference = top[index] - (bottom[index] ?? 0);
      if (difference < 0) {
        applyBorrow(top, bottom, index + 1);
      }
      return (difference + 20) % 10;
    });
    return joinDigits(result);
  };
}

function createZeroRuleMethod(
  writeUnderZero: (bottom: number) => number,
): FaultyMethod {
  return (left, right) => {
    let borrow = 0;
    return mapColumns(left, right, (top, bottom) => {
      const difference =
        top === 0 ? writeUnderZero(bottom) : top - bottom - borrow;
      borrow = difference < 0 ? 1 : 0;
      return difference + 10 * borrow;
    });
  };
}

function createMultiplicationMethod(
  multiplyRow: (left: number, factor: number) => number,
): FaultyMethod {
  return (left, right) =>
    sumValues(
      splitDigits(right).map(
        (factor, index) => multiplyRow(left, factor) * 10 ** index,
      ),
    );
}

function createQuotientMethod(
  editQuotient: (quotient: string) => string,
): FaultyMethod {
  return (left, right) => [
    Number(editQuotient(String(Math.floor(left / right)))),
    left % right,
  ];
}

export const FAULTY_METHODS: Record<
  ColumnOperator,
  Record<string, FaultyMethod>
> = {
  add: {
    'add-carry-dropped': (left, right) =>
      mapColumns(left, right, (top, bottom) => (top + bottom) % 10),
    'add-whole-sums': (left, right) => joinDigits(listSums(left, right)),
    'add-carry-swapped': (left, right) => swapCarries(listSums(left, right)),
    'add-carry-sticks': (left, right) =>
      propagateCarries(listSums(left, right), (total, carry) =>
        total > 9 ? 1 : carry,
      ),
    'add-last-carry-lost': (left, right) =>
      (left + right) % 10 ** String(left).length,
    'add-chain-broken': (left, right) =>
      propagateCarries(listSums(left, right), total => (total > 9 ? 1 : 0)),
    'add-left-aligned': (left, right) =>
      left + Number(String(right).padEnd(String(left).length, '0')),
    'big-wrong-place': (left, right) =>
      left + (right % 1000 === 0 ? right * 10 : right),
  },
  subtract: {
    'sub-smaller-from-larger': (left, right) =>
      mapColumns(left, right, (top, bottom) => Math.abs(top - bottom)),
    'sub-zero-instead': (left, right) =>
      mapColumns(left, right, (top, bottom) => Math.max(0, top - bottom)),
    'sub-0-minus-n-is-n': createZeroRuleMethod(bottom => bottom),
    'sub-0-minus-n-is-0': createZeroRuleMethod(() => 0),
    'sub-borrow-not-repaid': createSubtractionMethod(() => {}),
    'sub-borrow-from-zero': createSubtractionMethod((top, _, index) => {
      top[index] = (top[index] + 9) % 10;
    }),
    'sub-borrow-across-zero': createSubtractionMethod((top, _, index) => {
      top[
        top.findIndex((digit, lenderIndex) => lenderIndex >= index && digit > 0)
      ] -= 1;
    }),
    'sub-stops-at-zero': createSubtractionMethod((top, _, index) => {
      top[index] = Math.max(0, top[index] - 1);
    }),
    'sub-repaid-wrong-way': createSubtractionMethod((top, _, index) => {
      top[index] += 1;
    }),
    'sub-not-repaid-at-blank': createSubtractionMethod((_, bottom, index) => {
      if (index < bottom.length) {
        bottom[index] += 1;
      }
    }),
    'sub-nine-plus-one': createSubtractionMethod((_, bottom, index) => {
      bottom[index] = ((bottom[index] ?? 0) + 1) % 10;
    }),
    'sub-repaid-forever': (left, right) => {
      let borrow = 0;
      return mapColumns(left, right, (top, bottom) => {
        const difference = top - bottom - borrow;
        borrow = difference < 0 ? 1 : borrow;
        return (difference + 10) % 10;
      });
    },
    'sub-adds': (left, right) => left + right,
    'big-each-to-ten': (left, right) =>
      left === 1_000_000
        ? joinDigits(splitDigits(right).map(digit => (10 - digit) % 10))
        : left - right,
  },
  multiply: {
    'mul-carry-dropped': createMultiplicationMethod((left, factor) =>
      propagateCarries(listProducts(left, factor), () => 0),
    ),
    'mul-carry-first': createMultiplicationMethod((left, factor) =>
      propagateCarries(
        listProducts(left, factor),
        (total, carry) => Math.floor((total + carry) / 10) * factor,
      ),
    ),
    'mul-whole-products': createMultiplicationMethod((left, factor) =>
      joinDigits(listProducts(left, factor)),
    ),
    'mul-carry-swapped': createMultiplicationMethod((left, factor) =>
      swapCarries(listProducts(left, factor)),
    ),
    'mul-no-place-value': createMultiplicationMethod((left, factor) =>
      sumValues(listProducts(left, factor)),
    ),
    'mul-zero-as-one': (left, right) =>
      Number(String(left).replaceAll('0', '1')) *
      Number(String(right).replaceAll('0', '1')),
    'mul-no-shift': (left, right) => left * sumValues(splitDigits(right)),
    'mul-partial-missing': (left, right) => left * (right % 10),
    'mul-zero-row': (left, right) =>
      left * Number(String(right).replace('0', '')),
    'mul-third-row-shift': (left, right) =>
      left * ((right % 100) + Math.floor(right / 100) * 10),
    'mul-columnwise': createDiagonalMethod(10),
    'mul-grid-diagonal': createDiagonalMethod(100),
  },
  divide: {
    'ldiv-middle-zero': createQuotientMethod(
      quotient =>
        quotient.slice(0, -1).replaceAll('0', '') + quotient.slice(-1),
    ),
    'ldiv-final-zero': createQuotientMethod(quotient =>
      quotient.replace(/0$/, ''),
    ),
    'ldiv-extra-digit': createQuotientMethod(quotient =>
      quotient.replace(/[2-9]/, digit => `${Number(digit) - 1}1`),
    ),
    'ldiv-stops-early': (left, right) =>
      divideWithRemainder(
        left >= right * 10 ? Math.floor(left / 10) : left,
        right,
      ),
    'ldiv-digitwise': (left, right) =>
      right > 9 || left < right * 10
        ? divideWithRemainder(left, right)
        : [
            joinDigits(
              splitDigits(left).map(digit => Math.floor(digit / right)),
            ),
            (left % 10) % right,
          ],
    'ldiv-right-to-left': (left, right) => {
      if (right > 9 || left < right * 10) {
        return divideWithRemainder(left, right);
      }
      const [quotient, remainder] = divideWithRemainder(
        Number(splitDigits(left).join('')),
        right,
      );
      const digits = [
        ...String(quotient).padStart(String(left).length, '0'),
      ].map(Number);
      return [joinDigits(digits), remainder];
    },
    'rem-too-big': (left, right) => [
      Math.floor(left / right) - 1,
      (left % right) + right,
    ],
    'rem-overshoot': (left, right) => [
      Math.ceil(left / right),
      Math.ceil(left / right) * right - left,
    ],
    'rem-ignored': (left, right) => [Math.floor(left / right), 0],
  },
};

/** Multiplies only the digits of the same column, and weighs each column by a power of `base`. */
function createDiagonalMethod(base: number): FaultyMethod {
  return (left, right) =>
    String(left).length === String(right).length
      ? sumValues(
          splitDigits(left).map(
            (top, index) => top * splitDigits(right)[index] * base ** index,
          ),
        )
      : left * right;
}
