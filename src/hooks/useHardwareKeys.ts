import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {DigitKey, InputKey} from '../types/keypad';
import {useServices} from './useServices';

const INPUT_KEY_BY_NAME: Record<string, InputKey | undefined> = {
  ',': 'separator',
  '.': 'separator',
  Backspace: 'erase',
  Delete: 'erase',
  Tab: 'next',
};

interface HardwareKeyHandlers {
  /** Absent where nothing can be typed, so that Tab keeps moving the focus. */
  onKey?(key: InputKey): void;
  onEnter(): void;
}

export function useHardwareKeys({onKey, onEnter}: HardwareKeyHandlers) {
  const {subscribeToHardwareKeys} = useServices();
  const isFocused = useIsFocused();

  const handleKeyName = useEffectEvent((keyName: string) => {
    if (keyName === 'Enter') {
      onEnter();
      return true;
    }
    const key = /^\d$/.test(keyName)
      ? (keyName as DigitKey)
      : INPUT_KEY_BY_NAME[keyName];
    if (!key || !onKey) {
      return false;
    }
    onKey(key);
    return true;
  });

  useEffect(
    () =>
      isFocused
        ? subscribeToHardwareKeys(keyName => handleKeyName(keyName))
        : undefined,
    [isFocused, subscribeToHardwareKeys],
  );
}
