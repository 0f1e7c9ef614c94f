import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {MusicTrack} from '../types/audio';
import {useAudio} from './useAudio';

/** Plays `track` whenever the calling screen has focus. */
export function useMusic(track: MusicTrack) {
  const audio = useAudio();
  useFocusEffect(useCallback(() => audio.playMusic(track), [audio, track]));
}
