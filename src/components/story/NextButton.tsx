import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {IconButton} from '../common/IconButton';

interface NextButtonProps {
  onPress(): void;
}

export function NextButton({onPress}: NextButtonProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  return (
    <IconButton
      testID="scene-next"
      icon="forward"
      tone="gold"
      size={scaleSize(52, 80)}
      label={translate('scene.next')}
      onPress={onPress}
    />
  );
}
