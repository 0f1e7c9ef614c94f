import {View} from 'react-native';
import type {UnitId} from '../../../types/unit';

interface CreatureProps {
  unitId: UnitId;
  size: number;
}

export function Creature({size}: CreatureProps) {
  return <View style={{height: size, width: size}} />;
}
