import {findCursor} from '../../../../engine/column/cursor';
import {isFieldStarted} from '../../../../engine/column/readWorking';
import type {BoardProps} from '../../../../types/board';
import type {
  CellDigits,
  ColumnDraft,
  ColumnQuestion,
} from '../../../../types/games/column';
import type {WrittenMethod} from '../../../../types/writtenMethod';
import {AreaGrid} from './AreaGrid';
import {BoardLayout} from './BoardLayout';
import {DivisionCheck} from './DivisionCheck';
import {DivisionSteps} from './DivisionSteps';
import {getColumnRange} from './gridGeometry';
import {createStepState} from './gridState';
import {OwnWorking} from './OwnWorking';
import {PANEL_GAP, planBoard} from './planBoard';
import {WorkingGrid} from './WorkingGrid';

const SHARES_BY_PANEL = {
  ownWorking: {beside: 0.38, below: 0.34},
  divisionSteps: {beside: 0.38},
  areaGrid: {beside: 0.5},
};

const MIN_ROW_HEIGHT = 20;
const CHECK_HEIGHT_SHARE = 0.24;
const MAX_AREA_GRID_FACTOR = 999;

/** With less, a division needs the whole board to keep its digits readable. */
const MIN_WIDTH_PER_COLUMN = 32;

function selectPanel(
  {operator, left, right}: ColumnQuestion,
  method: WrittenMethod,
  digits: CellDigits,
  width: number,
) {
  if (method.fields.some(field => isFieldStarted(field, digits))) {
    return 'ownWorking';
  }
  if (operator === 'divide') {
    return width / getColumnRange(method).columnCount >= MIN_WIDTH_PER_COLUMN
      ? 'divisionSteps'
      : null;
  }
  const hasAreaGrid =
    operator === 'multiply' && left * right > 0 && left <= MAX_AREA_GRID_FACTOR;
  return hasAreaGrid ? 'areaGrid' : null;
}

interface ExplanationViewProps extends BoardProps<ColumnQuestion, ColumnDraft> {
  method: WrittenMethod;
  stepIndex: number;
}

export function ExplanationView({
  marking,
  question,
  method,
  draft: {digits},
  stepIndex,
  width,
  height,
}: ExplanationViewProps) {
  const state = createStepState(method, stepIndex);
  const panel = selectPanel(question, method, digits, width);
  if (!panel) {
    return (
      <WorkingGrid
        method={method}
        state={state}
        width={width}
        height={height}
        minRowHeight={MIN_ROW_HEIGHT}
      />
    );
  }

  const {cellId, sourceIds} = method.steps[stepIndex];
  const {isStacked, gridSize, panelSize} = planBoard(
    method,
    {width, height},
    SHARES_BY_PANEL[panel],
  );
  const hasCheck =
    question.operator === 'divide' && stepIndex === method.steps.length - 1;
  const checkSize = {
    width: panelSize.width,
    height: height * CHECK_HEIGHT_SHARE,
  };
  const size = hasCheck
    ? {...panelSize, height: height - checkSize.height - PANEL_GAP}
    : panelSize;
  return (
    <BoardLayout
      width={width}
      height={height}
      isStacked={isStacked}
      grid={
        <WorkingGrid
          method={method}
          state={state}
          {...gridSize}
          minRowHeight={MIN_ROW_HEIGHT}
        />
      }>
      {panel === 'ownWorking' && (
        <OwnWorking
          method={method}
          digits={digits}
          isChecked={marking?.verdict === 'wrong'}
          isHorizontal={isStacked}
          {...size}
        />
      )}
      {panel === 'divisionSteps' && (
        <DivisionSteps
          activeName={
            cellId ? findCursor(method, cellId).field.name : undefined
          }
          {...size}
        />
      )}
      {panel === 'areaGrid' && (
        <AreaGrid
          left={question.left}
          right={question.right}
          sourceIds={sourceIds}
          {...size}
        />
      )}
      {hasCheck && <DivisionCheck calculation={question} {...checkSize} />}
    </BoardLayout>
  );
}
