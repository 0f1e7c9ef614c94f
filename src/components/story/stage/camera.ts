import type {Point, Rectangle} from '../../../types/geometry';
import type {Camera, GroundLayout, Viewport} from '../../../types/stage';
import type {Line} from '../../../types/story';
import {clampNumber} from '../../../utils/numbers';

export const WIDE_CAMERA: Camera = {zoom: 1, x: 0, y: 0};

const MAX_GROUND_ZOOM = 1.55;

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

/** Every framing keeps the speaker in view. */
export function computeGroundCamera(
  viewport: Viewport,
  {actors, subjectFrame}: GroundLayout,
  {framing, speaker}: Pick<Line, 'framing' | 'speaker'>,
): Camera {
  switch (framing) {
    case 'wide':
      return WIDE_CAMERA;
    case 'cast':
      return fitCamera(
        viewport,
        actors.map(({frame}) => frame),
      );
    case 'subject':
      return fitCamera(viewport, [
        subjectFrame,
        ...actors
          .filter(({characterId}) => characterId === speaker)
          .map(({frame}) => frame),
      ]);
  }
}
