import {drawEmblem, EMBLEM_RADIUS} from './emblem';
import {drawIconSky, renderSquare, writePng} from './icon';

const CATALOG_DIRECTORY = 'ios/Arithmonauts/Images.xcassets';
const ICON_PIXEL_SIZE = 1024;
const LAUNCH_EMBLEM_POINT_SIZE = 200;
const SIDE = 2.2 * EMBLEM_RADIUS;

export async function buildIosImages() {
  const emblem = drawEmblem();
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    renderSquare([drawIconSky(), emblem], SIDE, ICON_PIXEL_SIZE).removeAlpha(),
    `${CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await writePng(
      renderSquare(emblem, SIDE, LAUNCH_EMBLEM_POINT_SIZE * scale),
      `${CATALOG_DIRECTORY}/LaunchEmblem.imageset/LaunchEmblem@${scale}x.png`,
    );
  }
}
