import {MIN_TARGET_SIZE} from '../../../../config/tokens';
import type {Size} from '../../../../types/geometry';
import {clampNumber} from '../../../../utils/numbers';

/** Derived from the board's size, not the window's: a method card has a small board on any device. */
export function getBoardSpacing({width, height}: Size) {
  const shortSide = Math.min(width, height);
  return {
    gap: clampNumber(Math.floor(shortSide * 0.018), 4, 14),
    buttonSize: clampNumber(Math.floor(shortSide * 0.095), MIN_TARGET_SIZE, 60),
  };
}
