import {useState} from 'react';
import {getUnit} from '../../config/units';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMessages} from '../../hooks/useMessages';
import {useMusic} from '../../hooks/useMusic';
import {startRound} from '../../store/roundThunks';
import {selectActiveUnits} from '../../store/selectors';
import type {ScreenProps} from '../../types/navigation';
import {ActionButton} from '../common/ActionButton';
import {MethodCard} from '../game/MethodCard';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {ScenePlayer} from '../story/ScenePlayer';

export function UnitScreen({navigation, route}: ScreenProps<'Unit'>) {
  const {unitId} = route.params;
  const {regionId} = getUnit(unitId);
  const dispatch = useAppDispatch();
  const {translate} = useMessages();
  // A child who replays a unit for practice has already overcome its obstacle.
  const isCompleted = useAppSelector(
    state => selectActiveUnits(state)[unitId - 1].state === 'completed',
  );
  const [isScenePlaying, setIsScenePlaying] = useState(!isCompleted);
  useMusic(regionId);

  function handlePlay() {
    dispatch(startRound(unitId));
    navigation.replace('Activity');
  }

  const playButton = (
    <ActionButton
      testID="play"
      tone="green"
      icon="play"
      label={translate('round.play')}
      onPress={handlePlay}
    />
  );

  return isScenePlaying ? (
    <Screen testID="screen-unit">
      <ScenePlayer
        sceneId={`before${unitId}`}
        canSkip
        extraControl={playButton}
        onEnd={() => setIsScenePlaying(false)}
      />
    </Screen>
  ) : (
    <Screen testID="screen-unit" backdropId={regionId}>
      <ScreenHeader title={`${unitId}. ${translate(`units.${unitId}`)}`} />
      <MethodCard unitId={unitId}>{playButton}</MethodCard>
    </Screen>
  );
}
