import {useLayoutEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {AudioControllerContext} from '../../hooks/useAudio';
import {useServices} from '../../hooks/useServices';
import {selectSettings} from '../../store/selectors';
import {createAudioController} from '../../voice/createAudioController';

interface AudioProviderProps {
  children: ReactNode;
}

export function AudioProvider({children}: AudioProviderProps) {
  const {audio} = useServices();
  const [controller] = useState(() => createAudioController(audio));
  const {musicVolume, voiceVolume} = useAppSelector(selectSettings);

  // Layout effects run before the effects in which children start sounds.
  useLayoutEffect(() => {
    controller.setMusicVolume(musicVolume);
    controller.setVoiceVolume(voiceVolume);
  }, [controller, musicVolume, voiceVolume]);

  useLayoutEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      // "inactive" is a passing overlay, or a step between the other two states.
      if (appState !== 'inactive') {
        controller.setSuspended(appState === 'background');
      }
    });
    return () => subscription.remove();
  }, [controller]);

  return (
    <AudioControllerContext value={controller}>
      {children}
    </AudioControllerContext>
  );
}
