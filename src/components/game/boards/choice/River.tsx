import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import type {Size} from '../../../../types/geometry';
import {createRange} from '../../../../utils/numbers';
import {traceCircles} from '../../../art/drawing/paths';

const PALETTE = {
  jelly: '#A855F7',
  current: '#9333EA',
  foam: '#E9D5FF',
  bank: '#5EEAD4',
  bankEdge: '#0F766E',
};
const WAVE_COUNT = 8;

/** Positions as fractions of the river's width and height. */
// prettier-ignore
const BUBBLES = [
  [0.03, 0.62], [0.05, 0.74], [0.2, 0.16], [0.29, 0.85], [0.39, 0.47],
  [0.57, 0.15], [0.66, 0.53], [0.82, 0.86], [0.95, 0.24], [0.97, 0.38],
];

export const River = memo(function JellyRiver({width, height}: Size) {
  const waveWidth = width / WAVE_COUNT;
  const drawWave = (y: number, amplitude: number) =>
    `M0 ${y}q${waveWidth / 2} ${amplitude} ${waveWidth} 0` +
    createRange(WAVE_COUNT - 1)
      .map(() => `t${waveWidth} 0`)
      .join('');
  const shores = [0.05, 0.95].map(ratio =>
    drawWave(height * ratio, height * 0.035),
  );
  const bubblesPath = BUBBLES.map(([x, y], index) =>
    traceCircles([
      x * width,
      y * height,
      height * (index % 2 === 0 ? 0.022 : 0.014),
    ]),
  ).join('');

  return (
    <Svg
      width={width}
      height={height}
      style={StyleSheet.absoluteFill}
      aria-hidden>
      <Rect width={width} height={height} fill={PALETTE.jelly} />
      <Path
        d={[0.32, 0.7]
          .map(ratio => drawWave(height * ratio, height * 0.06))
          .join('')}
        fill="none"
        stroke={PALETTE.current}
        strokeWidth={height * 0.16}
        strokeLinecap="square"
      />
      <Path
        d={shores.join('')}
        fill="none"
        stroke={PALETTE.bankEdge}
        strokeWidth={height * 0.03}
      />
      <Path
        d={`${shores[0]}V0H0z${shores[1]}V${height}H0z`}
        fill={PALETTE.bank}
      />
      <Path
        d={bubblesPath}
        fill={PALETTE.foam}
        fillOpacity={0.3}
        stroke={PALETTE.foam}
        strokeWidth={1.5}
      />
    </Svg>
  );
});
