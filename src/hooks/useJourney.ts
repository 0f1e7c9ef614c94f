import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {
  advanceJourney,
  createJourney,
  type Journey,
} from '../engine/progress/journey';
import {selectActiveRecords} from '../store/selectors';
import {useAppStore} from './useAppStore';
import {useAudio} from './useAudio';

/** Reads progress on focus without subscribing, so a round never renders the map under it. */
export function useJourney(): Journey {
  const store = useAppStore();
  const audio = useAudio();
  const [journey, setJourney] = useState(() =>
    createJourney(selectActiveRecords(store.getState())),
  );

  useFocusEffect(
    useCallback(() => {
      const records = selectActiveRecords(store.getState());
      setJourney(previous => advanceJourney(previous, records));
    }, [store]),
  );

  const {departureUnitId} = journey;
  useEffect(() => {
    if (departureUnitId !== null) {
      audio.playEffect('unlock');
    }
  }, [audio, departureUnitId]);

  return journey;
}
