import type {Phrase} from './splitPhrases';
import {
  isFrontVowel,
  isVowel,
  type Phone,
  type PhoneSymbol,
} from './transcribeWord';

/** One phone of the Esperanto voice model, standing for a Greek phone or part of it. */
export interface Segment {
  phone: Phone;
  /** The model phone that shapes the transitions into the neighbouring segments. */
  transitionName: string;
  /** The model phone that supplies the segment's own spectrum. */
  spectrumName: string;
  syllableIndex: number;
}

/**
 * The model has no θ, ð or ɣ. Each is made of the friction of a labiodental
 * between the formant transitions of its own place of articulation.
 */
// prettier-ignore
const MODEL_NAMES_BY_SYMBOL: Partial<
  Record<PhoneSymbol, [transitionName: string, spectrumName?: string]>
> = {
  θ: ['s', 'f'], ð: ['z', 'v'], ɣ: ['g', 'v'],
  x: ['hh'], ç: ['hh'], ʝ: ['y'], c: ['k'], ɟ: ['g'], ɲ: ['n'], ŋ: ['n'], ʎ: ['l'],
};

const PALATAL_GLIDE: Phone = {symbol: 'ʝ', isStressed: false};

/** The model has no palatals: a following glide or front vowel produces them. */
export function insertPalatalGlides(phones: Phone[]): Phone[] {
  return phones.flatMap((phone, index) => {
    const needsGlide =
      'ɲʎ'.includes(phone.symbol) ||
      ('cɟç'.includes(phone.symbol) && !isFrontVowel(phones[index + 1]));
    return needsGlide ? [phone, PALATAL_GLIDE] : phone;
  });
}

export function listSegments(phrase: Phrase): Segment[] {
  const phones = insertPalatalGlides(phrase.phones);
  const lastSyllableIndex = phones.filter(isVowel).length - 1;
  return phones.map((phone, index) => {
    const [transitionName, spectrumName = transitionName] =
      MODEL_NAMES_BY_SYMBOL[phone.symbol] ?? [phone.symbol];
    const previousVowelCount = phones.slice(0, index).filter(isVowel).length;
    const isCoda =
      'mnŋlrsz'.includes(phone.symbol) &&
      isVowel(phones[index - 1]) &&
      !isVowel(phones[index + 1]);
    const syllableIndex = Math.min(
      lastSyllableIndex,
      isCoda ? previousVowelCount - 1 : previousVowelCount,
    );
    return {phone, transitionName, spectrumName, syllableIndex};
  });
}
