import sharp, {type Sharp} from 'sharp';
import type {Rectangle} from '../../src/types/geometry';
import {createDocument, type Markup} from './svg/elements';

export const OUTPUT_DIRECTORY = 'assets/backgrounds';

const WEBP_OPTIONS = {quality: 86, alphaQuality: 90, smartSubsample: true};

/** Returns the `frame` of `content` as a PNG. */
export function rasterizeMarkup(
  frame: Rectangle,
  pixelsPerUnit: number,
  content: Markup,
): Promise<Buffer> {
  return sharp(createDocument(frame, pixelsPerUnit, content))
    .png({compressionLevel: 1})
    .toBuffer();
}

/** `name` becomes an Android resource name: lower-case letters, digits and underscores only. */
export async function writeWebp(image: Sharp, name: string) {
  const {width, height, size} = await image
    .webp(WEBP_OPTIONS)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
  console.log(
    `${name}.webp: ${width}×${height}, ${Math.round(size / 1000)} kB`,
  );
}
