import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `listener` when the app is left. An overlay only makes the app "inactive". */
export function useBackgroundListener(listener: () => void) {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        notifyListener();
      }
    });
    return () => subscription.remove();
  }, []);
}
