import type {PlacedTile, Quarter, TilingDraft} from '../../types/games/tiling';
import type {Marking} from '../../types/marking';
import type {VoiceKey} from '../../types/message';
import {getTileKey, listPlacedTiles, type Mosaic} from './mosaic';
import {listTileIndicesInQuarters} from './placements';
import {listTileQuarters} from './quarters';

interface Defect {
  hintKey: VoiceKey;
  quarters: Quarter[];
}

export function listGapQuarters(
  {floor}: Mosaic,
  tiles: PlacedTile[],
): Quarter[] {
  const covered = tiles.flatMap(listTileQuarters);
  return floor.filter(quarter => !covered.includes(quarter));
}

function listOverhangQuarters({floor}: Mosaic, tiles: PlacedTile[]): Quarter[] {
  return tiles
    .flatMap(listTileQuarters)
    .filter(quarter => !floor.includes(quarter));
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

export function findDefect(
  mosaic: Mosaic,
  tiles: PlacedTile[],
): Defect | undefined {
  const defects: Defect[] = [
    {
      hintKey: 'hints.tiling.overhang',
      quarters: listOverhangQuarters(mosaic, tiles),
    },
    {
      hintKey: 'hints.tiling.pattern',
      quarters: findPatternBreak(mosaic, tiles),
    },
    {hintKey: 'hints.tiling.gap', quarters: listGapQuarters(mosaic, tiles)},
  ];
  return defects.find(({quarters}) => quarters.length > 0);
}

/** The quarters that `marking` highlights, without any overhang that `draft` no longer has. */
export function listHintQuarters(
  mosaic: Mosaic,
  draft: TilingDraft,
  marking: Marking | null,
): Quarter[] {
  if (marking?.verdict !== 'wrong') {
    return [];
  }
  const overhang = listOverhangQuarters(mosaic, listPlacedTiles(mosaic, draft));
  return marking.highlights
    .map(Number)
    .filter(
      quarter => mosaic.floor.includes(quarter) || overhang.includes(quarter),
    );
}

/** The first laid tile that `marking` highlights and that is still wrong in `draft`. */
export function findHintedTileIndex(
  mosaic: Mosaic,
  draft: TilingDraft,
  marking: Marking | null,
): number | undefined {
  if (marking?.verdict !== 'wrong') {
    return undefined;
  }
  const defect = findDefect(mosaic, listPlacedTiles(mosaic, draft));
  const quarters = defect?.quarters.filter(quarter =>
    marking.highlights.includes(String(quarter)),
  );
  return listTileIndicesInQuarters(mosaic, draft, quarters ?? []).at(0);
}
