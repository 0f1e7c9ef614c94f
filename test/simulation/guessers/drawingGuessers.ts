import type {Random} from 'random';
import {SHAPES} from '../../../src/config/puzzles/shapes';
import {countCellsFromAxis} from '../../../src/engine/mirror/mirrorSteps';
import {
  createReflection,
  getGridSize,
  listSourceCells,
  reflectCell,
} from '../../../src/engine/mirror/reflection';
import {listPieceCorners, listStars} from '../../../src/engine/tracing/figures';
import type {
  MirrorDraft,
  MirrorQuestion,
  PaintedCell,
} from '../../../src/types/games/mirror';
import type {TracingDraft} from '../../../src/types/games/tracing';
import type {Point} from '../../../src/types/geometry';
import {chooseItem} from '../../../src/utils/random';
import {
  getPointKey,
  isSamePoint,
  listGridPoints,
} from '../../../src/utils/vectors';
import type {Guesser} from './guesser';

/** Reflects each source cell that `isKnown`, and gives the paint of every other one a random position. */
function paintCells(
  question: MirrorQuestion,
  random: Random,
  isKnown: (source: PaintedCell) => boolean,
): MirrorDraft {
  const {sourceCells, isPaintable} = createReflection(question);
  const knownCells = sourceCells
    .filter(isKnown)
    .map(source => reflectCell(question, source));
  const freePoints = random.shuffle(
    listGridPoints(getGridSize(question)).filter(
      point =>
        isPaintable(point) &&
        !knownCells.some(cell => isSamePoint(cell, point)),
    ),
  );
  const guessedCells = sourceCells
    .filter(source => !isKnown(source))
    .map(({paint}, index) => ({...freePoints[index], paint}));
  return {cells: [...knownCells, ...guessedCells]};
}

/** The second try is given the images of the highlighted cell and of every cell nearer the axis. */
export const mirrorGuesser: Guesser<'mirror'> = {
  guessDraft: (question, random) => paintCells(question, random, () => false),
  reviseDraft(question, random, {marking}) {
    const isHighlighted = (cell: Point) =>
      marking.highlights.includes(getPointKey(cell));
    const [highlightedCell] = listSourceCells(question).filter(isHighlighted);
    const highlightedDistance = countCellsFromAxis(question, highlightedCell);
    return paintCells(
      question,
      random,
      source =>
        isHighlighted(source) ||
        countCellsFromAxis(question, source) < highlightedDistance,
    );
  },
  isSolvedByDiagnosis: true,
};

function createLoopDraft(corners: Point[]): TracingDraft {
  return {lines: [[...corners, corners[0]]]};
}

/**
 * Traces a random piece of a figure, or continues the given line through as many
 * random stars as the shape needs. The second try moves only the highlighted stars.
 */
export const tracingGuesser: Guesser<'tracing'> = {
  guessDraft(question, random) {
    const {figureId, givenLine, shape} = question;
    const freeCornerCount = SHAPES[shape].sideCount - givenLine.length;
    return createLoopDraft(
      figureId
        ? chooseItem(random, listPieceCorners(figureId))
        : [
            ...givenLine,
            ...random.sample(listStars(question), freeCornerCount),
          ],
    );
  },
  reviseDraft(question, random, {draft, marking}) {
    const corners = draft.lines[0].slice(0, -1);
    const isMovable = (corner: Point, index: number) =>
      index >= question.givenLine.length &&
      marking.highlights.includes(getPointKey(corner));
    if (question.figureId || !corners.some(isMovable)) {
      return tracingGuesser.guessDraft(question, random);
    }
    return createLoopDraft(
      corners.map((corner, index) =>
        isMovable(corner, index)
          ? chooseItem(random, listStars(question))
          : corner,
      ),
    );
  },
};
