import * as v from 'valibot';
import {ALL_TABLES} from '../../../src/config/limits';
import {keypadQuestionSchema} from '../../../src/storage/games/keypadSchema';
import {
  assertForAllRounds,
  generateQuestions,
  generateRounds,
  listUnitIds,
} from '../support/rounds';
import {BASES, markKeys, solveIndependently} from './support';

const isBetween = (value, min, max) =>
  Number.isInteger(value) && value >= min && value <= max;

const countDecimalDigits = hundredths =>
  String(hundredths / 100).split('.')[1]?.length ?? 0;

describe.each(listUnitIds('keypad'))('unit %i', unitId => {
  test('accepts the independently computed answer', () => {
    assertForAllRounds(unitId, questions => {
      for (const question of questions) {
        const keys = solveIndependently(question.task).join(' ');
        expect(markKeys(question, keys).verdict).toBe('right');
      }
    });
  });

  test('refuses an answer whose last digit is off by one', () => {
    assertForAllRounds(unitId, questions => {
      for (const question of questions) {
        const keys = solveIndependently(question.task)
          .join(' ')
          .replace(/\d$/, digit => String((Number(digit) + 1) % 10));
        expect(markKeys(question, keys).verdict).toBe('wrong');
      }
    });
  });
});

test.each([
  [1, ({left, right}) => isBetween(left, 1, 10) && isBetween(right, 1, 10)],
  [
    5,
    ({dividend, divisor}) =>
      isBetween(dividend, 10, 99) && isBetween(divisor, 2, 9),
  ],
  [
    10,
    ({operator, left, right}) =>
      isBetween(left + right, 2, 99_999) &&
      (operator === 'add' || left > right),
  ],
  [
    17,
    ({dividend, divisor}) =>
      isBetween(dividend, divisor, 99) && isBetween(divisor, 10, 99),
  ],
  [
    18,
    ({operator, left, right, denominator}) =>
      isBetween(denominator, 2, 12) &&
      right > 0 &&
      (operator === 'add' || left > right),
  ],
  [
    19,
    ({measure, total, left}) =>
      isBetween(total ?? left, BASES[measure] + 1, 6 * BASES[measure]),
  ],
])('unit %i stays in its range', (unitId, isInRange) => {
  assertForAllRounds(unitId, questions => {
    expect(questions.filter(({task}) => !isInRange(task))).toEqual([]);
  });
});

test.each([
  [10, 'a price', task => task.isMoney],
  [
    10,
    'an integer with a decimal',
    ({left, right}) => left % 100 === 0 || right % 100 === 0,
  ],
  [
    10,
    'unequal decimal lengths',
    ({left, right, isMoney}) =>
      !isMoney && countDecimalDigits(left) + countDecimalDigits(right) === 3,
  ],
  [
    18,
    'a sum above 1',
    task =>
      task.operator === 'add' && task.left + task.right > task.denominator,
  ],
  [18, 'a subtraction', task => task.operator === 'subtract'],
])('every round of unit %i holds %s', (unitId, _description, predicate) => {
  assertForAllRounds(unitId, questions => {
    expect(questions.some(({task}) => predicate(task))).toBe(true);
  });
});

test('every round of unit 19 converts each measure in both directions', () => {
  assertForAllRounds(19, questions => {
    const conversions = questions
      .filter(({task}) => task.kind === 'conversion')
      .map(({task}) => `${task.measure} ${task.target}`);
    expect(new Set(conversions).size).toBe(6);
  });
});

describe.each([1, 2])('the table facts of unit %i', unitId => {
  const formatFact = fact =>
    [...fact].sort((first, second) => first - second).join();

  test.each(ALL_TABLES)('table %i alone gives its ten facts', table => {
    const expected = ALL_TABLES.map(factor =>
      formatFact([table, factor]),
    ).sort();
    for (const questions of generateRounds(unitId, 6, {tables: [table]})) {
      expect(questions.map(({fact}) => formatFact(fact)).sort()).toEqual(
        expected,
      );
    }
  });

  test('open with the requested facts', () => {
    const questions = generateQuestions(unitId, 1, {
      facts: [
        [8, 7],
        [1, 1],
        [6, 9],
      ],
    });
    expect(questions.slice(0, 3).map(({fact}) => formatFact(fact))).toEqual([
      '7,8',
      '1,1',
      '6,9',
    ]);
  });

  test('all come up over many rounds', () => {
    const facts = generateRounds(unitId, 150)
      .flat()
      .map(({fact}) => formatFact(fact));
    expect(new Set(facts).size).toBe(55);
  });
});

test.each([
  {kind: 'product', left: 1000, right: 2},
  {kind: 'division', dividend: 47, divisor: 0},
  {kind: 'fraction', operator: 'subtract', left: 1, right: 3, denominator: 4},
  {kind: 'conversion', measure: 'time', total: 1e9, target: 'minor'},
])('the stored task %j is refused, since it cannot be drawn', task => {
  const [[question]] = generateRounds(1, 1);
  expect(v.is(keypadQuestionSchema, {...question, task})).toBe(false);
});
