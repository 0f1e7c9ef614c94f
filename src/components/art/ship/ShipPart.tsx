import {View} from 'react-native';
import type {RegionId} from '../../../types/unit';

interface ShipPartProps {
  regionId: RegionId;
  size: number;
}

export function ShipPart({size}: ShipPartProps) {
  return <View style={{height: size, width: size}} />;
}
