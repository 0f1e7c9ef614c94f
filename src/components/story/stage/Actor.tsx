import type {CSSAnimationProperties} from 'react-native-reanimated';
import {useHasElapsed} from '../../../hooks/useHasElapsed';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';
import type {ActorLayout} from '../../../types/stage';
import type {Cue} from '../../../types/story';
import {Character} from '../../art/cast/Character';
import {KeyframeView} from '../../art/props/KeyframeView';
import {getFrameStyle} from '../../common/frameStyle';
import {getActing, getFacing} from '../cues';

const WALK_DURATION_MS = 1500;

function createWalk(distance: number): CSSAnimationProperties {
  return {
    animationName: {
      from: {transform: [{translateX: -distance}]},
      to: {transform: [{translateX: 0}]},
    },
    animationDuration: WALK_DURATION_MS,
    animationTimingFunction: 'linear',
  };
}

interface ActorProps extends ActorLayout {
  cue: Cue;
  isSpeaking: boolean;
  /** How far the actor walks in from the left on mount. */
  walkDistance: number;
}

export function Actor({
  characterId,
  frame,
  cue,
  isSpeaking,
  walkDistance,
}: ActorProps) {
  const hasWalk = useIsMotionEnabled() && walkDistance > 0;
  const isWalking = !useHasElapsed(hasWalk ? WALK_DURATION_MS : 0);
  const {pose, expression} = getActing(cue.line, characterId);
  return (
    <KeyframeView
      animation={isWalking ? createWalk(walkDistance) : undefined}
      style={getFrameStyle(frame)}>
      <Character
        characterId={characterId}
        height={frame.height}
        pose={isWalking ? 'walk' : pose}
        expression={expression}
        facing={isWalking ? 'right' : getFacing(cue, characterId)}
        isSpeaking={isSpeaking}
      />
    </KeyframeView>
  );
}
