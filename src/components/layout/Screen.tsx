import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMetrics} from '../../hooks/useMetrics';
import {useSafePadding} from '../../hooks/useSafePadding';
import type {BackdropId} from '../../types/backdrop';
import {Backdrop} from '../art/backdrops/Backdrop';
import {MotionScope} from '../common/MotionScope';

interface ScreenProps {
  testID: string;
  /** Without one, the children draw their own background and handle the safe area. */
  backdropId?: BackdropId;
  /** A dialog above the content, which it hides from screen readers. */
  overlay?: ReactNode;
  children: ReactNode;
}

export function Screen({testID, backdropId, overlay, children}: ScreenProps) {
  const {spacing} = useMetrics();
  const safePadding = useSafePadding();
  // A covered screen stays mounted; its looping animations must not keep running.
  // Deferred, so that stopping them does not delay the next screen.
  const isFocused = useDeferredValue(useIsFocused());
  return (
    <MotionScope isEnabled={isFocused}>
      <View testID={testID} style={styles.screen}>
        {backdropId && <Backdrop backdropId={backdropId} />}
        <View
          aria-hidden={Boolean(overlay)}
          style={[styles.content, backdropId && [safePadding, {gap: spacing}]]}>
          {children}
        </View>
        {overlay}
      </View>
    </MotionScope>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  content: {flex: 1},
});
