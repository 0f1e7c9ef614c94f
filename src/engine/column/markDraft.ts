import type {ColumnDraft, ColumnQuestion} from '../../types/games/column';
import type {Marking} from '../../types/marking';
import type {VoiceKey} from '../../types/message';
import type {Field} from '../../types/writtenMethod';
import {createWrongMarking} from '../diagnosis';
import {createWrittenMethod} from './createWrittenMethod';
import {findCursor} from './cursor';
import {diagnoseWorking} from './mistakes/diagnoseWorking';
import {isFieldStarted, listWrongCells, readFinalAnswer} from './readWorking';

/** The highlight of a wrong cell names its digit, so that it ends when the digit is replaced. */
export function formatWrongHighlight(
  cellId: string,
  digit: number | undefined,
): string {
  return `${cellId}=${digit ?? ''}`;
}

function getStepHintKey({task}: Field): VoiceKey {
  return `hints.column.firstWrong.${task?.operator ?? 'copy'}`;
}

export function markDraft(
  question: ColumnQuestion,
  {digits}: ColumnDraft,
): Marking {
  const method = createWrittenMethod(question);
  const wrongCells = listWrongCells(method, digits);
  if (wrongCells.length === 0) {
    return {verdict: 'right'};
  }
  if (!method.fields.some(field => isFieldStarted(field, digits))) {
    return {verdict: 'unfinished', reasonKey: 'column.unfinished.empty'};
  }

  const firstWrong = findCursor(method, wrongCells[0].id);
  const {cell, field} = firstWrong;
  const isRowMissing = !isFieldStarted(field, digits);
  const unfinishedMarking: Marking = {
    verdict: 'unfinished',
    reasonKey: `column.unfinished.${isRowMissing ? 'working' : 'digits'}`,
  };
  const answer = readFinalAnswer(question, method, digits);
  if (!answer) {
    return unfinishedMarking;
  }

  const matches = diagnoseWorking(question, answer, firstWrong, digits);
  const hasWrongDigit = wrongCells.some(({id}) => id in digits);
  if (matches.length === 0 && (isRowMissing || !hasWrongDigit)) {
    return unfinishedMarking;
  }

  const highlights = [
    formatWrongHighlight(cell.id, digits[cell.id]),
    ...cell.operandIds.flat(),
  ];
  const hintKey =
    cell.id in digits ? getStepHintKey(field) : 'hints.column.missingDigit';
  return {...createWrongMarking(matches, {hintKey, highlights}), highlights};
}
