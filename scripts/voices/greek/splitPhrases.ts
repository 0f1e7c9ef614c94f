import {transcribePhrase} from './transcribePhrase';
import type {Phone} from './transcribeWord';

export type Tune =
  | 'statement'
  | 'exclamation'
  | 'continuation'
  | 'suspension'
  | 'polarQuestion'
  | 'contentQuestion';

export interface Phrase {
  phones: Phone[];
  tune: Tune;
}

const PHRASE_PATTERN = /([^.,:!;…·]+)([.,:!;…·]*)/g;
const QUESTION_WORD_PATTERN =
  /^(τι|πού|πώς|πότε|γιατί|ποι[αεο]\p{L}*|πόσ\p{L}+)$/u;
// A question word may follow a conjunction or a preposition.
const MAX_QUESTION_WORD_INDEX = 1;

const TUNE_BY_PUNCTUATION: Record<string, Tune | undefined> = {
  ',': 'continuation',
  ':': 'suspension',
  '…': 'suspension',
  '!': 'exclamation',
  ';': 'polarQuestion',
};

function selectTune(spellings: string[], punctuation: string): Tune {
  const tune = TUNE_BY_PUNCTUATION[punctuation[0]] ?? 'statement';
  const hasQuestionWord = spellings
    .slice(0, MAX_QUESTION_WORD_INDEX + 1)
    .some(spelling => QUESTION_WORD_PATTERN.test(spelling));
  return tune === 'polarQuestion' && hasQuestionWord ? 'contentQuestion' : tune;
}

/** Throws for a digit or a letter that is not Greek. */
export function splitPhrases(text: string): Phrase[] {
  const matches = text
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('...', '…')
    .matchAll(PHRASE_PATTERN);
  return [...matches].flatMap(([, phraseText, punctuation]) => {
    const spellings = phraseText.match(/[\p{L}\d]+/gu);
    return spellings
      ? {
          phones: transcribePhrase(spellings),
          tune: selectTune(spellings, punctuation),
        }
      : [];
  });
}
