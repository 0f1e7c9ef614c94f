import type {KeypadQuestion} from '../../../types/games/keypad';
import type {QuestionRequest, UnitGenerator} from '../../../types/generator';
import type {Message} from '../../../types/message';
import type {Level, TableFact} from '../../../types/question';
import {
  createFactKey,
  gradeFacts,
  hasStory,
  selectFact,
} from '../../round/selectFact';
import {selectStory} from '../../round/selectStory';
import {createKeypadQuestion} from './createKeypadQuestion';

const STORIES = ['sparks', 'crystals', 'turns', 'cables'] as const;

function getFactLevel(fact: TableFact): Level {
  const smaller = Math.min(...fact);
  const larger = Math.max(...fact);
  if (smaller <= 2 || larger === 10) {
    return 1;
  }
  if (smaller === 5 || larger <= 5) {
    return 2;
  }
  if (smaller * larger < 35) {
    return 3;
  }
  return smaller * larger < 50 ? 4 : 5;
}

const GRADED_FACTS = gradeFacts(getFactLevel);

function createQuestion(
  fact: TableFact,
  prompt: Message = {key: 'keypad.prompts.product'},
): KeypadQuestion {
  const task = {kind: 'product', left: fact[0], right: fact[1]} as const;
  return {...createKeypadQuestion(createFactKey(fact), task, prompt), fact};
}

function generateQuestion(request: QuestionRequest): KeypadQuestion {
  const [first, second] = request.random.shuffle(
    selectFact(GRADED_FACTS, request),
  );
  if (!request.isStory || !hasStory([first, second])) {
    return createQuestion([first, second]);
  }
  // The stories put a plural noun after `left`.
  const [left, right] = first === 1 ? [second, first] : [first, second];
  return createQuestion([left, right], {
    key: `keypad.stories.product.${selectStory(STORIES, request)}`,
    values: {left, right},
  });
}

export const tablesGenerator: UnitGenerator = {
  generateQuestion,
  createExamples: () => [createQuestion([7, 4])],
};
