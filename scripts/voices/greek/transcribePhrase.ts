import {
  isVowel,
  mergeDoubleConsonants,
  transcribeWord,
  type Phone,
  type PhoneSymbol,
} from './transcribeWord';

function createWordSet(words: string): Set<string> {
  return new Set(words.split(' '));
}

/** Monosyllables carry no stress mark. All but these are stressed in speech. */
const CLITICS = createWordSet(
  'ο η οι το τα τον την τη του της των τους τις στο στα στον στην στη στου στης στων στους στις ' +
    'μου σου μας σας με σε και κι να θα ας αν μα για που πως ως σαν δε δεν μη μην γι απ σ τ μ ν θ',
);
const ASSIMILATING_WORDS = createWordSet('τον την στον στην δεν μην σαν αν');

const VOICED_CLUSTER_BY_STOP: Partial<
  Record<PhoneSymbol, [nasal: PhoneSymbol, stop: PhoneSymbol]>
> = {p: ['m', 'b'], t: ['n', 'd'], k: ['ŋ', 'g'], c: ['ŋ', 'ɟ']};

interface Word {
  spelling: string;
  phones: Phone[];
}

function createWord(spelling: string): Word {
  const phones = transcribeWord(spelling);
  const lastVowel = phones.findLast(isVowel);
  const hasStress = phones.some(phone => phone.isStressed);
  if (lastVowel && !hasStress && !CLITICS.has(spelling)) {
    lastVowel.isStressed = true;
  }
  return {spelling, phones};
}

/** Mutates the phones on both sides of the boundary between two words. */
function applySandhi({spelling, phones}: Word, nextWord: Word) {
  const lastPhone = phones[phones.length - 1];
  const [nextPhone] = nextWord.phones;
  const voicedCluster = VOICED_CLUSTER_BY_STOP[nextPhone.symbol];
  if (ASSIMILATING_WORDS.has(spelling) && voicedCluster) {
    [lastPhone.symbol, nextPhone.symbol] = voicedCluster;
  } else if (
    lastPhone.symbol === 's' &&
    'vðɣʝzmnrbdg'.includes(nextPhone.symbol)
  ) {
    lastPhone.symbol = 'z';
  } else if (['κι', 'γι'].includes(spelling) && isVowel(nextPhone)) {
    phones.pop();
  }
}

export function transcribePhrase(spellings: string[]): Phone[] {
  const words = spellings.map(createWord);
  words.slice(1).forEach((word, index) => applySandhi(words[index], word));
  return mergeDoubleConsonants(words.flatMap(word => word.phones));
}
