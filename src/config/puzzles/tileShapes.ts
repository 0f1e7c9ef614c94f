import type {TileShape} from '../../types/games/tiling';

interface ShapeDefinition {
  /** The unturned tile, in the notation of `TilingPuzzle.floor`. */
  rows: string[];
  /** The number of quarter turns after which the tile looks the same. */
  turnPeriod: 1 | 2 | 4;
}

export const TILE_SHAPES: Record<TileShape, ShapeDefinition> = {
  square: {rows: ['■'], turnPeriod: 1},
  domino: {rows: ['■■'], turnPeriod: 2},
  bar: {rows: ['■■■'], turnPeriod: 2},
  block: {rows: ['■■', '■■'], turnPeriod: 1},
  corner: {rows: ['■·', '■■'], turnPeriod: 4},
  tetrominoJ: {rows: ['■··', '■■■'], turnPeriod: 4},
  tetrominoS: {rows: ['·■■', '■■·'], turnPeriod: 2},
  tetrominoT: {rows: ['■■■', '·■·'], turnPeriod: 4},
  triangle: {rows: ['◣'], turnPeriod: 4},
  wideTriangle: {rows: ['◢◣'], turnPeriod: 4},
  largeTriangle: {rows: ['◣·', '■◣'], turnPeriod: 4},
  trapezoid: {rows: ['◢■◣'], turnPeriod: 4},
  rightTrapezoid: {rows: ['■◤'], turnPeriod: 4},
  parallelogram: {rows: ['◢◤'], turnPeriod: 2},
  mirroredParallelogram: {rows: ['◥◣'], turnPeriod: 2},
  meander: {rows: ['■'], turnPeriod: 4},
  arc: {rows: ['■'], turnPeriod: 4},
  petal: {rows: ['■'], turnPeriod: 2},
};
