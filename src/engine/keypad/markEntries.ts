import type {BoxId, KeypadTask} from '../../types/games/keypad';
import type {Marking} from '../../types/marking';
import type {MessageKey} from '../../types/message';
import {createWrongMarking} from '../diagnosis';
import {createAnswerKey, filterByAnswerKey} from '../predictions';
import {normalizeEntry} from './entries';
import {getForm} from './getForm';

function findUnfinishedReason(
  entry: string,
  boxId: BoxId,
): MessageKey | undefined {
  if (entry === '') {
    return `keypad.unfinished.${boxId}`;
  }
  if (entry.indexOf('.') !== entry.lastIndexOf('.')) {
    return 'keypad.unfinished.extraSeparator';
  }
  return entry.endsWith('.') ? 'keypad.unfinished.decimalDigits' : undefined;
}

export function findUnfinishedMarking(
  boxIds: BoxId[],
  entries: string[],
): Marking | undefined {
  const reasonKey = boxIds
    .map((boxId, index) => findUnfinishedReason(entries[index] ?? '', boxId))
    .find(key => key !== undefined);
  return reasonKey && {verdict: 'unfinished', reasonKey};
}

/** `entries` holds one text per box of the task. */
export function markEntries(task: KeypadTask, entries: string[]): Marking {
  const form = getForm(task.kind);
  const unfinishedMarking = findUnfinishedMarking(
    form.listBoxIds(task),
    entries,
  );
  if (unfinishedMarking) {
    return unfinishedMarking;
  }
  const answerKey = createAnswerKey(entries.map(normalizeEntry));
  if (
    answerKey === createAnswerKey(form.solveTask(task)) ||
    form.isEquivalent?.(task, entries)
  ) {
    return {verdict: 'right'};
  }
  const matches = filterByAnswerKey(form.predictMistakes(task), answerKey);
  return createWrongMarking(
    matches.length > 0
      ? matches
      : (form.diagnoseWorking?.(task, entries) ?? []),
    {hintKey: form.getDefaultHintKey(task), highlights: []},
  );
}
