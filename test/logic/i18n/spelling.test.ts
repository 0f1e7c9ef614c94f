import {readFileSync} from 'node:fs';
import path from 'node:path';
import {loadModule, type Hunspell} from 'hunspell-asm';
import {greekMessages} from '../../../src/i18n/locales/el';

const DICTIONARY_DIRECTORY = path.dirname(require.resolve('dictionary-el'));

const ALLOWED_WORDS = readFileSync(
  path.join(__dirname, 'spellingAllowList.txt'),
  'utf8',
)
  .split('\n')
  .filter(line => line !== '' && !line.startsWith('#'));

/** The second accent that a word takes before a weak pronoun, as in «το τετράδιό μου». */
const ENCLITIC_ACCENT =
  /(?<=[άέήίόύώ]\p{Letter}*)[άέήίόύώ](?=\p{Letter}* (μου|σου|μας|σας|με|το[νυ]?|τους|τη[νς]?|τις|τες|τα)(?!\p{Letter}))/giu;

/** A word with a stray Latin letter is kept whole, so that it fails the check. */
function listGreekWords(messages: object | string): string[] {
  if (typeof messages !== 'string') {
    return Object.values(messages).flatMap(listGreekWords);
  }
  const words =
    messages
      .replace(ENCLITIC_ACCENT, vowel => vowel.normalize('NFD')[0])
      .match(/[Όό],τι|\p{Letter}+/gu) ?? [];
  return words.filter(word => /\p{Script=Greek}/u.test(word));
}

const appWords = [...new Set(listGreekWords(greekMessages))];
let hunspell: Hunspell;

function listUnknownWords(words: string[]): string[] {
  return words.filter(word => !hunspell.spell(word));
}

function isAllowedWord(word: string): boolean {
  return (
    ALLOWED_WORDS.includes(word) || ALLOWED_WORDS.includes(word.toLowerCase())
  );
}

beforeAll(async () => {
  const factory = await loadModule();
  const mountFile = (fileName: string) =>
    factory.mountBuffer(
      readFileSync(path.join(DICTIONARY_DIRECTORY, fileName)),
      fileName,
    );
  hunspell = factory.create(mountFile('index.aff'), mountFile('index.dic'));
});

afterAll(() => hunspell.dispose());

test.each([
  ['a missing accent', 'διαιρεση'],
  ['a second accent with no pronoun after it', 'τυρόπιτά'],
  ['a wrong vowel', 'διέρεση'],
  ['a Latin letter', 'αριθμ\u006Fί'],
])('the check finds %s', (_description, word) => {
  expect(listUnknownWords(listGreekWords(`Πάμε για ${word}!`))).toEqual([word]);
});

test('every Greek word of the app is in the dictionary or the allow-list', () => {
  expect(
    listUnknownWords(appWords).filter(word => !isAllowedWord(word)),
  ).toEqual([]);
});

test('the allow-list holds no word that the dictionary knows', () => {
  expect(listUnknownWords(ALLOWED_WORDS)).toEqual(ALLOWED_WORDS);
});
