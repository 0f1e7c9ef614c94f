import type {CharacterId} from './cast';
import type {Point, Rectangle, Size} from './geometry';

/** The screen as the scene's stage. All values are in points. */
export interface Viewport extends Size {
  /** The part of the screen above the subtitle and inside the safe area. Its bottom edge is the ground line. */
  actionArea: Rectangle;
}

/** A zoom about the centre of the screen, followed by a pan of `x` and `y` points. */
export interface Camera extends Point {
  zoom: number;
}

export interface ActorLayout {
  characterId: CharacterId;
  frame: Rectangle;
}

export interface GroundLayout {
  actors: ActorLayout[];
  subjectFrame: Rectangle;
}
