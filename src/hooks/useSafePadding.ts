import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMetrics} from './useMetrics';

/** Padding that clears the notch and the home bar, and is never below the standard spacing. */
export function useSafePadding() {
  const {spacing} = useMetrics();
  const {top, right, bottom, left} = useSafeAreaInsets();
  return {
    paddingTop: Math.max(top, spacing),
    paddingRight: Math.max(right, spacing),
    paddingBottom: Math.max(bottom, spacing),
    paddingLeft: Math.max(left, spacing),
  };
}
