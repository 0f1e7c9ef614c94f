import fc from 'fast-check';
import {computeObstacleLayout} from '../../../src/components/art/obstacles/obstacleLayout';

test.each([
  ['an instruction', 195],
  ['a four-line hint', 170],
  ['a five-line hint', 150],
])('a phone keeps the cast above %s', (_name, height) => {
  expect(
    computeObstacleLayout({width: 196, height}, false).castHeight,
  ).toBeGreaterThanOrEqual(56);
});

test('a low frame gives its whole height to the obstacle', () => {
  expect(computeObstacleLayout({width: 196, height: 87}, false)).toEqual({
    scale: 0.25,
    castHeight: 0,
    hasCaption: false,
  });
});

test('the obstacle, the cast and the caption fit any frame', () => {
  const sideArbitrary = fc.integer({min: 1, max: 900});
  fc.assert(
    fc.property(
      sideArbitrary,
      sideArbitrary,
      fc.boolean(),
      (width, height, isCaptionAllowed) => {
        const {scale, castHeight, hasCaption} = computeObstacleLayout(
          {width, height},
          isCaptionAllowed,
        );
        expect(480 * scale).toBeLessThanOrEqual(width);
        expect(
          300 * scale + (castHeight * 5) / 6 + (hasCaption ? 40 : 0),
        ).toBeLessThanOrEqual(height);
      },
    ),
    {seed: 1},
  );
});
