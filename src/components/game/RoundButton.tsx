import {memo} from 'react';
import {useMessages} from '../../hooks/useMessages';
import {ActionButton} from '../common/ActionButton';

const APPEARANCE_BY_ACTION = {
  check: {tone: 'primary', icon: 'check'},
  next: {tone: 'green', icon: 'forward'},
} as const;

interface RoundButtonProps {
  action: keyof typeof APPEARANCE_BY_ACTION;
  onPress(): void;
}

/** One button for both actions, so that it keeps a screen reader's focus. */
export const RoundButton = memo(function CheckOrNextButton({
  action,
  onPress,
}: RoundButtonProps) {
  const {translate} = useMessages();
  return (
    <ActionButton
      testID={action}
      label={translate(`round.${action}`)}
      {...APPEARANCE_BY_ACTION[action]}
      onPress={onPress}
    />
  );
});
