import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {useSafePadding} from '../../../hooks/useSafePadding';
import type {RegionId} from '../../../types/unit';
import {Typography} from '../../common/Typography';
import type {MapLayout} from './mapLayout';
import {getRegionNameX} from './trailGeometry';

const RIBBON_COLORS: Record<RegionId, string> = {
  valley: COLORS.primaryDark,
  forest: COLORS.tealDark,
  city: COLORS.pinkDark,
  islands: COLORS.blueDark,
  mountain: COLORS.orangeDark,
};

const RIBBON_ASPECT_RATIO = 6;
const RIBBON_TAILS = 'M44 14H3l14 21L3 57h41zM316 14h41l-14 21 14 22h-41z';
const RIBBON_FACE = 'M38 2h284q8 0 8 8v30q0 8-8 8H38q-8 0-8-8V10q0-8 8-8z';

interface RegionBannerProps {
  layout: MapLayout;
  regionId: RegionId;
}

export const RegionBanner = memo(function RegionRibbon({
  layout,
  regionId,
}: RegionBannerProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const {paddingTop} = useSafePadding();
  const height = scaleSize(36, 60);
  const width = height * RIBBON_ASPECT_RATIO;
  const frame = {
    left: getRegionNameX(regionId) * layout.scale - width / 2,
    top: paddingTop + scaleSize(54, 88),
    width,
    height,
    paddingBottom: height / 6,
  };
  return (
    <View style={[styles.banner, frame]}>
      <Svg
        aria-hidden
        width={width}
        height={height}
        viewBox="0 0 360 60"
        style={StyleSheet.absoluteFill}>
        {[RIBBON_TAILS, RIBBON_FACE].map(d => (
          <Path
            key={d}
            d={d}
            fill={RIBBON_COLORS[regionId]}
            stroke={COLORS.goldLight}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <Typography role="heading" size={scaleSize(15, 26)} color={COLORS.white}>
        {translate(`regions.${regionId}`)}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
