import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {RADII} from '../../../../config/tokens';
import {getFrameStyle} from '../../../common/frameStyle';
import type {TilingLayout} from './tilingLayout';

interface PanelLayerProps {
  layout: TilingLayout;
  /** SVG elements, in cells from the grid's top-left corner. */
  children: ReactNode;
}

export function PanelLayer({
  layout: {panel, grid, cellSize},
  children,
}: PanelLayerProps) {
  return (
    <View aria-hidden style={[styles.layer, getFrameStyle(panel)]}>
      <Svg width={panel.width} height={panel.height}>
        <G
          transform={`translate(${grid.x - panel.x} ${grid.y - panel.y}) scale(${cellSize})`}>
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {borderRadius: RADII.small, overflow: 'hidden', pointerEvents: 'none'},
});
