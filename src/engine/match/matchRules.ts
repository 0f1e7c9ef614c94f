import type {
  MatchDraft,
  MatchQuestion,
  Quantity,
} from '../../types/games/match';
import type {Marking} from '../../types/marking';
import type {Message} from '../../types/message';
import type {GameRules} from '../../types/rules';
import {createSlotDraft, diagnoseSlots, getSlotsKey} from '../slots';
import {listMatchHighlights, predictMatchMistakes} from './matchMistakes';
import {getHundredths, getLineRange, solveMatch} from './quantities';

function markDraft(question: MatchQuestion, {slots}: MatchDraft): Marking {
  if (slots.includes(null)) {
    return {verdict: 'unfinished', reasonKey: 'match.unfinished'};
  }
  const solution = solveMatch(question);
  if (getSlotsKey(slots) === getSlotsKey(solution)) {
    return {verdict: 'right'};
  }
  return diagnoseSlots(slots, predictMatchMistakes(question), {
    hintKey: `hints.match.${question.arrangement}`,
    highlights: listMatchHighlights(slots, solution),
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
