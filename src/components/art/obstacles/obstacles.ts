import type {Drawing} from '../../../types/drawing';
import type {UnitId} from '../../../types/unit';
import {CLOCK_TOWER, MARKET, MIRROR_GATE, MOSAIC} from './cityObstacles';
import {
  FIREFLIES,
  FRUIT_SCALES,
  LANTERN_FLOWERS,
  VINE,
} from './forestObstacles';
import {
  BALLOON,
  CABLE_CAR,
  CONSTELLATION,
  SKY_FISH,
  WINDMILLS,
} from './islandObstacles';
import {
  CLIMBING_ROPE,
  GEYSERS,
  GREAT_DOOR,
  LAVA_STREAM,
  STAIR,
} from './mountainObstacles';
import type {Obstacle} from './obstacle';
import {BEACON, BRIDGE, CHICKS, JELLY_RIVER, SNAIL} from './valleyObstacles';

export const OBSTACLES: Record<UnitId, Obstacle> = {
  1: BEACON,
  2: JELLY_RIVER,
  3: BRIDGE,
  4: SNAIL,
  5: CHICKS,
  6: FRUIT_SCALES,
  7: LANTERN_FLOWERS,
  8: VINE,
  9: FIREFLIES,
  10: MARKET,
  11: MOSAIC,
  12: MIRROR_GATE,
  13: CLOCK_TOWER,
  14: CONSTELLATION,
  15: SKY_FISH,
  16: CABLE_CAR,
  17: WINDMILLS,
  18: BALLOON,
  19: CLIMBING_ROPE,
  20: LAVA_STREAM,
  21: GEYSERS,
  22: STAIR,
  23: GREAT_DOOR,
};

export function drawObstacle(unitId: UnitId, correctCount: number): Drawing {
  const {steps, drawProgress} = OBSTACLES[unitId];
  return drawProgress(
    steps.slice(0, correctCount),
    steps.slice(correctCount),
  ).filter(shape => shape.path !== '');
}
