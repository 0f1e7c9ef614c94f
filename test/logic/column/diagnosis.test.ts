import {Random} from 'random';
import {markFinalAnswer} from '../../../src/engine/column/markFinalAnswer';
import {calculateAnswer} from '../../../src/utils/calculation';
import {computeDiagnosisRate, computeRecall} from '../support/markings';
import {generateRounds, listUnitIds} from '../support/rounds';
import {FAULTY_METHODS} from './faultyMethods';
import {parseNumber, parseQuestion} from './support';

const QUESTIONS = listUnitIds('column').flatMap(unitId =>
  generateRounds<'column'>(unitId, 30).flat(),
);

test.each([
  ['tab-neighbour', '7 × 8', '49'],
  ['tab-adds', '6 × 4', '10'],
  ['tab-times-one', '7 × 1', '1'],
  ['tab-reversed', '9 × 6', '45'],
  ['tab-concatenates', '3 × 4', '34'],
  ['add-carry-dropped', '457 + 286', '633'],
  ['add-whole-sums', '457 + 286', '61313'],
  ['add-carry-swapped', '238 + 145', '311'],
  ['add-carry-sticks', '1238 + 2145', '4483'],
  ['add-last-carry-lost', '764 + 582', '346'],
  ['add-chain-broken', '356 + 247', '503'],
  ['add-left-aligned', '2345 + 412', '6465'],
  ['sub-smaller-from-larger', '532 − 178', '446'],
  ['sub-borrow-not-repaid', '532 − 178', '464'],
  ['sub-zero-instead', '532 − 178', '400'],
  ['sub-0-minus-n-is-n', '740 − 326', '426'],
  ['sub-0-minus-n-is-0', '740 − 326', '420'],
  ['sub-borrow-from-zero', '803 − 258', '645'],
  ['sub-borrow-across-zero', '803 − 258', '455'],
  ['sub-stops-at-zero', '803 − 258', '555'],
  ['sub-repaid-wrong-way', '652 − 327', '345'],
  ['sub-repaid-forever', '4652 − 1327', '2225'],
  ['sub-not-repaid-at-blank', '2345 − 712', '2633'],
  ['sub-nine-plus-one', '632 − 295', '437'],
  ['sub-adds', '532 − 178', '710'],
  ['mul-carry-dropped', '47 × 6', '242'],
  ['mul-carry-first', '47 × 6', '482'],
  ['mul-whole-products', '47 × 6', '2442'],
  ['mul-carry-swapped', '47 × 6', '264'],
  ['mul-no-place-value', '47 × 6', '66'],
  ['mul-no-shift', '46 × 23', '230'],
  ['mul-columnwise', '46 × 23', '98'],
  ['mul-grid-diagonal', '46 × 23', '818'],
  ['mul-partial-missing', '46 × 23', '138'],
  ['mul-zero-row', '213 × 304', '7242'],
  ['mul-third-row-shift', '213 × 124', '7242'],
  ['mul-zero-as-one', '302 × 3', '936'],
  ['rem-too-big', '47 : 6', '6 r 11'],
  ['rem-overshoot', '47 : 6', '8 r 1'],
  ['rem-ignored', '47 : 6', '7 r 0'],
  ['rem-swapped', '47 : 6', '5 r 7'],
  ['rem-is-product', '47 : 6', '7 r 42'],
  ['ldiv-middle-zero', '824 : 4', '26 r 0'],
  ['ldiv-final-zero', '83 : 4', '2 r 3'],
  ['ldiv-digitwise', '75 : 3', '21 r 2'],
  ['ldiv-right-to-left', '75 : 3', '91 r 0'],
  ['ldiv-stops-early', '197 : 13', '1 r 6'],
  ['ldiv-extra-digit', '96 : 4', '114 r 0'],
  ['dadd-right-aligned', '3,5 + 2,75', '3,1'],
  ['dadd-two-integers', '2,7 + 1,5', '3,12'],
  ['dadd-no-carry-over-comma', '2,7 + 1,5', '3,2'],
  ['dadd-integer-as-decimal', '6 + 0,32', '0,38'],
  ['dsub-brings-down', '5,7 − 2,34', '3,44'],
  ['big-wrong-place', '340000 + 5000', '390000'],
  ['big-each-to-ten', '1000000 − 345000', '765000'],
])('%s explains %s = %s', (mistakeId, text, answer) => {
  const question = parseQuestion(text);
  const [value, remainder] = answer
    .split(' r ')
    .map(part => parseNumber(part, question.hasDecimals));
  expect(markFinalAnswer(question, {value, remainder})).toHaveProperty(
    'mistakeIds.0',
    mistakeId,
  );
});

describe.each(Object.entries(FAULTY_METHODS))(
  'a simulated child asked to %s',
  (operator, methods) => {
    test.each(Object.entries(methods))(
      'has %s named in at least 95%% of wrong answers',
      (mistakeId, applyMethod) => {
        const markings = QUESTIONS.filter(
          question => question.operator === operator,
        ).map(question => {
          const [value, remainder] = [
            applyMethod(question.left, question.right),
          ].flat();
          return markFinalAnswer(question, {value, remainder});
        });
        expect(computeRecall(markings, mistakeId)).toBeGreaterThanOrEqual(0.95);
      },
    );
  },
);

test('under 5% of random final answers get a named mistake', () => {
  const random = new Random('answers');
  const markings = QUESTIONS.map(question => {
    const digitCount = String(calculateAnswer(question).value).length;
    return markFinalAnswer(question, {
      value: random.int(10 ** (digitCount - 1), 10 ** digitCount - 1),
      remainder: question.operator === 'divide' ? random.int(0, 9) : 0,
    });
  });
  expect(computeDiagnosisRate(markings)).toBeLessThan(0.05);
});
