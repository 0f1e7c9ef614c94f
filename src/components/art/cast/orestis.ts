import type {Puppet} from '../../../types/cast';
import type {Drawing, Shading} from '../../../types/drawing';
import {
  BLUE,
  BLUSH,
  BROWN,
  CREAM,
  FAIR_SKIN,
  GOLD,
  INK,
  PINK,
  SLATE,
  TEAL,
  WHITE,
} from '../drawing/palette';
import {traceBox, traceCircles, traceEllipse} from '../drawing/paths';
import {composeDrawing, drawFill, drawLine, drawSolid} from '../drawing/shapes';
import {createSuitRig, drawCollar, drawSuitTorso} from './spaceSuit';

const HAIR: Shading = ['#E3A044', '#A5622A'];
const HAIR_HIGHLIGHT = '#FFD98A';
const GLASSES_FRAME = '#2B3F9E';

function drawHead(): Drawing {
  return composeDrawing(
    drawSolid(
      'M100 168C72 140 72 84 110 64L204 70C230 90 230 126 214 156Z',
      HAIR[1],
    ),
    drawSolid('M60 118L68 111L104 150L96 157Z', GOLD[0], 3.5),
    drawSolid('M60 118L53 103L68 111Z', CREAM[0], 3.5),
    drawSolid(
      traceEllipse(90, 154, 13, 15) + traceEllipse(218, 151, 9, 13),
      FAIR_SKIN[1],
      4,
    ),
    drawSolid(
      'M94 132C92 92 116 72 154 72C194 72 218 94 216 132C220 174 196 200 158 200C120 200 94 178 94 132Z',
      FAIR_SKIN,
    ),
    drawSolid(
      'M96 142C82 126 78 104 84 88L72 82Q86 68 102 66C110 52 124 46 138 45Q128 36 130 25Q148 29 156 42Q162 30 176 29Q172 38 174 46C198 48 214 60 222 74L236 76Q232 86 226 90Q228 112 217 128Q214 108 204 96Q196 104 180 104Q186 96 184 88Q166 106 140 104Q148 98 150 90Q130 104 110 104Q108 124 96 142Z',
      HAIR[0],
    ),
    drawFill(
      'M96 135C86 122 84 106 88 94Q106 98 124 84Q122 92 120 94Q140 92 156 78Q156 88 152 95Q172 94 188 78Q192 86 191 94L205 85Q218 92 223 104Q222 114 219 119Q214 102 204 92Q196 100 185 101Q188 92 185 83Q168 102 146 102Q152 94 153 85Q130 102 108 102Q106 120 96 135Z',
      HAIR[1],
      0.45,
    ),
    drawLine(
      'M104 82Q116 64 138 60M152 60Q162 58 172 60M188 63Q200 67 206 75',
      5,
      HAIR_HIGHLIGHT,
    ),
    drawFill(
      traceEllipse(116, 173, 11, 7) + traceEllipse(198, 172, 9, 6),
      BLUSH,
      0.4,
    ),
    drawFill(traceCircles([132, 142, 23], [188, 142, 23]), WHITE, 0.5),
    drawLine(
      `${traceCircles([132, 142, 23], [188, 142, 23])}M155 140Q160 135 165 140M109 140L96 143`,
      4.5,
      GLASSES_FRAME,
    ),
    drawLine('M157 164Q164 167 166 160M85 150Q91 151 90 159', 3, BROWN[0]),
  );
}

function drawTorso(): Drawing {
  return composeDrawing(
    drawSolid(traceBox(88, 204, 46, 72, 16), BROWN),
    drawSuitTorso(TEAL),
    drawSolid(traceBox(137, 231, 36, 29, 7), WHITE, 3.5),
    drawFill(traceCircles([147, 241, 4.5]), PINK[1]),
    drawLine('M157 241L165 241M145 252L165 252', 4, TEAL[1]),
    drawSolid(
      'M109 273Q151 283 193 273L193 287Q151 297 109 287Z',
      SLATE[0],
      3.5,
    ),
    drawSolid(traceCircles([156, 285, 10]), GOLD[0], 3.5),
    drawCollar(),
  );
}

function drawNotebook(): Drawing {
  return composeDrawing(
    drawSolid(traceBox(-21, -27, 47, 60, 5), CREAM[0], 3.5),
    drawSolid(traceBox(-25, -31, 46, 59, 5), BLUE, 4),
    drawFill(traceBox(-11, -22, 25, 16, 4), WHITE),
    drawLine(
      'M-29 -20L-20 -20M-29 -8L-20 -8M-29 4L-20 4M-29 16L-20 16M-5 -14L8 -14',
      3,
      INK,
    ),
  );
}

export const ORESTIS: Puppet = {
  ...createSuitRig(TEAL, FAIR_SKIN, GOLD[0]),
  face: {
    eyeCenter: [160, 142],
    eyeOffset: 27.5,
    eyeRadii: [13.5, 15.5],
    mouthCenter: [160, 177],
    mouthScale: 0.9,
    irisColor: '#3E9B63',
    lidColor: FAIR_SKIN[1],
    browColor: HAIR[1],
    browLift: 7,
  },
  portrait: {
    center: [154, 132],
    diameter: 224,
    color: '#CCF7EE',
    borderColor: TEAL[1],
  },
  drawHead,
  drawTorso,
  drawHeldItem: drawNotebook,
};
