import {View} from 'react-native';
import {Path} from 'react-native-svg';
import {traceBox, traceCircles, traceStar} from '../drawing/paths';
import {Glow} from './Glow';
import {traceMeander} from './meander';
import {OutlinedSvg} from './OutlinedSvg';
import {PALETTE} from './palette';

const BOUNDS = {x: 0, y: 0, width: 300, height: 210};

// The inscription is part of the picture: it is in Greek in every language.
const INSCRIPTION = 'ΑΡΙΘΜΟΝΑΥΤΕΣ';

/** Relative strokes from the top left corner of a cell of 12 × 20 units. */
const LETTER_STROKES: Record<string, string> = {
  Α: 'm0 20l6-20l6 20m-10-6h8',
  Ρ: 'm1 20v-20h5a5.5 5.5 0 0 1 0 11h-5',
  Ι: 'm2 0h8m-4 0v20m-4 0h8',
  Θ: 'm6 0a6.5 10 0 0 0 0 20a6.5 10 0 0 0 0-20m-2 10h4',
  Μ: 'm0 20v-20l6 11l6-11v20',
  Ο: 'm6 0a6.5 10 0 0 0 0 20a6.5 10 0 0 0 0-20',
  Ν: 'm1 20v-20l11 20v-20',
  Υ: 'm-1 0l6 10l6-10m-6 10v10',
  Τ: 'h12m-6 0v20',
  Ε: 'm11 0h-10v20h10m-10-10h8',
  Σ: 'm11 0h-11l7 10l-7 10h11',
};

const LETTERS = [...INSCRIPTION]
  .map((letter, index) => `M${45 + index * 18} 47${LETTER_STROKES[letter]}`)
  .join('');
const LID = 'M10 98V62Q10 16 62 16H238Q290 16 290 62V98Z';
const BODY = traceBox(16, 96, 268, 102, 10);
const RIVETS = traceCircles(
  [30, 120, 3],
  [30, 148, 3],
  [30, 176, 3],
  [270, 120, 3],
  [270, 148, 3],
  [270, 176, 3],
);

interface LockedBoxProps {
  /** The width of the layout box, whose height is 0.7 of it. */
  width: number;
}

export function LockedBox({width}: LockedBoxProps) {
  return (
    <View aria-hidden>
      <Glow
        center={{x: width / 2, y: width * 0.35}}
        size={width * 1.4}
        color={PALETTE.teal}
      />
      <View>
        <OutlinedSvg bounds={BOUNDS} width={width}>
          <Path
            d="M26 194H62L58 207H30ZM238 194H274L270 207H242ZM118 18V10Q118 3 126 3H174Q182 3 182 10V18H173V11H127V18Z"
            fill={PALETTE.goldShade}
          />
          <Path d={BODY} fill={PALETTE.steelShade} />
          <Path
            d="M44 98H256V114H44ZM44 170H256V198H44Z"
            fill={PALETTE.steelDark}
            stroke="none"
          />
          <Path
            d={traceMeander(51, 190, 10)}
            stroke={PALETTE.teal}
            strokeWidth={2.2}
          />
          <Path
            d="M16 98H44V198H26Q16 198 16 188ZM256 98H284V188Q284 198 274 198H256Z"
            fill={PALETTE.goldShade}
          />
          <Path d={BODY} />
          <Path d={RIVETS} fill={PALETTE.gold} strokeWidth={1.6} />
          <Path
            d={traceStar(82, 142, 17, 4, 0.4) + traceStar(218, 142, 17, 4, 0.4)}
            fill={PALETTE.teal}
            strokeWidth={2}
          />
          <Path d={LID} fill={PALETTE.steel} stroke="none" />
          <Path
            d="M250 17Q290 22 290 62V98H274V62Q274 30 250 17Z"
            fill={PALETTE.steelShade}
            stroke="none"
          />
          <Path
            d="M20 56Q22 28 58 25H96M108 25H114"
            stroke={PALETTE.white}
            strokeWidth={4}
          />
          <Path d={LID} />
          <Path
            d={traceBox(33, 36, 234, 42, 10)}
            fill={PALETTE.outline}
            stroke={PALETTE.goldShade}
            strokeWidth={3.5}
          />
          <Path
            d={LETTERS}
            stroke={PALETTE.teal}
            strokeOpacity={0.3}
            strokeWidth={7}
          />
          <Path d={LETTERS} stroke={PALETTE.teal} strokeWidth={2.8} />
          <Path d={traceBox(5, 88, 290, 16, 6)} fill={PALETTE.gold} />
          <Path d={traceBox(140, 83, 20, 28, 5)} fill={PALETTE.goldShade} />
          <Path
            d="M131 128V119a19 19 0 0 1 38 0V128H160V119a10 10 0 0 0-20 0V128Z"
            fill={PALETTE.steel}
          />
          <Path d={traceBox(122, 125, 56, 48, 12)} fill={PALETTE.gold} />
          <Path
            d="M129 142Q128 132 138 132"
            stroke={PALETTE.white}
            strokeWidth={3}
          />
          <Path
            d="M147 149a6 6 0 1 1 6 0L155 162H145Z"
            fill={PALETTE.outline}
          />
        </OutlinedSvg>
      </View>
    </View>
  );
}
