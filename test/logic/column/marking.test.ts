import fc from 'fast-check';
import * as v from 'valibot';
import {columnRules} from '../../../src/engine/column/columnRules';
import {
  columnDraftSchema,
  columnQuestionSchema,
} from '../../../src/storage/games/columnSchema';
import type {WrongMarking} from '../../../src/types/marking';
import {markKeys, parseQuestion, pressKeys} from './support';

test.each([
  ['without carries', '457 + 286', '347'],
  ['with wrong carries', '457 + 286', '3 c9 4 c5 7'],
  ['with a leading zero', '457 + 286', '3470'],
  ['with a needless borrow', '758 − 321', 'c734'],
  ['without its leading zeros', '532 − 529', '3'],
  ['without the zero before the separator', '3,5 − 2,75', '57'],
  ['with a row of zeros', '213 × 304', '258> 000> 936> 25746'],
  ['with the row of zeros left empty', '213 × 304', '258> > 936> 25746'],
  ['with a zero in the quotient', '824 : 4', '2 8 0 2  0 0 2 4  6 24 0'],
  ['with a two-digit divisor', '197 : 13', '1 31 6> 7  5 56 2'],
  ['with a quotient of zero', '5 : 7', '0 0 5'],
])('a working %s is right', (_, text, keys) => {
  expect(markKeys(text, keys)).toEqual({verdict: 'right'});
});

test.each([
  ['an empty grid', '457 + 286', '', 'empty'],
  ['a carry alone', '457 + 286', '<c1', 'empty'],
  ['a right beginning', '457 + 286', '34', 'digits'],
  ['a gap between digits', '457 + 286', '9<7', 'digits'],
  [
    'the right product without partial products',
    '46 × 23',
    '>> 8501',
    'working',
  ],
  [
    'a guessed product without partial products',
    '46 × 23',
    '>> 7777',
    'working',
  ],
  ['partial products without their sum', '46 × 23', '831 29', 'working'],
  ['the right quotient and remainder alone', '47 : 6', '7 >> 5', 'working'],
  ['a division after its first cycle', '824 : 4', '2 8 0', 'working'],
  [
    'a wrong quotient digit with no remainder after it',
    '2824 : 4',
    '7 28 0 2  4',
    'digits',
  ],
])('%s is unfinished', (_, text, keys, reason) => {
  expect(markKeys(text, keys)).toEqual({
    verdict: 'unfinished',
    reasonKey: `column.unfinished.${reason}`,
  });
});

test('532 − 178 = 446 marks the 6 and highlights the 2 and the 8', () => {
  expect(markKeys('532 − 178', '644')).toEqual({
    verdict: 'wrong',
    mistakeIds: ['sub-smaller-from-larger'],
    hintKey: 'mistakes.sub-smaller-from-larger.hint',
    highlights: ['result-0=6', 'top-0', 'bottom-0'],
  });
});

test('an answer that no rule explains points at the first wrong digit and names no mistake', () => {
  expect(markKeys('457 + 286', '399')).toEqual({
    verdict: 'wrong',
    mistakeIds: [],
    hintKey: 'hints.column.firstWrong.add',
    highlights: ['result-1=9', 'top-1', 'bottom-1'],
  });
});

test.each([
  // 8633, without the carry into the tens.
  ['2138 + 6495', '3268', 'hints.column.carry'],
  // 3556, without the borrow that the hundreds repay.
  ['5234 − 1678', '6563', 'hints.column.repay'],
  // 2082, without the carry into the tens.
  ['347 × 6', '2402', 'hints.column.carry'],
])(
  'one omitted carry in %s gets advice and names no mistake',
  (text, keys, hintKey) => {
    expect(markKeys(text, keys)).toMatchObject({mistakeIds: [], hintKey});
  },
);

test('mistakes that give the same answer get the advice that they share', () => {
  expect(markKeys('740 − 326', '624')).toMatchObject({
    mistakeIds: ['sub-0-minus-n-is-n', 'sub-smaller-from-larger'],
    hintKey: 'hints.column.borrow',
  });
});

test('a wrong partial product is wrong even under the right result', () => {
  expect(markKeys('46 × 23', '871 29> 8501').verdict).toBe('wrong');
});

test.each([
  ['add-last-carry-lost', '764 + 582', '643'],
  ['mul-carry-dropped', '46 × 23', '821 29> 8401'],
  ['add-carry-dropped', '47 × 26', '282 49> 2211'],
  ['mul-zero-as-one', '213 × 304', '258> 312> 936> 28866'],
  ['ldiv-final-zero', '83 : 4', '2 8 0 3'],
  ['ldiv-middle-zero', '824 : 4', '2 8 0 2  >>> 4  6 24 0'],
  ['ldiv-middle-zero', '824 : 4', '2 8 0 2  6 24 0'],
  ['ldiv-stops-early', '197 : 13', '1 31 6'],
  ['rem-too-big', '47 : 6', '6 36 11'],
  ['rem-too-big', '96 : 4', '1 4 5'],
  ['rem-overshoot', '75 : 3', '3 9 2'],
  ['tab-neighbour', '59 : 8', '7 48 11'],
  ['sub-smaller-from-larger', '92 : 38', '2 67 42'],
])('%s is recognised in the working of %s', (mistakeId, text, keys) => {
  expect(markKeys(text, keys)).toMatchObject({
    verdict: 'wrong',
    mistakeIds: [mistakeId],
  });
});

test('a retry keeps the digits and puts the cursor on the first wrong one', () => {
  const question = parseQuestion('457 + 286');
  const draft = pressKeys(question, '337');
  const marking = {
    verdict: 'wrong',
    mistakeIds: [],
    hintKey: 'hints.column.redo',
    highlights: [],
  } satisfies WrongMarking;
  expect(columnRules.prepareRetry(question, draft, marking)).toEqual({
    digits: draft.digits,
    cursorId: 'result-1',
  });
});

test('any keys leave a draft that can be stored, and is marked the same when read back', () => {
  const textArbitrary = fc.constantFrom(
    '457 + 286',
    '803 − 258',
    '213 × 304',
    '9876 : 7',
    '197 : 13',
    '6 − 0,86',
  );
  const keysArbitrary = fc.array(fc.constantFrom(...'0123456789ce<>,'), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(textArbitrary, keysArbitrary, (text, keys) => {
      const question = parseQuestion(text);
      const draft = pressKeys(question, keys.join(''));
      const stored = JSON.parse(JSON.stringify({question, draft}));
      expect(
        columnRules.markDraft(
          v.parse(columnQuestionSchema, stored.question),
          v.parse(columnDraftSchema, stored.draft),
        ),
      ).toEqual(columnRules.markDraft(question, draft));
    }),
    {seed: 1, numRuns: 500},
  );
});

test.each(['5 : 0', '3 − 8', '5 × 1000', '1000000 + 1', '1,5 × 2'])(
  'the schema refuses %s, which cannot be drawn',
  text => {
    expect(v.is(columnQuestionSchema, parseQuestion(text))).toBe(false);
  },
);

test('a division marks the first wrong digit in written order', () => {
  expect(markKeys('75 : 3', '2 5 2 5  8 24 1')).toHaveProperty(
    'highlights.0',
    'product0-0=5',
  );
});
