import type {Page} from 'playwright-core';
import {
  findVisible,
  readLabel,
  tapElement,
  tapLocator,
  typeOnKeypad,
} from '../touch';
import type {Solver} from './solver';

// prettier-ignore
const UNIT_SIZES: Record<string, number> = {
  'μ.': 100, m: 100, 'εκ.': 1, cm: 1,
  'κ.': 1000, kg: 1000, 'γραμμ.': 1, g: 1,
  ώρα: 60, ώρες: 60, h: 60, λεπτό: 1, λεπτά: 1, min: 1,
};

const UNIT = `(?:${Object.keys(UNIT_SIZES).join('|').replace(/\./g, '\\.')})`;
const QUANTITY = `[\\d.,]+\\s${UNIT}(?:\\s\\d+\\s${UNIT})?`;
const QUANTITY_SUM = new RegExp(`(${QUANTITY}) ([+−]) (${QUANTITY})$`);
const CONVERSION = new RegExp(`(${QUANTITY}) (?:σε|in) [^\\d.;?]+$`);
const FRACTION_SUM = /(\d+)\/(\d+) ([+−]) (\d+)\/\d+$/;
const OPERATION = /(\d[\d.,]*) ([+−×:÷]) ([\d.,]+)$/;

function addOrSubtract(left: number, sign: string, right: number): number {
  return sign === '+' ? left + right : left - right;
}

function parseHundredths(text: string): number {
  return Math.round(Number(text.replace(',', '.')) * 100);
}

/** Returns a quantity such as "2 μ. 5 εκ." in its smaller unit. */
function parseQuantity(text: string): number {
  return [...text.matchAll(/(\d[\d.,]*)\s(\S+)/g)].reduce(
    (total, [, digits, unit]) =>
      total + Number(digits.replace(/\D/g, '')) * UNIT_SIZES[unit],
    0,
  );
}

function splitQuantity(total: number, quantityText: string): number[] {
  const isTime = /ώρ|λεπτ|h|min/.test(quantityText);
  const isMass = /\sκ\.|γραμμ|g/.test(quantityText);
  const decimalBase = isMass ? 1000 : 100;
  const base = isTime ? 60 : decimalBase;
  return [Math.floor(total / base), total % base];
}

function solveOperation(left: string, sign: string, right: string): number[] {
  if (sign === '×') {
    return [Number(left) * Number(right)];
  }
  if (sign === ':' || sign === '÷') {
    return [
      Math.floor(Number(left) / Number(right)),
      Number(left) % Number(right),
    ];
  }
  return [
    addOrSubtract(parseHundredths(left), sign, parseHundredths(right)) / 100,
  ];
}

/** Computes the value of each box from the expression that ends a question's label. */
function solveLabel(label: string, boxCount: number): number[] {
  const quantitySum = label.match(QUANTITY_SUM);
  if (quantitySum) {
    const [, left, sign, right] = quantitySum;
    return splitQuantity(
      addOrSubtract(parseQuantity(left), sign, parseQuantity(right)),
      left,
    );
  }
  const conversion = label.match(CONVERSION);
  if (conversion) {
    const total = parseQuantity(conversion[1]);
    return boxCount === 1 ? [total] : splitQuantity(total, conversion[1]);
  }
  const fractionSum = label.match(FRACTION_SUM);
  if (fractionSum) {
    const [, left, denominator, sign, right] = fractionSum;
    return [
      addOrSubtract(Number(left), sign, Number(right)),
      Number(denominator),
    ];
  }
  const operation = label.match(OPERATION);
  if (!operation) {
    throw new Error(`The question label "${label}" ends in no expression.`);
  }
  return solveOperation(operation[1], operation[2], operation[3]);
}

/** Replaces the contents of the boxes with `texts`, in reading order. */
export async function fillBoxes(page: Page, texts: string[]) {
  const boxes = findVisible(page, /^box-/);
  await boxes.first().waitFor();
  const contents = await boxes.allTextContents();
  for (const [index, text] of texts.entries()) {
    if (texts.length > 1) {
      await tapLocator(boxes.nth(index));
    }
    for (let count = contents[index].length; count > 0; count--) {
      await tapElement(page, 'key-erase');
    }
    await typeOnKeypad(page, text);
  }
}

async function computeAnswer(page: Page): Promise<number[]> {
  const boxes = findVisible(page, /^box-/);
  await boxes.first().waitFor();
  return solveLabel(await readLabel(page, 'question'), await boxes.count());
}

export const keypadSolver: Solver = {
  async enterRightAnswer(page) {
    await fillBoxes(page, (await computeAnswer(page)).map(String));
  },
  async enterWrongAnswer(page) {
    const [first, ...rest] = await computeAnswer(page);
    await fillBoxes(page, [Math.floor(first) + 1, ...rest].map(String));
  },
};
