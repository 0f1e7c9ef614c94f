import type {MirrorPicture, PaintedCell} from '../../types/games/mirror';
import type {Point} from '../../types/geometry';
import type {MistakePrediction} from '../../types/marking';
import type {MistakeId} from '../../types/message';
import {getPointKey, isSamePoint} from '../../utils/vectors';
import {findUnmatchedSource} from './mirrorSteps';
import {
  createPaintableTest,
  getAxisOffset,
  getGridSize,
  hasSlantedAxis,
  includesCell,
  listExpectedCells,
  listPaintedCells,
  listSourceCells,
} from './reflection';

const DISTANCE_ERRORS = [-2, -1, 1, 2];

interface FaultyFigure {
  mistakeId: MistakeId;
  cells: PaintedCell[];
}

/** Packs each cell into one character, because a round compares hundreds of figures. Coordinates must be 0–15. */
function getFigureKey(cells: PaintedCell[]): string {
  const codes = cells.map(
    ({x, y, paint}) => (y * 16 + x) * 128 + paint.charCodeAt(0),
  );
  return String.fromCharCode(...codes.sort((first, second) => first - second));
}

function shiftCells(cells: PaintedCell[], offset: Point): PaintedCell[] {
  return cells.map(({x, y, paint}) => ({
    x: x + offset.x,
    y: y + offset.y,
    paint,
  }));
}

/** Equal for figures that differ only by a translation. */
function getShapeKey(cells: PaintedCell[]): string {
  const x = -Math.min(...cells.map(cell => cell.x));
  const y = -Math.min(...cells.map(cell => cell.y));
  return getFigureKey(shiftCells(cells, {x, y}));
}

/** Reverses one coordinate within the figure's bounding box. */
function flipCells(cells: PaintedCell[], coordinate: keyof Point) {
  const values = cells.map(cell => cell[coordinate]);
  const sum = Math.min(...values) + Math.max(...values);
  return cells.map(cell => ({...cell, [coordinate]: sum - cell[coordinate]}));
}

function listMisorientedFigures(question: MirrorPicture): FaultyFigure[] {
  const sources = listSourceCells(question);
  const {width, height} = getGridSize(question);
  const createFigure = (
    mistakeId: MistakeId,
    move: (cell: Point) => Point,
    cells = sources,
  ) => ({
    mistakeId,
    cells: cells.map(cell => {
      const {x, y} = move(cell);
      return {x, y, paint: cell.paint};
    }),
  });
  const halfTurn = createFigure('sym-half-turn', ({x, y}) => ({
    x: width - 1 - x,
    y: height - 1 - y,
  }));
  const direction = -Math.sign(getAxisOffset(question, sources[0]));

  if (hasSlantedAxis(question)) {
    const slope = question.axis === 'diagonal' ? 1 : -1;
    const shift = direction * Math.ceil(width / 2);
    const givenCells = listPaintedCells(question);
    const levelFlips: ((cell: Point) => Point)[] = [
      ({x, y}) => ({x: width - 1 - x, y}),
      ({x, y}) => ({x, y: height - 1 - y}),
      ({x, y}) => ({x: x - 2 * getAxisOffset(question, {x, y}), y}),
      ({x, y}) => ({x, y: y + 2 * slope * getAxisOffset(question, {x, y})}),
    ];
    return [
      // The child may or may not flip the cells on the axis too.
      ...levelFlips.flatMap(flip => [
        createFigure('sym-slanted-axis', flip),
        createFigure('sym-slanted-axis', flip, givenCells),
      ]),
      createFigure('sym-translation', ({x, y}) => ({
        x: x + shift,
        y: y - slope * shift,
      })),
      halfTurn,
    ];
  }

  const expected = listExpectedCells(question);
  const isVertical = question.axis === 'vertical';
  return [
    createFigure('sym-translation', ({x, y}) =>
      isVertical
        ? {x: x + (direction * width) / 2, y}
        : {x, y: y + (direction * height) / 2},
    ),
    {
      mistakeId: 'sym-half-turn',
      cells: flipCells(expected, isVertical ? 'y' : 'x'),
    },
    halfTurn,
  ];
}

/** The right figure, moved whole towards the axis or away from it. */
function listMisplacedFigures(question: MirrorPicture): FaultyFigure[] {
  const expected = listExpectedCells(question);
  const isPaintable = createPaintableTest(question);
  const normal = {
    vertical: {x: 1, y: 0},
    horizontal: {x: 0, y: 1},
    diagonal: {x: 1, y: -1},
    antidiagonal: {x: 1, y: 1},
  }[question.axis];
  const directions = hasSlantedAxis(question)
    ? [normal, {x: 1, y: 0}, {x: 0, y: 1}]
    : [normal];
  return directions
    .flatMap(({x, y}) =>
      DISTANCE_ERRORS.map(error =>
        shiftCells(expected, {x: x * error, y: y * error}),
      ),
    )
    .filter(cells => cells.every(isPaintable))
    .map(cells => ({mistakeId: 'sym-distance', cells}));
}

/** What each faulty method leaves on the paintable side, unless that is part of the right answer. */
function listFaultyAnswers(question: MirrorPicture): FaultyFigure[] {
  const expected = listExpectedCells(question);
  const isPaintable = createPaintableTest(question);
  return [
    ...listMisorientedFigures(question),
    ...listMisplacedFigures(question),
  ]
    .map(({mistakeId, cells}) => ({
      mistakeId,
      cells: cells.filter(isPaintable),
    }))
    .filter(({cells}) => cells.some(cell => !includesCell(expected, cell)));
}

function createPrediction({mistakeId, cells}: FaultyFigure): MistakePrediction {
  return {
    mistakeId,
    answerKey: getFigureKey(cells),
    highlights: [],
    familyHintKey: 'hints.mirror.fold',
  };
}

export function predictMirrorMistakes(question: MirrorPicture) {
  return listFaultyAnswers(question).map(createPrediction);
}

/** One given cell that lacks its image, or else one painted cell that has no source. */
export function listHighlights(question: MirrorPicture, cells: PaintedCell[]) {
  const expected = listExpectedCells(question);
  const cell =
    findUnmatchedSource(question, cells) ??
    cells.find(painted => !includesCell(expected, painted));
  return cell ? [getPointKey(cell)] : [];
}

function findFaultyFigures(
  question: MirrorPicture,
  cells: PaintedCell[],
): FaultyFigure[] {
  const figureKey = getFigureKey(cells);
  const exactMatches = listFaultyAnswers(question).filter(
    figure => getFigureKey(figure.cells) === figureKey,
  );
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  const expected = listExpectedCells(question);
  const hasRightOutline =
    cells.length === expected.length &&
    cells.every(cell => expected.some(other => isSamePoint(cell, other)));
  if (hasRightOutline) {
    return [{mistakeId: 'sym-colours', cells}];
  }
  // A whole figure that faces the wrong way shows its mistake at any position.
  const shapeKey = getShapeKey(cells);
  return shapeKey === getShapeKey(expected)
    ? []
    : listMisorientedFigures(question).filter(
        figure => getShapeKey(figure.cells) === shapeKey,
      );
}

/** Lists the mistakes that produce `cells`, which must be a wrong answer. */
export function matchMirrorMistakes(
  question: MirrorPicture,
  cells: PaintedCell[],
) {
  const highlights = listHighlights(question, cells);
  return findFaultyFigures(question, cells).map(figure => ({
    ...createPrediction(figure),
    highlights,
  }));
}
