import type {Random} from 'random';
import type {BackdropLayer} from '../../../src/types/backdrop';
import type {Rectangle} from '../../../src/types/geometry';
import type {Markup} from '../svg/elements';

/** Phones show only y = 130 to 870, and a 4:3 tablet only x = 130 to 1470. */
export const FRAME: Rectangle = {x: 0, y: 0, width: 1600, height: 1000};

export type DrawScene = (random: Random) => Record<BackdropLayer, Markup>;

/** The full width of the frame between two heights. */
export function createBand(top: number, bottom: number): Rectangle {
  return {...FRAME, y: top, height: bottom - top};
}

/** The far edge of the level ground on which characters stand. */
export const GROUND_EDGE = createBand(636, 654);

export const GROUND = createBand(672, 1000);
