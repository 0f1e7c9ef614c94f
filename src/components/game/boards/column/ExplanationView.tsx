import {findCursor} from '../../../../engine/column/cursor';
import {isFieldStarted} from '../../../../engine/column/readWorking';
import type {BoardProps} from '../../../../types/board';
import type {ColumnDraft, ColumnQuestion} from '../../../../types/games/column';
import type {WrittenMethod} from '../../../../types/writtenMethod';
import {AreaGrid} from './AreaGrid';
import {BoardColumns, PANEL_GAP, splitBoardWidth} from './BoardColumns';
import {CHECK_ASPECT_RATIO, DivisionCheck} from './DivisionCheck';
import {DivisionSteps} from './DivisionSteps';
import {createStepState} from './gridState';
import {OwnWorking} from './OwnWorking';
import {WorkingGrid} from './WorkingGrid';

const PANEL_SHARE = 0.38;
const MAX_AREA_GRID_FACTOR = 999;

interface ExplanationViewProps extends BoardProps<ColumnQuestion, ColumnDraft> {
  method: WrittenMethod;
  stepIndex: number;
}

export function ExplanationView({
  question,
  method,
  draft,
  stepIndex,
  width,
  height,
}: ExplanationViewProps) {
  const {operator, left, right} = question;
  const {cellId, sourceIds} = method.steps[stepIndex];
  const {panelWidth, gridWidth} = splitBoardWidth(width, PANEL_SHARE);
  const hasCheck =
    operator === 'divide' && stepIndex === method.steps.length - 1;
  const panelSize = {
    width: panelWidth,
    maxHeight: hasCheck
      ? height - panelWidth / CHECK_ASPECT_RATIO - PANEL_GAP
      : height,
  };

  function renderPanel() {
    if (method.fields.some(field => isFieldStarted(field, draft.digits))) {
      return (
        <OwnWorking method={method} digits={draft.digits} {...panelSize} />
      );
    }
    if (operator === 'divide') {
      const activeName = cellId
        ? findCursor(method, cellId).field.name
        : undefined;
      return <DivisionSteps activeName={activeName} {...panelSize} />;
    }
    if (
      operator === 'multiply' &&
      left * right > 0 &&
      left <= MAX_AREA_GRID_FACTOR
    ) {
      return (
        <AreaGrid
          left={left}
          right={right}
          sourceIds={sourceIds}
          {...panelSize}
        />
      );
    }
    return null;
  }

  const panel = renderPanel();
  const grid = (
    <WorkingGrid
      method={method}
      state={createStepState(method, stepIndex)}
      width={panel ? gridWidth : width}
      height={height}
    />
  );
  return panel ? (
    <BoardColumns width={width} grid={grid}>
      {panel}
      {hasCheck && <DivisionCheck calculation={question} width={panelWidth} />}
    </BoardColumns>
  ) : (
    <BoardColumns width={width} grid={grid} />
  );
}
