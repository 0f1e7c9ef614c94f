import type {ArmPose, HandShape, Puppet} from '../../../types/cast';
import type {Drawing, Shading} from '../../../types/drawing';
import {SLATE, SNOW, WHITE} from '../drawing/palette';
import {traceBox} from '../drawing/paths';
import {composeDrawing, drawSolid} from '../drawing/shapes';

// A hand points up from a wrist at the origin, thumb on the left. Its outline is open at the wrist.
const HAND_PATHS: Record<HandShape, string> = {
  // The fingers stay together: a spread palm towards the viewer is an insult in Greece.
  open: 'M-10 0C-13 -5 -18 -9 -20 -16C-21 -23 -13 -24 -10 -16L-10 -32C-10 -39 -2 -39 -2 -33L-2 -24L-2 -35C-1 -42 7 -41 7 -34L6 -23L7 -31C9 -37 15 -35 15 -28C16 -16 15 -6 10 0',
  relaxed:
    'M-10 0C-12 -4 -18 -9 -19 -16C-19 -23 -12 -23 -9 -15L-9 -27C-9 -34 -1 -34 -1 -28L-1 -21L-1 -29C0 -35 7 -34 7 -28L7 -20L7 -26C9 -31 15 -29 15 -23C16 -14 14 -6 10 0',
  fist: 'M-10 0C-16 -4 -18 -10 -16 -16C-17 -24 -9 -27 -5 -24C-2 -28 4 -27 6 -24C11 -26 16 -22 16 -17C17 -9 15 -4 10 0M-5 -24L-5 -19M6 -24L5 -18M-16 -15Q-4 -16 -3 -9',
  pointing:
    'M-10 0Q-14 -6 -14 -16L-15 -39C-15 -47 -5 -47 -5 -39L-4 -25C0 -29 5 -28 6 -24C11 -26 16 -22 16 -17C17 -9 15 -4 10 0M6 -24L5 -18M-14 -17Q-1 -21 0 -14Q-1 -10 -7 -9',
};

const LEFT_AT_REST: ArmPose = {
  elbow: [96, 242],
  wrist: [94, 276],
  handShape: 'relaxed',
};
const RIGHT_AT_REST: ArmPose = {
  elbow: [207, 242],
  wrist: [209, 276],
  handShape: 'relaxed',
  isThumbRight: true,
};
const LEFT_ON_HIP: ArmPose = {
  elbow: [66, 250],
  wrist: [98, 272],
  handShape: 'fist',
};

const ARM_POSES: Puppet['armPoses'] = {
  idle: [LEFT_ON_HIP, RIGHT_AT_REST],
  walk: [
    LEFT_AT_REST,
    {elbow: [200, 262], wrist: [220, 264], handShape: 'fist'},
  ],
  point: [
    LEFT_ON_HIP,
    {elbow: [216, 230], wrist: [248, 214], handShape: 'pointing'},
  ],
  cheer: [
    {elbow: [78, 220], wrist: [60, 184], handShape: 'fist', isThumbRight: true},
    {elbow: [228, 220], wrist: [246, 182], handShape: 'fist'},
  ],
  worry: [
    {elbow: [76, 276], wrist: [118, 262], handShape: 'fist'},
    {
      elbow: [226, 262],
      wrist: [208, 216],
      handShape: 'relaxed',
      isThumbRight: true,
    },
  ],
  think: [
    LEFT_ON_HIP,
    {
      elbow: [222, 284],
      wrist: [190, 226],
      handShape: 'fist',
      isThumbRight: true,
    },
  ],
  wave: [
    LEFT_AT_REST,
    {elbow: [236, 232], wrist: [248, 190], handShape: 'open'},
  ],
  explain: [
    LEFT_ON_HIP,
    {elbow: [204, 266], wrist: [234, 250], handShape: 'open'},
  ],
};

export function drawSuitTorso(suit: Shading): Drawing {
  return drawSolid(
    'M122 206C134 198 170 198 182 206C192 230 194 266 190 300C170 311 132 311 112 300C108 266 112 230 122 206Z',
    suit,
  );
}

export function drawCollar(): Drawing {
  return drawSolid(
    'M118 198C118 184 190 184 190 198C192 226 116 226 118 198Z',
    SNOW,
    4,
  );
}

/** Creates the limbs and joints that the two children share. */
export function createSuitRig(suit: Shading, skin: Shading, trimColor: string) {
  return {
    neck: [154, 196],
    shoulders: [
      [119, 226],
      [184, 226],
    ],
    hips: [
      [129, 296],
      [173, 296],
    ],
    shadowRadius: 66,
    armPoses: ARM_POSES,
    armStyle: {
      shading: suit,
      width: 23,
      hasShoulderSeam: true,
      drawHand: handShape =>
        composeDrawing(
          drawSolid(HAND_PATHS[handShape], skin[0], 3.2),
          drawSolid(traceBox(-16, -2, 32, 13, 5), WHITE, 3.5),
        ),
    },
    drawLeg: () =>
      composeDrawing(
        drawSolid(
          'M-18 -8L18 -8C20 16 18 38 16 60L-16 60C-20 38 -20 16 -18 -8Z',
          suit,
        ),
        drawSolid(traceBox(-9, 22, 22, 19, 8), trimColor, 3),
        drawSolid(
          'M-17 58L16 58L17 70C30 71 35 80 34 92L-19 92Q-21 74 -17 58Z',
          SNOW,
        ),
        drawSolid(traceBox(-20, 51, 40, 12, 5), trimColor, 3.5),
        drawSolid(traceBox(-21, 88, 57, 10, 4), SLATE[0], 4),
      ),
  } satisfies Partial<Puppet>;
}
