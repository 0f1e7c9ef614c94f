import {TILE_SHAPES} from '../../config/puzzles/tileShapes';
import type {TilingDraft, TilingQuestion} from '../../types/games/tiling';
import type {Marking} from '../../types/marking';
import type {GameRules} from '../../types/rules';
import {createRange} from '../../utils/numbers';
import {createWrongMarking} from '../diagnosis';
import {filterByAnswerKey} from '../predictions';
import {findDefect, listGapQuarters} from './defects';
import {
  createEmptyDraft,
  getMosaic,
  listPlacedTiles,
  type Mosaic,
} from './mosaic';
import {listPlacements, listTrayTileIndices} from './placements';
import {getTilingAnswerKey, predictTilingMistakes} from './tilingMistakes';
import {listTilingSteps} from './tilingSteps';

function canPlaceAnotherTile(mosaic: Mosaic, draft: TilingDraft): boolean {
  return mosaic.puzzle.stacks.some(([shape], stackIndex) => {
    const [tileIndex] = listTrayTileIndices(mosaic, draft, stackIndex);
    return (
      tileIndex !== undefined &&
      createRange(TILE_SHAPES[shape].turnPeriod).some(
        turns => listPlacements(mosaic, draft, tileIndex, turns).length > 0,
      )
    );
  });
}

/** An answer is finished once the floor is covered or no further tile can be laid. */
function markDraft({key}: TilingQuestion, draft: TilingDraft): Marking {
  const mosaic = getMosaic(key);
  const tiles = listPlacedTiles(mosaic, draft);
  if (
    listGapQuarters(mosaic, tiles).length > 0 &&
    canPlaceAnotherTile(mosaic, draft)
  ) {
    return {verdict: 'unfinished', reasonKey: 'tiling.unfinished'};
  }

  const defect = findDefect(mosaic, tiles);
  if (!defect) {
    return {verdict: 'right'};
  }
  const answerKey = getTilingAnswerKey(mosaic, tiles);
  return createWrongMarking(
    filterByAnswerKey(predictTilingMistakes(mosaic), answerKey),
    {hintKey: defect.hintKey, highlights: defect.quarters.map(String)},
  );
}

export const tilingRules: GameRules<TilingQuestion, TilingDraft> = {
  createDraft: ({key}) => createEmptyDraft(getMosaic(key)),
  markDraft,
  prepareRetry: (_question, draft) => draft,
  explainAnswer: ({key}) => ({
    captions: listTilingSteps(getMosaic(key)).map(step => step.caption),
  }),
  predictMistakes: ({key}) => predictTilingMistakes(getMosaic(key)),
};
