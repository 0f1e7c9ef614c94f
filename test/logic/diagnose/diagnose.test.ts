import {execFileSync} from 'node:child_process';
import {diagnoseLine} from '../../../scripts/diagnose/diagnoseLine';

const diagnoseExercise = (question, answer) =>
  diagnoseLine(JSON.stringify({question, answer}));

test.each([
  ['1592 + 2408', '4000'],
  ['5638 - 2945', '2693'],
  ['19 × 6', '114'],
  ['40 × 70', '2800'],
  ['24 × 35', '840'],
  ['3,5 + 2,75', '6,25'],
  ['3,5 - 2,75', '0,75'],
  ['16,6 + 0,16', '16,76'],
  ['8990 + 40', '9030'],
  ['23 × 78', '1794'],
  ['9 × 6', '54'],
  ['420 : 12', '35 r 0'],
  ['75 : 3', '25 r 0'],
  ['25 : 6', '4 r 1'],
  ['105 × 11', '1155'],
  ['1/5 ? 1/3', '<'],
])('%s = %s is right', (question, answer) => {
  expect(diagnoseExercise(question, answer)).toMatchObject({
    verdict: 'right',
    mistake: null,
    hint: null,
  });
});

test.each([
  ['7 × 8', '49', 'tab-neighbour', '56'],
  ['6 × 4', '10', 'tab-adds', '24'],
  ['7 × 1', '1', 'tab-times-one', '7'],
  ['9 × 6', '45', 'tab-reversed', '54'],
  ['3 × 4', '34', 'tab-concatenates', '12'],
  ['24 : 6', '18', 'div-subtracts', '4'],
  ['56 : 8', '6', 'div-neighbour', '7'],
  ['8 : 8', '8', 'div-self', '1'],
  ['457 + 286', '633', 'add-carry-dropped', '743'],
  ['457 + 286', '61.313', 'add-whole-sums', '743'],
  ['238 + 145', '311', 'add-carry-swapped', '383'],
  ['1.238 + 2.145', '4.483', 'add-carry-sticks', '3.383'],
  ['764 + 582', '346', 'add-last-carry-lost', '1.346'],
  ['356 + 247', '503', 'add-chain-broken', '603'],
  ['2.345 + 412', '6.465', 'add-left-aligned', '2.757'],
  ['532 − 178', '446', 'sub-smaller-from-larger', '354'],
  ['532 − 178', '464', 'sub-borrow-not-repaid', '354'],
  ['532 − 178', '400', 'sub-zero-instead', '354'],
  ['740 − 326', '426', 'sub-0-minus-n-is-n', '414'],
  ['740 − 326', '420', 'sub-0-minus-n-is-0', '414'],
  ['803 − 258', '645', 'sub-borrow-from-zero', '545'],
  ['803 − 258', '455', 'sub-borrow-across-zero', '545'],
  ['803 − 258', '555', 'sub-stops-at-zero', '545'],
  ['652 − 327', '345', 'sub-repaid-wrong-way', '325'],
  ['4.652 − 1.327', '2.225', 'sub-repaid-forever', '3.325'],
  ['2.345 − 712', '2.633', 'sub-not-repaid-at-blank', '1.633'],
  ['632 − 295', '437', 'sub-nine-plus-one', '337'],
  ['532 − 178', '710', 'sub-adds', '354'],
  ['47 × 6', '242', 'mul-carry-dropped', '282'],
  ['47 × 6', '482', 'mul-carry-first', '282'],
  ['47 × 6', '2.442', 'mul-whole-products', '282'],
  ['47 × 6', '264', 'mul-carry-swapped', '282'],
  ['47 × 6', '66', 'mul-no-place-value', '282'],
  ['46 × 23', '230', 'mul-no-shift', '1.058'],
  ['46 × 23', '98', 'mul-columnwise', '1.058'],
  ['46 × 23', '818', 'mul-grid-diagonal', '1.058'],
  ['46 × 23', '138', 'mul-partial-missing', '1.058'],
  ['213 × 304', '7.242', 'mul-zero-row', '64.752'],
  ['213 × 124', '7.242', 'mul-third-row-shift', '26.412'],
  ['302 × 3', '936', 'mul-zero-as-one', '906'],
  ['47 : 6', 'π 6, υ 11', 'rem-too-big', '7 r 5'],
  ['47 : 6', 'π 8, υ 1', 'rem-overshoot', '7 r 5'],
  ['47 : 6', 'π 7, υ 0', 'rem-ignored', '7 r 5'],
  ['47 : 6', 'π 5, υ 7', 'rem-swapped', '7 r 5'],
  ['47 : 6', 'π 7, υ 42', 'rem-is-product', '7 r 5'],
  ['824 : 4', 'π 26, υ 0', 'ldiv-middle-zero', '206 r 0'],
  ['83 : 4', 'π 2, υ 3', 'ldiv-final-zero', '20 r 3'],
  ['75 : 3', 'π 21, υ 2', 'ldiv-digitwise', '25 r 0'],
  ['75 : 3', 'π 91, υ 0', 'ldiv-right-to-left', '25 r 0'],
  ['197 : 13', 'π 1, υ 6', 'ldiv-stops-early', '15 r 2'],
  ['96 : 4', 'π 114, υ 0', 'ldiv-extra-digit', '24 r 0'],
  ['1/8 □ 1/3', '>', 'frac-bigger-denominator', '<'],
  ['3/8 □ 1/2', '>', 'frac-numerator-only', '<'],
  ['1/3 □ 5/6', '>', 'frac-smaller-denominator', '<'],
  ['2/3 □ 5/6', '=', 'frac-gap', '<'],
  ['2/4 □ 1/2', '>', 'frac-equivalent-denied', '='],
  ['2/7 + 3/7', '5/14', 'frac-add-denominators', '5/7'],
  ['5/8 − 2/8', '3/0', 'frac-sub-denominators', '3/8'],
  ['2/7 + 3/7', '6/49', 'frac-multiplies', '5/7'],
  ['4/5 + 3/5', '5/7', 'frac-improper-flipped', '7/5'],
  ['0,25 □ 0,7', '>', 'dec-longer-larger', '<'],
  ['0,3 □ 0,45', '>', 'dec-shorter-larger', '<'],
  ['0,05 □ 0,5', '=', 'dec-leading-zero', '<'],
  ['0,50 □ 0,5', '>', 'dec-trailing-zero', '='],
  ['3,5 + 2,75', '3,1', 'dadd-right-aligned', '6,25'],
  ['2,7 + 1,5', '3,12', 'dadd-two-integers', '4,2'],
  ['2,7 + 1,5', '3,2', 'dadd-no-carry-over-comma', '4,2'],
  ['6 + 0,32', '0,38', 'dadd-integer-as-decimal', '6,32'],
  ['5,7 − 2,34', '3,44', 'dsub-brings-down', '3,36'],
  ['340.000 + 5.000', '390.000', 'big-wrong-place', '345.000'],
  ['1.000.000 − 345.000', '765.000', 'big-each-to-ten', '655.000'],
])('%s answered %s is %s', (question, answer, mistake, right) => {
  expect(diagnoseExercise(question, answer)).toEqual({
    verdict: 'wrong',
    right,
    mistake,
    hint: expect.stringMatching(/^[Ά-ώ]\D+$/),
  });
});

test.each([
  ['46x23', '1058', '1.058'],
  ['46 Χ 23', '1.058', '1.058'],
  ['46 * 23 =', '1 058', '1.058'],
  ['46 · 23 = ;', 1058, '1.058'],
  [' 532\u00a0−\t178 ', ' 354 ', '354'],
  ['8.000 + 8.000', '16.000', '16.000'],
  ['1.000.000 – 1', '999999', '999.999'],
  ['7 × 1', '007', '7'],
  ['47 ÷ 6', '7r5', '7 r 5'],
  ['47 / 6', '7 υ 5', '7 r 5'],
  ['47 : 6', 'Π = 7, Υ = 5', '7 r 5'],
  ['47 : 6', '7 και υπόλοιπο 5', '7 r 5'],
  ['47 : 6', '7 remainder 5', '7 r 5'],
  ['5 : 7', '0 r 5', '0 r 5'],
  ['24 : 6', '4', '4'],
  ['8.024 : 4', '2.006 r 0', '2.006 r 0'],
  ['3.5 + 2.75', 6.25, '6,25'],
  ['0,2 + 0,3', ',5', '0,5'],
  ['0,2 + 0,3', '0.500', '0,5'],
  ['6 - 0,86', '5,14 €', '5,14'],
  ['1.200,5 + 0,5', '1.201', '1.201'],
  ['1 / 4 + 1 / 4', '1/2', '2/4'],
  ['4/5 + 3/5', '1 2/5', '7/5'],
  ['3/7 + 4/7', '1', '7/7'],
  ['3/8 ? ½', '<', '<'],
  ['4/4 □ 1', '=', '='],
])('%j answered %j is right and is written %s', (question, answer, right) => {
  expect(diagnoseExercise(question, answer)).toMatchObject({
    verdict: 'right',
    right,
  });
});

test('16.000 is never 16 in an integer question', () => {
  expect(diagnoseExercise('4 × 4', '16.000').verdict).toBe('wrong');
});

test.each([
  ['457 + 286', ''],
  ['0,2 + 0,3', ','],
  ['0,2 + 0,3', '0,5,0'],
  ['47 : 6', '7'],
  ['197 : 13', '15 r'],
  ['24 : 6', ''],
  ['2/7 + 3/7', '5/'],
  ['1/8 ? 1/3', ' '],
])('%s answered %j is unfinished', (question, answer) => {
  expect(diagnoseExercise(question, answer)).toMatchObject({
    verdict: 'unfinished',
    mistake: null,
  });
});

test.each([
  ['5 - 7', '2', 'negative'],
  ['1/5 - 3/5', '2/5', 'negative'],
  ['5 : 0', '0', 'divisor is 0'],
  ['999.999 + 2', '1', 'result is above'],
  ['2.000.000 - 1', '1', 'operand is above'],
  ['5000 : 125', '40', 'divisor has more'],
  ['1,5 × 2', '3', 'Decimals'],
  ['0,125 + 1', '1', 'decimal digits'],
  ['16,000 + 1', '17', 'ambiguous'],
  ['1/13 + 1/13', '2/13', 'denominator of 1/13'],
  ['1/2 + 1/3', '5/6', 'like fractions'],
  ['1/2 × 1/2', '1/4', 'Fractions'],
  ['1 + 2 + 3', '6', 'two numbers'],
  ['7 × 8', 'many', '"many"'],
  ['1/8 ? 1/3', '7', 'one of <'],
  ['3/10 = □', '0,3', 'quotient and a remainder'],
])('%s answered %s is an error about "%s"', (question, answer, cause) => {
  expect(diagnoseExercise(question, answer)).toEqual({
    error: expect.stringContaining(cause),
  });
});

test.each([
  ['{"question": ', 'not valid JSON'],
  ['null', 'not an object'],
  ['{"question": "7 × 8"}', '"answer"'],
])('the line %s is an error about %s', (line, cause) => {
  expect(diagnoseLine(line)).toEqual({error: expect.stringContaining(cause)});
});

test('the command reads a file with a BOM, CRLF, a blank line and a bad line', () => {
  const input = [
    '\ufeff{"question": "7 × 8", "answer": "56"}',
    '',
    'not JSON',
    '{"question": "7 × 8", "answer": "49"}',
  ].join('\r\n');
  const output = execFileSync('npm', ['run', '--silent', 'diagnose'], {
    input,
    encoding: 'utf8',
  });
  expect(
    output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    {verdict: 'right'},
    {error: 'The line is not valid JSON.'},
    {verdict: 'wrong', mistake: 'tab-neighbour'},
  ]);
});
