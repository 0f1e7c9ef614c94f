import Svg, {G, Path, Rect} from 'react-native-svg';
import {CHART_CATEGORIES} from '../../../../config/charts';
import {HUES} from '../../../../config/hues';
import {COLORS, RADII} from '../../../../config/tokens';
import {SCALE_HIGHLIGHT} from '../../../../engine/chart/chartValues';
import {computeBarLayout} from './barLayout';
import type {ChartViewProps} from './chartAnnotations';

const INSET = 4;

/** The panel, the grid, the bars and the lines that a worked answer adds. */
export function BarPlot(props: ChartViewProps) {
  const {
    question: {topic, counts},
    annotations: {highlights, readIndices, surplus},
    width,
    height,
  } = props;
  const {
    left,
    right,
    top,
    bottom,
    slotWidth,
    barWidth,
    gridValues,
    getCenterX,
    getY,
  } = computeBarLayout(props);
  const getBarLeft = (index: number) => getCenterX(index) - barWidth / 2;
  const formatGridLines = (values: number[], x: number, length: number) =>
    values.map(value => `M${x} ${getY(value)}h${length}`).join('');
  const highlightBands = highlights.map(highlight =>
    highlight === SCALE_HIGHLIGHT
      ? {x: INSET, width: left - INSET}
      : {x: left + Number(highlight) * slotWidth + 1, width: slotWidth - 2},
  );

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect
        x={1}
        y={1}
        width={width - 2}
        height={height - 2}
        rx={RADII.small}
        fill={COLORS.white}
        stroke={COLORS.disabled}
        strokeWidth={2}
      />
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        fill={COLORS.blueTint}
        fillOpacity={0.55}
      />
      {highlightBands.map(band => (
        <Rect
          key={band.x}
          {...band}
          y={INSET}
          height={height - 2 * INSET}
          rx={8}
          fill={COLORS.goldTint}
          stroke={COLORS.gold}
          strokeWidth={2}
        />
      ))}
      <Path
        d={formatGridLines(gridValues, left - 3, right - left + 3)}
        stroke={COLORS.disabledBorder}
      />
      {counts.map((count, index) => {
        const {light, fill, dark} = HUES[CHART_CATEGORIES[topic][index][1]];
        const x = getBarLeft(index);
        const barSpan = {y: getY(count), height: bottom - getY(count)};
        return (
          <G key={index}>
            <Rect {...barSpan} x={x} width={barWidth} fill={fill} />
            <Rect
              {...barSpan}
              x={x + barWidth * 0.1}
              width={barWidth * 0.16}
              fill={light}
              fillOpacity={0.7}
            />
            <Path
              d={formatGridLines(
                gridValues.filter(value => value < count),
                x,
                barWidth,
              )}
              stroke={dark}
              strokeOpacity={0.35}
            />
            <Rect
              {...barSpan}
              x={x}
              width={barWidth}
              rx={2}
              fill="none"
              stroke={dark}
              strokeWidth={2}
            />
          </G>
        );
      })}
      {surplus && (
        <Rect
          x={getBarLeft(surplus.index)}
          y={getY(counts[surplus.index])}
          width={barWidth}
          height={getY(surplus.baseCount) - getY(counts[surplus.index])}
          fill={COLORS.greenTint}
          stroke={COLORS.greenDark}
          strokeWidth={3}
        />
      )}
      <Path
        d={readIndices
          .map(index => `M${left} ${getY(counts[index])}H${getCenterX(index)}`)
          .join('')}
        stroke={COLORS.greenDark}
        strokeWidth={2.5}
        strokeDasharray={[7, 4]}
      />
      <Path
        d={`M${left} ${top - INSET}V${bottom}H${right}`}
        fill="none"
        stroke={COLORS.ink}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
