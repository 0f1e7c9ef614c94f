import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '../../common/Typography';

interface SettingRowProps {
  label: string;
  children: ReactNode;
}

export function SettingRow({label, children}: SettingRowProps) {
  return (
    <View style={styles.row}>
      <Typography>{label}</Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
