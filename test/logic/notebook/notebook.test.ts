import {parseEntry} from '../../../src/engine/notebook/parseEntry';
import {
  INITIAL_NOTEBOOK,
  reduceNotebook,
  type NotebookAction,
} from '../../../src/engine/notebook/reduceNotebook';
import type {ColumnOperator} from '../../../src/types/games/column';
import type {InputKey} from '../../../src/types/keypad';

function typeDigits(digits: string): NotebookAction[] {
  return [...digits].map(key => ({type: 'pressKey', key: key as InputKey}));
}

function runActions(...actions: NotebookAction[]) {
  return actions.reduce(reduceNotebook, INITIAL_NOTEBOOK);
}

const CHECK: NotebookAction = {type: 'checkDraft'};
const ERASE: NotebookAction = {type: 'pressKey', key: 'erase'};
const BACK: NotebookAction = {type: 'editEntry'};
const START: NotebookAction = {
  type: 'startExercise',
  mode: 'work',
  subtractionMethod: 'regrouping',
};
const START_SUBTRACTION: NotebookAction[] = [
  ...typeDigits('532'),
  {type: 'selectOperator', operator: 'subtract'},
  ...typeDigits('178'),
  START,
];

test.each<[string, ColumnOperator | null, string, string]>([
  ['', null, '', 'missingLeft'],
  ['5', null, '3', 'missingOperator'],
  ['5', 'add', '', 'missingRight'],
  ['.', 'add', '3', 'malformedNumber'],
  ['3', 'add', '0.5.0', 'malformedNumber'],
  ['16.000', 'add', '3', 'tooManyDecimals'],
  ['1000001', 'subtract', '5', 'numberTooLarge'],
  ['1000000.01', 'subtract', '5', 'numberTooLarge'],
  ['1000000', 'add', '0.01', 'resultTooLarge'],
  ['5000', 'multiply', '201', 'resultTooLarge'],
  ['178', 'subtract', '532', 'negativeResult'],
  ['0.5', 'subtract', '0.51', 'negativeResult'],
  ['7', 'divide', '0', 'divisionByZero'],
  ['5', 'multiply', '1000', 'multiplierTooLong'],
  ['5000', 'divide', '100', 'divisorTooLong'],
  ['1.5', 'multiply', '2', 'decimalsUnsupported'],
])('"%s" %s "%s" is refused as %s', (left, operator, right, errorId) => {
  expect(parseEntry({left, operator, right, activeSide: 'right'})).toEqual({
    errorId,
  });
});

test.each<[string, ColumnOperator, string, object]>([
  ['1000000', 'subtract', '1', {left: 1_000_000, right: 1, hasDecimals: false}],
  ['5000', 'multiply', '200', {left: 5000, right: 200, hasDecimals: false}],
  ['6', 'subtract', '0.86', {left: 600, right: 86, hasDecimals: true}],
  ['.5', 'add', '1.15', {left: 50, right: 115, hasDecimals: true}],
  ['8.00', 'divide', '2.', {left: 8, right: 2, hasDecimals: false}],
])('"%s" %s "%s" is read as %j', (left, operator, right, expected) => {
  expect(parseEntry({left, operator, right, activeSide: 'right'})).toEqual({
    calculation: {operator, ...expected},
  });
});

test('a typed calculation opens with the chosen subtraction method', () => {
  expect(runActions(...START_SUBTRACTION).exercise?.question).toMatchObject({
    left: 532,
    right: 178,
    subtractionMethod: 'regrouping',
  });
});

test('erase on an empty second number returns to the first', () => {
  const {entry} = runActions(
    ...typeDigits('53'),
    {type: 'selectOperator', operator: 'add'},
    ERASE,
    ERASE,
  );
  expect(entry).toMatchObject({left: '5', activeSide: 'left'});
});

test('the next key clears an error message', () => {
  const refused = runActions({
    type: 'startExercise',
    mode: 'work',
    subtractionMethod: 'regrouping',
  });
  expect(refused.errorId).toBe('missingLeft');
  expect(
    reduceNotebook(refused, {type: 'pressKey', key: '1'}).errorId,
  ).toBeNull();
});

test('the number of tries is unlimited', () => {
  const {exercise} = runActions(
    ...START_SUBTRACTION,
    ...typeDigits('644'),
    CHECK,
    CHECK,
    CHECK,
    ...typeDigits('453'),
    CHECK,
  );
  expect(exercise?.marking).toEqual({verdict: 'right'});
});

test('a solved working ignores keys', () => {
  const solved = runActions(...START_SUBTRACTION, ...typeDigits('453'), CHECK);
  expect(reduceNotebook(solved, ERASE)).toEqual(solved);
});

test('watching the steps leaves the working as it was', () => {
  const started = [...START_SUBTRACTION, ...typeDigits('4')];
  const resumed = runActions(
    ...started,
    {type: 'selectStep', stepIndex: 2},
    ...typeDigits('9'),
    {type: 'selectStep', stepIndex: null},
  );
  expect(resumed).toEqual(runActions(...started));
});

test('going back and starting the same calculation restores the working', () => {
  const started = [...START_SUBTRACTION, ...typeDigits('45')];
  expect(runActions(...started, BACK, START)).toEqual(runActions(...started));
});

test('a changed calculation starts on an empty grid', () => {
  const {exercise} = runActions(
    ...START_SUBTRACTION,
    ...typeDigits('45'),
    BACK,
    ERASE,
    START,
  );
  expect(exercise?.draft.digits).toEqual({});
});

test('a solved calculation starts again on an empty grid', () => {
  const {exercise} = runActions(
    ...START_SUBTRACTION,
    ...typeDigits('453'),
    CHECK,
    BACK,
    START,
  );
  expect(exercise?.draft.digits).toEqual({});
});
