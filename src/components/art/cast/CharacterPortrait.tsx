import {View} from 'react-native';
import type {CharacterId, Expression} from '../../../types/cast';

interface CharacterPortraitProps {
  characterId: CharacterId;
  size: number;
  expression: Expression;
  isSpeaking?: boolean;
}

export function CharacterPortrait({size}: CharacterPortraitProps) {
  return <View style={{height: size, width: size}} />;
}
