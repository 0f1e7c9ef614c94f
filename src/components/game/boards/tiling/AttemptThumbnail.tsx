import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS, RADII} from '../../../../config/tokens';
import {listPlacedTiles, type Mosaic} from '../../../../engine/tiling/mosaic';
import {useMessages} from '../../../../hooks/useMessages';
import type {TilingDraft} from '../../../../types/games/tiling';
import type {Rectangle} from '../../../../types/geometry';
import {clampNumber} from '../../../../utils/numbers';
import {getFrameStyle} from '../../../common/frameStyle';
import {getToneStyle} from '../../../common/toneStyle';
import {Typography} from '../../../common/Typography';
import {createRegionPath} from './regionPaths';
import {PlacedTilesArt} from './TileArt';

const INSET = 8;

interface AttemptThumbnailProps {
  mosaic: Mosaic;
  draft: TilingDraft;
  frame: Rectangle;
}

/** The child's own tiles, beside the worked answer. */
export function AttemptThumbnail({
  mosaic,
  draft,
  frame,
}: AttemptThumbnailProps) {
  const {translate} = useMessages();
  const fontSize = clampNumber(frame.height * 0.13, 10, 17);
  return (
    <View
      accessible
      role="img"
      aria-label={translate('tiling.labels.attempt')}
      style={[styles.thumbnail, getToneStyle('retry'), getFrameStyle(frame)]}>
      <Typography size={fontSize} color={COLORS.primaryDark}>
        {translate('drag.attemptLegend')}
      </Typography>
      <Svg
        width={frame.width - INSET}
        height={frame.height - INSET - 1.4 * fontSize}
        viewBox={`-0.1 -0.1 ${mosaic.width + 0.2} ${mosaic.height + 0.2}`}>
        <Path
          d={createRegionPath(mosaic.floor)}
          fill={COLORS.white}
          stroke={COLORS.ink}
          strokeWidth={0.06}
        />
        <PlacedTilesArt
          tiles={[...mosaic.fixedTiles, ...listPlacedTiles(mosaic, draft)]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
  },
});
