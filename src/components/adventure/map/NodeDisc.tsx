import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../config/tokens';

interface NodeDiscProps {
  size: number;
  faceColor: string;
  /** The colour of the side, which shows under the face. */
  edgeColor: string;
  rimColor?: string;
  children: ReactNode;
}

export function NodeDisc({
  size,
  faceColor,
  edgeColor,
  rimColor = COLORS.paper,
  children,
}: NodeDiscProps) {
  const borderRadius = size / 2;
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: edgeColor,
          borderColor: rimColor,
        },
      ]}>
      <View style={[styles.face, {borderRadius, backgroundColor: faceColor}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {borderWidth: 4, paddingHorizontal: 3, paddingBottom: 6},
  face: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
