import {createTranslator} from '../../../src/i18n/createTranslator';
import {greekMessages} from '../../../src/i18n/locales/el';
import {englishMessages} from '../../../src/i18n/locales/en';
import {formatHundredths, formatInteger} from '../../../src/utils/notation';

function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const greekEntries = flattenMessages(greekMessages);
const englishEntries = flattenMessages(englishMessages);

test('both languages have the same keys', () => {
  const listKeys = entries => entries.map(([key]) => key).sort();
  expect(listKeys(englishEntries)).toEqual(listKeys(greekEntries));
});

test('Greek questions end in the Greek question mark', () => {
  expect(greekEntries.filter(([, text]) => /[α-ωά-ώ]\?/.test(text))).toEqual(
    [],
  );
});

test.each([
  [999, 'el', '999'],
  [8500, 'el', '8.500'],
  [1000000, 'el', '1.000.000'],
  [8500, 'en', '8,500'],
])('the integer %i is written in %s as %s', (value, language, expected) => {
  expect(formatInteger(value, language)).toBe(expected);
});

test.each([
  [728, 'el', '7,28'],
  [728, 'en', '7.28'],
  [50, 'el', '0,5'],
  [5, 'el', '0,05'],
  [600, 'el', '6'],
])('%i hundredths are written in %s as %s', (value, language, expected) => {
  expect(formatHundredths(value, language)).toBe(expected);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const {PluralRules} = Intl;
  delete Intl.PluralRules;
  try {
    const translate = createTranslator('el');
    expect([0, 1, 2].map(count => translate('common.stars', {count}))).toEqual([
      '0 αστέρια',
      '1 αστέρι',
      '2 αστέρια',
    ]);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test.each([
  ['expressions.multiply', {left: 24, right: 35}, '24 × 35', '24 × 35'],
  ['expressions.divide', {left: 47, right: 6}, '47 : 6', '47 ÷ 6'],
  [
    'expressions.remainder',
    {quotient: 7, remainder: 5},
    '7 και υπόλοιπο 5',
    '7 remainder 5',
  ],
  ['keypad.expressions.price', {value: 350}, '3,50\u00A0€', '€3.50'],
])(
  '%s follows the notation of each language',
  (key, values, greek, english) => {
    expect(
      ['el', 'en'].map(language => createTranslator(language)(key, values)),
    ).toEqual([greek, english]);
  },
);
