import {HIATUS_PATTERNS} from './hiatusPatterns';

/** IPA symbols. */
// prettier-ignore
export type PhoneSymbol =
  | 'a' | 'e' | 'i' | 'o' | 'u'
  | 'p' | 't' | 'c' | 'k' | 'b' | 'd' | 'ɟ' | 'g'
  | 'f' | 'θ' | 's' | 'ç' | 'x' | 'v' | 'ð' | 'z' | 'ʝ' | 'ɣ'
  | 'm' | 'n' | 'ɲ' | 'ŋ' | 'l' | 'ʎ' | 'r';

export interface Phone {
  symbol: PhoneSymbol;
  isStressed: boolean;
}

/** The first match wins. A pattern sees the word without its stress marks. */
// prettier-ignore
const SPELLING_RULES: [pattern: RegExp, symbols: string][] = [
  [/αυ(?=[θκξπσςτφχψ]|$)/y, 'af'], [/αυ/y, 'av'],
  [/ευ(?=[θκξπσςτφχψ]|$)/y, 'ef'], [/ευ/y, 'ev'],
  [/ου/y, 'u'], [/[εου]ι|[ηιυϊϋ]/y, 'i'], [/αι|ε/y, 'e'], [/α/y, 'a'], [/[οω]/y, 'o'],
  [/μπ(?=τ)/y, 'm'],
  [/(?<=[αεηιουω])μπ/y, 'mb'], [/μπ/y, 'b'],
  [/(?<=[αεηιουω])ντ/y, 'nd'], [/ντ/y, 'd'],
  [/(?<=[αεηιουω])γ[γκ]/y, 'ŋg'], [/γ[γκ]/y, 'g'],
  [/γ(?=[ξχ])/y, 'ŋ'], [/τζ/y, 'dz'], [/σ(?=[βγδμνρ])/y, 'z'],
  [/β/y, 'v'], [/γ/y, 'ɣ'], [/δ/y, 'ð'], [/ζ/y, 'z'], [/θ/y, 'θ'], [/κ/y, 'k'],
  [/λ/y, 'l'], [/μ/y, 'm'], [/ν/y, 'n'], [/ξ/y, 'ks'], [/π/y, 'p'], [/ρ/y, 'r'],
  [/[σς]/y, 's'], [/τ/y, 't'], [/φ/y, 'f'], [/χ/y, 'x'], [/ψ/y, 'ps'],
];

type SymbolMap = Partial<Record<PhoneSymbol, PhoneSymbol>>;

const PALATAL_BY_VELAR: SymbolMap = {k: 'c', g: 'ɟ', x: 'ç', ɣ: 'ʝ'};
const PALATAL_BEFORE_GLIDE: SymbolMap = {...PALATAL_BY_VELAR, l: 'ʎ', n: 'ɲ'};
const ACUTE_ACCENT = '\u0301';

export function isVowel(phone: Phone | undefined): boolean {
  return phone !== undefined && 'aeiou'.includes(phone.symbol);
}

export function isFrontVowel(phone: Phone | undefined): boolean {
  return phone?.symbol === 'e' || phone?.symbol === 'i';
}

export function removeStressMarks(text: string): string {
  return text.normalize('NFD').replaceAll(ACUTE_ACCENT, '').normalize('NFC');
}

function matchSpellingRule(letters: string, index: number) {
  for (const [pattern, symbols] of SPELLING_RULES) {
    pattern.lastIndex = index;
    if (pattern.test(letters)) {
      return {
        endIndex: pattern.lastIndex,
        symbols: [...symbols] as PhoneSymbol[],
      };
    }
  }
  throw new Error(`No spelling rule for "${letters[index]}" in "${letters}".`);
}

function convertLettersToPhones(word: string): Phone[] {
  const letters = removeStressMarks(word);
  const phones: Phone[] = [];
  for (let index = 0; index < letters.length;) {
    // A stress mark on the first of two vowels separates them (ρολόι).
    const isSeparated =
      word[index] !== letters[index] && /[ιυ]/.test(letters[index + 1] ?? '');
    const {endIndex, symbols} = matchSpellingRule(
      isSeparated ? letters.slice(0, index + 1) : letters,
      index,
    );
    const hasStressMark =
      word.slice(index, endIndex) !== letters.slice(index, endIndex);
    symbols.forEach((symbol, symbolIndex) =>
      phones.push({symbol, isStressed: hasStressMark && symbolIndex === 0}),
    );
    index = endIndex;
  }
  return phones;
}

export function mergeDoubleConsonants(phones: Phone[]): Phone[] {
  return phones.filter(
    (phone, index) =>
      isVowel(phone) || phone.symbol !== phones[index - 1]?.symbol,
  );
}

function getGlideAfter(consonant: PhoneSymbol): PhoneSymbol {
  if (consonant === 'm') {
    return 'ɲ';
  }
  return 'ptfθs'.includes(consonant) ? 'ç' : 'ʝ';
}

function applyGlides(phones: Phone[]): Phone[] {
  const result: Phone[] = [];
  phones.forEach((phone, index) => {
    const previous = phones[index - 1];
    const isGlide =
      phone.symbol === 'i' &&
      !phone.isStressed &&
      index > 0 &&
      !isVowel(previous) &&
      isVowel(phones[index + 1]);
    if (!isGlide) {
      result.push(phone);
      return;
    }
    const palatal = PALATAL_BEFORE_GLIDE[previous.symbol];
    if (palatal) {
      result.pop();
    }
    result.push({...phone, symbol: palatal ?? getGlideAfter(previous.symbol)});
  });
  return result;
}

function palataliseVelars(phones: Phone[]): Phone[] {
  return phones.map((phone, index) =>
    isFrontVowel(phones[index + 1])
      ? {...phone, symbol: PALATAL_BY_VELAR[phone.symbol] ?? phone.symbol}
      : phone,
  );
}

/** `word` is lower-case monotonic Greek, in normal form C. */
export function transcribeWord(word: string): Phone[] {
  const phones = mergeDoubleConsonants(convertLettersToPhones(word));
  const letters = removeStressMarks(word);
  const hasHiatus = HIATUS_PATTERNS.some(pattern => pattern.test(letters));
  return palataliseVelars(hasHiatus ? phones : applyGlides(phones));
}
