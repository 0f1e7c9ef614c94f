import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CharacterId, Expression, Pose} from '../../../types/cast';
import {Deferred} from '../../common/Deferred';
import {PuppetBody} from './PuppetBody';

const CANVAS_WIDTH = 300;
const CANVAS_HEIGHT = 400;

/** Keeps the off-centre shadow where it is when the puppet turns. */
const MIRRORED_OFFSET = 8;

const DEFAULT_EXPRESSIONS: Record<Pose, Expression> = {
  idle: 'neutral',
  walk: 'neutral',
  point: 'happy',
  cheer: 'laughing',
  worry: 'worried',
  think: 'thinking',
  wave: 'happy',
};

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

export const Character = memo(function CharacterView({
  characterId,
  height,
  pose = 'idle',
  expression = DEFAULT_EXPRESSIONS[pose],
  facing = 'right',
  isSpeaking = false,
}: CharacterProps) {
  // A parent that has not been measured yet passes a height of 0.
  if (height <= 0) {
    return null;
  }
  const scale = height / CANVAS_HEIGHT;
  return (
    <View
      aria-hidden
      style={[
        styles.canvas,
        {height, width: CANVAS_WIDTH * scale},
        facing === 'left' && {
          transform: [{translateX: MIRRORED_OFFSET * scale}, {scaleX: -1}],
        },
      ]}>
      <Deferred>
        <PuppetBody
          characterId={characterId}
          pose={pose}
          expression={expression}
          isSpeaking={isSpeaking}
          scale={scale}
        />
      </Deferred>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {pointerEvents: 'none'},
});
