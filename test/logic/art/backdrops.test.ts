import {readdirSync} from 'node:fs';
import sharp from 'sharp';
import {FOREGROUND_SIDE_RATIO} from '../../../src/config/backdrops';

const DIRECTORY = 'assets/backgrounds';

test.each(readdirSync(DIRECTORY).filter(name => name.includes('_foreground')))(
  '%s is transparent between its two sides',
  async fileName => {
    const image = sharp(`${DIRECTORY}/${fileName}`);
    const {width, height} = await image.metadata();
    const left = Math.floor(width * FOREGROUND_SIDE_RATIO);
    const alphas = await image
      .extract({left, top: 0, width: width - 2 * left, height})
      .extractChannel('alpha')
      .raw()
      .toBuffer();
    expect(alphas.every(alpha => alpha === 0)).toBe(true);
  },
);
