import {Pressable, StyleSheet} from 'react-native';
import {COLORS, MIN_TARGET_SIZE, RADII} from '../../../../config/tokens';
import {useDragState} from '../../../../hooks/useDragState';
import {useMessages} from '../../../../hooks/useMessages';
import type {Rectangle} from '../../../../types/geometry';
import {createCenteredFrame, getFrameCenter} from '../../../../utils/zones';
import {getFrameStyle} from '../../../common/frameStyle';

interface TapAreaProps {
  frame: Rectangle;
  label: string;
  testID: string;
  isSelected?: boolean;
  onPress(): void;
}

/** A transparent button over a piece or a target: the way to play by taps or by screen reader. */
export function TapArea({
  frame,
  label,
  testID,
  isSelected = false,
  onPress,
}: TapAreaProps) {
  const {translate} = useMessages();
  const {isLocked, isPressSuppressed} = useDragState();
  const targetFrame = createCenteredFrame(getFrameCenter(frame), {
    width: Math.max(frame.width, MIN_TARGET_SIZE),
    height: Math.max(frame.height, MIN_TARGET_SIZE),
  });

  function handlePress() {
    if (!isPressSuppressed()) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      testID={testID}
      aria-label={isSelected ? translate('drag.selected', {label}) : label}
      disabled={isLocked}
      onPress={handlePress}
      style={({pressed}) => [
        getFrameStyle(targetFrame),
        pressed && styles.pressed,
      ]}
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
