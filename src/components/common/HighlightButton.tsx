import {useState} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface HighlightButtonProps extends PressableProps {
  style: StyleProp<ViewStyle>;
  pressedStyle: ViewStyle;
}

/** A button with no animation, for the many cells of a board. */
export function HighlightButton({
  style,
  pressedStyle,
  ...pressableProps
}: HighlightButtonProps) {
  // A style callback would also render on every change of hover and focus.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle]}
    />
  );
}
