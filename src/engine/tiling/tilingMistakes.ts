import {TILE_SHAPES} from '../../config/puzzles/tileShapes';
import type {PlacedTile} from '../../types/games/tiling';
import type {MistakePrediction} from '../../types/marking';
import {sumNumbers} from '../../utils/numbers';
import {getTileKey, type Mosaic} from './mosaic';
import {
  getFootprint,
  listCellQuarters,
  listCells,
  listTileQuarters,
  sortQuarters,
} from './quarters';

/** A pattern is judged by its tiles, and a plain floor by the area that they cover. */
export function getTilingAnswerKey(
  {period}: Mosaic,
  tiles: PlacedTile[],
): string {
  return period
    ? tiles.map(getTileKey).sort().join(';')
    : sortQuarters(tiles.flatMap(listTileQuarters)).join();
}

/** The child covers every half cell with a whole one, which takes spare tiles. */
function predictHalfAsWhole({floor, tiles}: Mosaic): MistakePrediction[] {
  const quarters = listCells(floor).flatMap(listCellQuarters);
  const overhang = quarters.filter(quarter => !floor.includes(quarter));
  const trayArea = sumNumbers(
    tiles.map(({shape}) => getFootprint(shape, 0).quarters.length),
  );
  return overhang.length > 0 && trayArea >= quarters.length
    ? [
        {
          mistakeId: 'tile-half-as-whole',
          answerKey: quarters.join(),
          highlights: overhang.map(String),
        },
      ]
    : [];
}

/** The child picks the right tile for every cell and lays it as it lies in the tray. */
function predictNotTurned(mosaic: Mosaic): MistakePrediction[] {
  const {missingTiles} = mosaic;
  const turnedTiles = missingTiles.filter(tile => tile.turns > 0);
  const fitsUnturned = turnedTiles.every(
    ({shape}) => TILE_SHAPES[shape].rows.join() === '■',
  );
  if (turnedTiles.length === 0 || !fitsUnturned) {
    return [];
  }
  return [
    {
      mistakeId: 'tile-not-turned',
      answerKey: getTilingAnswerKey(
        mosaic,
        missingTiles.map(tile => ({...tile, turns: 0})),
      ),
      highlights: listTileQuarters(turnedTiles[0]).map(String),
    },
  ];
}

export function predictTilingMistakes(mosaic: Mosaic): MistakePrediction[] {
  return mosaic.period ? predictNotTurned(mosaic) : predictHalfAsWhole(mosaic);
}
