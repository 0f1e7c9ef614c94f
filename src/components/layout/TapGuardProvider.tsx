import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {DOUBLE_TAP_WINDOW_MS} from '../../config/motion';
import {TapGuardContext, type PressEvent} from '../../hooks/useTapGuard';
import type {Point} from '../../types/geometry';

const GUARD_RADIUS = 28;

interface TapGuardProviderProps {
  children: ReactNode;
}

/** Absorbs the second tap of a double tap, so that it cannot hit what appears under the finger. */
export function TapGuardProvider({children}: TapGuardProviderProps) {
  const [position, setPosition] = useState<Point | null>(null);

  const blockTaps = useCallback(({nativeEvent}: PressEvent) => {
    const {pageX: x, pageY: y} = nativeEvent ?? {};
    if (x !== undefined && y !== undefined) {
      setPosition({x, y});
    }
  }, []);

  useEffect(() => {
    const timeout = position
      ? setTimeout(() => setPosition(null), DOUBLE_TAP_WINDOW_MS)
      : undefined;
    return () => clearTimeout(timeout);
  }, [position]);

  return (
    <TapGuardContext value={blockTaps}>
      {children}
      {position && (
        <View
          collapsable={false}
          style={[styles.guard, {left: position.x, top: position.y}]}
        />
      )}
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: GUARD_RADIUS * 2,
    height: GUARD_RADIUS * 2,
    margin: -GUARD_RADIUS,
  },
});
