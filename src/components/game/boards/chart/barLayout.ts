import {getMaxCount} from '../../../../engine/chart/chartValues';
import {createRange} from '../../../../utils/numbers';
import type {ChartViewProps} from './chartAnnotations';

/** Below this height the plot needs the room that the symbols under the bars would take. */
const MIN_HEIGHT_FOR_SYMBOLS = 200;

export function computeBarLayout({
  question: {counts, scale},
  width,
  height,
  fontSize,
}: ChartViewProps) {
  const maxCount = getMaxCount(scale);
  const symbolSize = height >= MIN_HEIGHT_FOR_SYMBOLS ? fontSize * 2.3 : 0;
  const left = fontSize * 2.3;
  const right = width - fontSize * 0.6;
  const top = fontSize * 1.1;
  const bottom = height - symbolSize - fontSize * 1.9;
  const slotWidth = (right - left) / counts.length;
  return {
    left,
    right,
    top,
    bottom,
    slotWidth,
    symbolSize,
    barWidth: slotWidth * 0.56,
    gridValues: createRange(maxCount / scale + 1).map(index => index * scale),
    getCenterX: (index: number) => left + (index + 0.5) * slotWidth,
    getY: (count: number) => bottom - (count / maxCount) * (bottom - top),
  };
}
