import type {PressableProps} from 'react-native';
import {isTouchPress} from '../../utils/pressEvents';

type KeyHandlers = Pick<PressableProps, 'onTouchStart' | 'onPress'>;

/** Calls `onKeyDown` once when a finger lands, or once for a press by mouse, keyboard or screen reader. */
export function createKeyHandlers(onKeyDown: () => void): KeyHandlers {
  return {
    onTouchStart({nativeEvent: {touches, target}}) {
      // Android reports every further finger to the first finger's target, wherever it lands.
      if (
        Array.from(touches).filter(touch => touch.target === target).length <= 1
      ) {
        onKeyDown();
      }
    },
    onPress(event) {
      if (!isTouchPress(event)) {
        onKeyDown();
      }
    },
  };
}
