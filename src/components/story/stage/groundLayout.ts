import type {CharacterId} from '../../../types/cast';
import type {Rectangle} from '../../../types/geometry';
import type {ActorLayout, GroundLayout, Viewport} from '../../../types/stage';
import {clampNumber, sumNumbers} from '../../../utils/numbers';

const CHARACTER_ASPECT_RATIO = 0.75;
const SUBJECT_ASPECT_RATIO = 1.6;
const BACKDROP_ASPECT_RATIO = 1.6;

/** Where feet stand in a backdrop, as a fraction of its height. */
const BACKDROP_GROUND_LINE = 0.78;

/** Heights, and widths without outstretched arms, relative to Lumi's height. */
const ACTOR_PROPORTIONS: Record<
  CharacterId,
  {height: number; bodyWidth: number}
> = {
  lumi: {height: 1, bodyWidth: 0.66},
  orestis: {height: 0.72, bodyWidth: 0.41},
  danae: {height: 0.72, bodyWidth: 0.41},
};

/** The width that the full cast needs, relative to Lumi's height. */
const CAST_WIDTH_RATIO = 1.6;

function createFrame(
  centerX: number,
  bottom: number,
  height: number,
  aspectRatio: number,
): Rectangle {
  const width = height * aspectRatio;
  return {x: centerX - width / 2, y: bottom - height, width, height};
}

/** Aligns the row to `right`, so that nobody moves when a character joins on the left. */
function layOutActors(
  cast: CharacterId[],
  right: number,
  bottom: number,
  rowHeight: number,
): ActorLayout[] {
  const bodyWidths = cast.map(
    id => ACTOR_PROPORTIONS[id].bodyWidth * rowHeight,
  );
  const actors = cast.map((characterId, index) => {
    const left = right - sumNumbers(bodyWidths.slice(index));
    const height = ACTOR_PROPORTIONS[characterId].height * rowHeight;
    return {
      characterId,
      frame: createFrame(
        left + bodyWidths[index] / 2,
        bottom,
        height,
        CHARACTER_ASPECT_RATIO,
      ),
    };
  });
  // The tallest is painted first, so that Lumi never hides a child.
  return actors.sort(
    (first, second) => second.frame.height - first.frame.height,
  );
}

function layOutSideBySide(area: Rectangle, cast: CharacterId[]): GroundLayout {
  const bottom = area.y + area.height;
  const rowHeight = Math.min(area.height * 0.74, area.width * 0.29);
  const castWidth = rowHeight * CAST_WIDTH_RATIO;
  // On a phone, the top fifth of the action area holds Skip and Play.
  const subjectWidth = Math.min(
    area.width - castWidth,
    area.height * 0.81 * SUBJECT_ASPECT_RATIO,
  );
  const gap = (area.width - castWidth - subjectWidth) / 3;
  return {
    actors: layOutActors(
      cast,
      area.x + gap + castWidth * 0.97,
      bottom,
      rowHeight,
    ),
    subjectFrame: createFrame(
      area.x + area.width - gap - subjectWidth / 2,
      bottom,
      subjectWidth / SUBJECT_ASPECT_RATIO,
      SUBJECT_ASPECT_RATIO,
    ),
  };
}

/** An upright screen has the subject further back and the cast in front of it. */
function layOutInDepth(area: Rectangle, cast: CharacterId[]): GroundLayout {
  const bottom = area.y + area.height;
  const rowHeight = area.width * 0.4;
  const subjectWidth = area.width * 0.88;
  return {
    actors: layOutActors(
      cast,
      area.x + rowHeight * CAST_WIDTH_RATIO,
      bottom,
      rowHeight,
    ),
    subjectFrame: createFrame(
      area.x + area.width - subjectWidth / 2,
      bottom - area.height * 0.19,
      subjectWidth / SUBJECT_ASPECT_RATIO,
      SUBJECT_ASPECT_RATIO,
    ),
  };
}

function layOutCloseUp(area: Rectangle): GroundLayout {
  const height = Math.min(area.height, area.width / SUBJECT_ASPECT_RATIO);
  return {
    actors: [],
    subjectFrame: createFrame(
      area.x + area.width / 2,
      area.y + area.height,
      height,
      SUBJECT_ASPECT_RATIO,
    ),
  };
}

export function computeGroundLayout(
  {actionArea}: Viewport,
  cast: CharacterId[],
): GroundLayout {
  if (cast.length === 0) {
    return layOutCloseUp(actionArea);
  }
  return actionArea.height > actionArea.width
    ? layOutInDepth(actionArea, cast)
    : layOutSideBySide(actionArea, cast);
}

/** Covers the screen with a backdrop, cropped so that its ground is under the cast's feet. */
export function computeBackdropFrame(viewport: Viewport): Rectangle {
  const width = Math.max(
    viewport.width,
    viewport.height * BACKDROP_ASPECT_RATIO,
  );
  const height = width / BACKDROP_ASPECT_RATIO;
  const groundY = viewport.actionArea.y + viewport.actionArea.height;
  return {
    x: (viewport.width - width) / 2,
    y: clampNumber(
      groundY - height * BACKDROP_GROUND_LINE,
      viewport.height - height,
      0,
    ),
    width,
    height,
  };
}
