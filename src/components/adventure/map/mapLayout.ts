import type {Metrics} from '../../../hooks/useMetrics';
import {clampNumber} from '../../../utils/numbers';
import {
  getStopPosition,
  MAP_SIZE,
  MAP_TILE_WIDTH,
  STOP_SPACING,
  TRAIL_BOTTOM_Y,
  type StopId,
} from './trailGeometry';

/** The smallest scale at which the longest title fits between two stops. */
const MIN_SCALE = 0.54;
const TITLE_GAP = 6;
/** The height of a title of three lines with its padding, in font sizes. */
const MAX_TITLE_HEIGHT_EM = 4.4;

/** All lengths are in points. */
export interface MapLayout {
  /** Points per art unit. */
  scale: number;
  contentWidth: number;
  viewportWidth: number;
  /** The top of the art in the viewport. It is negative where a low screen crops the sky. */
  artTop: number;
  nodeSize: number;
  titleSize: number;
}

export function createMapLayout(
  {width, height, scaleSize}: Metrics,
  bottomPadding: number,
): MapLayout {
  const coverScale = Math.max(MIN_SCALE, height / MAP_SIZE.height);
  // Tiles of a fractional width would show seams.
  const scale = Math.ceil(coverScale * MAP_TILE_WIDTH) / MAP_TILE_WIDTH;
  const nodeSize = scaleSize(72, 90);
  const titleSize = scaleSize(12, 16);
  const lowestTitleBottom =
    TRAIL_BOTTOM_Y * scale + nodeSize / 2 + titleSize * MAX_TITLE_HEIGHT_EM;
  return {
    scale,
    contentWidth: MAP_SIZE.width * scale,
    viewportWidth: width,
    artTop: clampNumber(
      height - bottomPadding - lowestTitleBottom,
      height - MAP_SIZE.height * scale,
      0,
    ),
    nodeSize,
    titleSize,
  };
}

/** The box of a stop's marker and title, with the marker centred on the trail. */
export function getStopFrame(
  {scale, artTop, nodeSize}: MapLayout,
  stopId: StopId,
) {
  const {x, y} = getStopPosition(stopId);
  const width = Math.floor(STOP_SPACING * scale) - TITLE_GAP;
  return {
    left: Math.round(x * scale - width / 2),
    top: Math.round(artTop + y * scale - nodeSize / 2),
    width,
  };
}

export function getCenteringOffset(
  {scale, contentWidth, viewportWidth}: MapLayout,
  stopId: StopId,
): number {
  const offset = getStopPosition(stopId).x * scale - viewportWidth / 2;
  return Math.round(clampNumber(offset, 0, contentWidth - viewportWidth));
}

/** Whether a span centred on `centerX`, both in art units, shows at `scrollOffset`. */
export function isSpanInView(
  {scale, viewportWidth}: MapLayout,
  scrollOffset: number,
  centerX: number,
  spanWidth: number,
): boolean {
  const distance = Math.abs(
    centerX * scale - (scrollOffset + viewportWidth / 2),
  );
  return distance < (viewportWidth + spanWidth * scale) / 2;
}
