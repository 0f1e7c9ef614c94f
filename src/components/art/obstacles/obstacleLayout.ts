import type {Size} from '../../../types/geometry';
import {clampNumber} from '../../../utils/numbers';
import {OBSTACLE_HEIGHT, OBSTACLE_WIDTH} from './obstacle';

const FRAME_INSET = 12;
const CAPTION_HEIGHT = 40;
const MIN_CAST_HEIGHT = 56;
const MAX_CAST_HEIGHT = 170;

/** The share of the cast's height that overlaps the obstacle. */
export const CAST_OVERLAP_RATIO = 1 / 6;

/** The least share of its full-width size to which the obstacle shrinks to keep the cast. */
const MIN_SHRINK_RATIO = 0.6;

interface ObstacleLayout {
  /** Points per unit of the obstacle's drawing. */
  scale: number;
  /** 0 when the frame has no room for the cast. */
  castHeight: number;
  hasCaption: boolean;
}

/** Shares a frame between the obstacle, the cast and the caption, in that order of priority. */
export function computeObstacleLayout(
  {width, height}: Size,
  isCaptionAllowed: boolean,
): ObstacleLayout {
  const innerHeight = Math.max(0, height - FRAME_INSET);
  const fullScale = Math.max(0, width - FRAME_INSET) / OBSTACLE_WIDTH;
  const castRowRatio = 1 - CAST_OVERLAP_RATIO;
  const minCastRowHeight = MIN_CAST_HEIGHT * castRowRatio;

  const scale = Math.min(
    fullScale,
    (innerHeight - minCastRowHeight) / OBSTACLE_HEIGHT,
  );
  if (scale < fullScale * MIN_SHRINK_RATIO) {
    return {
      scale: Math.min(fullScale, innerHeight / OBSTACLE_HEIGHT),
      castHeight: 0,
      hasCaption: false,
    };
  }

  const spareHeight = innerHeight - OBSTACLE_HEIGHT * scale;
  const hasCaption =
    isCaptionAllowed && spareHeight >= CAPTION_HEIGHT + minCastRowHeight;
  const castRowHeight = spareHeight - (hasCaption ? CAPTION_HEIGHT : 0);
  return {
    scale,
    castHeight: clampNumber(
      castRowHeight / castRowRatio,
      MIN_CAST_HEIGHT,
      MAX_CAST_HEIGHT,
    ),
    hasCaption,
  };
}
