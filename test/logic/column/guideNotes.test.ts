import {describeCursor} from '../../../src/components/game/boards/column/describeCursor';
import {columnRules} from '../../../src/engine/column/columnRules';
import {createWrittenMethod} from '../../../src/engine/column/createWrittenMethod';
import {parseQuestion, pressKeys} from './support';

function getNoteKey(text: string, keys: string, hasWrongCell = false) {
  const question = parseQuestion(text);
  const {note} = describeCursor(
    createWrittenMethod(question),
    pressKeys(question, keys),
    hasWrongCell,
    key => key,
  );
  return note.replace('column.guide.', '');
}

test.each([
  ['the last digit of a division', '8 : 4', '2 8 0', 'done'],
  ['the first column that needs a borrow', '5200 − 4860', '0', 'borrowNote'],
  ['the column after a borrow', '5200 − 4860', '04', 'repayNote'],
  ['the first partial product', '28 × 44', '', 'unitsFirst'],
  ['the second partial product', '28 × 44', '211', 'zeroPrinted'],
  ['the third partial product', '213 × 324', '258> 624>', 'zerosPrinted'],
])('the note on %s', (_, text, keys, expected) => {
  expect(getNoteKey(text, keys)).toBe(expected);
});

test.each([
  ['a wrong last digit', '8 : 4', '2 8 1'],
  ['a missing last digit', '764 + 582', '643'],
])('%s that is marked gets no note that suggests Check', (_, text, keys) => {
  expect(['done', 'lastRowEnd']).toContain(getNoteKey(text, keys));
  expect(['done', 'lastRowEnd']).not.toContain(getNoteKey(text, keys, true));
});

test.each([
  ['52 + 48', 'carry'],
  ['52 − 48', 'borrow'],
])('the keypad of %s has the %s key', (text, expectedKey) => {
  expect(columnRules.keypad.listOptionalKeys(parseQuestion(text))).toContain(
    expectedKey,
  );
});
