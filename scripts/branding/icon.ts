import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {Random} from 'random';
import sharp, {type Sharp} from 'sharp';
import {drawGradientBand, drawSparkle, drawStars} from '../backdrops/props/sky';
import {drawGlow} from '../backdrops/svg/effects';
import {createDocument, drawAt, type Markup} from '../backdrops/svg/elements';

function createSquare(side: number) {
  return {x: -side / 2, y: -side / 2, width: side, height: side};
}

/** Large enough for the layers of an adaptive icon. */
const SKY = createSquare(700);

export function drawIconSky(): Markup {
  return [
    drawGradientBand(SKY, ['#1E1B4B', '#5B21B6', '#A02FB8']),
    drawGlow(150, 190, 260, '#FF5CB0', 0.8),
    drawGlow(-170, -170, 240, '#3B82F6', 0.55),
    drawStars(new Random('icon'), SKY, 120, 0),
    [
      [-165, -140, 1.5],
      [160, -150, 1.1],
      [-176, 84, 0.9],
      [180, 70, 1.2],
    ].map(([x, y, scale]) => drawAt(x, y, scale, drawSparkle('#FFE9B8'))),
  ];
}

/** Renders the square of side `side` around the origin at `pixelSize` pixels. */
export function renderSquare(
  content: Markup,
  side: number,
  pixelSize: number,
): Sharp {
  return sharp(createDocument(createSquare(side), pixelSize / side, content));
}

export async function writePng(image: Sharp, filePath: string) {
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
}
