import type {Random} from 'random';
import type {Rectangle} from '../../../src/types/geometry';
import {createRange} from '../../../src/utils/numbers';
import {darkenColor, lightenColor} from '../svg/colors';
import {applyClip, drawGlow, drawRimLit} from '../svg/effects';
import {drawAt, drawPath, drawStroke, type Markup} from '../svg/elements';
import {createGradient, type Stop} from '../svg/gradients';
import {
  createCirclePath,
  createPolygon,
  createSmoothPath,
  type Vertex,
} from '../svg/paths';

/** Land is filled down to here, which is below every picture. */
const BOTTOM_Y = 1010;

/** Rolling land whose crest stays within `crestArea` and catches the light in the middle. */
export function drawHills(
  random: Random,
  crestArea: Rectangle,
  stops: [crestColor: string, ...Stop[]],
  rimColor: string,
): Markup {
  const [crestColor] = stops;
  const {x, y, width, height} = crestArea;
  const segmentCount = Math.round(width / 190);
  const crest = createRange(segmentCount + 1).map((index): Vertex => [
    x + (index * width) / segmentCount,
    y + height * (random.float(0, 0.55) + (index % 2) * 0.45),
  ]);
  return drawRimLit(
    `${createSmoothPath(crest)}V${BOTTOM_Y}H${x}Z`,
    createGradient(stops),
    createGradient([crestColor, rimColor, crestColor], 'right'),
    0,
    2.5,
  );
}

/** A faceted mountain, 200 high, that fades into `baseColor`. */
export function drawPeak(
  random: Random,
  color: string,
  lightColor: string,
  baseColor: string,
): Markup {
  const listSlope = (endX: number, jitter: number) =>
    createRange(6, 1).map((step): Vertex => [
      endX * (step / 6) ** 1.15 +
        (step % 2 ? 1 : -1) * random.float(0.2, 1) * jitter,
      -200 + (step * 200) / 6,
    ]);
  const leftSlope = listSlope(-random.float(190, 250), 11).reverse();
  const summit: Vertex = [0, -200];
  return [
    drawPath(
      createPolygon([
        ...leftSlope,
        summit,
        ...listSlope(random.float(190, 250), 11),
      ]),
      createGradient([color, baseColor]),
    ),
    drawPath(
      createPolygon([...leftSlope, summit, ...listSlope(-30, 20)]),
      createGradient([lightColor, baseColor]),
    ),
  ];
}

/** Peaks along the bottom of `area`, lowest at its centre so that the middle stays quiet. */
export function drawRange(
  random: Random,
  area: Rectangle,
  color: string,
  lightColor: string,
  baseColor: string,
): Markup {
  const count = Math.round(area.width / 130);
  return random.shuffle(createRange(count + 1)).map(index => {
    const position = index / count;
    const height =
      area.height *
      (0.35 + 1.3 * Math.abs(position - 0.5)) *
      random.float(0.7, 1);
    return drawAt(
      area.x + position * area.width,
      area.y + area.height,
      height / 200,
      drawPeak(random, color, lightColor, baseColor),
    );
  });
}

/** Draws `count` items over `area`, back to front and larger towards the viewer. */
export function scatterItems(
  random: Random,
  area: Rectangle,
  count: number,
  drawItem: () => Markup,
): Markup {
  return createRange(count).map(index => {
    const depth = (index / count) ** 1.35;
    const scale = (0.35 + depth * 0.75) * random.float(0.75, 1.15);
    return drawAt(
      area.x + random.float(0, area.width),
      area.y + depth * area.height,
      scale,
      drawItem(),
    );
  });
}

export function drawShadow(radius: number): Markup {
  return drawGlow(0, 0, radius, '#0F0A33', 0.6, radius / 6);
}

/** A boulder about 110 wide. */
export function drawRock(
  random: Random,
  color: string,
  rimColor: string,
): Markup {
  const top = -random.float(48, 72);
  const ridgeX = random.float(-6, 22);
  const outline = `M-56 0Q-60-14-48-32L-30 ${top + 8}Q-24 ${top} ${ridgeX} ${top}L40 ${top + 20}Q58-20 56 0Q0 9-56 0Z`;
  return [
    drawShadow(92),
    drawRimLit(
      outline,
      createGradient([color, darkenColor(color, 0.35)]),
      rimColor,
      2,
      3,
    ),
    applyClip(outline, [
      drawPath(
        `M${ridgeX} ${top}L${ridgeX - 8}-32 18 10H70V${top}Z`,
        darkenColor(color, 0.6),
        0.45,
      ),
      drawPath(
        `M${ridgeX} ${top}L${ridgeX - 8}-32-50-26V${top}Z`,
        rimColor,
        0.2,
      ),
    ]),
  ];
}

/** Patches and pebbles that give level ground its perspective. */
export function drawGroundTexture(
  random: Random,
  area: Rectangle,
  color: string,
  lightColor: string,
): Markup {
  const drawPatch = (patchColor: string, opacity: number) => {
    const lobes = createRange(4).map(index =>
      createCirclePath(
        random.float(-80, 80),
        index * 10,
        random.float(50, 130),
        random.float(8, 13),
      ),
    );
    return drawPath(lobes.join(''), patchColor, opacity);
  };
  const count = Math.round(area.width / 90);
  return [
    scatterItems(random, area, count, () =>
      drawPatch(darkenColor(color, 0.5), 0.17),
    ),
    scatterItems(random, area, count, () => drawPatch(lightColor, 0.09)),
    scatterItems(random, area, count * 3, () =>
      drawStroke(`M0 0h${random.int(3, 22)}m10 0h2`, lightColor, 3, 0.25),
    ),
    scatterItems(random, area, count, () =>
      drawAt(
        0,
        0,
        0.2,
        drawRock(random, lightenColor(color, 0.08), lightColor),
      ),
    ),
  ];
}
