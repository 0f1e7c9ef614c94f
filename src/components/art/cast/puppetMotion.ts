import type {ViewStyle} from 'react-native';
import {css, type CSSKeyframesRule} from 'react-native-reanimated';
import type {CharacterId, PuppetPose} from '../../../types/cast';

type Transform = Exclude<ViewStyle['transform'], string | undefined>;

export interface JointMotion {
  keyframes: CSSKeyframesRule;
  durationMs: number;
  /** The transform of the joint when motion is disabled. */
  stillTransform: Transform;
}

interface PoseMotion {
  body: JointMotion;
  head: JointMotion;
  arms?: [JointMotion | undefined, JointMotion];
  legs?: [JointMotion, JointMotion];
}

/** The side of a joint's view, in canvas units. */
export const JOINT_SIZE = 40;

/** A percentage, so that `canvasUnits` scale with the puppet. */
function createLift(canvasUnits: number) {
  return {translateY: `${(-100 * canvasUnits) / JOINT_SIZE}%` as const};
}

/** Creates a loop from transforms keyed by percentage. It ends on the transform at 0. */
function createLoop(
  durationMs: number,
  transforms: Record<number, Transform>,
): JointMotion {
  const frames = Object.entries({...transforms, 100: transforms[0]}).map(
    ([percentage, transform]) => [`${percentage}%`, {transform}],
  );
  return {
    keyframes: css.keyframes(Object.fromEntries(frames)),
    durationMs,
    stillTransform: [],
  };
}

function createSwing(
  durationMs: number,
  fromDegrees: number,
  toDegrees: number,
): JointMotion {
  const stillTransform = [{rotate: `${fromDegrees}deg`}];
  return {
    ...createLoop(durationMs, {
      0: stillTransform,
      50: [{rotate: `${toDegrees}deg`}],
    }),
    stillTransform,
  };
}

const STRIDE_MS = 640;
const JUMP_MS = 720;
const BREATH_MS = 3200;

const BREATHE = createLoop(BREATH_MS, {
  0: [{rotate: '0.1deg'}, {scaleY: 1}],
  50: [{rotate: '0.6deg'}, {scaleY: 1.018}],
});

const JUMP = createLoop(JUMP_MS, {
  0: [createLift(0), {scaleY: 0.95}],
  45: [createLift(28), {scaleY: 1.03}],
  85: [createLift(0), {scaleY: 1}],
});

export const POSE_MOTIONS: Record<PuppetPose, PoseMotion> = {
  idle: {body: BREATHE, head: createSwing(2 * BREATH_MS, -1.5, 2)},
  explain: {
    body: BREATHE,
    head: createSwing(1300, -3, 2),
    arms: [undefined, createSwing(1700, 4, -10)],
  },
  walk: {
    body: createLoop(STRIDE_MS / 2, {
      0: [createLift(-2), {rotate: '2deg'}],
      50: [createLift(6), {rotate: '2deg'}],
    }),
    head: createSwing(STRIDE_MS, -2, 1),
    arms: [createSwing(STRIDE_MS, -16, 18), createSwing(STRIDE_MS, 16, -18)],
    legs: [createSwing(STRIDE_MS, 18, -22), createSwing(STRIDE_MS, -20, 20)],
  },
  point: {
    body: BREATHE,
    head: createSwing(BREATH_MS, -4, -1),
    arms: [undefined, createSwing(1100, 0, -7)],
  },
  cheer: {
    body: JUMP,
    head: createSwing(2 * JUMP_MS, -4, 4),
    arms: [createSwing(JUMP_MS, -4, 10), createSwing(JUMP_MS, 4, -10)],
  },
  worry: {body: createSwing(260, -0.4, 0.4), head: createSwing(1800, 3, -3)},
  think: {body: BREATHE, head: createSwing(BREATH_MS, -6, -3)},
  wave: {
    body: BREATHE,
    head: createSwing(1600, -5, -1),
    arms: [undefined, createSwing(620, 0, 20)],
  },
};

export const BLINK = createLoop(4300, {
  0: [{scaleY: 1}],
  94: [{scaleY: 1}],
  97: [{scaleY: 0.08}],
});

export const TALK = createLoop(640, {
  0: [{scaleX: 1}, {scaleY: 1}],
  22: [{scaleX: 0.92}, {scaleY: 0.3}],
  48: [{scaleX: 0.74}, {scaleY: 0.95}],
  74: [{scaleX: 1}, {scaleY: 0.4}],
});

export const ANTENNA_SWAY = createSwing(2400, -3, 3);

/** Offsets into every loop, so that characters side by side never blink or jump in unison. */
export const PHASE_OFFSETS_MS: Record<CharacterId, number> = {
  danae: 0,
  orestis: 1700,
  lumi: 2650,
};
