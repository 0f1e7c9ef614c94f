import type {SlotLayout} from '../../../../types/drag';
import type {OrderingQuestion} from '../../../../types/games/ordering';
import type {Point, Size} from '../../../../types/geometry';
import {createRange} from '../../../../utils/numbers';
import {createCenteredFrame, createZone} from '../../../../utils/zones';
import {getBoardSpacing} from '../drag/boardSpacing';

const CARD_WIDTH_RATIO = 0.31;
const MIN_CARD_WIDTH = 106;
const MAX_CARD_ASPECT_RATIO = 0.44;

/** The stair as it rises to the right. A descending stair is its mirror image. */
export interface StairShape extends Size {
  /** The board position of the picture's left edge. */
  x: number;
  isMirrored: boolean;
  stepCount: number;
  /** The horizontal and vertical distance between neighbouring steps. */
  run: number;
  rise: number;
}

interface StairLayout extends SlotLayout {
  stair: StairShape;
}

/** The steps read from left to right, and the larger number is always the higher one. */
export function createStairLayout(
  {numbers, direction}: OrderingQuestion,
  size: Size,
): StairLayout {
  const {width, height} = size;
  const {gap, buttonSize} = getBoardSpacing(size);
  const stepCount = numbers.length;
  const isMirrored = direction === 'descending';
  const cardWidth = Math.max(MIN_CARD_WIDTH, width * CARD_WIDTH_RATIO);
  const rise = Math.min(
    height / stepCount,
    cardWidth * MAX_CARD_ASPECT_RATIO + gap,
  );
  const cardSize = {width: cardWidth, height: rise - 1.8 * gap};
  const stairLeft = cardWidth + 1.5 * gap;
  const stairWidth = width - stairLeft;
  const run = (stairWidth - cardWidth - 2 * gap) / (stepCount - 1);

  const mirrorPoint = ({x, y}: Point) => ({x: isMirrored ? width - x : x, y});
  const getTrayCenter = (row: number) =>
    mirrorPoint({
      x: cardWidth / 2,
      y: height - ((row + 0.5) * height) / stepCount,
    });
  const getStepCenter = (row: number) =>
    mirrorPoint({
      x: stairLeft + gap + row * run + cardWidth / 2,
      y: height - (row + 0.5) * rise + 0.3 * gap,
    });

  // Rows count from the bottom.
  const rows = createRange(stepCount);
  const slotRows = isMirrored ? [...rows].reverse() : rows;
  return {
    stair: {
      x: isMirrored ? 0 : stairLeft,
      width: stairWidth,
      height,
      isMirrored,
      stepCount,
      run,
      rise,
    },
    cardSize,
    trayCenters: rows.map(getTrayCenter),
    slotZones: slotRows.map(row =>
      createZone(getStepCenter(row), {
        width: cardWidth + 2 * gap,
        height: rise,
      }),
    ),
    attemptCenters: slotRows.map(getTrayCenter),
    attemptScale: 1,
    undoFrame: createCenteredFrame(
      mirrorPoint({
        x: stairLeft + gap + buttonSize / 2,
        y: gap + buttonSize / 2,
      }),
      {width: buttonSize, height: buttonSize},
    ),
  };
}
