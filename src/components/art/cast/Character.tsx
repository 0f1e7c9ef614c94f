import {View} from 'react-native';
import type {CharacterId, Expression, Pose} from '../../../types/cast';

interface CharacterProps {
  characterId: CharacterId;
  /** The height of the layout box, whose width is 0.75 of it. The feet touch its bottom edge. */
  height: number;
  pose?: Pose;
  /** Defaults to the expression that suits the pose. */
  expression?: Expression;
  facing?: 'left' | 'right';
  isSpeaking?: boolean;
}

export function Character({height}: CharacterProps) {
  return <View style={{height, width: height * 0.75}} />;
}
