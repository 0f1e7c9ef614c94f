import {SHAPES} from '../../config/puzzles/shapes';
import type {
  TracingDraft,
  TracingQuestion,
  TracingStep,
  TracingTask,
} from '../../types/games/tracing';
import type {Message} from '../../types/message';
import type {GameRules} from '../../types/rules';
import {EMPTY_TRACING_DRAFT} from './drawing';
import {markTracing} from './markTracing';
import {isShape} from './polygon';
import {predictTracingMistakes} from './tracingMistakes';

export function listTracingSteps({shape}: TracingTask): TracingStep[] {
  return ['definition', 'sides', ...SHAPES[shape].properties];
}

function createCaption(
  {shape, sampleCorners}: TracingTask,
  step: TracingStep,
): Message {
  if (step === 'definition') {
    return {key: `hints.tracing.${shape}`};
  }
  if (step === 'sides') {
    return {
      key: 'tracing.steps.sides',
      values: {sideCount: sampleCorners.length},
    };
  }
  return shape === 'rectangle' && isShape(sampleCorners, 'square')
    ? {key: 'tracing.steps.squareIsRectangle'}
    : {key: `tracing.steps.${step}`};
}

export const tracingRules: GameRules<TracingQuestion, TracingDraft> = {
  createDraft: () => EMPTY_TRACING_DRAFT,
  markDraft: markTracing,
  prepareRetry: (_question, draft) => draft,
  explainAnswer: question => ({
    captions: listTracingSteps(question).map(step =>
      createCaption(question, step),
    ),
  }),
  predictMistakes: predictTracingMistakes,
};
