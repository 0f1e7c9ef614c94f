import {listChartSteps} from '../../../../engine/chart/chartSteps';
import {
  listOperandIndices,
  SCALE_HIGHLIGHT,
} from '../../../../engine/chart/chartValues';
import type {ChartQuestion, ChartStep} from '../../../../types/games/chart';
import type {Marking} from '../../../../types/marking';

/** What a hint or a worked answer adds to the chart. */
interface ChartAnnotations {
  highlights: string[];
  /** The categories whose counts are written on the chart. */
  readIndices: number[];
  /** The part of one category by which it exceeds another. */
  surplus?: {index: number; baseCount: number};
}

export interface ChartViewProps {
  question: ChartQuestion;
  annotations: ChartAnnotations;
  width: number;
  height: number;
  fontSize: number;
}

function listStepHighlights(
  question: ChartQuestion,
  step: ChartStep,
): string[] {
  if (step.kind === 'scale') {
    return [SCALE_HIGHLIGHT];
  }
  return ('index' in step ? [step.index] : listOperandIndices(question)).map(
    String,
  );
}

export function getChartAnnotations(
  question: ChartQuestion,
  marking: Marking | null,
  explanationIndex: number | null,
): ChartAnnotations {
  if (explanationIndex === null && marking?.verdict !== 'right') {
    return {
      highlights: marking?.verdict === 'wrong' ? marking.highlights : [],
      readIndices: [],
    };
  }
  const {task, counts} = question;
  const steps = listChartSteps(question);
  const stepIndex = explanationIndex ?? steps.length - 1;
  const step = steps[stepIndex];
  return {
    highlights:
      explanationIndex === null ? [] : listStepHighlights(question, step),
    readIndices: steps
      .slice(0, stepIndex + 1)
      .flatMap(shown => (shown.kind === 'read' ? [shown.index] : [])),
    surplus:
      step.kind === 'difference' && task.kind === 'difference'
        ? {index: task.largerIndex, baseCount: counts[task.smallerIndex]}
        : undefined,
  };
}
