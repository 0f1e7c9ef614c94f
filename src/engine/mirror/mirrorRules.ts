import type {
  MirrorDraft,
  MirrorQuestion,
  MirrorStep,
} from '../../types/games/mirror';
import type {Marking} from '../../types/marking';
import type {Message} from '../../types/message';
import type {GameRules} from '../../types/rules';
import {getPointKey} from '../../utils/vectors';
import {createWrongMarking} from '../diagnosis';
import {matchMirrorMistakes, predictMirrorMistakes} from './mirrorMistakes';
import {
  countCellsFromAxis,
  findUnmatchedSource,
  findWrongCell,
  listMirrorSteps,
} from './mirrorSteps';
import {EMPTY_MIRROR_DRAFT} from './painting';
import {createReflection, hasSlantedAxis} from './reflection';

function markDraft(question: MirrorQuestion, {cells}: MirrorDraft): Marking {
  if (cells.length === 0) {
    return {verdict: 'unfinished', reasonKey: 'mirror.unfinished.empty'};
  }
  const {expectedCells} = createReflection(question);
  const unmatchedSource = findUnmatchedSource(question, cells);
  const highlightedCell = unmatchedSource ?? findWrongCell(question, cells);
  if (!highlightedCell) {
    return {verdict: 'right'};
  }
  const matches = matchMirrorMistakes(question, cells);
  if (matches.length === 0 && cells.length < expectedCells.length) {
    return {verdict: 'unfinished', reasonKey: 'mirror.unfinished.tooFew'};
  }
  const hintKey = unmatchedSource
    ? 'hints.mirror.unmatched'
    : 'hints.mirror.extra';
  const highlights = [getPointKey(highlightedCell)];
  return {...createWrongMarking(matches, {hintKey, highlights}), highlights};
}

function createCaption(
  question: MirrorQuestion,
  draft: MirrorDraft,
  step: MirrorStep,
): Message {
  switch (step.kind) {
    case 'fold':
      return {key: 'mirror.steps.fold'};
    case 'count':
      return {
        key: hasSlantedAxis(question)
          ? 'mirror.steps.countAndTurn'
          : 'mirror.steps.count',
        values: {count: countCellsFromAxis(question, step.source)},
      };
    case 'complete':
      if (findWrongCell(question, draft.cells)) {
        return {key: 'mirror.steps.compareWrong'};
      }
      return {
        key:
          draft.cells.length > 0
            ? 'mirror.steps.compare'
            : 'mirror.steps.complete',
      };
  }
}

export const mirrorRules: GameRules<MirrorQuestion, MirrorDraft> = {
  createDraft: () => EMPTY_MIRROR_DRAFT,
  markDraft,
  prepareRetry: (_question, draft) => draft,
  explainAnswer: (question, draft) => ({
    captions: listMirrorSteps(question, draft).map(step =>
      createCaption(question, draft, step),
    ),
  }),
  predictMistakes: predictMirrorMistakes,
};
