import {BORDER_WIDTH, MIN_TARGET_SIZE} from '../../../../config/tokens';
import type {Size} from '../../../../types/geometry';
import {sumNumbers} from '../../../../utils/numbers';
import type {EquationTerms, Term} from './equationTerms';

const MAX_FONT_SIZE = 96;
const MIN_FONT_SIZE = 14;
const MIN_WORD_SIZE = 12;

/** Two lines are used only when they make the digits this much larger. */
const WRAP_GAIN = 1.25;

// Ratios to the font size. The widths are upper estimates for the bundled font.
export const TERM_GAP_RATIO = 0.1;
export const TERM_PADDING_RATIO = 0.06;
const WORD_SIZE_RATIO = 0.42;
const CHARACTER_WIDTH_RATIO = 0.66;
const PUNCTUATION_WIDTH_RATIO = 0.38;
const SIGN_WIDTH_RATIO = 0.8;
const BOX_PADDING_RATIO = 0.4;
const LINE_HEIGHT_RATIO = 1.5;

export interface EquationLayout {
  fontSize: number;
  isWrapped: boolean;
  height: number;
}

export function getWordSize(fontSize: number): number {
  return Math.max(MIN_WORD_SIZE, fontSize * WORD_SIZE_RATIO);
}

function getCharacterWidthRatio(character: string): number {
  if ('.,: '.includes(character)) {
    return PUNCTUATION_WIDTH_RATIO;
  }
  return '+−×÷=m'.includes(character)
    ? SIGN_WIDTH_RATIO
    : CHARACTER_WIDTH_RATIO;
}

function estimateTextWidth(text: string, fontSize: number): number {
  const lineRatios = text
    .split('\n')
    .map(line => sumNumbers([...line].map(getCharacterWidthRatio)));
  return fontSize * (Math.max(...lineRatios) + 2 * TERM_PADDING_RATIO);
}

function estimateTermSize(term: Term, fontSize: number, texts: string[]): Size {
  const height = fontSize * LINE_HEIGHT_RATIO;
  switch (term.type) {
    case 'symbol':
      return {width: estimateTextWidth(term.text, fontSize), height};
    case 'word':
      return {
        width: estimateTextWidth(term.text, getWordSize(fontSize)),
        height,
      };
    case 'box': {
      const digitCount = Math.max(term.digitCount, texts[term.index].length);
      const ratio = digitCount * CHARACTER_WIDTH_RATIO + BOX_PADDING_RATIO;
      return {
        width: Math.max(MIN_TARGET_SIZE, fontSize * ratio + 2 * BORDER_WIDTH),
        height: Math.max(MIN_TARGET_SIZE, height),
      };
    }
  }
}

function estimateSize(
  lines: Term[][],
  fontSize: number,
  texts: string[],
): Size {
  const gap = fontSize * TERM_GAP_RATIO;
  const sizesByLine = lines.map(terms =>
    terms.map(term => estimateTermSize(term, fontSize, texts)),
  );
  return {
    width: Math.max(
      ...sizesByLine.map(sizes =>
        sumNumbers(sizes.map(({width}) => width + gap)),
      ),
    ),
    height: sumNumbers(
      sizesByLine.map(sizes => Math.max(...sizes.map(({height}) => height))),
    ),
  };
}

function fitLines(
  lines: Term[][],
  texts: string[],
  area: Size,
): EquationLayout {
  let fontSize = MAX_FONT_SIZE;
  let size = estimateSize(lines, fontSize, texts);
  while (
    fontSize > MIN_FONT_SIZE &&
    (size.width > area.width || size.height > area.height)
  ) {
    const scale = Math.min(area.width / size.width, area.height / size.height);
    fontSize = Math.max(MIN_FONT_SIZE, Math.floor(fontSize * scale));
    size = estimateSize(lines, fontSize, texts);
  }
  return {fontSize, isWrapped: lines.length > 1, height: size.height};
}

/** Finds the largest font at which the equation, with `texts` in its boxes, fits `area`. */
export function layOutEquation(
  {task, answer}: EquationTerms,
  texts: string[],
  area: Size,
): EquationLayout {
  const oneLine = fitLines([[...task, ...answer]], texts, area);
  const twoLines = fitLines([task, answer], texts, area);
  return twoLines.fontSize > oneLine.fontSize * WRAP_GAIN ? twoLines : oneLine;
}
