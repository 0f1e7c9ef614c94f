import {useState} from 'react';
import {SCENES} from '../../config/scenes/scenes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMusic} from '../../hooks/useMusic';
import {useOpenMap} from '../../hooks/useOpenMap';
import {updateProfile} from '../../store/saveSlice';
import {selectActiveProfile} from '../../store/selectors';
import type {ScreenProps} from '../../types/navigation';
import {Screen} from '../layout/Screen';
import {ScenePlayer} from './ScenePlayer';
import {ToBeContinuedCard} from './ToBeContinuedCard';

export function SceneScreen({navigation, route}: ScreenProps<'Scene'>) {
  const {sceneId, isReplay} = route.params;
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const openMap = useOpenMap();
  const [isEndCardVisible, setIsEndCardVisible] = useState(false);
  useMusic(SCENES[sceneId].music);

  function markSceneSeen() {
    if (profile && (sceneId === 'intro' || sceneId === 'finale')) {
      const changes =
        sceneId === 'intro' ? {introSeen: true} : {finaleSeen: true};
      dispatch(updateProfile({profileId: profile.id, changes}));
    }
  }

  function leaveScreen() {
    if (isReplay) {
      navigation.goBack();
    } else {
      openMap();
    }
  }

  function handleSceneEnd() {
    markSceneSeen();
    if (sceneId === 'finale') {
      setIsEndCardVisible(true);
    } else {
      leaveScreen();
    }
  }

  return (
    <Screen testID="screen-scene">
      {isEndCardVisible ? (
        <ToBeContinuedCard onClose={leaveScreen} />
      ) : (
        <ScenePlayer
          key={sceneId}
          sceneId={sceneId}
          canSkip={sceneId !== 'intro' || profile?.introSeen === true}
          onEnd={handleSceneEnd}
        />
      )}
    </Screen>
  );
}
