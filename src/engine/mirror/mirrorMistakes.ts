import type {MirrorPicture, PaintedCell} from '../../types/games/mirror';
import type {MistakePrediction} from '../../types/marking';
import {isSamePoint} from '../../utils/vectors';
import {
  listFaultyAnswers,
  listMisorientedFigures,
  type FaultyFigure,
} from './faultyFigures';
import {getFigureKey, getShapeKey} from './figures';
import {createReflection, type Reflection} from './reflection';

/** The highlights stay empty: markDraft derives them from the painted cells. */
function createPrediction({mistakeId, cells}: FaultyFigure): MistakePrediction {
  return {
    mistakeId,
    answerKey: getFigureKey(cells),
    highlights: [],
    familyHintKey: 'hints.mirror.fold',
  };
}

export function predictMirrorMistakes(picture: MirrorPicture) {
  return listFaultyAnswers(createReflection(picture)).map(createPrediction);
}

function findFaultyFigures(
  reflection: Reflection,
  cells: PaintedCell[],
): FaultyFigure[] {
  const figureKey = getFigureKey(cells);
  const exactMatches = listFaultyAnswers(reflection).filter(
    figure => getFigureKey(figure.cells) === figureKey,
  );
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  const {expectedCells} = reflection;
  const hasExpectedPositions =
    cells.length === expectedCells.length &&
    cells.every(cell => expectedCells.some(other => isSamePoint(cell, other)));
  if (hasExpectedPositions) {
    return [{mistakeId: 'sym-colours', cells}];
  }
  // A complete figure in a faulty orientation shows its mistake at any position.
  const shapeKey = getShapeKey(cells);
  return shapeKey === getShapeKey(expectedCells)
    ? []
    : listMisorientedFigures(reflection).filter(
        figure => getShapeKey(figure.cells) === shapeKey,
      );
}

/** Lists the mistakes that produce `cells`, which must be a wrong answer. */
export function matchMirrorMistakes(
  picture: MirrorPicture,
  cells: PaintedCell[],
) {
  return findFaultyFigures(createReflection(picture), cells).map(
    createPrediction,
  );
}
