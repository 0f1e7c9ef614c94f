import type {Point} from '../geometry';
import type {Messages} from '../message';
import type {Level, QuestionBase} from '../question';

/** Every axis passes through the grid's centre. `diagonal` starts at the top left corner. */
export type MirrorAxis =
  'vertical' | 'horizontal' | 'diagonal' | 'antidiagonal';

/** A letter of a picture: see PAINTS. An upper-case letter has a spot. */
// prettier-ignore
export type Paint =
  | 'p' | 'o' | 'y' | 'g' | 'b' | 'v' | 'n'
  | 'P' | 'O' | 'Y' | 'G' | 'B';

export interface PaintedCell extends Point {
  paint: Paint;
}

export interface MirrorPicture {
  axis: MirrorAxis;
  /** One character per cell: a Paint, or "." for an empty cell. */
  rows: string[];
}

/** Its rows hold both halves of the picture. */
export interface MirrorPuzzle extends MirrorPicture {
  key: keyof Messages['mirror']['prompts'];
  level: Level;
}

/** Its rows hold one half of the picture, and any cells on the axis. */
export interface MirrorQuestion extends QuestionBase, MirrorPicture {
  gameType: 'mirror';
}

export interface MirrorDraft {
  /** In the order of painting. */
  cells: PaintedCell[];
}

export type MirrorStep =
  {kind: 'fold' | 'complete'} | {kind: 'count'; source: PaintedCell};
