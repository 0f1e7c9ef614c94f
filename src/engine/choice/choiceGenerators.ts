import type {QuestionRequest, UnitGenerator} from '../../types/generator';
import type {Level} from '../../types/question';
import {gradeFacts, hasStory, selectFact} from '../round/selectFact';
import {selectStory} from '../round/selectStory';
import {createChoiceQuestion} from './createChoiceQuestion';

const STORIES = ['jumps', 'frogs', 'jars', 'pebbles'] as const;

// prettier-ignore
const LEVEL_BY_DIVISOR: Record<number, Level> = {
  1: 1, 2: 1, 10: 1, 3: 2, 5: 2, 4: 3, 6: 3, 9: 4, 7: 5, 8: 5,
};

// The level ignores the quotient, so that no stone is a better guess than another.
const GRADED_FACTS = gradeFacts(([divisor]) => LEVEL_BY_DIVISOR[divisor]);

function generateQuestion(request: QuestionRequest) {
  const [table, factor] = selectFact(GRADED_FACTS, request);
  if (!request.isStory || !hasStory([table, factor])) {
    return createChoiceQuestion(table, factor);
  }
  // The stories put a plural noun after the divisor.
  const [divisor, quotient] = table === 1 ? [factor, table] : [table, factor];
  return createChoiceQuestion(
    divisor,
    quotient,
    `choice.stories.${selectStory(STORIES, request)}`,
  );
}

const exactDivision: UnitGenerator = {
  generateQuestion,
  createExamples: () => [createChoiceQuestion(4, 6)],
};

export const choiceGenerators = {exactDivision};
