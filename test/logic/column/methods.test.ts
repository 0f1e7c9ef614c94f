import fc from 'fast-check';
import {columnRules} from '../../../src/engine/column/columnRules';
import {createColumnQuestion} from '../../../src/engine/column/createColumnQuestion';
import {
  createWrittenMethod,
  replaySteps,
} from '../../../src/engine/column/createWrittenMethod';
import {createTranslator} from '../../../src/i18n/createTranslator';
import type {
  ColumnOperator,
  ColumnQuestion,
} from '../../../src/types/games/column';
import type {NumberName} from '../../../src/types/writtenMethod';
import {parseQuestion} from './support';

const translate = createTranslator('el');

function createNumberArbitrary(max: number) {
  const limits = [9, 99, 999, 99_999, max].map(limit => Math.min(limit, max));
  return fc
    .tuple(
      fc.oneof(...limits.map(limit => fc.nat(limit))),
      fc.constantFrom(1, 1, 10, 1000),
    )
    .map(([value, step]) => value - (value % step));
}

function createQuestionArbitrary(
  operator: ColumnOperator,
  hasDecimals = false,
) {
  const max = hasDecimals ? 100_000_000 : 1_000_000;
  const maxRight = {add: max, subtract: max, multiply: 999, divide: 99}[
    operator
  ];
  return fc
    .record({
      left: createNumberArbitrary(max),
      right: createNumberArbitrary(maxRight),
      subtractionMethod: fc.constantFrom('equalAdditions', 'regrouping'),
    })
    .filter(
      ({left, right}) =>
        ({
          add: left + right <= max,
          subtract: left >= right,
          multiply: left * right <= max,
          divide: right > 0,
        })[operator],
    )
    .map(operands =>
      createColumnQuestion({operator, hasDecimals, ...operands}),
    );
}

const NAMED_CALCULATIONS = [
  '1000000 − 1',
  '803 − 258',
  '213 × 304',
  '824 : 4',
  '83 : 4',
  '5 : 7',
  '6 − 0,86',
  '999999 + 1',
  '10000 × 100',
  '1000000 × 1',
  '1000000 : 1',
  '0,05 + 0,05',
  '0 × 0',
];

function assertForAllQuestions(
  assertQuestion: (question: ColumnQuestion) => void,
) {
  const questionArbitrary = fc.oneof(
    createQuestionArbitrary('add'),
    createQuestionArbitrary('add', true),
    createQuestionArbitrary('subtract'),
    createQuestionArbitrary('subtract', true),
    createQuestionArbitrary('multiply'),
    createQuestionArbitrary('divide'),
  );
  const examples = NAMED_CALCULATIONS.flatMap((text): [ColumnQuestion][] => [
    [parseQuestion(text)],
    [parseQuestion(text, 'regrouping')],
  ]);
  fc.assert(fc.property(questionArbitrary, assertQuestion), {
    seed: 1,
    numRuns: 400,
    examples,
  });
}

/** Reads the digits that the steps write in the rows named `name`, from the left. */
function readSolvedDigits(
  question: ColumnQuestion,
  name: NumberName,
): string[] {
  const {fields, steps} = createWrittenMethod(question);
  const digits = replaySteps(steps);
  return fields
    .filter(field => field.name === name)
    .map(({cells}) =>
      [...cells]
        .sort((first, second) => first.columnIndex - second.columnIndex)
        .map(({id}) => digits[id])
        .join(''),
    );
}

function readSolvedResult(question: ColumnQuestion): bigint[] {
  if (question.operator === 'divide') {
    const [remainder] = readSolvedDigits(question, 'remainder').reverse();
    return [
      BigInt(readSolvedDigits(question, 'quotient').join('')),
      BigInt(remainder),
    ];
  }
  const lastExponent =
    createWrittenMethod(question).fields[0].cells[0].exponent ?? 0;
  const scale = question.hasDecimals ? 10n ** BigInt(2 + lastExponent) : 1n;
  return [BigInt(readSolvedDigits(question, 'result')[0]) * scale];
}

function calculateResult(
  operator: ColumnOperator,
  left: bigint,
  right: bigint,
): bigint[] {
  return operator === 'divide'
    ? [left / right, left % right]
    : [
        {add: left + right, subtract: left - right, multiply: left * right}[
          operator
        ],
      ];
}

/** Evaluates text such as "13 × 15 + 2" or "6 − 0,86", in hundredths. */
function evaluateExpression(text: string): bigint {
  if (text.includes(' + ')) {
    return text
      .split(' + ')
      .map(evaluateExpression)
      .reduce((sum, term) => sum + term);
  }
  if (text.includes(' − ')) {
    return text
      .split(' − ')
      .map(evaluateExpression)
      .reduce((difference, term) => difference - term);
  }
  if (text.includes(' × ')) {
    return text
      .split(' × ')
      .map(evaluateExpression)
      .reduce((product, factor) => (product * factor) / 100n);
  }
  const [integerDigits, decimalDigits = ''] = text
    .replaceAll('.', '')
    .split(',');
  return BigInt(integerDigits + decimalDigits.padEnd(2, '0'));
}

function listCaptions(
  question: ColumnQuestion,
  translateCaption = translate,
): string[] {
  return createWrittenMethod(question).steps.map(({caption}) =>
    translateCaption(caption.key, caption.values),
  );
}

function listSolvedAnnotations(question: ColumnQuestion) {
  const method = createWrittenMethod(question);
  return method.listAnnotations?.(replaySteps(method.steps)) ?? [];
}

describe('for any calculation in range', () => {
  test('the steps end at the BigInt result', () => {
    assertForAllQuestions(question => {
      const {operator, left, right} = question;
      expect(readSolvedResult(question)).toEqual(
        calculateResult(operator, BigInt(left), BigInt(right)),
      );
    });
  });

  test('every row holds the result of its own task', () => {
    assertForAllQuestions(question => {
      for (const {name, task, stageIndex} of createWrittenMethod(question)
        .fields) {
        if (task) {
          const expected = task.operands
            .map(BigInt)
            .reduce(
              (left, right) => calculateResult(task.operator, left, right)[0],
            );
          expect(BigInt(readSolvedDigits(question, name)[stageIndex])).toBe(
            expected,
          );
        }
      }
    });
  });

  test('every equation in a caption is true', () => {
    assertForAllQuestions(question => {
      const text = listCaptions(question)
        .join('\n')
        .replace(/(?: = \d+)? και (\d) το κρατούμενο κάνει/g, ' + $1 =');
      const equations = [
        ...text.matchAll(/((?:\d[\d.,]* [+−×] )+\d[\d.,]*) = ([\d.,]*\d)/g),
      ];
      expect(equations.length).toBeGreaterThan(0);
      for (const [, expression, result] of equations) {
        expect(evaluateExpression(expression)).toBe(evaluateExpression(result));
      }
    });
  });

  test.each(['el', 'en'] as const)(
    'every %s caption is complete and at most 100 characters',
    language => {
      const translateCaption = createTranslator(language);
      assertForAllQuestions(question => {
        expect(
          listCaptions(question, translateCaption).filter(
            text => text.length > 100 || /\{\{|column\.\w/.test(text),
          ),
        ).toEqual([]);
      });
    },
  );

  test('the worked answer is marked right', () => {
    assertForAllQuestions(question => {
      const digits = replaySteps(createWrittenMethod(question).steps);
      expect(columnRules.markDraft(question, {digits, cursorId: ''})).toEqual({
        verdict: 'right',
      });
    });
  });

  test('no two cells share a position', () => {
    assertForAllQuestions(question => {
      const {printedCells, fields} = createWrittenMethod(question);
      const positions = [
        ...printedCells,
        ...fields.flatMap(field => field.cells),
      ].map(cell => `${cell.rowIndex} ${cell.columnIndex}`);
      expect(new Set(positions).size).toBe(positions.length);
    });
  });
});

test.each([
  ['1592 + 2408', '4.000'],
  ['5638 − 2945', '2.693'],
  ['19 × 6', '114'],
  ['40 × 70', '2.800'],
  ['24 × 35', '840'],
  ['3,5 + 2,75', '6,25'],
  ['3,5 − 2,75', '0,75'],
  ['16,6 + 0,16', '16,76'],
  ['8990 + 40', '9.030'],
  ['23 × 78', '1.794'],
  ['9 × 6', '54'],
  ['105 × 11', '1.155'],
  ['420 : 12', '35 r 0'],
  ['75 : 3', '25 r 0'],
  ['25 : 6', '4 r 1'],
])('the school exercise %s is worked out as %s', (text, expected) => {
  const question = parseQuestion(text);
  const hundredths = readSolvedResult(question).map(value =>
    question.hasDecimals ? value : value * 100n,
  );
  expect(hundredths).toEqual(expected.split(' r ').map(evaluateExpression));
});

test.each([
  ['123 + 456', '987 + 654'],
  ['532 − 178', '532 − 529'],
  ['11 × 11', '99 × 99'],
])(
  '%s has the same cells as %s, whose answer has another length',
  (first, second) => {
    const listCellIds = (text: string) =>
      createWrittenMethod(parseQuestion(text)).fields.flatMap(field =>
        field.cells.map(cell => [cell.id, cell.carryCell?.id]),
      );
    expect(listCellIds(first)).toEqual(listCellIds(second));
  },
);

test('an addition is told in classroom words', () => {
  expect(listCaptions(parseQuestion('457 + 286')).slice(1, -1)).toEqual([
    '7 + 6 = 13. Γράφω 3 και κρατάω 1.',
    '5 + 8 = 13 και 1 το κρατούμενο κάνει 14. Γράφω 4 και κρατάω 1.',
    '4 + 2 = 6 και 1 το κρατούμενο κάνει 7. Γράφω 7.',
  ]);
});

test('a division ends with its check', () => {
  expect(listCaptions(parseQuestion('197 : 13')).pop()).toContain(
    '13 × 15 + 2 = 197',
  );
});

test('equal additions put a ten on top and +1 beside the next bottom digit', () => {
  expect(listSolvedAnnotations(parseQuestion('652 − 327'))).toEqual([
    {kind: 'borrowedTen', rowIndex: 1, columnIndex: 0},
    {kind: 'plusOne', rowIndex: 2, columnIndex: -1},
  ]);
});

test.each([
  ['532 − 178', [4, 12, 12]],
  ['803 − 258', [7, 9, 13]],
])('regrouping rewrites the top of %s as %j', (text, expected) => {
  const values = listSolvedAnnotations(
    parseQuestion(text, 'regrouping'),
  ).flatMap(mark => (mark.kind === 'regrouped' ? mark.value : []));
  expect(values.reverse()).toEqual(expected);
});

test('a finished division has a tonos on every digit of the dividend', () => {
  expect(
    listSolvedAnnotations(parseQuestion('197 : 13')).map(mark => mark.kind),
  ).toEqual(['tonos', 'tonos', 'tonos']);
});

test('the second partial product has a faint zero in the units column', () => {
  const {printedCells} = createWrittenMethod(parseQuestion('46 × 23'));
  expect(printedCells.filter(cell => cell.isFaint)).toMatchObject([
    {name: 'partial1', digit: 0, exponent: 0},
  ]);
});
