import type {Calculation} from '../../../types/games/column';
import type {QuestionRequest, UnitGenerator} from '../../../types/generator';
import type {Messages} from '../../../types/message';
import {selectStory} from '../../round/selectStory';
import {createColumnQuestion} from '../createColumnQuestion';

export type IntegerCalculation = Omit<Calculation, 'hasDecimals'>;

interface UnitDefinition {
  storySetId: keyof Messages['column']['stories'];
  examples: IntegerCalculation[];
  drawCalculation(request: QuestionRequest): IntegerCalculation;
}

/** In an additive unit the stories alternate between the operators, as the questions do. */
const STORY_IDS = ['1', '2', '3', '4'] as const;

export function createUnitGenerator({
  storySetId,
  examples,
  drawCalculation,
}: UnitDefinition): UnitGenerator {
  return {
    generateQuestion(request) {
      const {isStory, subtractionMethod} = request;
      const question = createColumnQuestion({
        ...drawCalculation(request),
        subtractionMethod,
      });
      if (!isStory) {
        return question;
      }
      const storyId = selectStory(STORY_IDS, request);
      return {
        ...question,
        prompt: {
          key: `column.stories.${storySetId}.${storyId}`,
          values: {left: question.left, right: question.right},
        },
      };
    },
    createExamples: subtractionMethod =>
      examples.map(example =>
        createColumnQuestion({...example, subtractionMethod}),
      ),
  };
}
