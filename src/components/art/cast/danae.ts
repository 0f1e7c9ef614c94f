import type {Puppet} from '../../../types/cast';
import type {Drawing, Shading} from '../../../types/drawing';
import {
  BLUSH,
  BROWN,
  GOLD,
  ORANGE,
  SKY,
  SLATE,
  SNOW,
  TAN_SKIN,
  VIOLET,
  WHITE,
} from '../drawing/palette';
import {
  traceBox,
  traceCircles,
  traceEllipse,
  traceScallops,
  traceStar,
} from '../drawing/paths';
import {
  composeDrawing,
  drawFill,
  drawLine,
  drawSolid,
  drawTube,
} from '../drawing/shapes';
import {createSuitRig, drawCollar, drawSuitTorso} from './spaceSuit';

const HAIR: Shading = ['#83402B', '#5A2823'];
const HAIR_HIGHLIGHT = '#B96B3F';
const FRINGE_PATH =
  'M88 138C100 144 110 130 104 120C116 120 122 110 119 100C128 108 142 104 145 96C152 105 168 105 173 96C180 104 192 104 199 99C198 110 204 117 211 117C208 128 216 136 224 132';

function drawHead(): Drawing {
  return composeDrawing(
    drawSolid(
      traceScallops(82, 164, 27, 30, 7) + traceScallops(220, 160, 24, 28, 7),
      HAIR[1],
    ),
    drawSolid(traceScallops(150, 110, 86, 72, 14), HAIR),
    drawSolid(traceEllipse(92, 152, 12, 14), TAN_SKIN[1], 4),
    drawSolid(
      'M94 132C92 92 116 72 154 72C194 72 218 94 216 132C222 172 198 200 158 200C120 200 94 176 94 132Z',
      TAN_SKIN,
    ),
    drawFill(`${FRINGE_PATH}L222 96L196 60L120 60L84 92Z`, HAIR[0]),
    drawLine(FRINGE_PATH, 4),
    drawSolid(traceStar(90, 170, 8), GOLD[0], 2.5),
    drawLine(
      'M74 124C66 114 76 102 85 108M72 182C63 180 61 170 66 165M232 160C239 164 238 174 230 177M92 70C90 58 102 52 110 56M138 42C144 34 156 36 160 42M196 54C206 52 214 60 212 68M226 104C234 106 236 116 230 121',
      4,
      HAIR_HIGHLIGHT,
    ),
    drawTube('M68 96Q150 48 232 92', 9, VIOLET[0]),
    drawSolid(traceCircles([133, 70, 22], [181, 70, 22]), GOLD[0]),
    drawSolid(traceCircles([133, 70, 14], [181, 70, 14]), SKY[1], 3),
    drawLine(
      'M126 71L134 63M133 76L138 71M174 71L182 63M181 76L186 71',
      3.5,
      WHITE,
    ),
    drawFill(
      traceEllipse(117, 168, 12, 8) + traceEllipse(199, 167, 10, 8),
      BLUSH,
      0.45,
    ),
    drawFill(
      traceCircles(
        [113, 166, 1.6],
        [121, 165, 1.6],
        [118, 171, 1.6],
        [196, 165, 1.6],
        [203, 165, 1.6],
        [199, 170, 1.6],
      ),
      BROWN[1],
    ),
    drawLine('M158 161Q165 164 167 157M88 148Q93 149 92 156', 3, BROWN[1]),
  );
}

function drawTorso(): Drawing {
  return composeDrawing(
    drawSolid(traceBox(94, 208, 40, 62, 14), SLATE),
    drawSuitTorso(ORANGE),
    drawSolid(traceCircles([156, 245, 17]), VIOLET[0], 3.5),
    drawFill('M160 232L147 248L155 248L152 259L166 242L158 242Z', GOLD[0]),
    drawSolid(
      'M109 273Q151 283 193 273L193 287Q151 297 109 287Z',
      BROWN[1],
      3.5,
    ),
    drawSolid(traceBox(145, 275, 22, 19, 5), GOLD[0], 3.5),
    drawSolid(
      'M176 308L176 282C168 278 169 266 176 263L177 272L184 272L185 263C192 266 193 278 185 282L185 308Q180 314 176 308Z',
      SNOW[1],
      3,
    ),
    drawCollar(),
  );
}

export const DANAE: Puppet = {
  ...createSuitRig(ORANGE, TAN_SKIN, VIOLET[0]),
  face: {
    eyeCenter: [160, 141],
    eyeOffset: 26,
    eyeRadii: [15, 17.5],
    mouthCenter: [161, 174],
    mouthScale: 1,
    irisColor: '#A35A24',
    lidColor: TAN_SKIN[1],
    browColor: HAIR[1],
    hasLashes: true,
  },
  portrait: {
    center: [152, 134],
    diameter: 228,
    color: '#FFE7B3',
    borderColor: ORANGE[1],
  },
  drawHead,
  drawTorso,
};
