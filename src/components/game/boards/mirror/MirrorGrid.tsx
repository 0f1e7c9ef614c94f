import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import {COLORS, RADII} from '../../../../config/tokens';
import {getGridSize} from '../../../../engine/mirror/reflection';
import type {MirrorPicture} from '../../../../types/games/mirror';
import {createRange} from '../../../../utils/numbers';
import {formatPolygon} from '../../../../utils/pathData';
import {GridLayer} from '../drawing/GridLayer';
import {listGivenHalfPoints} from './axisGeometry';

interface MirrorGridProps {
  question: MirrorPicture;
}

/** The empty grid. The half that the child cannot paint is tinted. */
export const MirrorGrid = memo(function MirrorGridLayer({
  question,
}: MirrorGridProps) {
  const gridSize = getGridSize(question);
  const {width, height} = gridSize;
  const gridLines = [
    ...createRange(width - 1).map(x => `M${x + 0.5} -0.5v${height}`),
    ...createRange(height - 1).map(y => `M-0.5 ${y + 0.5}h${width}`),
  ].join('');
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <GridLayer gridSize={gridSize}>
        <Path
          d={formatPolygon(listGivenHalfPoints(question))}
          fill={COLORS.primaryTint}
        />
        <Path d={gridLines} stroke={COLORS.primaryLight} strokeWidth={0.028} />
      </GridLayer>
      <View style={[StyleSheet.absoluteFill, styles.border]} />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    backgroundColor: COLORS.white,
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
  border: {
    borderRadius: RADII.small,
    borderWidth: 2,
    borderColor: COLORS.primaryLight,
  },
});
