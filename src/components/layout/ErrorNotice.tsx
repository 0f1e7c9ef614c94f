import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {CharacterPortrait} from '../art/cast/CharacterPortrait';
import {ActionButton} from '../common/ActionButton';
import {Dialog} from '../common/Dialog';

interface ErrorNoticeProps {
  errorKind: 'load' | 'render';
  onRecover(): void;
}

export function ErrorNotice({errorKind, onRecover}: ErrorNoticeProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  return (
    <Dialog
      testID={`error-${errorKind}`}
      title={translate(`errors.${errorKind}.title`)}
      message={translate(`errors.${errorKind}.message`)}
      illustration={
        <CharacterPortrait
          characterId="lumi"
          expression="surprised"
          size={scaleSize(72, 140)}
        />
      }>
      <ActionButton
        testID="error-recover"
        label={translate(`errors.${errorKind}.action`)}
        onPress={onRecover}
      />
    </Dialog>
  );
}
