import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {COLORS, MIN_TARGET_SIZE, RADII} from '../../../../config/tokens';
import {useDragState} from '../../../../hooks/useDragState';
import {useMessages} from '../../../../hooks/useMessages';
import type {Rectangle} from '../../../../types/geometry';
import {createCenteredFrame, getFrameCenter} from '../../../../utils/zones';
import {getFrameStyle} from '../../../common/frameStyle';
import {HighlightButton} from '../../../common/HighlightButton';

interface TapAreaProps {
  frame: Rectangle;
  label: string;
  testID: string;
  isSelected?: boolean;
  onPress(): void;
}

const TapButton = memo(function TransparentButton({
  frame,
  label,
  testID,
  isSelected = false,
  isLocked,
  onPress,
}: TapAreaProps & {isLocked: boolean}) {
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
      onPress={onPress}
      style={getFrameStyle(targetFrame)}
      pressedStyle={styles.pressed}
    />
  );
}, isEqual);

/** A transparent button over a piece or a target: the way to play by taps or by screen reader. */
export function TapArea({onPress, ...buttonProps}: TapAreaProps) {
  const {isLocked, isPressSuppressed} = useDragState();
  const handlePress = useLatestCallback(() => {
    if (!isPressSuppressed()) {
      onPress();
    }
  });
  return (
    <TapButton {...buttonProps} isLocked={isLocked} onPress={handlePress} />
  );
}

const styles = StyleSheet.create({
  pressed: {
    backgroundColor: COLORS.primary,
    borderRadius: RADII.small,
    opacity: 0.12,
  },
});
