import {Random} from 'random';
import sharp from 'sharp';
import {rasterizeMarkup, writeWebp} from './output';
import {FRAME, type DrawScene} from './scenes/scene';

/** A picture of 1920 × 1200 decodes to 9.2 MB, and every screen in the stack holds one. */
const PIXELS_PER_UNIT = 1.2;

/** Writes a backdrop as one flat picture and as its three parallax layers. */
export async function buildBackdrop(name: string, drawScene: DrawScene) {
  const layers = drawScene(new Random(name));
  const [sky, land, foreground] = await Promise.all(
    [layers.sky, layers.land, layers.foreground].map(layer =>
      rasterizeMarkup(FRAME, PIXELS_PER_UNIT, layer),
    ),
  );
  await Promise.all([
    writeWebp(sharp(sky).composite([{input: land}, {input: foreground}]), name),
    writeWebp(sharp(land), `${name}_land`),
    // A cutscene holds all three layers at once, so the two with less detail are smaller.
    writeWebp(sharp(sky).resize(FRAME.width), `${name}_sky`),
    writeWebp(sharp(foreground).resize(FRAME.width), `${name}_foreground`),
  ]);
}
