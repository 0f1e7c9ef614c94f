import {createContext} from 'react';
import type {AudioController} from '../types/audio';
import {useRequiredContext} from './useRequiredContext';

export const AudioControllerContext = createContext<AudioController | null>(
  null,
);

export function useAudio(): AudioController {
  return useRequiredContext(AudioControllerContext, 'AudioControllerContext');
}
