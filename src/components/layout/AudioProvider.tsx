import {useState, type ReactNode} from 'react';
import {AudioControllerContext} from '../../hooks/useAudio';
import {useServices} from '../../hooks/useServices';
import {createAudioController} from '../../voice/createAudioController';

interface AudioProviderProps {
  children: ReactNode;
}

export function AudioProvider({children}: AudioProviderProps) {
  const {audio} = useServices();
  const [controller] = useState(() => createAudioController(audio));
  return (
    <AudioControllerContext value={controller}>
      {children}
    </AudioControllerContext>
  );
}
