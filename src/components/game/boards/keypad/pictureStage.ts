/** What a task's picture shows: the bare question, the hint, or the index of a worked step. */
export type PictureStage = 'question' | 'hint' | number;

export function hasReachedStep(
  stage: PictureStage,
  stepIndex: number,
): boolean {
  return typeof stage === 'number' && stage >= stepIndex;
}
