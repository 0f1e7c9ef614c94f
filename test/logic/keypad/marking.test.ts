import {keypadRules} from '../../../src/engine/keypad/keypadRules';
import {markKeys, typeKeys} from './support';

const createDecimal = (operator, left, right, isMoney = false) => ({
  kind: 'decimal',
  operator,
  left,
  right,
  isMoney,
});

const TASKS = {
  '7 × 1': {kind: 'product', left: 7, right: 1},
  '9 × 6': {kind: 'product', left: 9, right: 6},
  '47 : 6': {kind: 'division', dividend: 47, divisor: 6},
  '0,2 + 0,3': createDecimal('add', 20, 30),
  '2,5 + 1,5': createDecimal('add', 250, 150),
  '5,32 − 1,78': createDecimal('subtract', 532, 178),
  '3,50 € + 2,75 €': createDecimal('add', 350, 275, true),
  '1/4 + 1/4': {
    kind: 'fraction',
    operator: 'add',
    left: 1,
    right: 1,
    denominator: 4,
  },
  '135 min': {
    kind: 'conversion',
    measure: 'time',
    total: 135,
    target: 'compound',
  },
  '305 cm': {
    kind: 'conversion',
    measure: 'length',
    total: 305,
    target: 'compound',
  },
  '2050 g': {
    kind: 'conversion',
    measure: 'mass',
    total: 2050,
    target: 'compound',
  },
};

const getQuestion = name => ({gameType: 'keypad', task: TASKS[name]});

test.each([
  ['7 × 1', '007', 'right'],
  ['7 × 1', '70', 'wrong'],
  ['7 × 1', '', 'unfinished'],
  ['47 : 6', '7 5', 'right'],
  ['47 : 6', '07 05', 'right'],
  ['47 : 6', '7 6', 'wrong'],
  ['47 : 6', '6 11', 'wrong'],
  ['47 : 6', '7', 'unfinished'],
  ['47 : 6', ' 5', 'unfinished'],
  ['0,2 + 0,3', '0,5', 'right'],
  ['0,2 + 0,3', ',5', 'right'],
  ['0,2 + 0,3', '0,50', 'right'],
  ['0,2 + 0,3', '00,500', 'right'],
  ['0,2 + 0,3', '0,05', 'wrong'],
  ['0,2 + 0,3', '0,501', 'wrong'],
  ['0,2 + 0,3', '5', 'wrong'],
  ['0,2 + 0,3', ',', 'unfinished'],
  ['0,2 + 0,3', '0,', 'unfinished'],
  ['0,2 + 0,3', '0,5,0', 'unfinished'],
  ['2,5 + 1,5', '4', 'right'],
  ['2,5 + 1,5', '4,0', 'right'],
  ['2,5 + 1,5', '40', 'wrong'],
  ['1/4 + 1/4', '2 4', 'right'],
  ['1/4 + 1/4', '1 2', 'right'],
  ['1/4 + 1/4', '2 8', 'wrong'],
  ['1/4 + 1/4', '0 0', 'wrong'],
  ['1/4 + 1/4', '2', 'unfinished'],
  ['135 min', '2 15', 'right'],
  ['135 min', '1 75', 'wrong'],
  ['305 cm', '2 105', 'wrong'],
  ['2050 g', '2 050', 'right'],
  ['2050 g', '1 1050', 'wrong'],
])('%s answered with the keys "%s" is %s', (name, keys, verdict) => {
  expect(markKeys(getQuestion(name), keys).verdict).toBe(verdict);
});

test('the next key cycles through the boxes', () => {
  expect(typeKeys(getQuestion('47 : 6'), '1 5 2').entries).toEqual(['12', '5']);
});

test('erase affects only the active box', () => {
  expect(typeKeys(getQuestion('47 : 6'), '7 5eee').entries).toEqual(['7', '']);
});

test('an integer question ignores the separator key', () => {
  expect(typeKeys(getQuestion('2050 g'), '1 1.050').entries).toEqual([
    '1',
    '1050',
  ]);
});

test('a retry has empty boxes, the cursor in the first and the first answer on record', () => {
  const question = getQuestion('47 : 6');
  expect(
    keypadRules.prepareRetry(question, typeKeys(question, '6 11')),
  ).toEqual({
    entries: ['', ''],
    activeIndex: 0,
    firstEntries: ['6', '11'],
  });
});

test('two mistakes with the same answer get a hint that names neither', () => {
  expect(markKeys(getQuestion('9 × 6'), '45')).toMatchObject({
    mistakeIds: ['tab-reversed', 'tab-neighbour'],
    hintKey: 'hints.keypad.product',
  });
});

test('prices, whose digits already line up, are not diagnosed as misaligned', () => {
  expect(markKeys(getQuestion('3,50 € + 2,75 €'), '3,1').mistakeIds).toEqual(
    [],
  );
});

test('a borrowing mistake in decimals gets the diagnosis of the column method', () => {
  expect(markKeys(getQuestion('5,32 − 1,78'), '4,46').mistakeIds).toEqual([
    'sub-smaller-from-larger',
  ]);
});

test('a sum above 1 is shown as an improper fraction', () => {
  const task = {...TASKS['1/4 + 1/4'], left: 3, right: 3};
  expect(keypadRules.explainAnswer({task}).answer.values).toEqual({
    numerator: 6,
    denominator: 4,
  });
});
