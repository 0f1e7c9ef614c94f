import type {KeypadDraft, KeypadQuestion} from '../../types/games/keypad';
import type {InputKey, OptionalKey} from '../../types/keypad';
import type {GameRules} from '../../types/rules';
import {filterUnambiguous} from '../diagnosis';
import {editDigits} from '../digitEntry';
import {editDecimal} from './entries';
import {getForm} from './getForm';
import {markEntries} from './markEntries';

function createDraft({task}: KeypadQuestion): KeypadDraft {
  const boxIds = getForm(task.kind).listBoxIds(task);
  return {entries: boxIds.map(() => ''), activeIndex: 0, firstEntries: null};
}

function listOptionalKeys({task}: KeypadQuestion): OptionalKey[] {
  if (task.kind === 'decimal') {
    return ['separator'];
  }
  return getForm(task.kind).listBoxIds(task).length > 1 ? ['next'] : [];
}

function applyKey(
  {task}: KeypadQuestion,
  draft: KeypadDraft,
  key: InputKey,
): KeypadDraft {
  const {entries, activeIndex} = draft;
  if (key === 'next') {
    return {...draft, activeIndex: (activeIndex + 1) % entries.length};
  }
  const editEntry = task.kind === 'decimal' ? editDecimal : editDigits;
  const {maxLength} = getForm(task.kind);
  return {
    ...draft,
    entries: entries.map((entry, index) =>
      index === activeIndex ? editEntry(entry, key, maxLength) : entry,
    ),
  };
}

export const keypadRules: GameRules<KeypadQuestion, KeypadDraft> = {
  createDraft,
  markDraft: ({task}, {entries}) => markEntries(task, entries),
  prepareRetry: (question, {entries}) => ({
    ...createDraft(question),
    firstEntries: entries,
  }),
  explainAnswer({task}) {
    const form = getForm(task.kind);
    return {
      answer: form.describeAnswer(task),
      captions: form.listCaptions(task),
    };
  },
  predictMistakes({task, fact}) {
    const predictions = getForm(task.kind).predictMistakes(task);
    // Rounds avoid questions with ambiguous predictions, but every table fact must be practised.
    return fact ? filterUnambiguous(predictions) : predictions;
  },
  keypad: {listOptionalKeys, applyKey},
};
