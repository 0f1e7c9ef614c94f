import {memo} from 'react';
import type {UnitId} from '../../../types/unit';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {OBSTACLE_HEIGHT, OBSTACLE_WIDTH} from './obstacle';
import {drawObstacle} from './obstacles';

interface ObstacleArtProps {
  unitId: UnitId;
  /** 0 to 10. */
  correctCount: number;
  /** The width of the layout box, whose height is 0.625 of it. The background is transparent. */
  width: number;
}

export const ObstacleArt = memo(function ObstacleDrawing({
  unitId,
  correctCount,
  width,
}: ObstacleArtProps) {
  return (
    <DrawingSvg
      drawing={drawObstacle(unitId, correctCount)}
      viewBox={`0 0 ${OBSTACLE_WIDTH} ${OBSTACLE_HEIGHT}`}
      width={width}
      height={(width * OBSTACLE_HEIGHT) / OBSTACLE_WIDTH}
    />
  );
});
