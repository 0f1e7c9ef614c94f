import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMetrics} from '../../hooks/useMetrics';

interface ColumnsProps {
  children: ReactNode;
}

/** Equal columns in landscape, a stack in portrait. */
export function Columns({children}: ColumnsProps) {
  const {isPortrait, spacing} = useMetrics();
  return (
    <View style={[!isPortrait && styles.row, {gap: spacing * 1.5}]}>
      {Children.map(children, child => (
        <View style={[!isPortrait && styles.column, {gap: spacing}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
