import type {QuestionRequest} from '../../../types/generator';

/** Rotates by index, so that neighbouring questions never tell the same story. */
export function selectStory<Story>(
  stories: readonly Story[],
  {index}: QuestionRequest,
): Story {
  return stories[index % stories.length];
}
