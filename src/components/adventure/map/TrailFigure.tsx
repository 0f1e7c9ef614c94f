import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type {CharacterId, Pose} from '../../../types/cast';
import {Character} from '../../art/cast/Character';
import type {MapLayout} from './mapLayout';
import {getTrailY} from './trailGeometry';

/** Lengths are in art units. */
export interface PartyMember {
  characterId: CharacterId;
  /** The distance ahead of the party's position. */
  offset: number;
  height: number;
  restingFacing: 'left' | 'right';
}

interface TrailFigureProps {
  layout: MapLayout;
  member: PartyMember;
  /** The party's position along the trail, in art units. */
  partyX: SharedValue<number>;
  pose: Pose;
}

export function TrailFigure({layout, member, partyX, pose}: TrailFigureProps) {
  const {scale, artTop, nodeSize} = layout;
  const height = Math.round(member.height * scale);
  const {offset} = member;
  const positionStyle = useAnimatedStyle(() => {
    const x = partyX.get() + offset;
    // Downhill from the node, a figure stops short of the title under it.
    const titleTop = getTrailY(partyX.get()) * scale + nodeSize / 2;
    return {
      transform: [
        {translateX: x * scale},
        {translateY: Math.min(getTrailY(x) * scale, titleTop)},
      ],
    };
  });
  // Untranslated, the feet are at the origin of the art.
  const frame = {left: -height / 2, top: artTop - height, width: height};
  return (
    <Animated.View
      aria-hidden
      testID={`map-${member.characterId}`}
      style={[
        styles.figure,
        pose === 'walk' && styles.walking,
        frame,
        positionStyle,
      ]}>
      <Character
        characterId={member.characterId}
        height={height}
        pose={pose}
        facing={pose === 'walk' ? 'right' : member.restingFacing}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  figure: {position: 'absolute', alignItems: 'center', pointerEvents: 'none'},
  // At rest a figure stands behind the nodes, so that it covers no title.
  walking: {zIndex: 1},
});
