import type {Calculation, ColumnOperator} from '../../../types/games/column';
import type {QuestionRequest, UnitGenerator} from '../../../types/generator';
import type {Messages} from '../../../types/message';
import {createColumnQuestion} from '../createColumnQuestion';

export type IntegerCalculation = Omit<Calculation, 'hasDecimals'>;

interface UnitDefinition {
  storySetId: keyof Messages['column']['stories'];
  example: IntegerCalculation;
  drawCalculation(request: QuestionRequest): IntegerCalculation;
}

const STORY_IDS = ['1', '2', '3', '4'] as const;

/** Addition and subtraction alternate, as do their stories in each story set. */
export function getAdditiveOperator(
  index: number,
): Extract<ColumnOperator, 'add' | 'subtract'> {
  return index % 2 === 0 ? 'add' : 'subtract';
}

export function createUnitGenerator({
  storySetId,
  example,
  drawCalculation,
}: UnitDefinition): UnitGenerator {
  return {
    generateQuestion(request) {
      const {index, isStory, subtractionMethod} = request;
      const question = createColumnQuestion({
        ...drawCalculation(request),
        subtractionMethod,
      });
      if (!isStory) {
        return question;
      }
      const storyId = STORY_IDS[index % STORY_IDS.length];
      return {
        ...question,
        prompt: {
          key: `column.stories.${storySetId}.${storyId}`,
          values: {left: question.left, right: question.right},
        },
      };
    },
    createExample: subtractionMethod =>
      createColumnQuestion({...example, subtractionMethod}),
  };
}
