import {useCallback, useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {DOUBLE_TAP_WINDOW_MS} from '../../config/motion';
import {TapGuardContext, type AcceptPress} from '../../hooks/useTapGuard';
import type {Point} from '../../types/geometry';

const GUARD_RADIUS = 28;

interface TapGuardProviderProps {
  children: ReactNode;
}

/** Absorbs the second tap of a double tap, so that it cannot hit what appears under the finger. */
export function TapGuardProvider({children}: TapGuardProviderProps) {
  const [position, setPosition] = useState<Point | null>(null);

  const lastPressRef = useRef({controlId: '', time: 0});

  const acceptPress = useCallback<AcceptPress>((controlId, {nativeEvent}) => {
    // On a slow device both taps can be queued before the guard view is drawn.
    const time = Date.now();
    const lastPress = lastPressRef.current;
    if (
      controlId === lastPress.controlId &&
      Math.abs(time - lastPress.time) < DOUBLE_TAP_WINDOW_MS
    ) {
      return false;
    }
    lastPressRef.current = {controlId, time};

    const {pageX: x, pageY: y} = nativeEvent ?? {};
    if (x !== undefined && y !== undefined) {
      setPosition({x, y});
    }
    return true;
  }, []);

  useEffect(() => {
    const timeout = position
      ? setTimeout(() => setPosition(null), DOUBLE_TAP_WINDOW_MS)
      : undefined;
    return () => clearTimeout(timeout);
  }, [position]);

  return (
    <TapGuardContext value={acceptPress}>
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
