import {weakMapMemoize} from '@reduxjs/toolkit';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {Drawing} from '../../../types/drawing';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {measureDrawing} from '../drawing/shapes';

const getBounds = weakMapMemoize(measureDrawing);

interface PuppetPartProps {
  drawing: Drawing;
  /** Points per canvas unit. */
  scale: number;
}

/** An Svg cropped to its drawing, because Android allocates a bitmap of the size of each Svg. */
export const PuppetPart = memo(function PuppetPartView({
  drawing,
  scale,
}: PuppetPartProps) {
  const bounds = getBounds(drawing);
  // The native Svg truncates width and height to integers, which would shift the parts against each other.
  const left = Math.floor(bounds.x * scale);
  const top = Math.floor(bounds.y * scale);
  const width = Math.ceil(bounds.width * scale) + 1;
  const height = Math.ceil(bounds.height * scale) + 1;
  return (
    <DrawingSvg
      drawing={drawing}
      viewBox={[left, top, width, height].map(value => value / scale).join(' ')}
      width={width}
      height={height}
      style={[styles.part, {left, top}]}
    />
  );
});

const styles = StyleSheet.create({
  part: {position: 'absolute'},
});
