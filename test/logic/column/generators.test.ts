import {createTranslator} from '../../../src/i18n/createTranslator';
import type {ColumnQuestion} from '../../../src/types/games/column';
import type {UnitId} from '../../../src/types/unit';
import {
  assertForAllRounds,
  generateQuestions,
  listUnitIds,
} from '../support/rounds';

const translate = createTranslator('en');

function formatQuestion({operator, left, right}: ColumnQuestion): string {
  return `${left} ${operator} ${right}`;
}

function countCarries({operator, left, right}: ColumnQuestion): number {
  return [10, 100, 1000, 10_000].filter(modulus =>
    operator === 'add'
      ? (left % modulus) + (right % modulus) >= modulus
      : left % modulus < right % modulus,
  ).length;
}

test.each<[UnitId, RegExp]>([
  [3, /^\d{3} (add|subtract) \d{3}$/],
  [4, /^\d{2,3} multiply [2-9]$/],
  [7, /^\d{4} (add|subtract) \d{3,4}$/],
  [8, /^\d{2,3} multiply \d{2}$/],
  [13, /^\d{2} divide [2-9]$/],
  [16, /^\d{3,4} divide [2-9]$/],
  [20, /^\d{3} multiply \d{3}$/],
  [21, /^\d{3,4} divide \d{2}$/],
  [23, /^(\d{5,6}|1000000) (add|subtract) \d{4,6}$/],
])('unit %i asks ten distinct questions of the form %s', (unitId, pattern) => {
  assertForAllRounds(unitId, questions => {
    expect(
      new Set(questions.map(formatQuestion).filter(text => pattern.test(text)))
        .size,
    ).toBe(10);
  });
});

test.each<UnitId>([3, 7, 23])(
  'every result of unit %i is within 0–1,000,000',
  unitId => {
    assertForAllRounds(unitId, questions => {
      const results = questions.map(
        ({operator, left, right}) =>
          BigInt(left) + BigInt(operator === 'add' ? right : -right),
      );
      expect(
        results.filter(result => result < 0n || result > 1_000_000n),
      ).toEqual([]);
    });
  },
);

test.each<[UnitId, string, (question: ColumnQuestion) => boolean]>([
  [3, 'no carry', question => countCarries(question) === 0],
  [3, 'one carry', question => countCarries(question) === 1],
  [3, 'two carries', question => countCarries(question) === 2],
  [
    3,
    'a zero in the top number',
    question => /0\d* subtract/.test(formatQuestion(question)),
  ],
  [4, 'a two-digit number', ({left}) => left < 100],
  [4, 'an inner zero', ({left}) => /^\d0\d$/.test(String(left))],
  [
    7,
    'a chain of carries',
    question => question.operator === 'add' && countCarries(question) >= 2,
  ],
  [
    7,
    'a borrow across a zero',
    ({operator, left, right}) =>
      operator === 'subtract' && left % 100 < right % 10,
  ],
  [7, 'unequal lengths', ({right}) => right < 1000],
  [13, 'a remainder', ({left, right}) => left % right > 0],
  [
    16,
    'a zero inside the quotient',
    ({left, right}) => /0[1-9]/.test(String(Math.floor(left / right))),
  ],
  [16, 'a four-digit dividend', ({left}) => left >= 1000],
  [
    20,
    'a multiplier with an inner zero',
    ({right}) => /^\d0\d$/.test(String(right)),
  ],
  [
    23,
    'a subtraction from a round number',
    question => /00000 subtract/.test(formatQuestion(question)),
  ],
])('every round of unit %i has a question with %s', (unitId, _, predicate) => {
  assertForAllRounds(unitId, questions => {
    expect(questions.some(predicate)).toBe(true);
  });
});

test.each(listUnitIds('column'))(
  'unit %i has four stories, each for one operator and with both numbers',
  unitId => {
    const stories = new Set<string>();
    assertForAllRounds(unitId, questions => {
      for (const {prompt, operator, left, right} of questions.filter(
        question => question.prompt.values,
      )) {
        const numbers = translate(prompt.key, prompt.values)
          .replaceAll(',', '')
          .match(/\d+/g);
        expect(numbers?.sort()).toEqual([String(left), String(right)].sort());
        stories.add(`${prompt.key} ${operator}`);
      }
    });
    expect(stories.size).toBe(4);
  },
);

test('questions carry the requested subtraction method', () => {
  const questions = generateQuestions(3, 1, {
    subtractionMethod: 'regrouping',
  });
  expect(
    new Set(questions.map(question => question.subtractionMethod)),
  ).toEqual(new Set(['regrouping']));
});
