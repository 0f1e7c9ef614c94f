import {CHEER_KEYS} from '../../config/coachLines';
import {columnRules} from '../../engine/column/columnRules';
import type {Translate} from '../../types/message';
import type {NotebookState} from '../../types/notebook';
import type {CoachLine} from '../feedback/CoachCard';
import {getCoachLine} from '../feedback/coachLine';

export function getNotebookLine(
  {errorId, exercise}: NotebookState,
  translate: Translate,
): CoachLine {
  if (!exercise) {
    const voiceKey = errorId
      ? (`hints.notebook.errors.${errorId}` as const)
      : 'hints.notebook.welcome';
    return {
      kind: errorId ? 'hint' : 'instruction',
      voiceKey,
      text: translate(voiceKey),
    };
  }
  const {question, draft, marking, stepIndex} = exercise;
  return getCoachLine(
    {
      marking,
      caption:
        stepIndex === null
          ? undefined
          : columnRules.explainAnswer(question, draft).captions[stepIndex],
      instructionKey:
        question.operator === 'divide'
          ? 'lessons.13.instruction'
          : 'hints.notebook.startOnRight',
      cheerKey: CHEER_KEYS[question.left % CHEER_KEYS.length],
    },
    translate,
  );
}
