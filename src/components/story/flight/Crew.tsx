import {StyleSheet, View} from 'react-native';
import type {CharacterId} from '../../../types/cast';
import type {Cue} from '../../../types/story';
import {Character} from '../../art/cast/Character';
import {SHIP_BOUNDS} from '../../art/ship/shipGeometry';
import {getActing} from '../cues';

/** The characters' layout boxes in the ship's coordinates. The hull hides their legs. */
const SEATS: Record<CharacterId, {x: number; y: number; height: number}> = {
  lumi: {x: 203, y: 40, height: 126},
  orestis: {x: 166, y: 82, height: 130},
  danae: {x: 235, y: 82, height: 130},
};

interface CrewProps {
  cue: Cue;
  shipWidth: number;
  isSpeaking: boolean;
}

export function Crew({cue: {shot, line}, shipWidth, isSpeaking}: CrewProps) {
  const scale = shipWidth / SHIP_BOUNDS.width;
  return shot.cast.map(characterId => {
    const {x, y, height} = SEATS[characterId];
    return (
      <View
        key={characterId}
        style={[styles.seat, {left: x * scale, top: y * scale}]}>
        <Character
          characterId={characterId}
          height={height * scale}
          {...getActing(line, characterId)}
          isSpeaking={isSpeaking && characterId === line.speaker}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  seat: {position: 'absolute'},
});
