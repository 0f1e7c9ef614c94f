import {View} from 'react-native';
import type {UnitId} from '../../../types/unit';

interface ObstacleArtProps {
  unitId: UnitId;
  /** 0 to 10. */
  correctCount: number;
  /** The width of the layout box, whose height is 0.625 of it. The background is transparent. */
  width: number;
}

export function ObstacleArt({width}: ObstacleArtProps) {
  return <View style={{width, height: width * 0.625}} />;
}
