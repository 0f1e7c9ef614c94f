import {readdirSync, readFileSync, statSync} from 'node:fs';
import sharp from 'sharp';
import {COLORS} from '../../../src/config/tokens';
import {sumNumbers} from '../../../src/utils/numbers';

const ANDROID_RESOURCES = 'android/app/src/main/res';

function listFiles(...directories: string[]): string[] {
  return directories.flatMap(directory =>
    readdirSync(directory).map(name => `${directory}/${name}`),
  );
}

const IMAGE_PATHS = listFiles('assets/backgrounds', 'assets/branding');

test('art and fonts total at most 6 MB', () => {
  const sizes = [...IMAGE_PATHS, ...listFiles('assets/fonts')].map(
    filePath => statSync(filePath).size,
  );
  expect(sumNumbers(sizes)).toBeLessThanOrEqual(6_000_000);
});

test('image names hold only what an Android resource name keeps', () => {
  expect(
    IMAGE_PATHS.filter(filePath => !/\/[a-z0-9_]+\.webp$/.test(filePath)),
  ).toEqual([]);
});

test('every image fits a texture of 2048 pixels', async () => {
  const images = await Promise.all(
    IMAGE_PATHS.map(filePath => sharp(filePath).metadata()),
  );
  expect(
    Math.max(...images.flatMap(({width, height}) => [width, height])),
  ).toBeLessThanOrEqual(2048);
});

test('the iOS icon is 1024 pixels square without alpha', async () => {
  const icon = sharp(
    'ios/Arithmonauts/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the adaptive icon keeps its emblem inside the safe circle of 66 dp', async () => {
  const pixelsPerDp = 4;
  const size = 108 * pixelsPerDp;
  const alphas = await sharp(
    `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
  )
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const radius = alphas.reduce(
    (largest, alpha, index) =>
      alpha < 128
        ? largest
        : Math.max(
            largest,
            Math.hypot(
              (index % size) - size / 2,
              Math.floor(index / size) - size / 2,
            ),
          ),
    0,
  );
  expect(Math.round(radius / pixelsPerDp)).toBeLessThanOrEqual(33);
});

test('the Android launch screen has the colour of the first screen', () => {
  expect(
    readFileSync(`${ANDROID_RESOURCES}/values/colors.xml`, 'utf8'),
  ).toContain(`<color name="launch_background">${COLORS.night}</color>`);
});
