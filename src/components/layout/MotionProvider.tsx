import {useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  ReducedMotionConfig,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';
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
  const wasReducedAtLaunch = useReducedMotion();
  const [isReducedBySystem, setIsReducedBySystem] =
    useState(wasReducedAtLaunch);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedBySystem,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReducedBySetting || isReducedBySystem}>
      {/* Reanimated reads the system setting only at launch, and would keep skipping its animations. */}
      {wasReducedAtLaunch && !isReducedBySystem && (
        <ReducedMotionConfig mode={ReduceMotion.Never} />
      )}
      {children}
    </ReducedMotionContext>
  );
}
