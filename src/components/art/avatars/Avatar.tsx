import {View} from 'react-native';
import type {AvatarId} from '../../../types/save';

interface AvatarProps {
  avatarId: AvatarId;
  size: number;
}

export function Avatar({size}: AvatarProps) {
  return <View style={{height: size, width: size}} />;
}
