import type {Expression, Puppet} from '../../../types/cast';
import type {Coordinates, Drawing} from '../../../types/drawing';
import {
  BLUSH,
  CREAM,
  GOLD,
  LILAC,
  PINK,
  VIOLET,
  WHITE,
} from '../drawing/palette';
import {
  mirrorPath,
  traceCircles,
  traceEllipse,
  traceStar,
  transformPath,
} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawGlow,
  drawLine,
  drawSolid,
  drawTube,
} from '../drawing/shapes';
import {LUMI_ARMS} from './lumiArms';

const HEAD_AXIS_X = 152;

interface Mood {
  glowColor: string;
  /** The centre of the left antenna's bulb. */
  bulb: Coordinates;
  /** The rotation of the left ear in degrees; positive values lift it. */
  earRotation: number;
}

const MOODS: Record<Expression, Mood> = {
  neutral: {glowColor: '#7DF3E1', bulb: [94, 36], earRotation: 0},
  happy: {glowColor: '#FFE14D', bulb: [96, 32], earRotation: 10},
  laughing: {glowColor: '#FF8AD0', bulb: [90, 32], earRotation: 28},
  worried: {glowColor: '#FFAE5C', bulb: [80, 54], earRotation: -14},
  surprised: {glowColor: '#F4FBFF', bulb: [112, 28], earRotation: 44},
  thinking: {glowColor: '#E2A8FF', bulb: [108, 34], earRotation: 4},
  determined: {glowColor: '#A8F55A', bulb: [102, 30], earRotation: 20},
  sad: {glowColor: '#6FB4FF', bulb: [72, 70], earRotation: -22},
};

function drawAntennae(expression: Expression): Drawing {
  const {glowColor, bulb} = MOODS[expression];
  const [x, y] = bulb;
  const rightX = 2 * HEAD_AXIS_X - x;
  return composeDrawing(
    drawGlow(glowColor, 33, bulb, [rightX, y]),
    drawTube(
      mirrorPath(`M128 90Q130 ${y / 2 + 22} ${x} ${y}`, HEAD_AXIS_X),
      6,
      LILAC[0],
    ),
    drawSolid(traceCircles([x, y, 15], [rightX, y, 15]), glowColor, 4),
    drawFill(
      traceCircles([x - 4, y - 5, 4.5], [rightX - 4, y - 5, 4.5]),
      WHITE,
    ),
  );
}

function drawHead(expression: Expression): Drawing {
  const traceEars = (path: string) =>
    mirrorPath(
      transformPath(path, {
        x: 88,
        y: 112,
        rotation: MOODS[expression].earRotation,
      }),
      HEAD_AXIS_X,
    );
  return composeDrawing(
    drawSolid(
      traceEars(
        'M8 -12C-28 -24 -66 4 -70 44C-71 56 -60 58 -55 51C-52 64 -38 62 -36 51C-28 58 -18 52 -19 42C-4 36 8 20 8 -12Z',
      ),
      LILAC[1],
    ),
    drawFill(
      traceEars('M-4 0C-28 -6 -52 14 -56 38C-36 44 -8 30 -4 0Z'),
      PINK[0],
    ),
    drawSolid(
      'M152 76C204 76 230 102 235 140Q240 152 252 158Q246 165 238 166Q241 174 247 179Q238 185 227 183C212 206 184 214 152 214C120 214 92 206 77 183Q66 185 57 179Q63 174 66 166Q58 165 52 158Q64 152 69 140C74 102 100 76 152 76Z',
      LILAC,
    ),
    drawSolid(
      'M136 82Q132 70 138 62Q146 66 149 73Q152 58 164 55Q166 66 163 74Q169 70 176 71Q175 79 169 83',
      LILAC[0],
      4,
    ),
    drawFill(
      'M158 156C180 156 200 168 198 186C196 202 176 208 157 208C136 208 118 202 117 186C116 168 136 156 158 156Z',
      CREAM[0],
    ),
    drawFill(
      traceCircles([157, 98, 5], [145, 106, 3.2], [169, 106, 3.2]),
      LILAC[1],
    ),
    drawFill(
      traceEllipse(97, 170, 14, 9) + traceEllipse(214, 168, 11, 9),
      BLUSH,
      0.55,
    ),
    drawSolid(
      'M149 159Q158 154 167 159Q165 168 158 168Q151 168 149 159Z',
      VIOLET[1],
      3,
    ),
  );
}

function drawTorso(): Drawing {
  return composeDrawing(
    drawTube('M84 344C48 362 24 346 26 316', 14, LILAC[1]),
    drawSolid(
      'M26 326C4 322 4 298 14 288L19 294Q20 280 31 274Q32 286 38 292L43 287C52 304 46 324 26 326Z',
      PINK,
      4,
    ),
    drawSolid(
      'M96 186C62 204 56 262 58 306C60 356 100 376 152 376C204 376 244 356 246 306C248 262 242 204 208 186Z',
      LILAC,
    ),
    drawFill(
      'M156 232C194 232 214 272 214 310C214 346 188 362 156 362C122 362 98 346 98 310C98 272 118 232 156 232Z',
      CREAM[1],
    ),
    drawFill(
      'M154 232C188 232 206 270 206 304C206 338 184 353 154 353C122 353 98 342 98 310C98 272 118 232 154 232Z',
      CREAM[0],
    ),
    drawLine('M126 312L150 288L182 300L166 330', 2.5, GOLD[1], 0.7),
    drawFill(
      traceStar(150, 288, 13) +
        traceStar(126, 312, 8) +
        traceStar(182, 300, 9) +
        traceStar(166, 330, 7),
      GOLD[1],
    ),
    drawSolid(
      'M112 196Q108 216 114 230Q120 228 124 224Q126 238 136 246Q140 240 142 235Q146 250 156 257Q164 248 168 235Q171 240 175 245Q183 236 185 224Q188 228 193 229Q198 214 194 196Z',
      PINK,
      4,
    ),
  );
}

function drawLeg(): Drawing {
  return composeDrawing(
    drawSolid(
      'M-28 -10L26 -10L26 22C42 26 44 50 28 52L-20 52C-36 50 -32 20 -28 -10Z',
      LILAC,
    ),
    drawSolid(
      'M-8 52C-10 38 6 38 6 52C6 38 21 38 20 52C20 38 37 38 32 51Z',
      CREAM[0],
      3,
    ),
  );
}

export const LUMI: Puppet = {
  neck: [152, 204],
  shoulders: [
    [92, 226],
    [212, 226],
  ],
  hips: [
    [112, 342],
    [190, 342],
  ],
  shadowRadius: 100,
  ...LUMI_ARMS,
  face: {
    eyeCenter: [157, 140],
    eyeOffset: 37,
    eyeRadii: [19, 21],
    mouthCenter: [158, 179],
    mouthScale: 1.25,
    irisColor: '#2BA7D9',
    lidColor: LILAC[1],
    browColor: VIOLET[1],
  },
  portrait: {
    center: [153, 122],
    diameter: 252,
    color: '#3B2F8F',
    borderColor: LILAC[0],
  },
  drawHead,
  drawTorso,
  drawLeg,
  drawAntennae,
};
