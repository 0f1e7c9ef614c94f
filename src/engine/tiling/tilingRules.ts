import {TILE_SHAPES} from '../../config/puzzles/tileShapes';
import type {
  PlacedTile,
  Quarter,
  TilingDraft,
  TilingQuestion,
} from '../../types/games/tiling';
import type {Marking} from '../../types/marking';
import type {VoiceKey} from '../../types/message';
import type {GameRules} from '../../types/rules';
import {createRange} from '../../utils/numbers';
import {createWrongMarking} from '../diagnosis';
import {filterByAnswerKey} from '../predictions';
import {
  createEmptyDraft,
  getMosaic,
  getTileKey,
  listPlacedTiles,
  type Mosaic,
} from './mosaic';
import {listPlacements, listTrayTileIndices} from './placements';
import {listTileQuarters} from './quarters';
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

/** Returns the quarters of the first tile that does not continue the pattern. */
function findPatternBreak(
  {period, missingTiles}: Mosaic,
  tiles: PlacedTile[],
): Quarter[] {
  const expectedKeys = missingTiles.map(getTileKey);
  const wrongTile =
    period && tiles.find(tile => !expectedKeys.includes(getTileKey(tile)));
  return wrongTile ? listTileQuarters(wrongTile) : [];
}

/** An answer is finished once the floor is covered or no further tile can be laid. */
function markDraft({key}: TilingQuestion, draft: TilingDraft): Marking {
  const mosaic = getMosaic(key);
  const tiles = listPlacedTiles(mosaic, draft);
  const covered = tiles.flatMap(listTileQuarters);
  const gap = mosaic.floor.filter(quarter => !covered.includes(quarter));
  if (gap.length > 0 && canPlaceAnotherTile(mosaic, draft)) {
    return {verdict: 'unfinished', reasonKey: 'tiling.unfinished'};
  }

  const checks: {hintKey: VoiceKey; quarters: Quarter[]}[] = [
    {
      hintKey: 'hints.tiling.overhang',
      quarters: covered.filter(quarter => !mosaic.floor.includes(quarter)),
    },
    {
      hintKey: 'hints.tiling.pattern',
      quarters: findPatternBreak(mosaic, tiles),
    },
    {hintKey: 'hints.tiling.gap', quarters: gap},
  ];
  const defect = checks.find(({quarters}) => quarters.length > 0);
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
