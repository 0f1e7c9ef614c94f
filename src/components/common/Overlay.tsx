import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {useSafePadding} from '../../hooks/useSafePadding';

interface OverlayProps {
  label: string;
  testID?: string;
  children: ReactNode;
}

// Not a Modal: that opens a separate native window, above the tap guard and the toast.
export function Overlay({label, testID, children}: OverlayProps) {
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      testID={testID}
      style={[StyleSheet.absoluteFill, styles.scrim, useSafePadding()]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    backgroundColor: COLORS.scrim,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
