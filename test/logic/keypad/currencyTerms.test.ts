import {createTaskTerms} from '../../../src/components/game/boards/keypad/createTaskTerms';
import {createTranslator} from '../../../src/i18n/createTranslator';

const TASK = {
  kind: 'decimal',
  operator: 'add',
  left: 213,
  right: 700,
  isMoney: true,
} as const;

test.each([
  ['el', '2,13 € + 7 €'],
  ['en', '€ 2.13 + € 7'],
] as const)('a sum of money in %s reads %s', (language, expected) => {
  const terms = createTaskTerms(TASK, language, createTranslator(language));
  expect(terms.map(({text}) => text).join(' ')).toBe(expected);
});
