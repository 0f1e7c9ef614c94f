import {StyleSheet, View} from 'react-native';
import {FOREGROUND_SIDE_RATIO} from '../../../config/backdrops';
import type {BackdropId} from '../../../types/backdrop';
import type {Rectangle} from '../../../types/geometry';
import {Backdrop} from '../../art/backdrops/Backdrop';
import {getFrameStyle} from '../../common/frameStyle';

interface ForegroundProps {
  backdropId: BackdropId;
  frame: Rectangle;
}

/** The two sides of a backdrop's nearest layer. Its empty middle is not blended over the cast. */
export function Foreground({backdropId, frame}: ForegroundProps) {
  const {width, height} = frame;
  const sideSize = {width: width * FOREGROUND_SIDE_RATIO, height};
  return (
    <View style={[getFrameStyle(frame), styles.layer]}>
      {[styles.left, styles.right].map((alignment, index) => (
        <View key={index} style={[styles.side, alignment, sideSize]}>
          <View style={[alignment, {width, height}]}>
            <Backdrop backdropId={backdropId} layer="foreground" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Pushes the plants into the corners, clear of the cast.
  layer: {transform: [{scale: 1.18}]},
  side: {overflow: 'hidden'},
  left: {position: 'absolute', left: 0},
  right: {position: 'absolute', right: 0},
});
