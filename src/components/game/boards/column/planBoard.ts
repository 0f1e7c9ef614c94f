import type {Size} from '../../../../types/geometry';
import type {WrittenMethod} from '../../../../types/writtenMethod';
import {clampNumber} from '../../../../utils/numbers';
import {fitGrid} from './gridGeometry';

export const PANEL_GAP = 6;

const MIN_PANEL_WIDTH = 108;
const MAX_PANEL_WIDTH = 360;
const MIN_STRIP_HEIGHT = 42;

/** How much larger a cell must become, by area, for the panel to leave its usual side. */
const MIN_STACKING_GAIN = 1.25;

interface PanelShares {
  /** The panel's share of the width when it is beside the grid. */
  beside: number;
  /** Its share of the height when it is below. Absent if it cannot go there. */
  below?: number;
}

interface BoardPlan {
  isStacked: boolean;
  gridSize: Size;
  panelSize: Size;
}

function measureCellArea(method: WrittenMethod, {gridSize}: BoardPlan): number {
  const {cellWidth, rowHeight} = fitGrid(method, gridSize, 0);
  return cellWidth * rowHeight;
}

/** Divides the board between the grid and its panel. A wide grid gets the panel below it. */
export function planBoard(
  method: WrittenMethod,
  {width, height}: Size,
  shares: PanelShares,
): BoardPlan {
  const panelWidth = Math.round(
    clampNumber(width * shares.beside, MIN_PANEL_WIDTH, MAX_PANEL_WIDTH),
  );
  const sidePlan = {
    isStacked: false,
    gridSize: {width: width - panelWidth - 2 * PANEL_GAP, height},
    panelSize: {width: panelWidth, height},
  };
  if (shares.below === undefined || method.fields.length > 1) {
    return sidePlan;
  }
  const panelHeight = Math.round(
    Math.max(MIN_STRIP_HEIGHT, height * shares.below),
  );
  const stackedPlan = {
    isStacked: true,
    gridSize: {width, height: height - panelHeight - PANEL_GAP},
    panelSize: {width, height: panelHeight},
  };
  return measureCellArea(method, stackedPlan) >
    measureCellArea(method, sidePlan) * MIN_STACKING_GAIN
    ? stackedPlan
    : sidePlan;
}
