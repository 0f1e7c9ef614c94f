import type {MirrorPuzzle} from '../../types/games/mirror';
import {HORIZONTAL_AXIS_PUZZLES} from './mirrorHorizontalPuzzles';
import {SLANTED_AXIS_PUZZLES} from './mirrorSlantedPuzzles';
import {VERTICAL_AXIS_PUZZLES} from './mirrorVerticalPuzzles';

/** For 44 pt cells on a phone, a picture fits 8 × 6 or 7 × 7 cells and needs at most four paints. */
export const MIRROR_PUZZLES = [
  ...VERTICAL_AXIS_PUZZLES,
  ...HORIZONTAL_AXIS_PUZZLES,
  ...SLANTED_AXIS_PUZZLES,
];

// prettier-ignore
export const MIRROR_EXAMPLE: MirrorPuzzle = {key: 'butterfly', level: 1, axis: 'vertical', rows: [
  '.pp..pp.',
  '.PpvvpP.',
  '..pvvp..',
  '.yyvvyy.',
  '.y....y.',
]};
