import {
  measurePath,
  mirrorPath,
  traceEllipse,
  transformPath,
} from '../../../src/components/art/drawing/paths';
import {
  composeDrawing,
  drawGlow,
  drawLine,
  drawSilhouette,
  drawSolid,
  measureDrawing,
} from '../../../src/components/art/drawing/shapes';

test('transformPath scales, then rotates clockwise, then translates', () => {
  expect(
    transformPath('M1 0L0 -1', {
      scaleX: 2,
      scaleY: 3,
      rotation: 90,
      x: 10,
      y: 20,
    }),
  ).toBe('M10 22L13 20');
});

test('mirrorPath appends the reflection of a path', () => {
  expect(mirrorPath('M10 5L30 8', 50)).toBe('M10 5L30 8M90 5L70 8');
});

test('traceEllipse spans its radii', () => {
  expect(measurePath(traceEllipse(50, 40, 20, 10))).toEqual({
    x: 30,
    y: 30,
    width: 40,
    height: 20,
  });
});

test('measureDrawing includes the stroke width', () => {
  expect(measureDrawing(drawLine('M10 10L30 10', 8))).toEqual({
    x: 6,
    y: 6,
    width: 28,
    height: 8,
  });
});

test('drawSilhouette paints the outlined shapes in one colour and drops the rest', () => {
  const path = 'M0 0L10 0L10 10Z';
  const drawing = composeDrawing(
    drawGlow('gold', 20, [5, 5]),
    drawSolid(path, ['pink', 'purple'], 4),
  );
  expect(drawSilhouette(drawing, 'grey')).toEqual([
    {path, fill: 'grey', stroke: 'grey', strokeWidth: 4},
  ]);
});
