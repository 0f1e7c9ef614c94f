import type {Rectangle} from '../../../../types/geometry';
import {getFrameStyle} from '../../../common/frameStyle';
import {IconButton} from '../../../common/IconButton';

interface ToolButtonProps {
  /** Also the button's testID. */
  icon: 'undo' | 'rotate';
  label: string;
  frame: Rectangle;
  isDisabled: boolean;
  onPress(): void;
}

export function ToolButton({
  icon,
  label,
  frame,
  isDisabled,
  onPress,
}: ToolButtonProps) {
  return (
    <IconButton
      isRepeatable
      testID={icon}
      icon={icon}
      tone={icon === 'rotate' ? 'gold' : 'lilac'}
      label={label}
      size={frame.width}
      disabled={isDisabled}
      onPress={onPress}
      style={getFrameStyle(frame)}
    />
  );
}
