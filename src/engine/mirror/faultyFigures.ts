import type {
  MirrorAxis,
  MirrorPicture,
  PaintedCell,
} from '../../types/games/mirror';
import type {Point} from '../../types/geometry';
import type {MistakeId} from '../../types/message';
import {flipCells, shiftCells, transformCells} from './figures';
import {
  getAxisOffset,
  getGridSize,
  hasSlantedAxis,
  includesCell,
  listPaintedCells,
  type Reflection,
} from './reflection';

const DISTANCE_ERRORS = [-2, -1, 1, 2];

const ALONG_ROW = {x: 1, y: 0};
const ALONG_COLUMN = {x: 0, y: 1};

/** The directions in which a child can miscount the distance from each axis. */
const ERROR_DIRECTIONS: Record<MirrorAxis, Point[]> = {
  vertical: [ALONG_ROW],
  horizontal: [ALONG_COLUMN],
  diagonal: [{x: 1, y: -1}, ALONG_ROW, ALONG_COLUMN],
  antidiagonal: [{x: 1, y: 1}, ALONG_ROW, ALONG_COLUMN],
};

export interface FaultyFigure {
  mistakeId: MistakeId;
  cells: PaintedCell[];
}

/** The translation from the half of the grid that holds `source` to the other half. */
function getTranslation(picture: MirrorPicture, source: Point): Point {
  const {width, height} = getGridSize(picture);
  const sign = -Math.sign(getAxisOffset(picture, source));
  const x = sign * Math.ceil(width / 2);
  const y = sign * Math.ceil(height / 2);
  switch (picture.axis) {
    case 'vertical':
      return {x, y: 0};
    case 'horizontal':
      return {x: 0, y};
    case 'diagonal':
      return {x, y: -y};
    case 'antidiagonal':
      return {x, y};
  }
}

/** Reflections along rows or columns, about the grid's centre line or about the slanted axis. */
function listSlantedAxisFigures({
  picture,
  sourceCells,
}: Reflection): FaultyFigure[] {
  const {width, height} = getGridSize(picture);
  const slope = picture.axis === 'diagonal' ? 1 : -1;
  const transforms: ((point: Point) => Point)[] = [
    ({x, y}) => ({x: width - 1 - x, y}),
    ({x, y}) => ({x, y: height - 1 - y}),
    ({x, y}) => ({x: x - 2 * getAxisOffset(picture, {x, y}), y}),
    ({x, y}) => ({x, y: y + 2 * slope * getAxisOffset(picture, {x, y})}),
  ];
  // The child may or may not reflect the cells on the axis too.
  return [sourceCells, listPaintedCells(picture)].flatMap(cells =>
    transforms.map(transformPoint => ({
      mistakeId: 'sym-slanted-axis',
      cells: transformCells(cells, transformPoint),
    })),
  );
}

export function listMisorientedFigures(reflection: Reflection): FaultyFigure[] {
  const {picture, sourceCells, expectedCells} = reflection;
  const {width, height} = getGridSize(picture);
  const translation: FaultyFigure = {
    mistakeId: 'sym-translation',
    cells: shiftCells(sourceCells, getTranslation(picture, sourceCells[0])),
  };
  const halfTurn: FaultyFigure = {
    mistakeId: 'sym-half-turn',
    cells: transformCells(sourceCells, ({x, y}) => ({
      x: width - 1 - x,
      y: height - 1 - y,
    })),
  };
  if (hasSlantedAxis(picture)) {
    return [...listSlantedAxisFigures(reflection), translation, halfTurn];
  }
  const alignedHalfTurn: FaultyFigure = {
    mistakeId: 'sym-half-turn',
    cells: flipCells(expectedCells, picture.axis === 'vertical' ? 'y' : 'x'),
  };
  return [translation, alignedHalfTurn, halfTurn];
}

/** The expected figure, translated towards the axis or away from it. */
function listMisplacedFigures({
  picture,
  expectedCells,
  isPaintable,
}: Reflection): FaultyFigure[] {
  return ERROR_DIRECTIONS[picture.axis]
    .flatMap(({x, y}) =>
      DISTANCE_ERRORS.map(error =>
        shiftCells(expectedCells, {x: x * error, y: y * error}),
      ),
    )
    .filter(cells => cells.every(isPaintable))
    .map(cells => ({mistakeId: 'sym-distance', cells}));
}

/** The expected figure in one paint. */
function createMonochromeFigure({expectedCells}: Reflection): FaultyFigure {
  const [{paint}] = expectedCells;
  return {
    mistakeId: 'sym-colours',
    cells: expectedCells.map(({x, y}) => ({x, y, paint})),
  };
}

/** The paintable part of each faulty figure, unless that is a subset of the expected cells. */
export function listFaultyAnswers(reflection: Reflection): FaultyFigure[] {
  const {expectedCells, isPaintable} = reflection;
  return [
    ...listMisorientedFigures(reflection),
    ...listMisplacedFigures(reflection),
    createMonochromeFigure(reflection),
  ]
    .map(({mistakeId, cells}) => ({
      mistakeId,
      cells: cells.filter(isPaintable),
    }))
    .filter(({cells}) =>
      cells.some(cell => !includesCell(expectedCells, cell)),
    );
}
