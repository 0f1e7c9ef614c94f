import {View} from 'react-native';
import type {RegionId} from '../../../types/unit';

interface ShipProps {
  /** The width of the layout box, whose height is 0.75 of it. */
  width: number;
  /** The regions whose part is fitted. */
  regionIds: RegionId[];
  /** Draws each missing part as a dashed outline. */
  hasOutlines?: boolean;
  /** The fitted part that flies into position on mount. */
  newRegionId?: RegionId;
}

export function Ship({width}: ShipProps) {
  return <View style={{width, height: width * 0.75}} />;
}
