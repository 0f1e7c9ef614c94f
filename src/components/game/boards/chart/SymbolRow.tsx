import {memo} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {CHART_CATEGORIES} from '../../../../config/charts';
import {HUES} from '../../../../config/hues';
import {COLORS} from '../../../../config/tokens';
import type {ChartTopic} from '../../../../types/games/chart';
import {createRange} from '../../../../utils/numbers';
import {SYMBOL_PATHS, SYMBOL_VIEW_SIZE} from './symbolPaths';

const NEUTRAL_COLORS = {
  light: COLORS.white,
  fill: COLORS.disabled,
  dark: COLORS.inkMuted,
};

interface SymbolRowProps {
  topic: ChartTopic;
  categoryIndex: number;
  size: number;
  /** May end in a half, which the edge of the picture cuts. */
  symbolCount?: number;
  /** Draws in grey, for a key that stands for every colour. */
  isNeutral?: boolean;
}

export const SymbolRow = memo(function Symbols({
  topic,
  categoryIndex,
  size,
  symbolCount = 1,
  isNeutral = false,
}: SymbolRowProps) {
  const [symbolId, hue] = CHART_CATEGORIES[topic][categoryIndex];
  const paths = SYMBOL_PATHS[symbolId];
  const {light, fill, dark} = isNeutral ? NEUTRAL_COLORS : HUES[hue];
  const layers = [
    {d: paths.back, fill: light, stroke: dark},
    {d: paths.body, fill, stroke: dark},
    {d: paths.light, fill: light},
    {d: paths.white, fill: COLORS.white},
    {d: paths.ink, fill: COLORS.ink},
  ].filter(layer => layer.d !== '');
  const viewWidth = symbolCount * SYMBOL_VIEW_SIZE;
  return (
    <Svg
      aria-hidden
      width={symbolCount * size}
      height={size}
      viewBox={`0 0 ${viewWidth} ${SYMBOL_VIEW_SIZE}`}>
      {createRange(Math.ceil(symbolCount)).map(index => (
        <G
          key={index}
          transform={`translate(${index * SYMBOL_VIEW_SIZE} 0)`}
          strokeWidth={1.8}
          strokeLinejoin="round">
          {layers.map(layer => (
            <Path key={layer.d} {...layer} />
          ))}
        </G>
      ))}
      {!Number.isInteger(symbolCount) && (
        <Path
          d={`M${viewWidth - 0.8} 1V47`}
          stroke={dark}
          strokeWidth={1.6}
          strokeDasharray={[4, 3]}
        />
      )}
    </Svg>
  );
});
