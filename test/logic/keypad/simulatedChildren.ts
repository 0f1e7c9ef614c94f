import {BASES} from './support';

// Each method takes a task and returns the entry of each box, or false where it does not apply.

const divideWithRemainder = (dividend, divisor) => [
  Math.floor(dividend / divisor),
  dividend % divisor,
];

function createDivisionMethod(answerDivision) {
  return ({dividend, divisor}) => {
    const [quotient, remainder] = divideWithRemainder(dividend, divisor);
    return answerDivision({dividend, divisor, quotient, remainder});
  };
}

/** Passes each operand as it is written: [digits before the comma, digits after it]. */
function createDecimalMethod(operator, answerDecimals) {
  return task => {
    const [left, right] = [task.left, task.right].map(hundredths => {
      const value = hundredths / 100;
      const text =
        task.isMoney && !Number.isInteger(value)
          ? value.toFixed(2)
          : String(value);
      const [integerDigits, decimalDigits = ''] = text.split('.');
      return [integerDigits, decimalDigits];
    });
    return task.operator === operator && answerDecimals(left, right);
  };
}

function addRightAligned(left, right) {
  const decimalCount = Math.max(left[1].length, right[1].length);
  return [
    (Number(left.join('')) + Number(right.join(''))) / 10 ** decimalCount,
  ];
}

function createConversionMethod(measure, target, answerConversion) {
  return task =>
    task.measure === measure &&
    task.target === target &&
    answerConversion(
      ...divideWithRemainder(task.total, BASES[measure]),
      task.total,
    );
}

function createQuantitySumMethod(measures, operator, answerSum) {
  return task =>
    measures.includes(task.measure) &&
    task.operator === operator &&
    answerSum(
      divideWithRemainder(task.left, BASES[task.measure]),
      divideWithRemainder(task.right, BASES[task.measure]),
      BASES[task.measure],
    );
}

const borrowWithoutTaking = (left, right, base) => [
  left[0] - right[0],
  left[1] + base - right[1],
];

const REMAINDER_METHODS = [
  [
    'rem-too-big',
    ({quotient, remainder, divisor}) => [quotient - 1, remainder + divisor],
  ],
  [
    'rem-overshoot',
    ({quotient, remainder, dividend, divisor}) =>
      remainder > 0 && [quotient + 1, (quotient + 1) * divisor - dividend],
  ],
  ['rem-ignored', ({quotient}) => [quotient, 0]],
  ['rem-swapped', ({quotient, remainder}) => [remainder, quotient]],
  ['rem-is-product', ({quotient, divisor}) => [quotient, quotient * divisor]],
];

export const SIMULATED_CHILDREN = [
  ['tab-neighbour', 1, ({left, right}) => right > 1 && [left * (right - 1)]],
  ['tab-neighbour', 1, ({left, right}) => [(left + 1) * right]],
  ['tab-adds', 1, ({left, right}) => [left + right]],
  ['tab-times-one', 1, ({left, right}) => Math.min(left, right) === 1 && [1]],
  [
    'tab-reversed',
    1,
    ({left, right}) => [
      String(left * right)
        .split('')
        .reverse()
        .join(''),
    ],
  ],
  ['tab-concatenates', 1, ({left, right}) => [`${left}${right}`]],
  ...[5, 17].flatMap(unitId =>
    REMAINDER_METHODS.map(([mistakeId, method]) => [
      mistakeId,
      unitId,
      createDivisionMethod(method),
    ]),
  ),
  [
    'dadd-right-aligned',
    10,
    createDecimalMethod(
      'add',
      (left, right) =>
        left[1] !== '' && right[1] !== '' && addRightAligned(left, right),
    ),
  ],
  [
    'dadd-integer-as-decimal',
    10,
    createDecimalMethod(
      'add',
      (left, right) =>
        (left[1] === '' || right[1] === '') && addRightAligned(left, right),
    ),
  ],
  [
    'dadd-two-integers',
    10,
    createDecimalMethod('add', (left, right) => [
      `${Number(left[0]) + Number(right[0])},${Number(left[1]) + Number(right[1])}`,
    ]),
  ],
  [
    'dadd-no-carry-over-comma',
    10,
    createDecimalMethod('add', (left, right) => {
      const hundredths =
        Number(left[1].padEnd(2, '0')) + Number(right[1].padEnd(2, '0'));
      return [
        `${Number(left[0]) + Number(right[0])},${String(100 + hundredths).slice(-2)}`,
      ];
    }),
  ],
  [
    'dsub-brings-down',
    10,
    createDecimalMethod('subtract', (left, right) => {
      const sharedCount = left[1].length;
      const difference =
        Number(left.join('.')) -
        Number(`${right[0]}.${right[1].slice(0, sharedCount)}`);
      const separator = sharedCount === 0 ? ',' : '';
      return [
        difference.toFixed(sharedCount) +
          separator +
          right[1].slice(sharedCount),
      ];
    }),
  ],
  [
    'frac-add-denominators',
    18,
    ({operator, left, right, denominator}) =>
      operator === 'add' && [left + right, denominator + denominator],
  ],
  [
    'frac-sub-denominators',
    18,
    ({operator, left, right}) => operator === 'subtract' && [left - right, 0],
  ],
  [
    'frac-multiplies',
    18,
    ({operator, left, right, denominator}) =>
      operator === 'add' && [left * right, denominator ** 2],
  ],
  [
    'frac-improper-flipped',
    18,
    ({operator, left, right, denominator}) =>
      operator === 'add' &&
      left + right > denominator && [denominator, left + right],
  ],
  [
    'time-100-convert',
    19,
    createConversionMethod('time', 'minor', (hours, minutes) => [
      hours * 100 + minutes,
    ]),
  ],
  [
    'time-100-split',
    19,
    createConversionMethod('time', 'compound', (_hours, _minutes, total) =>
      divideWithRemainder(total, 100),
    ),
  ],
  [
    'unit-concatenates',
    19,
    createConversionMethod(
      'length',
      'minor',
      (metres, centimetres) => centimetres > 0 && [`${metres}${centimetres}`],
    ),
  ],
  [
    'unit-concatenates',
    19,
    createConversionMethod('mass', 'minor', (kilos, grams) => [
      `${kilos}${grams}`,
    ]),
  ],
  [
    'unit-kilo-100',
    19,
    createConversionMethod('mass', 'minor', (kilos, grams) => [
      kilos * 100 + grams,
    ]),
  ],
  [
    'unit-kilo-100',
    19,
    createConversionMethod('mass', 'compound', (_kilos, _grams, total) =>
      divideWithRemainder(total, 100),
    ),
  ],
  [
    'time-100-borrow',
    19,
    createQuantitySumMethod(['time'], 'subtract', (left, right) => [
      left[0] - 1 - right[0],
      left[1] + 100 - right[1],
    ]),
  ],
  [
    'time-hour-not-taken',
    19,
    createQuantitySumMethod(['time'], 'subtract', borrowWithoutTaking),
  ],
  [
    'unit-borrow-not-taken',
    19,
    createQuantitySumMethod(
      ['length', 'mass'],
      'subtract',
      borrowWithoutTaking,
    ),
  ],
  [
    'unit-not-regrouped',
    19,
    createQuantitySumMethod(
      ['length', 'mass', 'time'],
      'add',
      (left, right) => [left[0] + right[0], left[1] + right[1]],
    ),
  ],
];
