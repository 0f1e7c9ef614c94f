import {useState} from 'react';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useOpenMap} from '../../hooks/useOpenMap';
import {useSpokenLine} from '../../hooks/useSpokenLine';
import {abandonRound, resumeRound} from '../../store/roundStatusThunks';
import {restartRound} from '../../store/roundThunks';
import {Character} from '../art/cast/Character';
import {ActionButton} from '../common/ActionButton';
import {Dialog} from '../common/Dialog';

export function PauseDialog() {
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);

  function quitRound() {
    dispatch(abandonRound());
    openMap();
  }

  // The confirming button is on the opposite side to the one that asked.
  return (
    <Dialog
      testID="pause-menu"
      title={translate(isConfirmingQuit ? 'round.quitTitle' : 'round.pause')}
      message={translate(
        isConfirmingQuit ? 'round.quitMessage' : 'round.pauseMessage',
      )}
      illustration={
        <Character
          characterId="lumi"
          pose={isConfirmingQuit ? 'think' : 'wave'}
          height={scaleSize(100, 240)}
        />
      }>
      {isConfirmingQuit && (
        <ActionButton
          testID="confirm"
          tone="paper"
          icon="map"
          label={translate('round.quitConfirm')}
          onPress={quitRound}
        />
      )}
      <ActionButton
        testID="resume"
        tone="green"
        icon="play"
        label={translate('round.resume')}
        onPress={() => dispatch(resumeRound())}
      />
      {!isConfirmingQuit && (
        <ActionButton
          testID="quit"
          tone="paper"
          icon="map"
          label={translate('round.quit')}
          onPress={() => setIsConfirmingQuit(true)}
        />
      )}
    </Dialog>
  );
}

export function AbandonedDialog() {
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const {isSpeaking} = useSpokenLine('coach.abandoned');
  return (
    <Dialog
      testID="round-abandoned"
      title={translate('round.welcomeBack')}
      message={translate('coach.abandoned')}
      illustration={
        <Character
          characterId="lumi"
          pose="wave"
          isSpeaking={isSpeaking}
          height={scaleSize(100, 240)}
        />
      }>
      <ActionButton
        testID="retry"
        tone="green"
        icon="play"
        label={translate('round.newRound')}
        onPress={() => dispatch(restartRound())}
      />
      <ActionButton
        testID="to-map"
        tone="paper"
        icon="map"
        label={translate('common.map')}
        onPress={openMap}
      />
    </Dialog>
  );
}
