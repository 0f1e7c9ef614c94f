import path from 'node:path';
import sharp from 'sharp';

const COLUMN_COUNT = 3;
const IMAGES_PER_SHEET = 12;
const THUMBNAIL_WIDTH = 660;
const GAP = 8;

async function writeContactSheet(imagePaths: string[], outputPath: string) {
  const thumbnails = await Promise.all(
    imagePaths.map(imagePath =>
      sharp(imagePath)
        .resize(THUMBNAIL_WIDTH)
        .toBuffer({resolveWithObject: true}),
    ),
  );
  const cellWidth = THUMBNAIL_WIDTH + GAP;
  const cellHeight = thumbnails[0].info.height + GAP;
  await sharp({
    create: {
      width: COLUMN_COUNT * cellWidth - GAP,
      height: Math.ceil(thumbnails.length / COLUMN_COUNT) * cellHeight - GAP,
      channels: 3,
      background: '#FFFFFF',
    },
  })
    .composite(
      thumbnails.map(({data}, index) => ({
        input: data,
        left: (index % COLUMN_COUNT) * cellWidth,
        top: Math.floor(index / COLUMN_COUNT) * cellHeight,
      })),
    )
    .toFile(outputPath);
}

/** Writes numbered contact sheets beside each directory of `imagePaths`. */
export async function writeContactSheets(imagePaths: string[]) {
  for (const directory of new Set(
    imagePaths.map(imagePath => path.dirname(imagePath)),
  )) {
    const groupPaths = imagePaths.filter(
      imagePath => path.dirname(imagePath) === directory,
    );
    for (let start = 0; start < groupPaths.length; start += IMAGES_PER_SHEET) {
      await writeContactSheet(
        groupPaths.slice(start, start + IMAGES_PER_SHEET),
        `${directory}-sheet-${start / IMAGES_PER_SHEET + 1}.png`,
      );
    }
  }
}
