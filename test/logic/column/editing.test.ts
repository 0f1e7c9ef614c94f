import {createWrittenMethod} from '../../../src/engine/column/createWrittenMethod';
import {selectCell} from '../../../src/engine/column/editDraft';
import {parseQuestion, pressKeys} from './support';

test.each([
  ['starts on the units', '457 + 286', '', 'result-0'],
  ['moves left after a digit', '457 + 286', '3', 'result-1'],
  ['stays on the last cell', '532 − 178', '453', 'result-2'],
  ['ignores the separator key', '3,5 + 2,75', ',', 'result-0'],
  ['follows the left arrow', '457 + 286', '<<', 'result-2'],
  ['follows the right arrow', '457 + 286', '347>', 'result-2'],
  ['visits the carry cell of its column', '457 + 286', '3c', 'carry-result-1'],
  ['returns from a written carry', '457 + 286', '3c1', 'result-1'],
  ['returns on a second press of carry', '457 + 286', '3cc', 'result-1'],
  ['leaves a full row by itself', '46 × 23', '831', 'partial1-0'],
  ['waits on the spare cell of a short row', '46 × 23', '831 29', 'partial1-2'],
  ['leaves a short row on the next key', '46 × 23', '831 29>', 'result-0'],
  ['reaches the previous row', '46 × 23', '831 <<<', 'partial0-0'],
  ['starts a division on the quotient', '75 : 3', '', 'quotient0-0'],
  [
    'returns to the quotient after bringing down',
    '75 : 3',
    '2 6 1 5',
    'quotient1-0',
  ],
])('the cursor %s', (_, text, keys, expectedId) => {
  expect(pressKeys(parseQuestion(text), keys).cursorId).toBe(expectedId);
});

test('erase removes the last written digit, across an empty spare cell', () => {
  const question = parseQuestion('46 × 23');
  expect(pressKeys(question, '831 29> e')).toEqual(
    pressKeys(question, '831 2'),
  );
});

test('a one-digit product moves under the units when its row ends', () => {
  expect(pressKeys(parseQuestion('15 : 8'), '1 8>').digits).toEqual({
    'quotient0-0': 1,
    'product0-0': 8,
  });
});

test('the carry key toggles the borrow of a subtraction', () => {
  const question = parseQuestion('532 − 178');
  expect(pressKeys(question, 'c').digits).toEqual({'borrow-0': 1});
  expect(pressKeys(question, 'cc').digits).toEqual({});
});

test.each([
  ['top-1', {'borrow-1': 1}],
  ['top-2', {}],
  ['bottom-1', {}],
])('a tap on %s of a subtraction leaves the marks %j', (cellId, expected) => {
  const question = parseQuestion('532 − 178');
  const draft = selectCell(
    createWrittenMethod(question),
    pressKeys(question, ''),
    cellId,
  );
  expect(draft).toEqual({digits: expected, cursorId: 'result-0'});
});
