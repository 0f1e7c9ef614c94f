import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {UnitProgress} from '../../../types/save';
import {createRange} from '../../../utils/numbers';
import {ICON_PATHS} from '../../common/iconPaths';

// The node is a circle of diameter 100 at the origin.
const VIEW_BOX = '-60 -88 120 140';

const BADGE_BY_STATE = {
  locked: {d: ICON_PATHS.lock, fill: COLORS.disabled, color: COLORS.ink},
  available: {d: ICON_PATHS.play, fill: COLORS.primary, color: COLORS.white},
  completed: {d: ICON_PATHS.check, fill: COLORS.green, color: COLORS.ink},
};

/** A star on the arc above the node, `tilt` radians from the top. */
function createStarPath(tilt: number, radius: number): string {
  const distance = 47 + radius * 0.8;
  const vertices = createRange(10).map(index => {
    const angle = tilt + (index * Math.PI) / 5;
    const length = index % 2 ? radius * 0.54 : radius;
    const x = Math.sin(tilt) * distance + Math.sin(angle) * length;
    const y = -Math.cos(tilt) * distance - Math.cos(angle) * length;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${vertices.join('L')}Z`;
}

const STAR_PATHS = [
  createStarPath(-0.62, 18),
  createStarPath(0, 21),
  createStarPath(0.62, 18),
];

interface NodeBadgesProps {
  nodeSize: number;
  state: UnitProgress['state'];
  /** Without it no stars are drawn, not even empty ones. */
  starCount?: number;
}

/** The stars and the state badge of a node, in one Svg because the map mounts 28 of them. */
export function NodeBadges({nodeSize, state, starCount}: NodeBadgesProps) {
  const badge = BADGE_BY_STATE[state];
  const starPaths = starCount === undefined ? [] : STAR_PATHS;
  const earnedPath = starPaths.slice(0, starCount).join('');
  const emptyPath = starPaths.slice(starCount).join('');
  return (
    <View aria-hidden style={[styles.overlay, {top: -0.38 * nodeSize}]}>
      <Svg width={1.2 * nodeSize} height={1.4 * nodeSize} viewBox={VIEW_BOX}>
        {emptyPath !== '' && (
          <Path
            d={emptyPath}
            fill={COLORS.inkMuted}
            stroke={COLORS.disabledBorder}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        )}
        {earnedPath !== '' && (
          <Path
            d={earnedPath}
            fill={COLORS.goldLight}
            stroke={COLORS.goldDark}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        )}
        <Circle
          cx={39}
          cy={31}
          r={18}
          fill={badge.fill}
          stroke={COLORS.paper}
          strokeWidth={3}
        />
        <Path
          d={badge.d}
          transform="translate(27 19)"
          fill="none"
          stroke={badge.color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', pointerEvents: 'none'},
});
