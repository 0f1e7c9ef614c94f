import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CharacterId, Expression} from '../../../types/cast';
import {MotionScope} from '../../common/MotionScope';
import {PuppetHead} from './PuppetHead';
import {PuppetPart} from './PuppetPart';
import {getTorso} from './puppetParts';
import {PUPPETS} from './puppets';

interface CharacterPortraitProps {
  characterId: CharacterId;
  size: number;
  expression: Expression;
  isSpeaking?: boolean;
}

/** A head in a round badge. It moves only while it speaks. */
export const CharacterPortrait = memo(function CharacterPortraitView({
  characterId,
  size,
  expression,
  isSpeaking = false,
}: CharacterPortraitProps) {
  const puppet = PUPPETS[characterId];
  const {center, diameter, color, borderColor} = puppet.portrait;
  const scale = size / diameter;
  const circle = {width: size, height: size, borderRadius: size / 2};
  return (
    <View aria-hidden style={[styles.badge, circle, {backgroundColor: color}]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          {
            left: size / 2 - center[0] * scale,
            top: size / 2 - center[1] * scale,
          },
        ]}>
        <PuppetPart drawing={getTorso(puppet)} scale={scale} />
        <MotionScope isEnabled={isSpeaking}>
          <PuppetHead
            characterId={characterId}
            expression={expression}
            isSpeaking={isSpeaking}
            scale={scale}
          />
        </MotionScope>
      </View>
      <View
        style={[circle, {borderColor, borderWidth: Math.max(2, size / 32)}]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {overflow: 'hidden', pointerEvents: 'none'},
});
