import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {
  CharacterId,
  Expression,
  LimbIndex,
  Pose,
} from '../../../types/cast';
import type {Coordinates} from '../../../types/drawing';
import {PuppetHead} from './PuppetHead';
import {PuppetJoint} from './PuppetJoint';
import {PHASE_OFFSETS_MS, POSE_MOTIONS} from './puppetMotion';
import {PuppetPart} from './PuppetPart';
import {getArm, getLeg, getShadow, getTorso} from './puppetParts';
import {PUPPETS} from './puppets';

const CANVAS_WIDTH = 300;
const CANVAS_HEIGHT = 400;
const GROUND_PIVOT: Coordinates = [150, 394];

/** The right limb is further from the viewer, so it is painted first. */
const LIMB_ORDER: LimbIndex[] = [1, 0];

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
  const puppet = PUPPETS[characterId];
  const puppetPose = pose === 'idle' && isSpeaking ? 'explain' : pose;
  const motion = POSE_MOTIONS[puppetPose];
  const scale = height / CANVAS_HEIGHT;
  const jointProps = {scale, phaseOffsetMs: PHASE_OFFSETS_MS[characterId]};
  return (
    <View
      aria-hidden
      style={[
        styles.canvas,
        {height, width: CANVAS_WIDTH * scale},
        facing === 'left' && styles.mirrored,
      ]}>
      <PuppetPart drawing={getShadow(puppet)} scale={scale} />
      <PuppetJoint {...jointProps} motion={motion.body} pivot={GROUND_PIVOT}>
        {LIMB_ORDER.map(index => (
          <PuppetJoint
            key={index}
            {...jointProps}
            motion={motion.legs?.[index]}
            pivot={puppet.hips[index]}>
            <PuppetPart
              drawing={getLeg(puppet, index, pose === 'walk')}
              scale={scale}
            />
          </PuppetJoint>
        ))}
        <PuppetPart drawing={getTorso(puppet)} scale={scale} />
        <PuppetJoint {...jointProps} motion={motion.head} pivot={puppet.neck}>
          <PuppetHead
            characterId={characterId}
            expression={expression}
            isSpeaking={isSpeaking}
            scale={scale}
          />
        </PuppetJoint>
        {LIMB_ORDER.map(index => (
          <PuppetJoint
            key={index}
            {...jointProps}
            motion={motion.arms?.[index]}
            pivot={puppet.shoulders[index]}>
            <PuppetPart
              drawing={getArm(puppet, index, puppetPose)}
              scale={scale}
            />
          </PuppetJoint>
        ))}
      </PuppetJoint>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {pointerEvents: 'none'},
  mirrored: {transform: [{scaleX: -1}]},
});
