import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {Typography} from '../../../common/Typography';

interface ValueTagProps {
  value: number;
  fontSize: number;
}

/** A count that has been read off the chart. */
export function ValueTag({value, fontSize}: ValueTagProps) {
  return (
    <View style={[styles.tag, {minWidth: fontSize * 2.1}]}>
      <Typography size={fontSize} color={COLORS.white}>
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.greenDark,
  },
});
