import type {ArmPose, HandShape, Puppet} from '../../../types/cast';
import type {Drawing} from '../../../types/drawing';
import {LILAC, PINK} from '../drawing/palette';
import {traceEllipse} from '../drawing/paths';
import {composeDrawing, drawFill, drawSolid} from '../drawing/shapes';

// A paw points up from a wrist at the origin, thumb on the left.
const FLAT_PAW_PATH =
  'M-19 2Q-19 -2 -22 -6C-32 -14 -26 -27 -17 -19C-20 -36 -7 -39 -5 -31L-5 -26L-5 -32C-3 -42 9 -41 9 -31L9 -26L9 -31C15 -37 23 -31 22 -20Q21 -8 19 2';

const PAW_PATHS: Record<HandShape, string> = {
  open: FLAT_PAW_PATH,
  relaxed: FLAT_PAW_PATH,
  fist: 'M-19 2C-24 -6 -23 -14 -20 -20C-19 -30 -9 -32 -7 -26L-7 -20L-7 -27C-4 -35 6 -35 7 -27L7 -20L7 -26C12 -32 21 -28 21 -19Q22 -8 19 2',
  pointing:
    'M-19 2C-23 -6 -21 -14 -19 -20L-19 -37C-19 -47 -4 -47 -4 -37L-4 -20L-4 -25C0 -32 9 -30 9 -24L9 -18L9 -23C15 -28 22 -23 22 -16Q22 -6 19 2',
};

function drawPaw(handShape: HandShape): Drawing {
  return composeDrawing(
    drawSolid(PAW_PATHS[handShape], LILAC[0], 4),
    handShape === 'open' ? drawFill(traceEllipse(1, -13, 10, 8), PINK[0]) : [],
  );
}

const LEFT_AT_REST: ArmPose = {
  elbow: [56, 248],
  wrist: [60, 288],
  handShape: 'relaxed',
};
const RIGHT_AT_REST: ArmPose = {
  elbow: [248, 248],
  wrist: [246, 288],
  handShape: 'relaxed',
  isThumbRight: true,
};
const LEFT_ON_BELLY: ArmPose = {
  elbow: [44, 276],
  wrist: [92, 290],
  handShape: 'relaxed',
};

export const LUMI_ARMS: Pick<Puppet, 'armStyle' | 'armPoses'> = {
  armStyle: {
    shading: LILAC,
    width: 34,
    hasShoulderSeam: false,
    drawHand: drawPaw,
  },
  armPoses: {
    idle: [LEFT_AT_REST, RIGHT_AT_REST],
    walk: [LEFT_AT_REST, RIGHT_AT_REST],
    point: [
      LEFT_ON_BELLY,
      {elbow: [232, 238], wrist: [254, 228], handShape: 'pointing'},
    ],
    cheer: [
      {
        elbow: [52, 226],
        wrist: [40, 188],
        handShape: 'fist',
        isThumbRight: true,
      },
      {elbow: [252, 226], wrist: [264, 188], handShape: 'fist'},
    ],
    explain: [
      LEFT_ON_BELLY,
      {elbow: [226, 272], wrist: [256, 260], handShape: 'open'},
    ],
    worry: [
      {elbow: [62, 290], wrist: [118, 276], handShape: 'fist'},
      {
        elbow: [244, 290],
        wrist: [190, 276],
        handShape: 'fist',
        isThumbRight: true,
      },
    ],
    think: [
      LEFT_ON_BELLY,
      {
        elbow: [262, 304],
        wrist: [202, 240],
        handShape: 'fist',
        isThumbRight: true,
      },
    ],
    wave: [
      LEFT_AT_REST,
      {elbow: [256, 236], wrist: [264, 200], handShape: 'open'},
    ],
  },
};
