import {memo} from 'react';
import type {CharacterId, Expression} from '../../../types/cast';
import {PuppetJoint} from './PuppetJoint';
import {ANTENNA_SWAY, BLINK, PHASE_OFFSETS_MS, TALK} from './puppetMotion';
import {PuppetPart} from './PuppetPart';
import {getAntennae, getEyes, getHead, getMouth} from './puppetParts';
import {PUPPETS} from './puppets';

interface PuppetHeadProps {
  characterId: CharacterId;
  expression: Expression;
  isSpeaking: boolean;
  /** Points per canvas unit. */
  scale: number;
}

export const PuppetHead = memo(function PuppetHeadView({
  characterId,
  expression,
  isSpeaking,
  scale,
}: PuppetHeadProps) {
  const puppet = PUPPETS[characterId];
  const {face} = puppet;
  const antennae = getAntennae(puppet, expression);
  const jointProps = {scale, phaseOffsetMs: PHASE_OFFSETS_MS[characterId]};
  return (
    <>
      {antennae && (
        <PuppetJoint
          {...jointProps}
          motion={ANTENNA_SWAY}
          pivot={face.eyeCenter}>
          <PuppetPart drawing={antennae} scale={scale} />
        </PuppetJoint>
      )}
      <PuppetPart drawing={getHead(puppet, expression)} scale={scale} />
      <PuppetJoint {...jointProps} motion={BLINK} pivot={face.eyeCenter}>
        <PuppetPart drawing={getEyes(face, expression)} scale={scale} />
      </PuppetJoint>
      <PuppetJoint
        {...jointProps}
        motion={isSpeaking ? TALK : undefined}
        pivot={face.mouthCenter}>
        <PuppetPart
          drawing={getMouth(face, expression, isSpeaking)}
          scale={scale}
        />
      </PuppetJoint>
    </>
  );
});
