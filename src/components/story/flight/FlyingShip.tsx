import {StyleSheet, View} from 'react-native';
import {REGION_IDS} from '../../../engine/progress/rewards';
import type {Cue, FlightPhase} from '../../../types/story';
import {Flame} from '../../art/props/Flame';
import {KeyframeView} from '../../art/props/KeyframeView';
import {Smoke} from '../../art/props/Smoke';
import {Sparkles} from '../../art/props/Sparkles';
import {Ship} from '../../art/ship/Ship';
import {ThoughtBubble} from '../stage/ThoughtBubble';
import {Crew} from './Crew';
import {FLIGHT_MOTIONS, TOUCHDOWN_MS} from './flightMotion';
import {LostParts} from './LostParts';

interface FlyingShipProps {
  cue: Cue;
  phase: FlightPhase;
  width: number;
  isSpeaking: boolean;
}

export function FlyingShip({cue, phase, width, isSpeaking}: FlyingShipProps) {
  const {animation, stillStyle} = FLIGHT_MOTIONS[phase];
  const {key, speaker, thought, framing} = cue.line;
  // In a close-up the camera travels with the ship.
  const animationPlayState = framing === 'wide' ? 'running' : 'paused';
  const isIntact = phase === 'cruise' || phase === 'liftOff';
  const cockpitFrame = {
    x: width * (speaker === 'orestis' ? 0.4 : 0.6),
    y: width * 0.2,
    width: width * 0.36,
    height: width * 0.4,
  };
  return (
    <KeyframeView
      animation={{...animation, animationPlayState}}
      style={stillStyle}>
      {isIntact ? (
        <View
          style={[styles.exhaust, {left: -width * 0.25, top: width * 0.388}]}>
          <Flame size={width * 0.27} />
        </View>
      ) : (
        <Smoke
          source={{x: width * 0.17, y: width * 0.52}}
          drift={{x: -width * 0.55, y: -width * 0.04}}
          puffSize={width * 0.22}
        />
      )}
      <Ship
        width={width}
        regionIds={isIntact ? REGION_IDS : []}
        crew={<Crew cue={cue} shipWidth={width} isSpeaking={isSpeaking} />}
      />
      {phase === 'breakdown' && <LostParts shipWidth={width} />}
      {phase === 'landing' && (
        <Sparkles
          center={{x: width * 0.82, y: width * 0.56}}
          size={width * 0.5}
          delayMs={TOUCHDOWN_MS}
        />
      )}
      {thought && (
        <ThoughtBubble
          key={key}
          thoughtId={thought}
          speakerFrame={cockpitFrame}
        />
      )}
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  exhaust: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
