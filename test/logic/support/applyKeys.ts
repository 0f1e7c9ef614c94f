import {getRules} from '../../../src/engine/gameRules';
import type {Question} from '../../../src/types/games';
import type {InputKey} from '../../../src/types/keypad';

const KEY_BY_CHARACTER: Record<string, InputKey> = {
  c: 'carry',
  e: 'erase',
  '<': 'previous',
  '>': 'next',
  ',': 'separator',
  '.': 'separator',
};

/** Returns the draft after one key for each of `characters`: a digit or a key of KEY_BY_CHARACTER. */
export function applyKeys(question: Question, characters: string) {
  const {createDraft, keypad} = getRules(question.gameType);
  return [...characters].reduce(
    (draft, character) =>
      keypad.applyKey(
        question,
        draft,
        KEY_BY_CHARACTER[character] ?? character,
      ),
    createDraft(question),
  );
}
