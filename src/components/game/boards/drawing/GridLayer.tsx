import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import type {Size} from '../../../../types/geometry';

interface GridLayerProps {
  gridSize: Size;
  children: ReactNode;
}

/** An SVG layer over the whole grid, in grid coordinates. It takes no touches. */
export function GridLayer({gridSize, children}: GridLayerProps) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`-0.5 -0.5 ${gridSize.width} ${gridSize.height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});
