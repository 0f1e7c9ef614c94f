import {MIN_TARGET_SIZE} from '../config/tokens';
import {useMetrics} from './useMetrics';

const COLUMN_COUNT = 4;

export function useKeypadSize() {
  const {scaleSize} = useMetrics();
  const keySize = scaleSize(MIN_TARGET_SIZE, 78);
  const gap = scaleSize(5, 10);
  return {keySize, gap, width: COLUMN_COUNT * (keySize + gap) - gap};
}
