import {copyFile, mkdir, readFile, writeFile} from 'node:fs/promises';
import subsetFont from 'subset-font';
import {setLineHeight} from './lineMetrics';

const SOURCE_DIRECTORY = 'node_modules/@expo-google-fonts/m-plus-rounded-1c';
const OUTPUT_DIRECTORY = 'assets/fonts';

// Android resolves a font by file name and iOS by PostScript name, so they must match.
const POSTSCRIPT_NAME_BY_WEIGHT = {
  '500Medium': 'RoundedMplus1c-Medium',
  '800ExtraBold': 'RoundedMplus1c-ExtraBold',
};

// iOS centres text only in a lineHeight of at least the font's own, which is 1.395 in the source.
const LINE_HEIGHT_EMS = 1.075;

const CODE_POINT_RANGES = [
  [0x20, 0x17f], // Latin
  [0x370, 0x3ff], // Greek
  [0x2010, 0x2027], // Punctuation
  [0x20ac, 0x20ac], // Euro sign
  [0x2212, 0x2212], // Minus sign
];

function listCharacters(): string {
  return CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({length: last - first + 1}, (_, offset) =>
      String.fromCodePoint(first + offset),
    ),
  ).join('');
}

async function buildFonts() {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const [weight, name] of Object.entries(POSTSCRIPT_NAME_BY_WEIGHT)) {
    const source = await readFile(
      `${SOURCE_DIRECTORY}/${weight}/MPLUSRounded1c_${weight}.ttf`,
    );
    const font = await subsetFont(source, listCharacters(), {
      targetFormat: 'sfnt',
    });
    setLineHeight(font, LINE_HEIGHT_EMS);
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.ttf`, font);
  }
  await copyFile(
    `${SOURCE_DIRECTORY}/LICENSE_FONT`,
    `${OUTPUT_DIRECTORY}/OFL.txt`,
  );
}

buildFonts();
