import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Viewport} from '../../../types/stage';
import type {Cue} from '../../../types/story';
import {KeyframeView} from '../../art/props/KeyframeView';
import {FlightStage} from '../flight/FlightStage';
import {FADE_IN} from './entrances';
import {GroundStage} from './GroundStage';
import {SignalCount} from './SignalCount';

interface StageProps {
  cue: Cue;
  viewport: Viewport;
  isSpeaking: boolean;
}

export const Stage = memo(function StageView(props: StageProps) {
  const {shot, line} = props.cue;
  const {backdropId, subject} = shot;
  // Consecutive shots of one subject are a continuous take; any other change is a cut.
  const takeKey = `${backdropId}-${subject.kind}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.stage]}>
      <KeyframeView
        key={takeKey}
        animation={FADE_IN}
        style={StyleSheet.absoluteFill}>
        {subject.kind === 'flight' ? (
          <FlightStage key={subject.phase} {...props} phase={subject.phase} />
        ) : (
          <GroundStage {...props} subject={subject} />
        )}
      </KeyframeView>
      {line.signal && (
        <SignalCount
          key={line.key}
          numbers={line.signal}
          area={props.viewport.actionArea}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stage: {overflow: 'hidden', pointerEvents: 'none'},
});
