import {StyleSheet} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import {getHundredths} from '../../../../engine/match/quantities';
import type {Quantity} from '../../../../types/games/match';
import {createRange} from '../../../../utils/numbers';
import {Typography} from '../../../common/Typography';
import {getCardRadius} from '../drag/CardFace';
import {Firefly} from './Firefly';
import type {MatchLayout} from './matchLayout';
import {TARGET_APPEARANCE, type TargetState} from './targetAppearance';

interface SharedLineProps {
  targets: Quantity[];
  states: TargetState[];
  layout: MatchLayout;
}

/** A number line from 0 to 1. A firefly marks each target, on a thread from its slot. */
export function SharedLine({targets, states, layout}: SharedLineProps) {
  const {
    cardSize,
    slotZones,
    targetArea: {width, height},
  } = layout;
  const left = width * 0.05;
  const getX = (hundredths: number) =>
    left + ((width - 2 * left) * hundredths) / 100;
  const axisY = height * 0.76;
  const tickLength = height * 0.035;
  const fontSize = Math.min(height * 0.1, width * 0.05);
  const fireflySize = Math.min(width * 0.075, height * 0.2);
  const strokeWidth = Math.max(1.5, width / 250);
  const explainedTarget =
    targets[states.findIndex(state => state.appearance === 'explained')];

  const createTicksPath = (step: number, length: number) =>
    createRange(100 / step + 1)
      .map(index => `M${getX(index * step)} ${axisY}v${length}`)
      .join('');

  function createThreadPath(target: Quantity, index: number) {
    const {x, y} = slotZones[index].center;
    const startY = y + cardSize.height / 2;
    const endY = axisY - fireflySize * 0.85;
    const endX = getX(getHundredths(target));
    const middleY = (startY + endY) / 2;
    return `M${x} ${startY}C${x} ${middleY} ${endX} ${middleY} ${endX} ${endY}`;
  }

  return (
    <>
      <Svg width={width} height={height}>
        <Rect
          x={1}
          y={1}
          width={width - 2}
          height={height - 2}
          rx={getCardRadius(cardSize)}
          fill={TARGET_APPEARANCE.idle.fill}
          stroke={TARGET_APPEARANCE.idle.border}
          strokeWidth={2}
        />
        <Path
          d={createRange(5)
            .map(
              index =>
                `M${getX(20 * index)} ${axisY + tickLength}H${getX(20 * index + 10)}`,
            )
            .join('')}
          stroke={TARGET_APPEARANCE.idle.border}
          strokeWidth={2 * tickLength}
        />
        {explainedTarget && (
          <Path
            d={`M${left} ${axisY - tickLength / 2}H${getX(getHundredths(explainedTarget))}`}
            stroke={COLORS.pink}
            strokeWidth={tickLength}
          />
        )}
        <Path
          d={
            createTicksPath(1, tickLength) +
            createTicksPath(5, 1.6 * tickLength)
          }
          stroke={COLORS.inkMuted}
          strokeWidth={strokeWidth / 2}
        />
        <Path
          d={`M${left} ${axisY}H${getX(100)}${createTicksPath(10, 2.6 * tickLength)}`}
          stroke={COLORS.ink}
          strokeWidth={strokeWidth * 1.2}
          strokeLinecap="round"
        />
        {targets.map((target, index) => (
          <Path
            key={index}
            d={createThreadPath(target, index)}
            fill="none"
            stroke={TARGET_APPEARANCE[states[index].appearance].line}
            strokeWidth={
              strokeWidth * (states[index].appearance === 'idle' ? 1 : 2)
            }
          />
        ))}
      </Svg>
      {[0, 1].map(value => (
        <Typography
          key={value}
          size={fontSize}
          align="center"
          style={[
            styles.endLabel,
            {
              left: getX(100 * value) - fontSize / 2,
              top: axisY + 2.8 * tickLength,
              width: fontSize,
            },
          ]}>
          {value}
        </Typography>
      ))}
      {targets.map((target, index) => (
        <Firefly
          key={index}
          x={getX(getHundredths(target))}
          y={axisY - fireflySize / 2}
          size={fireflySize}
          isLit={states[index].hasCard}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  endLabel: {position: 'absolute'},
});
