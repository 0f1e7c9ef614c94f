import {StyleSheet, View} from 'react-native';
import {MAX_STARS} from '../../config/limits';
import {createRange} from '../../utils/numbers';
import {StarIcon} from './StarIcon';

interface StarRowProps {
  starCount: number;
  size: number;
}

/** Decorative: the enclosing element's label states the count. */
export function StarRow({starCount, size}: StarRowProps) {
  return (
    <View style={styles.row}>
      {createRange(MAX_STARS).map(index => (
        <StarIcon key={index} size={size} isEarned={index < starCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
