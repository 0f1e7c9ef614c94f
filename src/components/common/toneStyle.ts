import type {ViewStyle} from 'react-native';
import {BORDER_WIDTH, TONES, type Tone} from '../../config/tokens';

/** The fill and the darker border of a card or button. */
export function getToneStyle(tone: Tone): ViewStyle {
  return {
    backgroundColor: TONES[tone].fill,
    borderColor: TONES[tone].border,
    borderWidth: BORDER_WIDTH,
  };
}
