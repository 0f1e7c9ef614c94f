import type {Point, Rectangle} from '../../../types/geometry';
import type {Camera, GroundLayout, Viewport} from '../../../types/stage';
import type {Line} from '../../../types/story';
import {clampNumber} from '../../../utils/numbers';

export const WIDE_CAMERA: Camera = {zoom: 1, x: 0, y: 0};

const MAX_GROUND_ZOOM = 1.42;

/** The height that an actor needs for a jump or a neighbour's thought cloud, relative to their own. */
const HEADROOM_RATIO = 1.08;

/** The width of a face, relative to its actor's frame. */
const FACE_WIDTH_RATIO = 0.4;

/** Pans `target` towards `screenPoint` as far as possible without uncovering the edge of the backdrop. */
export function aimCamera(
  viewport: Viewport,
  zoom: number,
  target: Point,
  screenPoint: Point,
): Camera {
  function computePan(screenSize: number, from: number, to: number) {
    const center = screenSize / 2;
    const maxPan = center * (zoom - 1);
    return clampNumber(to - center - (from - center) * zoom, -maxPan, maxPan);
  }
  return {
    zoom,
    x: computePan(viewport.width, target.x, screenPoint.x),
    y: computePan(viewport.height, target.y, screenPoint.y),
  };
}

/** Zooms until `frames` fill the action area, and keeps the ground line where it is. */
function fitCamera(viewport: Viewport, frames: Rectangle[]): Camera {
  const {actionArea} = viewport;
  const groundY = actionArea.y + actionArea.height;
  const left = Math.min(...frames.map(({x}) => x));
  const right = Math.max(...frames.map(({x, width}) => x + width));
  const top = Math.min(...frames.map(({y}) => y));
  const zoom = Math.min(
    actionArea.width / (right - left),
    actionArea.height / (groundY - top),
  );
  return aimCamera(
    viewport,
    clampNumber(zoom, 1, MAX_GROUND_ZOOM),
    {x: (left + right) / 2, y: groundY},
    {x: actionArea.x + actionArea.width / 2, y: groundY},
  );
}

function addHeadroom(frame: Rectangle): Rectangle {
  const height = frame.height * HEADROOM_RATIO;
  return {...frame, y: frame.y + frame.height - height, height};
}

function isFaceCropped(
  viewport: Viewport,
  camera: Camera,
  frame: Rectangle,
): boolean {
  const center = viewport.width / 2;
  const visibleLeft = center - (center + camera.x) / camera.zoom;
  const faceCenter = frame.x + frame.width / 2;
  return (
    Math.abs(faceCenter - visibleLeft) < (frame.width * FACE_WIDTH_RATIO) / 2
  );
}

/** Fits `frames`, and widens to take in any listener whose face the left edge would cut. */
function fitWholeFaces(
  viewport: Viewport,
  frames: Rectangle[],
  listenerFrames: Rectangle[],
): Camera {
  const camera = fitCamera(viewport, frames);
  const croppedFrame = listenerFrames.find(
    frame => !frames.includes(frame) && isFaceCropped(viewport, camera, frame),
  );
  return croppedFrame
    ? fitWholeFaces(viewport, [...frames, croppedFrame], listenerFrames)
    : camera;
}

/** Every framing keeps the speaker in view. */
export function computeGroundCamera(
  viewport: Viewport,
  {actors, subjectFrame}: GroundLayout,
  {framing, speaker}: Pick<Line, 'framing' | 'speaker'>,
): Camera {
  const actorFrames = actors.map(({frame}) => frame);
  const speakerFrames = actors
    .filter(({characterId}) => characterId === speaker)
    .map(({frame}) => frame);
  switch (framing) {
    case 'wide':
      return WIDE_CAMERA;
    case 'cast':
      return fitCamera(viewport, actorFrames.map(addHeadroom));
    case 'subject':
      return fitWholeFaces(
        viewport,
        [subjectFrame, ...speakerFrames],
        actorFrames,
      );
  }
}
