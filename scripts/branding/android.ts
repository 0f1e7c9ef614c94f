import {applyClip, applySilhouette} from '../backdrops/svg/effects';
import {createCirclePath} from '../backdrops/svg/paths';
import {drawEmblem, EMBLEM_RADIUS} from './emblem';
import {drawIconSky, renderSquare, writePng} from './icon';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const PIXELS_PER_DP = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const LEGACY_ICON = {sizeDp: 48, side: 480};
const LEGACY_CIRCLE = createCirclePath(0, 0, 220);
const LEGACY_SQUARE =
  'M-130-210H130q80 0 80 80V130q0 80-80 80H-130q-80 0-80-80V-130q0-80 80-80Z';

// A launcher may mask all but the central circle of 66 dp.
const ADAPTIVE_ICON = {sizeDp: 108, side: (2 * EMBLEM_RADIUS * 108) / 66};

// The Android 12 splash screen masks all but the central circle of 192 dp.
const SPLASH_ICON = {sizeDp: 288, side: (2 * EMBLEM_RADIUS * 288) / 184};

export async function buildAndroidImages() {
  const sky = drawIconSky();
  const emblem = drawEmblem();
  const icons = [
    {
      name: 'ic_launcher',
      content: applyClip(LEGACY_SQUARE, [sky, emblem]),
      ...LEGACY_ICON,
    },
    {
      name: 'ic_launcher_round',
      content: applyClip(LEGACY_CIRCLE, [sky, emblem]),
      ...LEGACY_ICON,
    },
    {name: 'ic_launcher_background', content: sky, ...ADAPTIVE_ICON},
    {name: 'ic_launcher_foreground', content: emblem, ...ADAPTIVE_ICON},
    {
      name: 'ic_launcher_monochrome',
      content: applySilhouette(emblem),
      ...ADAPTIVE_ICON,
    },
  ];
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    for (const {name, content, side, sizeDp} of icons) {
      await writePng(
        renderSquare(content, side, sizeDp * pixelsPerDp),
        `${RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`,
      );
    }
  }
  await writePng(
    renderSquare(
      emblem,
      SPLASH_ICON.side,
      SPLASH_ICON.sizeDp * PIXELS_PER_DP.xxhdpi,
    ),
    `${RESOURCE_DIRECTORY}/drawable-xxhdpi/launch_emblem.png`,
  );
}
