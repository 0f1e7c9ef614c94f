import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {Rectangle} from '../../../../types/geometry';
import {SpringButton} from '../../../common/SpringButton';
import {PictureLabel} from '../../pictures/PictureLabel';
import {TickBadge} from '../keypad/TickBadge';

// prettier-ignore
const PALETTES = {
  idle: {top: '#F1F0F7', side: '#A8A2C4', text: COLORS.ink},
  selected: {top: COLORS.primaryDark, side: COLORS.night, text: COLORS.white},
  tried: {top: COLORS.goldTint, side: 'none', text: COLORS.goldDark},
  right: {top: '#86EFAC', side: COLORS.green, text: COLORS.ink},
};

const TOP_PATHS = [
  'M9 46Q7 20 32 12Q56 4 76 14Q93 24 91 46Q89 72 52 74Q12 74 9 46z',
  'M9 46Q10 24 26 14Q46 6 70 10Q92 18 91 46Q86 74 48 74Q14 70 9 46z',
  'M9 46Q6 16 40 9Q62 7 80 18Q92 28 91 46Q92 70 56 74Q10 76 9 46z',
];
const SIDE_PATH = 'M9 46v12q3 28 42 28q38 0 40-28v-12z';
const SUNKEN_DEPTH = 14;
const RIPPLE_PATH = 'M2 70a48 25 0 1 0 96 0a48 25 0 1 0-96 0z';

export type StoneState = keyof typeof PALETTES;

interface StoneProps extends Rectangle {
  value: number;
  state: StoneState;
  isLocked: boolean;
  onSelect(value: number): void;
}

export const Stone = memo(function SteppingStone({
  value,
  state,
  isLocked,
  x,
  y,
  width,
  height,
  onSelect,
}: StoneProps) {
  const {translate} = useMessages();
  const {top, side, text} = PALETTES[state];
  const isChecked = state === 'selected' || state === 'right';
  const isSunken = state === 'tried';
  const depth = isSunken ? SUNKEN_DEPTH : 0;
  const outline = {
    stroke: state === 'selected' ? COLORS.white : COLORS.ink,
    strokeWidth: isChecked ? 4 : 2.5,
  };
  return (
    <SpringButton
      activation="touchStart"
      role="radio"
      testID={`choice-${value}`}
      aria-label={translate(
        state === 'tried' ? 'choice.triedStone' : 'choice.stone',
        {value},
      )}
      aria-checked={isChecked}
      disabled={isLocked}
      onPress={() => onSelect(value)}
      style={[styles.stone, {left: x, top: y, width, height}]}>
      <View aria-hidden>
        <Svg
          width={width}
          height={height}
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Path
            d={RIPPLE_PATH}
            fill={COLORS.white}
            fillOpacity={isChecked ? 0.6 : 0.25}
          />
          {!isSunken && <Path d={SIDE_PATH} fill={side} {...outline} />}
          <Path
            d={TOP_PATHS[value % TOP_PATHS.length]}
            fill={top}
            strokeDasharray={isSunken ? '7 6' : undefined}
            transform={`translate(0 ${depth})`}
            {...outline}
          />
        </Svg>
        <PictureLabel
          x={width / 2}
          y={(height * (42 + depth)) / 100}
          text={value}
          size={Math.min(height * 0.44, width * 0.42)}
          color={text}
        />
      </View>
      {state === 'right' && <TickBadge size={height * 0.32} />}
    </SpringButton>
  );
});

const styles = StyleSheet.create({
  stone: {position: 'absolute'},
});
