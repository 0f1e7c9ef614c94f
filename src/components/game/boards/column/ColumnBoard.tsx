import {createWrittenMethod} from '../../../../engine/column/createWrittenMethod';
import type {BoardProps} from '../../../../types/board';
import type {ColumnDraft, ColumnQuestion} from '../../../../types/games/column';
import {AnsweringView} from './AnsweringView';
import {ExplanationView} from './ExplanationView';

export function ColumnBoard(props: BoardProps<ColumnQuestion, ColumnDraft>) {
  const {question, explanationIndex, isExample} = props;
  const method = createWrittenMethod(question);
  if (explanationIndex === null) {
    return <AnsweringView {...props} method={method} />;
  }
  const lastStepIndex = method.steps.length - 1;
  // An example opens on the finished working, so that its first picture shows the whole method.
  const isOverview = isExample && explanationIndex === 0;
  const stepIndex = isOverview
    ? lastStepIndex
    : Math.min(explanationIndex, lastStepIndex);
  return <ExplanationView {...props} method={method} stepIndex={stepIndex} />;
}
