import type {Random} from 'random';
import {
  getStopPosition,
  getTrailY,
  STOP_IDS,
} from '../../../src/components/adventure/map/trailGeometry';
import {REGION_IDS} from '../../../src/engine/progress/rewards';
import {createRange} from '../../../src/utils/numbers';
import {applyMask, drawGlow} from '../svg/effects';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  type Markup,
} from '../svg/elements';
import {createGradient} from '../svg/gradients';
import {createCirclePath, type Vertex} from '../svg/paths';
import {createRegionBand} from './region';

const START_X = 200;
const END = getStopPosition('finale');
const BRIDGE = createRegionBand('islands', 0, 0);
const BRIDGE_START_X = BRIDGE.x - 70;
const BRIDGE_END_X = BRIDGE.x + BRIDGE.width + 70;

/** Points on the trail that are `distance` apart along it. */
function sampleTrail(startX: number, endX: number, distance: number): Vertex[] {
  const vertices: Vertex[] = [];
  for (
    let x = startX;
    x <= endX;
    x += distance / Math.hypot(1, getTrailY(x + 1) - getTrailY(x))
  ) {
    vertices.push([x, getTrailY(x)]);
  }
  return vertices;
}

function createTrailPath(startX: number, endX: number): string {
  return `M${sampleTrail(startX, endX, 8).join('L')}`;
}

/** Cuts the road out of `pavement` and lines it with pebbles. */
export function drawRoad(random: Random, pavement: Markup): Markup {
  const d = createTrailPath(START_X, END.x);
  const pebbles = sampleTrail(START_X, END.x, 17).map(([x, y], index) => {
    const radius = random.float(4, 11);
    return createCirclePath(
      x,
      y + (index % 2 ? 1 : -1) * random.float(17, 30),
      radius,
      radius * 0.5,
    );
  });
  return [
    drawAt(0, 8, 1, drawStroke(d, '#150E44', 74, 0.35)),
    drawAt(0, -2, 1, drawStroke(d, '#FFE0D0', 70, 0.55)),
    applyMask(drawStroke(d, '#FFFFFF', 70), pavement),
    drawPath(pebbles.join(''), '#FFE9D0', 0.16),
  ];
}

function drawBridge(): Markup {
  const rope = createTrailPath(BRIDGE_START_X, BRIDGE_END_X);
  const plank = [
    drawStroke('M0-18V22', '#6B3F52', 17),
    drawStroke('M0-20V18', '#C9824F', 15),
  ];
  return [
    [-17, 17].map(offset =>
      drawAt(0, offset, 1, drawStroke(rope, '#59365E', 4)),
    ),
    sampleTrail(BRIDGE_START_X, BRIDGE_END_X, 21).map(([x, y]) =>
      drawAt(x, y, 1, plank, (getTrailY(x + 1) - y) * 30),
    ),
  ];
}

function drawRays(): Markup {
  const ray = drawPath(
    'M0 0L-17-150H17Z',
    createGradient(['#FFE9A800', '#FFE9A8CC']),
  );
  return [
    drawGlow(0, 0, 150, '#FFD66B', 0.7),
    createRange(12).map(index =>
      drawAt(0, 0, index % 2 ? 0.8 : 1, ray, index * 30),
    ),
  ];
}

/** The rings of the signal that the friends follow, at its source. */
function drawSignal(): Markup {
  return [
    drawGlow(0, 0, 170, '#7DF0FF', 0.7, 80),
    [30, 62, 96].map(radius =>
      drawStroke(
        createCirclePath(0, 0, radius, radius * 0.4),
        '#C8FAFF',
        5,
        1.2 - radius / 120,
      ),
    ),
    drawEllipse(0, 0, 13, 7, '#FFFFFF'),
  ];
}

export function drawTrail(): Markup {
  return [
    drawBridge(),
    sampleTrail(START_X, END.x - 30, 30).map(([x, y]) => [
      drawGlow(x, y, 20, '#FFD66B', 0.6),
      drawCircle(x, y + 2.5, 7.5, '#3A1A5E', 0.5),
      drawCircle(x, y, 7, '#FFF3C4'),
    ]),
    STOP_IDS.slice(0, -1)
      .map(getStopPosition)
      .map(({x, y}) => drawGlow(x, y + 42, 105, '#0F0A33', 0.7, 36)),
    REGION_IDS.map(getStopPosition).map(({x, y}) =>
      drawAt(x, y, 1, drawRays()),
    ),
    drawAt(END.x, END.y, 1, drawSignal()),
  ];
}
