import type {Point, Rectangle, Size} from './geometry';

/** An area of a board. Where zones overlap, the nearest `center` wins. */
export interface Zone {
  frame: Rectangle;
  center: Point;
}

export interface DragPiece {
  /** The position at rest. */
  center: Point;
  /** Where a touch picks the piece up. Empty for a piece that cannot be dragged. */
  gripZones: Zone[];
}

export interface Drag {
  pieceIndex: number;
  phase: 'pressed' | 'moving' | 'released';
  /** The touch that holds the piece. */
  touchId: number;
  /** The window position at which that touch began. */
  touchOrigin: Point;
  center: Point;
  snapCenter: Point | null;
}

/** The index of the card in each slot, or null for an empty slot. */
export type Slots = (number | null)[];

export interface SlotDraft {
  slots: Slots;
}

export interface SlotLayout {
  cardSize: Size;
  /** The tray position of each card. */
  trayCenters: Point[];
  slotZones: Zone[];
  /** For each slot, where a worked answer shows the card that the child put in it. */
  attemptCenters: Point[];
  attemptScale: number;
  undoFrame: Rectangle;
}
