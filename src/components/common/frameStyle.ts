import type {ViewStyle} from 'react-native';
import type {Rectangle} from '../../types/geometry';

export function getFrameStyle({x, y, width, height}: Rectangle) {
  return {
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
  } satisfies ViewStyle;
}
