import {StyleSheet, type ViewStyle} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import type {RegionId} from '../../../types/unit';
import {KeyframeView} from '../props/KeyframeView';
import {OutlinedSvg} from '../props/OutlinedSvg';
import {PART_DRAWINGS} from './partDrawings';
import {PART_BOUNDS, SHIP_BOUNDS} from './shipGeometry';

interface MovingPartProps {
  regionId: RegionId;
  shipWidth: number;
  animation: CSSAnimationProperties;
  /** The part's offset from its mount under reduce motion. */
  stillStyle?: ViewStyle;
}

/** A part in a view of its own, laid out on its mount in the ship's box. */
export function MovingPart({
  regionId,
  shipWidth,
  animation,
  stillStyle,
}: MovingPartProps) {
  const bounds = PART_BOUNDS[regionId];
  const scale = shipWidth / SHIP_BOUNDS.width;
  const position = {left: bounds.x * scale, top: bounds.y * scale};
  return (
    <KeyframeView
      animation={animation}
      style={[styles.part, position, stillStyle]}>
      <OutlinedSvg bounds={bounds} width={bounds.width * scale}>
        {PART_DRAWINGS[regionId]}
      </OutlinedSvg>
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  part: {position: 'absolute'},
});
