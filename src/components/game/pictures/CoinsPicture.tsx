import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import type {Size} from '../../../types/geometry';
import {formatHundredths} from '../../../utils/notation';
import {clampNumber, createRange} from '../../../utils/numbers';
import {traceBox} from '../../art/drawing/paths';
import {PictureLabel} from './PictureLabel';

const COINS = [
  {hundredths: 1000, fill: '#A7F3D0', edge: COLORS.tealDark},
  {hundredths: 100, fill: '#DDD6FE', edge: COLORS.primaryDark},
  {hundredths: 10, fill: COLORS.goldLight, edge: COLORS.goldDark},
  {hundredths: 1, fill: '#FDBA74', edge: COLORS.orangeDark},
];
const AWNING_COLORS = [COLORS.pink, COLORS.teal];
const COUNTER_COLOR = '#FDE7C0';
const STRIPE_COUNT = 7;
const STALL_WIDTH_RATIO = 0.47;

interface CoinsPictureProps extends Size {
  /** Both amounts are in hundredths, below 100 units. */
  left: number;
  right: number;
  minDecimals: number;
}

/** Two market stalls, each with an amount as stacks of tens, ones, tenths and hundredths. */
export function CoinsPicture({
  left,
  right,
  minDecimals,
  width,
  height,
}: CoinsPictureProps) {
  const {language} = useMessages();
  const coins = COINS.slice(
    Math.max(left, right) >= 1000 ? 0 : 1,
    left % 10 === 0 && right % 10 === 0 ? -1 : undefined,
  );
  const strokeWidth = clampNumber(height / 130, 1, 2.5);
  const stallWidth = width * STALL_WIDTH_RATIO;
  const stallXs = [strokeWidth, width - stallWidth - strokeWidth];
  const pitch = (stallWidth * 0.9) / coins.length;
  const labelSize = clampNumber(Math.min(pitch * 0.31, height * 0.12), 11, 26);
  const counterHeight = labelSize * 1.6;
  const counterY = height - counterHeight - strokeWidth;
  const stripeWidth = stallWidth / STRIPE_COUNT;
  const awningHeight = height * 0.1;
  const thickness = (counterY - awningHeight * 1.7) / 11.5;
  const radiusX = Math.min(pitch * 0.42, thickness * 2.6);
  const radiusY = Math.min(radiusX * 0.36, thickness);
  const arc = `a${radiusX} ${radiusY} 0 0`;

  const stacks = [left, right].flatMap((amount, stallIndex) =>
    coins.map((coin, index) => ({
      ...coin,
      x: stallXs[stallIndex] + stallWidth * 0.05 + (index + 0.5) * pitch,
      count: Math.floor(amount / coin.hundredths) % 10,
    })),
  );

  function drawStack(x: number, count: number) {
    const bottom = counterY - radiusY;
    const outline = `M${x - radiusX} ${bottom}${arc} 0 ${2 * radiusX} 0v${-count * thickness}${arc} 0 ${-2 * radiusX} 0z`;
    const rims = createRange(count, 1).map(
      index =>
        `M${x - radiusX} ${bottom - index * thickness}${arc} 0 ${2 * radiusX} 0`,
    );
    return outline + rims.join('');
  }

  const drawStripes = (stallX: number, parity: number) =>
    createRange(STRIPE_COUNT)
      .filter(index => index % 2 === parity)
      .map(
        index =>
          `M${stallX + index * stripeWidth} ${strokeWidth}v${awningHeight}` +
          `a${stripeWidth / 2} ${awningHeight / 2} 0 0 0 ${stripeWidth} 0V${strokeWidth}z`,
      )
      .join('');
  const drawFrame = (x: number) =>
    [0.02, 0.955]
      .map(
        ratio =>
          `M${x + stallWidth * ratio} ${awningHeight}h${stallWidth * 0.025}V${counterY}h${-stallWidth * 0.025}z`,
      )
      .join('') +
    traceBox(x, counterY, stallWidth, counterHeight, counterHeight / 4);

  const shapes = [
    {
      path: stallXs.map(drawFrame).join(''),
      fill: COUNTER_COLOR,
      edge: COLORS.goldDark,
    },
    ...stallXs.flatMap((x, index) => [
      {path: drawStripes(x, 0), fill: AWNING_COLORS[index], edge: COLORS.ink},
      {path: drawStripes(x, 1), fill: COLORS.white, edge: COLORS.ink},
    ]),
    ...stacks
      .filter(({count}) => count > 0)
      .map(({x, count, fill, edge}) => ({
        path: drawStack(x, count),
        fill,
        edge,
      })),
  ];

  return (
    <>
      <Svg width={width} height={height}>
        {shapes.map(({path, fill, edge}, index) => (
          <Path
            key={index}
            d={path}
            fill={fill}
            stroke={edge}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {stacks.map(({x, hundredths}) => (
        <PictureLabel
          key={x}
          x={x}
          y={counterY + counterHeight / 2}
          text={formatHundredths(
            hundredths,
            language,
            hundredths < 100 ? minDecimals : 0,
          )}
          size={labelSize}
        />
      ))}
    </>
  );
}
