import type {
  MatchDraft,
  MatchQuestion,
  Quantity,
} from '../../types/games/match';
import type {Marking} from '../../types/marking';
import type {Message} from '../../types/message';
import type {GameRules} from '../../types/rules';
import {markSlots} from '../markSlots';
import {createSlotDraft} from '../slots';
import {listMatchHighlights, predictMatchMistakes} from './matchMistakes';
import {getHundredths, getLineRange, solveMatch} from './quantities';

function markDraft(question: MatchQuestion, {slots}: MatchDraft): Marking {
  return markSlots(slots, {
    solution: solveMatch(question),
    predictions: predictMatchMistakes(question),
    unfinishedKey: 'match.unfinished',
    defaultHintKey: `hints.match.${question.arrangement}`,
    listHighlights: listMatchHighlights,
  });
}

function createCaption(target: Quantity): Message {
  const value = getHundredths(target);
  const unit = value % 10 === 0 ? 'tenths' : 'hundredths';
  return {
    key: `match.steps.${target.form}.${unit}`,
    values: {
      value,
      tenths: Math.floor(value / 10),
      start: getLineRange(value).start,
    },
  };
}

export const matchRules: GameRules<MatchQuestion, MatchDraft> = {
  createDraft: ({targets}) => createSlotDraft(targets.length),
  markDraft,
  prepareRetry: (_question, draft) => draft,
  explainAnswer: ({targets}) => ({captions: targets.map(createCaption)}),
  predictMistakes: predictMatchMistakes,
};
