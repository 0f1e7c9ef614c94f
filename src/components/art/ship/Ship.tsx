import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {REGION_IDS} from '../../../engine/progress/rewards';
import type {RegionId} from '../../../types/unit';
import {OutlinedSvg} from '../props/OutlinedSvg';
import {PALETTE} from '../props/palette';
import {Sparkles} from '../props/Sparkles';
import {HullBack, HullFront} from './Hull';
import {MovingPart} from './MovingPart';
import {PART_DRAWINGS} from './partDrawings';
import {
  COCKPIT_BOUNDS,
  getPartCenter,
  PART_SILHOUETTES,
  SHIP_BOUNDS,
} from './shipGeometry';

const FITTING_DURATION_MS = 1600;

const FITTING: CSSAnimationProperties = {
  animationName: {
    from: {
      opacity: 0,
      transform: [{translateY: '-110%'}, {scale: 0.4}, {rotate: '-200deg'}],
    },
    '40%': {
      opacity: 1,
      transform: [{translateY: '-70%'}, {scale: 1.5}, {rotate: '10deg'}],
    },
    '70%': {
      opacity: 1,
      transform: [{translateY: '-80%'}, {scale: 1.5}, {rotate: '-8deg'}],
    },
    to: {
      opacity: 1,
      transform: [{translateY: '0%'}, {scale: 1}, {rotate: '0deg'}],
    },
  },
  animationDuration: FITTING_DURATION_MS,
  animationTimingFunction: 'ease-in-out',
};

interface ShipProps {
  /** The width of the layout box, whose height is 0.75 of it. */
  width: number;
  /** The regions whose part is fitted. */
  regionIds: RegionId[];
  /** Draws each missing part as a dashed outline. */
  hasOutlines?: boolean;
  /** The fitted part that flies into position on mount. */
  newRegionId?: RegionId;
  /** Adds the seat that Danae builds for Lumi in the finale. */
  hasThirdSeat?: boolean;
  /** Drawn inside the cockpit, absolutely positioned in the layout box. */
  crew?: ReactNode;
}

export function Ship({
  width,
  regionIds,
  hasOutlines = false,
  newRegionId,
  hasThirdSeat = false,
  crew,
}: ShipProps) {
  const scale = width / SHIP_BOUNDS.width;
  const stillIds = regionIds.filter(regionId => regionId !== newRegionId);
  const outlinedIds = hasOutlines
    ? REGION_IDS.filter(regionId => !regionIds.includes(regionId))
    : [];
  return (
    <View aria-hidden style={[styles.ship, {width}]}>
      <View
        style={[
          styles.cockpit,
          {left: COCKPIT_BOUNDS.x * scale, top: COCKPIT_BOUNDS.y * scale},
        ]}>
        <OutlinedSvg
          bounds={COCKPIT_BOUNDS}
          width={COCKPIT_BOUNDS.width * scale}>
          <HullBack hasThirdSeat={hasThirdSeat} />
        </OutlinedSvg>
      </View>
      {crew}
      <View>
        <OutlinedSvg bounds={SHIP_BOUNDS} width={width}>
          <HullFront isPowered={regionIds.includes('valley')} />
          {stillIds.map(regionId => (
            <Fragment key={regionId}>{PART_DRAWINGS[regionId]}</Fragment>
          ))}
          {outlinedIds.map(regionId => (
            <Path
              key={regionId}
              d={PART_SILHOUETTES[regionId]}
              fill={PALETTE.steelDark}
              fillOpacity={0.55}
              stroke={PALETTE.white}
              strokeDasharray="6 7"
            />
          ))}
        </OutlinedSvg>
      </View>
      {newRegionId && (
        <>
          <MovingPart
            regionId={newRegionId}
            shipWidth={width}
            animation={FITTING}
          />
          <Sparkles
            center={getPartCenter(newRegionId, width)}
            size={width * 0.4}
            delayMs={FITTING_DURATION_MS}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cockpit: {position: 'absolute'},
  ship: {pointerEvents: 'none'},
});
