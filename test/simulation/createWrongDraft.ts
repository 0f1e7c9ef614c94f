import {getRules} from '../../src/engine/gameRules';
import type {Draft, Question} from '../../src/types/games';
import type {InputKey} from '../../src/types/keypad';

const MAX_KEY_COUNT = 80;

/** Types sevens until the answer is finished. A board without a keypad keeps its empty draft. */
export function createWrongDraft(question: Question): Draft {
  const {keypad, createDraft, markDraft} = getRules(question.gameType);
  const keys: InputKey[] =
    question.gameType === 'column' ? ['7'] : ['7', 'next'];
  let draft = createDraft(question);
  for (
    let index = 0;
    keypad &&
    index < MAX_KEY_COUNT &&
    markDraft(question, draft).verdict === 'unfinished';
    index++
  ) {
    draft = keypad.applyKey(question, draft, keys[index % keys.length]);
  }
  return draft;
}
