import {TILE_SHAPES} from '../../config/puzzles/tileShapes';
import type {Placement, Quarter, TileShape} from '../../types/games/tiling';
import type {Point, Size} from '../../types/geometry';
import {sortNumbers} from '../../utils/numbers';

/** Exceeds every grid's width, so that a quarter's number is unique. */
const ROW_STRIDE = 16;

/** A quarter's side is the cell edge it touches, clockwise from the top. */
const SIDES = [0, 1, 2, 3];

const SIDES_BY_CHARACTER: Record<string, number[]> = {
  '·': [],
  '■': SIDES,
  '◥': [0, 1],
  '◢': [1, 2],
  '◣': [2, 3],
  '◤': [0, 3],
};

function createQuarter({x, y}: Point, side: number): Quarter {
  return (y * ROW_STRIDE + x) * 4 + side;
}

export function getQuarterCell(quarter: Quarter): Point {
  const cellIndex = Math.floor(quarter / 4);
  return {x: cellIndex % ROW_STRIDE, y: Math.floor(cellIndex / ROW_STRIDE)};
}

export function getQuarterSide(quarter: Quarter): number {
  return quarter % 4;
}

export function listCellQuarters(cell: Point): Quarter[] {
  return SIDES.map(side => createQuarter(cell, side));
}

/** Sorts cell by cell in reading order, and removes duplicates. */
export function sortQuarters(quarters: Quarter[]): Quarter[] {
  return sortNumbers([...new Set(quarters)]);
}

/** Lists the cells that `quarters` touch, in reading order. */
export function listCells(quarters: Quarter[]): Point[] {
  return sortQuarters(
    quarters.map(quarter => quarter - getQuarterSide(quarter)),
  ).map(getQuarterCell);
}

function parseQuarters(rows: string[]): Quarter[] {
  return rows.flatMap((row, y) =>
    [...row].flatMap((character, x) =>
      SIDES_BY_CHARACTER[character].map(side => createQuarter({x, y}, side)),
    ),
  );
}

interface Footprint extends Size {
  /** In reading order, with the bounding box at the origin. */
  quarters: Quarter[];
}

export function parseFootprint(rows: string[]): Footprint {
  return {
    width: rows[0].length,
    height: rows.length,
    quarters: parseQuarters(rows),
  };
}

function turnFootprint({width, height, quarters}: Footprint): Footprint {
  const turnedQuarters = quarters.map(quarter => {
    const {x, y} = getQuarterCell(quarter);
    return createQuarter(
      {x: height - 1 - y, y: x},
      (getQuarterSide(quarter) + 1) % 4,
    );
  });
  return {width: height, height: width, quarters: sortQuarters(turnedQuarters)};
}

const footprintCache = new Map<string, Footprint>();

export function getFootprint(shape: TileShape, turns: number): Footprint {
  const cacheKey = shape + turns;
  const footprint =
    footprintCache.get(cacheKey) ??
    (turns === 0
      ? parseFootprint(TILE_SHAPES[shape].rows)
      : turnFootprint(getFootprint(shape, turns - 1)));
  footprintCache.set(cacheKey, footprint);
  return footprint;
}

export function listTileQuarters(
  tile: Placement & {shape: TileShape},
): Quarter[] {
  const offset = createQuarter(tile, 0);
  return getFootprint(tile.shape, tile.turns).quarters.map(
    quarter => quarter + offset,
  );
}
