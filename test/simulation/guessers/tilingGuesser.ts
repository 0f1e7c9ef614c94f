import type {Random} from 'random';
import {
  createEmptyDraft,
  getMosaic,
  type Mosaic,
} from '../../../src/engine/tiling/mosaic';
import {
  findPlacementAtCell,
  listPlacements,
  placeTiles,
} from '../../../src/engine/tiling/placements';
import {listCells, listTileQuarters} from '../../../src/engine/tiling/quarters';
import type {Placement, TilingDraft} from '../../../src/types/games/tiling';
import {createRange} from '../../../src/utils/numbers';
import {chooseItem} from '../../../src/utils/random';
import type {Guesser} from './guesser';

/** Taps random cells, which favours placements within the floor. Drags the tile if no tap places it. */
function guessPlacement(
  mosaic: Mosaic,
  draft: TilingDraft,
  tileIndex: number,
  random: Random,
): Placement | null {
  const turns = random
    .shuffle(createRange(4))
    .find(
      candidate =>
        listPlacements(mosaic, draft, tileIndex, candidate).length > 0,
    );
  if (turns === undefined) {
    return null;
  }
  for (const cell of random.shuffle(listCells(mosaic.floor))) {
    const placement = findPlacementAtCell(mosaic, draft, tileIndex, {
      ...cell,
      turns,
    });
    if (placement) {
      return placement;
    }
  }
  return chooseItem(random, listPlacements(mosaic, draft, tileIndex, turns));
}

function placeTrayTiles(
  mosaic: Mosaic,
  initialDraft: TilingDraft,
  random: Random,
): TilingDraft {
  return random
    .shuffle(createRange(mosaic.tiles.length))
    .filter(tileIndex => !initialDraft.placements[tileIndex])
    .reduce(
      (draft, tileIndex) =>
        placeTiles(
          draft,
          [tileIndex],
          guessPlacement(mosaic, draft, tileIndex, random),
        ),
      initialDraft,
    );
}

/** The second try places the highlighted tiles again, or every tile when only a gap is highlighted. */
export const tilingGuesser: Guesser<'tiling'> = {
  guessDraft({key}, random) {
    const mosaic = getMosaic(key);
    return placeTrayTiles(mosaic, createEmptyDraft(mosaic), random);
  },
  reviseDraft(question, random, {draft, marking}) {
    const mosaic = getMosaic(question.key);
    const highlightedIndices = createRange(mosaic.tiles.length).filter(
      tileIndex => {
        const placement = draft.placements[tileIndex];
        const quarters = placement
          ? listTileQuarters({...mosaic.tiles[tileIndex], ...placement})
          : [];
        return quarters.some(quarter =>
          marking.highlights.includes(String(quarter)),
        );
      },
    );
    return highlightedIndices.length > 0
      ? placeTrayTiles(
          mosaic,
          placeTiles(draft, highlightedIndices, null),
          random,
        )
      : tilingGuesser.guessDraft(question, random);
  },
};
