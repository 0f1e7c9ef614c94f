import {mkdir} from 'node:fs/promises';
import {buildBackdrop} from './buildBackdrop';
import {buildMap} from './map/buildMap';
import {OUTPUT_DIRECTORY} from './output';
import {drawCity} from './scenes/city';
import {drawForest} from './scenes/forest';
import {drawIslands} from './scenes/islands';
import {drawMenu} from './scenes/menu';
import {drawMountain} from './scenes/mountain';
import {drawSpace} from './scenes/space';
import {drawValley} from './scenes/valley';

const BUILDER_BY_NAME: Record<string, () => Promise<void>> = {
  menu: () => buildBackdrop('menu', drawMenu),
  space: () => buildBackdrop('space', drawSpace),
  valley: () => buildBackdrop('valley', drawValley),
  forest: () => buildBackdrop('forest', drawForest),
  city: () => buildBackdrop('city', drawCity),
  islands: () => buildBackdrop('islands', drawIslands),
  mountain: () => buildBackdrop('mountain', drawMountain),
  map: buildMap,
};

/** Builds the named pictures, or all of them when `requestedNames` is empty. */
async function buildPictures(requestedNames: string[]) {
  const allNames = Object.keys(BUILDER_BY_NAME);
  const unknownName = requestedNames.find(name => !allNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown picture "${unknownName}". Expected one of: ${allNames.join(', ')}.`,
    );
  }
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    await BUILDER_BY_NAME[name]();
  }
}

buildPictures(process.argv.slice(2));
