import type {
  FigureId,
  ShapeName,
  TracingPuzzle,
} from '../../types/games/tracing';
import type {Level} from '../../types/question';
import {parsePoints} from '../../utils/pathData';

/** The first `givenSideCount` sides of `corners` are drawn for the child. */
function createDrawPuzzle(
  level: Level,
  shape: ShapeName,
  givenSideCount: number,
  corners: string,
): TracingPuzzle {
  const sampleCorners = parsePoints(corners);
  const givenLine =
    givenSideCount > 0 ? sampleCorners.slice(0, givenSideCount + 1) : [];
  return {
    key: `${shape} ${corners}`,
    level,
    task: {shape, givenLine, sampleCorners},
  };
}

function createFindPuzzle(
  level: Level,
  shape: ShapeName,
  figureId: FigureId,
  corners: string,
): TracingPuzzle {
  const sampleCorners = parsePoints(corners);
  return {
    key: figureId,
    level,
    task: {shape, givenLine: [], figureId, sampleCorners},
  };
}

export const TRACING_PUZZLES: TracingPuzzle[] = [
  createDrawPuzzle(1, 'square', 2, '2,4 2,1 5,1 5,4'),
  createDrawPuzzle(1, 'rectangle', 2, '1,1 1,4 6,4 6,1'),
  createDrawPuzzle(1, 'square', 1, '3,4 5,4 5,2 3,2'),
  createDrawPuzzle(1, 'rectangle', 0, '1,1 6,1 6,4 1,4'),
  createDrawPuzzle(1, 'rectangle', 2, '5,5 5,0 3,0 3,5'),
  createDrawPuzzle(1, 'square', 1, '2,5 2,1 6,1 6,5'),
  createFindPuzzle(1, 'square', 'house', '1,2 4,2 4,5 1,5'),
  createFindPuzzle(1, 'rectangle', 'rocket', '2,2 5,2 5,4 2,4'),
  createFindPuzzle(1, 'triangle', 'plane', '0,0 2,2 0,2'),

  createDrawPuzzle(2, 'square', 0, '2,1 5,1 5,4 2,4'),
  createDrawPuzzle(2, 'rightTriangle', 1, '6,4 2,4 2,1'),
  createDrawPuzzle(2, 'rhombus', 2, '1,3 4,1 7,3 4,5'),
  createDrawPuzzle(2, 'parallelogram', 2, '2,1 1,4 5,4 6,1'),
  createDrawPuzzle(2, 'pentagon', 2, '1,2 3,0 5,2 4,4 2,4'),
  createDrawPuzzle(2, 'rhombus', 2, '4,0 3,2 4,4 5,2'),
  createFindPuzzle(2, 'trapezoid', 'boat', '0,4 7,4 6,5 1,5'),

  createDrawPuzzle(3, 'square', 2, '2,2 4,0 6,2 4,4'),
  createDrawPuzzle(3, 'parallelogram', 1, '1,4 3,1 6,1 4,4'),
  createDrawPuzzle(3, 'trapezoid', 2, '2,1 1,4 6,4 5,1'),
  createDrawPuzzle(3, 'hexagon', 2, '1,3 2,1 5,1 6,3 5,5 2,5'),
  createDrawPuzzle(3, 'rhombus', 1, '1,2 3,1 5,2 3,3'),
  createFindPuzzle(3, 'rightTriangle', 'castle', '3,0 5,1 3,1'),
  createFindPuzzle(3, 'pentagon', 'turtle', '5,3 5,1 6,0 7,1 7,3'),

  createDrawPuzzle(4, 'square', 1, '1,3 3,1 5,3 3,5'),
  createDrawPuzzle(4, 'rectangle', 2, '1,2 3,0 6,3 4,5'),
  createDrawPuzzle(4, 'rightTriangle', 1, '1,4 4,1 7,4'),
  createDrawPuzzle(4, 'parallelogram', 2, '2,2 1,4 5,3 6,1'),
  createFindPuzzle(4, 'square', 'fish', '2,3 4,1 6,3 4,5'),
  createFindPuzzle(4, 'rectangle', 'dog', '5,0 7,0 7,2 5,2'),

  createDrawPuzzle(5, 'square', 1, '2,1 5,0 6,3 3,4'),
  createDrawPuzzle(5, 'rectangle', 1, '1,3 5,1 6,3 2,5'),
  createDrawPuzzle(5, 'rhombus', 2, '1,5 2,2 5,1 4,4'),
  createDrawPuzzle(5, 'trapezoid', 2, '1,2 0,5 6,2 5,0'),
  createFindPuzzle(5, 'rhombus', 'kite', '7,0 6,3 3,4 4,1'),
  createFindPuzzle(5, 'hexagon', 'balloon', '2,0 5,0 6,2 4,4 3,4 1,2'),
];

export const TRACING_EXAMPLE = createDrawPuzzle(
  1,
  'square',
  1,
  '2,2 5,1 6,4 3,5',
);
