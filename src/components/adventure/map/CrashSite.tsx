import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RegionId} from '../../../types/unit';
import {Ship} from '../../art/ship/Ship';
import type {MapLayout} from './mapLayout';

/** In art units, over the painted crater. */
const SHIP_FRAME = {x: 290, y: 328, width: 230};

interface CrashSiteProps {
  layout: MapLayout;
  /** The regions whose part is back on the ship. */
  regionIds: RegionId[];
}

export const CrashSite = memo(function CrashedShip({
  layout: {scale, artTop},
  regionIds,
}: CrashSiteProps) {
  const position = {
    left: SHIP_FRAME.x * scale,
    top: artTop + SHIP_FRAME.y * scale,
  };
  return (
    <View aria-hidden style={[styles.ship, position]}>
      <Ship width={SHIP_FRAME.width * scale} regionIds={regionIds} />
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  ship: {
    position: 'absolute',
    pointerEvents: 'none',
    transform: [{rotate: '8deg'}],
  },
});
