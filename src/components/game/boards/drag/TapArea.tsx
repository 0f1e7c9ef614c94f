import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, type GestureResponderEvent} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {COLORS, MIN_TARGET_SIZE, RADII} from '../../../../config/tokens';
import {useDragState} from '../../../../hooks/useDragState';
import {useMessages} from '../../../../hooks/useMessages';
import type {Rectangle} from '../../../../types/geometry';
import {isTouchPress} from '../../../../utils/pressEvents';
import {createCenteredFrame, getFrameCenter} from '../../../../utils/zones';
import {getFrameStyle} from '../../../common/frameStyle';
import {HighlightButton} from '../../../common/HighlightButton';

interface TapTarget {
  frame: Rectangle;
  label: string;
  testID: string;
  isSelected?: boolean;
}

interface TapButtonProps extends TapTarget {
  isLocked: boolean;
  onTouchStart(event: GestureResponderEvent): void;
  onPress(event: GestureResponderEvent): void;
}

const TapButton = memo(function TransparentButton({
  frame,
  label,
  testID,
  isSelected = false,
  isLocked,
  ...handlers
}: TapButtonProps) {
  const {translate} = useMessages();
  const targetFrame = createCenteredFrame(getFrameCenter(frame), {
    width: Math.max(frame.width, MIN_TARGET_SIZE),
    height: Math.max(frame.height, MIN_TARGET_SIZE),
  });

  return (
    <HighlightButton
      testID={testID}
      aria-label={isSelected ? translate('drag.selected', {label}) : label}
      disabled={isLocked}
      {...handlers}
      style={getFrameStyle(targetFrame)}
      pressedStyle={styles.pressed}
    />
  );
}, isEqual);

interface TapAreaProps extends TapTarget {
  /** Set it unless `onPress` would conflict with a drag that starts here. */
  actsOnTouchStart: boolean;
  onPress(): void;
}

/** A transparent button over a piece or a target: the way to play by taps or by screen reader. */
export function TapArea({actsOnTouchStart, onPress, ...target}: TapAreaProps) {
  const {isLocked, isTouchConsumedRef, isPressSuppressed} = useDragState();

  function handleTouchStart({nativeEvent}: GestureResponderEvent) {
    // An additional touch may be a palm, and Android reports it to the first touch's target.
    const isOnlyTouch = nativeEvent.touches.length === 1;
    isTouchConsumedRef.current = actsOnTouchStart && isOnlyTouch && !isLocked;
    if (isTouchConsumedRef.current) {
      onPress();
    }
  }

  function handlePress(event: GestureResponderEvent) {
    const isConsumed = isTouchPress(event) && isTouchConsumedRef.current;
    if (!isConsumed && !isPressSuppressed()) {
      onPress();
    }
  }

  return (
    <TapButton
      {...target}
      isLocked={isLocked}
      onTouchStart={useLatestCallback(handleTouchStart)}
      onPress={useLatestCallback(handlePress)}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {
    backgroundColor: COLORS.primary,
    borderRadius: RADII.small,
    opacity: 0.12,
  },
});
