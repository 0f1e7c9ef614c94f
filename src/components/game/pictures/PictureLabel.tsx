import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../config/tokens';
import type {Point} from '../../../types/geometry';
import {Typography} from '../../common/Typography';

/** `x` and `y` locate the centre of the text. */
interface PictureLabelProps extends Point {
  text: string | number;
  size: number;
  color?: string;
}

export function PictureLabel({
  x,
  y,
  text,
  size,
  color = COLORS.ink,
}: PictureLabelProps) {
  const width = size * (String(text).length + 1);
  const frame = {left: x - width / 2, top: y - size, width, height: 2 * size};
  return (
    <View style={[styles.frame, frame]}>
      <Typography size={size} color={color}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
