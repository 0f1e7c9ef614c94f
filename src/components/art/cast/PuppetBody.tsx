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

const GROUND_PIVOT: Coordinates = [150, 394];

/** The right limb is further from the viewer, so it is painted first. */
const LIMB_ORDER: LimbIndex[] = [1, 0];

interface PuppetBodyProps {
  characterId: CharacterId;
  pose: Pose;
  expression: Expression;
  isSpeaking: boolean;
  /** Points per canvas unit. */
  scale: number;
}

export function PuppetBody({
  characterId,
  pose,
  expression,
  isSpeaking,
  scale,
}: PuppetBodyProps) {
  const puppet = PUPPETS[characterId];
  const puppetPose = pose === 'idle' && isSpeaking ? 'explain' : pose;
  const motion = POSE_MOTIONS[puppetPose];
  const jointProps = {scale, phaseOffsetMs: PHASE_OFFSETS_MS[characterId]};
  return (
    <>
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
    </>
  );
}
