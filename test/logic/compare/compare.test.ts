import {compareRules} from '../../../src/engine/compare/compareRules';
import {explainPair} from '../../../src/engine/compare/explainPair';
import {
  computeRecall,
  computeShare,
  filterWrongMarkings,
} from '../support/markings';
import {generateRounds} from '../support/rounds';

const SIGNS = ['<', '=', '>'];
const rounds = generateRounds(6, 90);
const questions = rounds.flat();

const getSign = difference => SIGNS[Math.sign(difference) + 1];

/** 27720 is the least common multiple of 1–12. */
const getScaledValue = ({numerator, denominator}) =>
  numerator * (27720 / denominator);

const solvePair = ([left, right]) =>
  getSign(getScaledValue(left) - getScaledValue(right));

const markSigns = (question, relations) =>
  compareRules.markDraft(question, {relations});

function parsePair(text) {
  return text.split(' ').map(fraction => {
    const [numerator, denominator = 1] = fraction.split('/').map(Number);
    return {numerator, denominator};
  });
}

const SAMPLE = {pairs: ['2/5 4/5', '1/8 1/3', '2/7 2/3'].map(parsePair)};

test('the independently computed signs are right', () => {
  for (const question of questions) {
    expect(markSigns(question, question.pairs.map(solvePair)).verdict).toBe(
      'right',
    );
  }
});

test('denominators are 2–12, apart from the whole number 1', () => {
  const fractions = questions.flatMap(({pairs}) => pairs.flat());
  const isInRange = ({numerator, denominator}) =>
    denominator === 1 ? numerator === 1 : denominator <= 12 && numerator >= 1;
  expect(fractions.filter(fraction => !isInRange(fraction))).toEqual([]);
});

test.each([
  [
    'like denominators',
    ([left, right]) => left.denominator === right.denominator,
  ],
  ['like numerators', ([left, right]) => left.numerator === right.numerator],
  ['equivalents', pair => solvePair(pair) === '='],
  [
    'a half',
    pair =>
      pair.some(
        ({numerator, denominator}) => numerator === 1 && denominator === 2,
      ),
  ],
  ['the number 1', pair => pair.some(({denominator}) => denominator === 1)],
])('every round compares %s', (_description, predicate) => {
  expect(
    computeShare(rounds, round =>
      round.some(({pairs}) => pairs.some(predicate)),
    ),
  ).toBe(1);
});

test('a missing sign leaves the answer unfinished', () => {
  expect(markSigns(SAMPLE, ['>', null, '<']).verdict).toBe('unfinished');
});

test('the hint addresses only the first wrong pair', () => {
  expect(markSigns(SAMPLE, ['<', '>', '>'])).toMatchObject({
    hintKey: 'hints.compare.likeNumerators',
    highlights: ['1'],
  });
});

test('a retry clears only the first wrong pair', () => {
  expect(
    compareRules.prepareRetry(SAMPLE, {relations: ['<', '>', '>']}),
  ).toEqual({
    relations: ['<', null, '>'],
  });
});

test('the worked answer opens by naming the mistake', () => {
  const {captions} = compareRules.explainAnswer(SAMPLE, {
    relations: ['<', '>', '>'],
  });
  expect(captions[0]).toEqual({key: 'mistakes.frac-bigger-denominator.hint'});
});

test('a method that fits only some of the pairs is not diagnosed', () => {
  expect(markSigns(SAMPLE, ['<', '>', '<']).mistakeIds).toEqual([]);
});

test.each([
  ['4/5 2/5', 'likeDenominators', '4/5'],
  ['1/8 1/3', 'likeNumerators', '1/3'],
  ['3/8 1/2', 'belowHalf', '1/2'],
  ['5/8 1/2', 'aboveHalf', '5/8'],
  ['2/3 3/8', 'acrossHalf', '2/3'],
  ['2/3 5/6', 'nearerWhole', '5/6'],
  ['1 3/4', 'belowWhole', '1'],
  ['1 5/4', 'aboveWhole', '5/4'],
])('the pair %s is explained as %s', (text, reason, larger) => {
  expect(explainPair(parsePair(text))).toMatchObject({
    key: `compare.steps.${reason}`,
    values: {larger},
  });
});

test.each([
  [
    'frac-bigger-denominator',
    ([left, right]) =>
      left.denominator - right.denominator || left.numerator - right.numerator,
  ],
  [
    'frac-smaller-denominator',
    ([left, right]) =>
      right.denominator - left.denominator || left.numerator - right.numerator,
  ],
  ['frac-numerator-only', ([left, right]) => left.numerator - right.numerator],
  [
    'frac-gap',
    ([left, right]) =>
      right.denominator - right.numerator - (left.denominator - left.numerator),
  ],
  [
    'frac-equivalent-denied',
    ([left, right]) =>
      getScaledValue(left) - getScaledValue(right) ||
      left.denominator - right.denominator,
  ],
])(
  'every wrong answer of a child with %s is diagnosed',
  (mistakeId, estimateDifference) => {
    const markings = questions.map(question =>
      markSigns(question, question.pairs.map(estimateDifference).map(getSign)),
    );
    expect(filterWrongMarkings(markings).length).toBeGreaterThan(15);
    expect(computeRecall(markings, mistakeId)).toBe(1);
  },
);
