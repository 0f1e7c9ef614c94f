import {useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useAppSelector} from '../../hooks/useAppSelector';
import {ReducedMotionContext} from '../../hooks/useIsMotionReduced';
import {selectSettings} from '../../store/selectors';

interface MotionProviderProps {
  children: ReactNode;
}

export function MotionProvider({children}: MotionProviderProps) {
  const isReducedBySetting = useAppSelector(
    state => selectSettings(state).reduceMotion,
  );
  // useReducedMotion reports the value at launch only.
  const [isReducedBySystem, setIsReducedBySystem] =
    useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedBySystem,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReducedBySetting || isReducedBySystem}>
      {children}
    </ReducedMotionContext>
  );
}
