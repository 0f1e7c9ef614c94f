import type {QuestionRequest} from '../../types/generator';

/** Rotates by index, so that adjacent questions never have the same story. */
export function selectStory<Story>(
  stories: readonly Story[],
  {index}: QuestionRequest,
): Story {
  return stories[index % stories.length];
}
