import {mkdir} from 'node:fs/promises';
import sharp from 'sharp';
import {
  GOLD,
  INK,
  LIME,
  ORANGE,
  PINK,
  SKY,
} from '../../src/components/art/drawing/palette';
import {traceStar} from '../../src/components/art/drawing/paths';
import greekShell from '../../src/i18n/locales/el/shell.json';
import englishShell from '../../src/i18n/locales/en/shell.json';
import {sumNumbers} from '../../src/utils/numbers';
import {drawSparkle} from '../backdrops/props/sky';
import {
  createDocument,
  drawAt,
  drawPath,
  drawStroke,
  type Markup,
} from '../backdrops/svg/elements';
import {createGradient} from '../backdrops/svg/gradients';
import {
  createTaperedPath,
  getCurveVertex,
  type Curve,
} from '../backdrops/svg/paths';
import {drawEmblem, drawSymbolBall} from './emblem';
import {GLYPHS, type Glyph} from './glyphs';

const OUTPUT_DIRECTORY = 'assets/branding';
const FRAME = {x: 0, y: 0, width: 1440, height: 400};
const NAME_BY_LANGUAGE = {
  el: greekShell.common.appName,
  en: englishShell.common.appName,
};

const WORD = {x: 420, baselineY: 244, width: 976};
const LETTER_GAP = 34;
const COMET_TAIL: Curve = [440, 346, 700, 290, 1000, 286, 1290, 328];

/** Draws one layer of every letter along a shallow arch. */
function drawWordLayer(
  word: string,
  drawLetter: (glyph: Glyph, isInPrefix: boolean) => Markup,
): Markup {
  const glyphs = [...word].map(letter => GLYPHS[letter]);
  // The prefix is "Arithmo" or "Αριθμο".
  const prefixEndIndex = word.search(/[oο]/);
  const advances = glyphs.map(glyph => glyph.width + LETTER_GAP);
  const wordWidth = sumNumbers(advances) - LETTER_GAP;
  const letters = glyphs.map((glyph, index) => {
    const x = sumNumbers(advances.slice(0, index));
    const position = (2 * x) / wordWidth - 1;
    return drawAt(
      x,
      30 * (position ** 2 - 1),
      1,
      drawLetter(glyph, index <= prefixEndIndex),
      position * 6,
    );
  });
  return drawAt(WORD.x, WORD.baselineY, WORD.width / wordWidth, letters);
}

function drawStar(): Markup {
  const star = traceStar(0, 0, 22);
  return [
    drawStroke(star, INK, 22),
    drawStroke(star, GOLD[0], 5),
    drawPath(star, GOLD[0]),
  ];
}

function drawLetterOutline(
  {d, width}: Glyph,
  color: string,
  thickness: number,
): Markup {
  // Bars across the x-height close the counters, where the outer outline would show as specks.
  const bars = `M4-50H${width}M4-22H${width}`;
  return [0, 14].map(y =>
    drawAt(0, y, 1, drawStroke(d + bars, color, thickness)),
  );
}

function drawLetterFace({d, starX}: Glyph, isInPrefix: boolean): Markup {
  const [highlight, face, side] = isInPrefix
    ? ['#FFF6C8', '#FFD23F', '#E8841A']
    : ['#FFFFFF', '#EAF8FF', '#58B4F0'];
  return [
    drawAt(0, 8, 1, drawStroke(d, side, 27)),
    drawStroke(d, highlight, 27),
    drawAt(0.5, 2, 1, drawStroke(d, face, 24)),
    starX === undefined ? '' : drawAt(starX, -124, 1, drawStar(), 14),
  ];
}

function drawLogo(name: string): Markup {
  const operators = [
    ['+', ORANGE],
    ['−', SKY],
    ['×', PINK],
    ['÷', LIME],
  ] as const;
  return [
    drawPath(
      createTaperedPath(COMET_TAIL, 2, 24),
      createGradient(['#EC489900', '#FF7AC8', '#FFD84D'], 'right'),
    ),
    operators.map(([symbol, shading], index) =>
      drawAt(
        ...getCurveVertex(COMET_TAIL, 0.47 + index * 0.12),
        0.42,
        drawSymbolBall(symbol, shading),
      ),
    ),
    drawAt(...getCurveVertex(COMET_TAIL, 1), 1.4, drawStar(), 18),
    drawWordLayer(name, glyph => drawLetterOutline(glyph, '#A78BFA', 60)),
    drawWordLayer(name, glyph => drawLetterOutline(glyph, INK, 51)),
    drawWordLayer(name, drawLetterFace),
    [
      [560, 70, 1.8],
      [900, 62, 1.3],
      [1340, 84, 2],
    ].map(([x, y, scale]) => drawAt(x, y, scale, drawSparkle('#FFE9B8'))),
    drawAt(190, 196, 0.98, drawEmblem(), -5),
  ];
}

export async function buildLogos() {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const [language, name] of Object.entries(NAME_BY_LANGUAGE)) {
    await sharp(createDocument(FRAME, 1, drawLogo(name)))
      .webp({quality: 92, smartSubsample: true})
      .toFile(`${OUTPUT_DIRECTORY}/logo_${language}.webp`);
  }
}
