import type {Coordinates, Drawing, Shading} from './drawing';

export type CharacterId = 'danae' | 'orestis' | 'lumi';

export type Pose =
  'idle' | 'walk' | 'point' | 'cheer' | 'worry' | 'think' | 'wave';

/** A character who speaks in the idle pose takes the "explain" pose. */
export type PuppetPose = Pose | 'explain';

export type Expression =
  | 'neutral'
  | 'happy'
  | 'laughing'
  | 'worried'
  | 'surprised'
  | 'thinking'
  | 'determined'
  | 'sad';

export interface Face {
  /** The midpoint between the eyes. */
  eyeCenter: Coordinates;
  /** The distance from `eyeCenter` to the centre of each eye. */
  eyeOffset: number;
  eyeRadii: Coordinates;
  mouthCenter: Coordinates;
  mouthScale: number;
  irisColor: string;
  lidColor: string;
  browColor: string;
  /** Raises the brows clear of glasses. */
  browLift?: number;
  hasLashes?: boolean;
}

export type HandShape = 'open' | 'relaxed' | 'fist' | 'pointing';

export interface ArmPose {
  /** The control point of the curve from the shoulder to the wrist. */
  elbow: Coordinates;
  wrist: Coordinates;
  handShape: HandShape;
  /** Mirrors the hand. */
  isThumbRight?: boolean;
}

export interface ArmStyle {
  shading: Shading;
  width: number;
  hasShoulderSeam: boolean;
  drawHand(handShape: HandShape): Drawing;
}

/** 0 is the limb on the viewer's left and 1 the limb on the viewer's right. */
export type LimbIndex = 0 | 1;

/** A character that faces right on a canvas of 300 × 400 units. */
export interface Puppet {
  neck: Coordinates;
  shoulders: [Coordinates, Coordinates];
  hips: [Coordinates, Coordinates];
  shadowRadius: number;
  armStyle: ArmStyle;
  armPoses: Record<PuppetPose, [ArmPose, ArmPose]>;
  face: Face;
  /** The circle of the canvas that the portrait shows, and the colours of its badge. */
  portrait: {
    center: Coordinates;
    diameter: number;
    color: string;
    borderColor: string;
  };
  drawHead(expression: Expression): Drawing;
  drawTorso(): Drawing;
  /** Draws a leg whose hip is at the origin. */
  drawLeg(): Drawing;
  /** Draws the item in the left hand, centred on the origin. */
  drawHeldItem?(): Drawing;
  drawAntennae?(expression: Expression): Drawing;
}
