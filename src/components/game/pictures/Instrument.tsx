import {G, Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import type {Measure} from '../../../types/games/keypad';
import type {Point} from '../../../types/geometry';
import {createRange} from '../../../utils/numbers';
import {traceBox, traceCircles} from '../../art/drawing/paths';

/** Every instrument is drawn 100 units wide, about the origin. */
interface Shape {
  path: string;
  fill: string;
  strokeWidth: number;
}

/** `turn` is the clockwise fraction of a full turn from twelve o'clock. */
function formatDialPoint(turn: number, radius: number): string {
  const angle = 2 * Math.PI * turn;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function drawDial(
  ratio: number,
  color: string,
  radius: number,
  tickCount: number,
): Shape[] {
  const face = traceCircles([0, 0, radius]);
  const sector = `M0 0V${-radius}A${radius} ${radius} 0 ${ratio > 0.5 ? 1 : 0} 1 ${formatDialPoint(ratio, radius)}z`;
  const ticks = createRange(tickCount).map(
    index =>
      `M${formatDialPoint(index / tickCount, radius)}L${formatDialPoint(index / tickCount, radius * 0.82)}`,
  );
  const hand = `M0 0L${formatDialPoint(ratio, radius * 0.7)}`;
  return [
    {path: face, fill: COLORS.white, strokeWidth: 0},
    {path: ratio === 1 ? face : sector, fill: color, strokeWidth: 0},
    {path: face + ticks.join(''), fill: 'none', strokeWidth: 1.8},
    {
      path: hand + traceCircles([0, 0, 2]),
      fill: COLORS.ink,
      strokeWidth: 3.4,
    },
  ];
}

function drawClock(ratio: number, color: string): Shape[] {
  const bells = 'M-42-24a15 15 0 0 1 22-20zM42-24a15 15 0 0 0-22-20z';
  return [
    {path: 'M-24 32l-8 14M24 32l8 14', fill: 'none', strokeWidth: 5},
    {path: bells, fill: COLORS.goldLight, strokeWidth: 2.2},
    {
      path: traceCircles([0, 0, 42]),
      fill: COLORS.primary,
      strokeWidth: 2.2,
    },
    ...drawDial(ratio, color, 35, 12),
  ];
}

function drawScales(ratio: number, color: string): Shape[] {
  const pan = 'M-40-48h80q-6 10-20 10h-15v6h-10v-6h-15q-14 0-20-10z';
  const body =
    'M-22-33h44q12 0 14 12l6 58q1 9-8 9h-68q-9 0-8-9l6-58q2-12 14-12z';
  return [
    {path: pan, fill: COLORS.goldLight, strokeWidth: 2.2},
    {path: body, fill: COLORS.teal, strokeWidth: 2.2},
    {path: 'M-14 37h28', fill: 'none', strokeWidth: 2.2},
    ...drawDial(ratio, color, 28, 10),
  ];
}

function drawRuler(ratio: number, color: string): Shape[] {
  const ticks = createRange(Math.ceil(ratio * 20) - 1, 1).map(
    index => `M${-50 + 5 * index} -7v${index % 2 === 0 ? 7 : 4}`,
  );
  return [
    {path: `M-50-7h${100 * ratio}v14H-50z`, fill: color, strokeWidth: 1.1},
    {path: ticks.join(''), fill: 'none', strokeWidth: 0.8},
  ];
}

function drawCoil(): Shape[] {
  const radii = [44, 33, 22];
  const twists = radii.flatMap(radius =>
    createRange(radius / 2).map(index => {
      const turn = (2 * index) / radius;
      return `M${formatDialPoint(turn, radius - 2)}L${formatDialPoint(turn + 1 / radius, radius - 9)}`;
    }),
  );
  return [
    {
      path: traceBox(0, 33, 50, 11, 5),
      fill: COLORS.goldLight,
      strokeWidth: 2.2,
    },
    ...radii.map(radius => ({
      path: traceCircles([0, 0, radius]),
      fill: COLORS.goldLight,
      strokeWidth: 2.2,
    })),
    {path: traceCircles([0, 0, 11]), fill: COLORS.goldDark, strokeWidth: 2.2},
    {path: twists.join(''), fill: 'none', strokeWidth: 0.9},
  ];
}

const DRAWERS = {length: drawRuler, mass: drawScales, time: drawClock};

// prettier-ignore
const BULK_SHAPES: Record<Measure, Shape[]> = {
  length: drawCoil(),
  mass: [
    {path: 'M-12-26l-12-18q12-5 24 0q12-5 24 0l-12 18q32 22 30 52q0 20-20 20h-44q-20 0-20-20q-2-30 30-52z', fill: COLORS.goldLight, strokeWidth: 2.2},
    {path: 'M-15-29h30v7h-30zM-16 6h32v22h-32z', fill: COLORS.paper, strokeWidth: 2.2},
    {path: 'M12-24q12 2 16 14M-8 14h16M-8 21h10', fill: 'none', strokeWidth: 2.2},
  ],
  time: [
    {path: 'M-26-40h52q0 28-21 40q21 12 21 40h-52q0-28 21-40q-21-12-21-40z', fill: COLORS.white, strokeWidth: 2.2},
    {path: 'M-19-25h38q-5 15-18 23v22q16 5 21 19h-44q5-14 21-19v-22q-13-8-18-23z', fill: COLORS.gold, strokeWidth: 0},
    {path: 'M-33-47h66v8h-66zM-33 39h66v8h-66z', fill: COLORS.primary, strokeWidth: 2.2},
  ],
};

/** `x` and `y` locate the centre of the instrument. */
interface InstrumentProps extends Point {
  measure: Measure;
  /** The amount as a fraction of one major unit. Above 1 it is a coil, a sack or an hourglass. */
  ratio: number;
  color: string;
  width: number;
}

/** A ruler, a pair of scales or a clock face that shows an amount. */
export function Instrument({
  measure,
  ratio,
  color,
  x,
  y,
  width,
}: InstrumentProps) {
  const shapes =
    ratio > 1 ? BULK_SHAPES[measure] : DRAWERS[measure](ratio, color);
  return (
    <G transform={`translate(${x} ${y}) scale(${width / 100})`}>
      {shapes.map(({path, fill, strokeWidth}, index) => (
        <Path
          key={index}
          d={path}
          fill={fill}
          stroke={strokeWidth > 0 ? COLORS.ink : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
}
