import {memo} from 'react';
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

export const ToolButton = memo(function BoardToolButton({
  icon,
  label,
  frame,
  isDisabled,
  onPress,
}: ToolButtonProps) {
  return (
    <IconButton
      activation="everyTap"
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
});
