import {getFacing, listCues} from '../../../src/components/story/cues';
import {computeGroundCamera} from '../../../src/components/story/stage/camera';
import {
  computeBackdropFrame,
  computeGroundLayout,
} from '../../../src/components/story/stage/groundLayout';
import {SCENES} from '../../../src/config/scenes/scenes';
import type {Rectangle} from '../../../src/types/geometry';
import type {Camera, Viewport} from '../../../src/types/stage';

const TOLERANCE = 1;
const BACKDROP_HORIZON = 0.66;

// prettier-ignore
const VIEWPORTS: Viewport[] = [
  {width: 1180, height: 820,  actionArea: {x: 16, y: 16, width: 1148, height: 668}},
  {width: 1024, height: 768,  actionArea: {x: 14, y: 24, width: 996,  height: 620}},
  {width: 844,  height: 390,  actionArea: {x: 47, y: 6,  width: 750,  height: 289}},
  {width: 667,  height: 375,  actionArea: {x: 6,  y: 6,  width: 655,  height: 290}},
  {width: 568,  height: 320,  actionArea: {x: 6,  y: 6,  width: 556,  height: 236}},
  {width: 820,  height: 1180, actionArea: {x: 16, y: 16, width: 788,  height: 1028}},
  {width: 390,  height: 844,  actionArea: {x: 7,  y: 47, width: 376,  height: 688}},
];

const GROUND_CUES = Object.values(SCENES)
  .flatMap(listCues)
  .filter(({shot}) => shot.subject.kind !== 'flight');

function projectFrame(
  viewport: Viewport,
  camera: Camera,
  frame: Rectangle,
): Rectangle {
  return {
    x:
      (frame.x - viewport.width / 2) * camera.zoom +
      viewport.width / 2 +
      camera.x,
    y:
      (frame.y - viewport.height / 2) * camera.zoom +
      viewport.height / 2 +
      camera.y,
    width: frame.width * camera.zoom,
    height: frame.height * camera.zoom,
  };
}

function containsFrame(outer: Rectangle, inner: Rectangle): boolean {
  const overhang = Math.max(
    outer.x - inner.x,
    outer.y - inner.y,
    inner.x + inner.width - outer.x - outer.width,
    inner.y + inner.height - outer.y - outer.height,
  );
  return overhang <= TOLERANCE;
}

describe.each(VIEWPORTS)('on a screen of $width × $height', viewport => {
  const stagedLines = GROUND_CUES.map(({shot, line}) => {
    const layout = computeGroundLayout(viewport, shot.cast);
    return {line, layout, camera: computeGroundCamera(viewport, layout, line)};
  });
  const backdropFrame = computeBackdropFrame(viewport);

  test('the speaker stays in the safe area and above the subtitle', () => {
    const croppedLines = stagedLines.filter(({line, layout, camera}) =>
      layout.actors.some(
        ({characterId, frame}) =>
          characterId === line.speaker &&
          !containsFrame(
            viewport.actionArea,
            projectFrame(viewport, camera, frame),
          ),
      ),
    );
    expect(croppedLines.map(({line}) => line.key)).toEqual([]);
  });

  test('no camera uncovers the edge of the backdrop', () => {
    const screen = {x: 0, y: 0, width: viewport.width, height: viewport.height};
    const uncoveredLines = stagedLines.filter(
      ({camera}) =>
        !containsFrame(projectFrame(viewport, camera, backdropFrame), screen),
    );
    expect(uncoveredLines.map(({line}) => line.key)).toEqual([]);
  });

  test('the cast and the subject stand below the horizon', () => {
    const baseYs = stagedLines
      .flatMap(({layout}) => [
        layout.subjectFrame,
        ...layout.actors.map(({frame}) => frame),
      ])
      .map(({y, height}) => y + height);
    expect(Math.min(...baseYs)).toBeGreaterThan(
      backdropFrame.y + backdropFrame.height * BACKDROP_HORIZON,
    );
  });
});

test('the children stay where they are when Lumi joins them', () => {
  const before = computeGroundLayout(VIEWPORTS[0], ['orestis', 'danae']);
  const after = computeGroundLayout(VIEWPORTS[0], ['lumi', 'orestis', 'danae']);
  expect(after.actors).toEqual(expect.arrayContaining(before.actors));
});

test('Danae and Lumi face each other when she answers him', () => {
  const [cue] = GROUND_CUES.filter(({line}) => line.key === 'story.intro.9');
  expect([getFacing(cue, 'lumi'), getFacing(cue, 'danae')]).toEqual([
    'right',
    'left',
  ]);
});

test('listeners look where the speaker points', () => {
  const [cue] = GROUND_CUES.filter(({line}) => line.key === 'story.intro.12');
  expect(getFacing(cue, 'danae')).toBe('right');
});

test('the camera cuts only away from a close framing', () => {
  const cues = listCues(SCENES.before1);
  expect(cues.map(({line, isCut}) => [line.framing, isCut])).toEqual([
    ['wide', false],
    ['subject', false],
    ['cast', true],
    ['wide', true],
  ]);
});
