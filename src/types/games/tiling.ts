import type {Point} from '../geometry';
import type {Messages} from '../message';
import type {Level, QuestionBase} from '../question';

export type TileShape = keyof Messages['tiling']['shapes'];
export type TileColor = keyof Messages['tiling']['colors'];
export type TilingPuzzleKey = keyof Messages['tiling']['puzzles'];

/** Identifies one of the four triangles into which its diagonals cut a grid cell. */
export type Quarter = number;

export interface TileKind {
  shape: TileShape;
  color: TileColor;
}

/** The top-left cell of a tile's bounding box, after `turns` clockwise quarter turns (0–3). */
export interface Placement extends Point {
  turns: number;
}

export type PlacedTile = TileKind & Placement;

export interface TilingPuzzle {
  key: TilingPuzzleKey;
  level: Level;
  /** The area to cover, a character a cell: ■ whole, ◢◣◤◥ half, · none. */
  floor: string[];
  /** The tray, as shape, colour and count. Stored drafts index its tiles, so never reorder it. */
  stacks: [TileShape, TileColor, number][];
  /**
   * The block that repeats over the grid, a token a cell. "b2" places a tile of
   * the second stack there with two turns; ".." places none.
   */
  pattern?: string[];
  /** Centers, in cells, of the details that appear on the finished picture. */
  eyes?: [number, number][];
  ornaments?: [number, number][];
}

export interface TilingQuestion extends QuestionBase {
  gameType: 'tiling';
  key: TilingPuzzleKey;
}

export interface TilingDraft {
  /** One entry for each tile, stack by stack; null while the tile is in the tray. */
  placements: (Placement | null)[];
}
