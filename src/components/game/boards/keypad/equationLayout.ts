import {BORDER_WIDTH, MIN_TARGET_SIZE} from '../../../../config/tokens';
import type {Size} from '../../../../types/geometry';
import {clampNumber, sumNumbers} from '../../../../utils/numbers';
import {
  EQUALS_TERM,
  type EquationTerms,
  type Term,
  type TextTerm,
} from './terms';

const MAX_FONT_SIZE = 96;
const MIN_FONT_SIZE = 14;
const MIN_BOX_FONT_SIZE = 26;
const MIN_WORD_SIZE = 12;
const SHRINK_FACTOR = 0.96;

/** An equation takes two lines rather than shrink below this size, or below half its preferred size. */
const MIN_ONE_LINE_FONT_SIZE = 19;

// Ratios to the font size. The widths are upper estimates for the bundled font.
export const TERM_GAP_RATIO = 0.1;
export const TERM_PADDING_RATIO = 0.06;
export const FRACTION_PADDING_RATIO = 0.2;
export const FRACTION_BAR_RATIO = 0.09;
const WORD_SIZE_RATIOS = {word: 0.38, unit: 0.56};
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

export function getTermFontSize({type}: TextTerm, fontSize: number): number {
  return type === 'symbol'
    ? fontSize
    : Math.max(MIN_WORD_SIZE, fontSize * WORD_SIZE_RATIOS[type]);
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

function estimateTermSize(term: Term, fontSize: number): Size {
  const height = fontSize * LINE_HEIGHT_RATIO;
  switch (term.type) {
    case 'symbol':
    case 'unit':
    case 'word':
      return {
        width: estimateTextWidth(term.text, getTermFontSize(term, fontSize)),
        height,
      };
    case 'fraction': {
      const [top, bottom] = [term.numerator, term.denominator].map(part =>
        estimateTermSize(part, fontSize),
      );
      return {
        width:
          Math.max(top.width, bottom.width) +
          2 * fontSize * FRACTION_PADDING_RATIO,
        height: top.height + bottom.height + 3 * fontSize * FRACTION_BAR_RATIO,
      };
    }
    case 'box': {
      const digitCount = Math.max(term.digitCount, term.text.length);
      const ratio = digitCount * CHARACTER_WIDTH_RATIO + BOX_PADDING_RATIO;
      return {
        width: Math.max(MIN_TARGET_SIZE, fontSize * ratio + 2 * BORDER_WIDTH),
        height: Math.max(MIN_TARGET_SIZE, height),
      };
    }
  }
}

function estimateSize(lines: Term[][], fontSize: number): Size {
  const gap = fontSize * TERM_GAP_RATIO;
  const sizesByLine = lines.map(terms =>
    terms.map(term => estimateTermSize(term, fontSize)),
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
  area: Size,
  maxFontSize: number,
): EquationLayout {
  let fontSize = maxFontSize;
  let size = estimateSize(lines, fontSize);
  // Below MIN_BOX_FONT_SIZE a box keeps its height, so a smaller font only helps the width.
  const isTooTall = () =>
    size.height > area.height && fontSize > MIN_BOX_FONT_SIZE;
  while (fontSize > MIN_FONT_SIZE && (size.width > area.width || isTooTall())) {
    fontSize = Math.floor(fontSize * SHRINK_FACTOR);
    size = estimateSize(lines, fontSize);
  }
  return {fontSize, isWrapped: lines.length > 1, height: size.height};
}

/** Finds the largest font, up to about `preferredFontSize`, at which the equation fits `area`. */
export function layOutEquation(
  {task, answer}: EquationTerms,
  area: Size,
  preferredFontSize: number,
): EquationLayout {
  const maxFontSize = clampNumber(
    Math.round(preferredFontSize),
    MIN_BOX_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const rightSide = [EQUALS_TERM, ...answer];
  const oneLine = fitLines([[...task, ...rightSide]], area, maxFontSize);
  const canWrap = answer.every(term => term.type !== 'fraction');
  const isTooSmall =
    oneLine.fontSize < Math.max(MIN_ONE_LINE_FONT_SIZE, maxFontSize / 2);
  return canWrap && isTooSmall
    ? fitLines([task, rightSide], area, maxFontSize)
    : oneLine;
}
