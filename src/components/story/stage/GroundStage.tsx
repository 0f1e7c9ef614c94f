import {StyleSheet, View} from 'react-native';
import {useHasElapsed} from '../../../hooks/useHasElapsed';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';
import type {Viewport} from '../../../types/stage';
import type {Atmosphere, Cue, GroundSubject} from '../../../types/story';
import {Glow} from '../../art/props/Glow';
import {PALETTE} from '../../art/props/palette';
import {getFrameStyle} from '../../common/frameStyle';
import {Actor} from './Actor';
import {computeGroundCamera, WIDE_CAMERA} from './camera';
import {computeGroundLayout} from './groundLayout';
import {ParallaxView} from './ParallaxView';
import {SubjectArt} from './SubjectArt';
import {ThoughtBubble} from './ThoughtBubble';

const OPENING_HOLD_MS = 600;

const ATMOSPHERE_COLORS: Record<Atmosphere, string> = {
  darkness: 'rgba(12, 8, 44, 0.55)',
  fog: 'rgba(226, 232, 250, 0.7)',
};

interface GroundStageProps {
  cue: Cue;
  subject: GroundSubject;
  viewport: Viewport;
  isSpeaking: boolean;
}

export function GroundStage({
  cue,
  subject,
  viewport,
  isSpeaking,
}: GroundStageProps) {
  const {shot, line} = cue;
  const isMotionEnabled = useIsMotionEnabled();
  const hasOpened = useHasElapsed(isMotionEnabled ? OPENING_HOLD_MS : 0);
  const layout = computeGroundLayout(viewport, shot.cast);

  // The camera meets a cast that walks in, so that the move reveals what lies ahead.
  const openingFraming = shot.entering ? 'cast' : 'wide';
  const framing = hasOpened ? line.framing : openingFraming;
  const camera = isMotionEnabled
    ? computeGroundCamera(viewport, layout, {...line, framing})
    : WIDE_CAMERA;

  const enteringActors = layout.actors.filter(({characterId}) =>
    shot.entering?.includes(characterId),
  );
  const walkDistance = Math.max(
    ...enteringActors.map(({frame}) => frame.x + frame.width),
  );
  const speaker = layout.actors.find(
    ({characterId}) => characterId === line.speaker,
  );
  const isSubjectMirrored = subject.kind === 'obstacle' && subject.isCrossed;

  return (
    <ParallaxView
      backdropId={shot.backdropId}
      viewport={viewport}
      camera={camera}
      isCut={cue.isCut}>
      {shot.atmosphere && (
        <View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: ATMOSPHERE_COLORS[shot.atmosphere]},
          ]}
        />
      )}
      <View
        style={[
          getFrameStyle(layout.subjectFrame),
          styles.subject,
          isSubjectMirrored && styles.mirrored,
        ]}>
        <SubjectArt subject={subject} width={layout.subjectFrame.width} />
      </View>
      {shot.hasOffstageGlow && (
        <Glow
          center={{x: 0, y: layout.actors[0].frame.y}}
          size={viewport.width * 0.4}
          color={PALETTE.gold}
        />
      )}
      {layout.actors.map(actor => (
        <Actor
          key={actor.characterId}
          {...actor}
          cue={cue}
          isSpeaking={isSpeaking && actor === speaker}
          walkDistance={enteringActors.includes(actor) ? walkDistance : 0}
        />
      ))}
      {line.thought && speaker && (
        <ThoughtBubble
          key={line.key}
          thoughtId={line.thought}
          speakerFrame={speaker.frame}
        />
      )}
    </ParallaxView>
  );
}

const styles = StyleSheet.create({
  subject: {alignItems: 'center', justifyContent: 'flex-end'},
  mirrored: {transform: [{scaleX: -1}]},
});
