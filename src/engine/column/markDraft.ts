import type {
  CellDigits,
  ColumnDraft,
  ColumnQuestion,
} from '../../types/games/column';
import type {Marking} from '../../types/marking';
import type {VoiceKey} from '../../types/message';
import {createWrongMarking} from '../diagnosis';
import {createWrittenMethod} from './createWrittenMethod';
import {findCursor, type Cursor} from './cursor';
import {diagnoseWorking} from './mistakes/diagnoseWorking';
import {
  hasOpenDivisionCycle,
  isFieldStarted,
  listWrongCells,
  readFinalAnswer,
} from './readWorking';
import {traceTask} from './traceTask';

/** The highlight of a wrong cell names its digit, so that it ends when the digit is replaced. */
export function formatWrongHighlight(
  cellId: string,
  digit: number | undefined,
): string {
  return `${cellId}=${digit ?? ''}`;
}

function isCarryOmitted({field, cell}: Cursor, digits: CellDigits): boolean {
  const column = traceTask(field.task).at(field.cells.indexOf(cell));
  return column !== undefined && column.digitWithoutCarry === digits[cell.id];
}

/** One omitted carry may be a slip, so it gets advice and names no mistake. */
function getDefaultHintKey(
  {operator}: ColumnQuestion,
  firstWrong: Cursor,
  digits: CellDigits,
): VoiceKey {
  if (!(firstWrong.cell.id in digits)) {
    return 'hints.column.missingDigit';
  }
  if (operator !== 'divide' && isCarryOmitted(firstWrong, digits)) {
    return operator === 'subtract'
      ? 'hints.column.repay'
      : 'hints.column.carry';
  }
  return `hints.column.firstWrong.${firstWrong.field.task?.operator ?? 'copy'}`;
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
  if (!answer || hasOpenDivisionCycle(method, digits)) {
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
  const hintKey = getDefaultHintKey(question, firstWrong, digits);
  return {...createWrongMarking(matches, {hintKey, highlights}), highlights};
}
