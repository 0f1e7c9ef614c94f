import {
  TRACING_EXAMPLE,
  TRACING_PUZZLES,
} from '../../config/puzzles/tracingPuzzles';
import type {
  TracingPuzzle,
  TracingQuestion,
  TracingTask,
} from '../../types/games/tracing';
import type {UnitGenerator} from '../../types/generator';
import type {Message} from '../../types/message';
import {selectPuzzle} from '../round/selectPuzzle';

function createPrompt({shape, figureId, givenLine}: TracingTask): Message {
  if (figureId) {
    return {key: 'tracing.prompts.find', values: {shape, figureId}};
  }
  return {
    key:
      givenLine.length > 0
        ? 'tracing.prompts.complete'
        : 'tracing.prompts.draw',
    values: {shape},
  };
}

export function createTracingQuestion({
  key,
  task,
}: TracingPuzzle): TracingQuestion {
  return {gameType: 'tracing', key, prompt: createPrompt(task), ...task};
}

const generator: UnitGenerator = {
  generateQuestion: request =>
    createTracingQuestion(selectPuzzle(TRACING_PUZZLES, request)),
  createExamples: () => [createTracingQuestion(TRACING_EXAMPLE)],
};

export const tracingGenerators = {shapes: generator};
