import type {Page} from 'playwright-core';
import {readLabels} from './dragBoard';
import {createSlotSolver, findSlots, readCards} from './slotBoard';

function readNumbers(text: string): number[] {
  return (text.match(/\d+([.,]\d+)?/g) ?? []).map(number =>
    Number(number.replace(',', '.')),
  );
}

function readWrittenValue(text: string): number {
  const [numerator, denominator = 1] = readNumbers(text);
  return numerator / denominator;
}

function readTargetValue(testID: string | null, description: string): number {
  switch (testID) {
    case 'slot-square': {
      const [columnCount, cellCount] = readNumbers(description);
      return columnCount / 10 + cellCount / 100;
    }
    case 'slot-line': {
      const [start, end, stepCount, step] = readNumbers(description);
      return start + ((end - start) * step) / stepCount;
    }
    case 'slot-coins':
      return description
        .split(', ')
        .reduce(
          (sum, coin) =>
            sum + readNumbers(coin)[0] / (coin.includes('€') ? 1 : 100),
          0,
        );
    default:
      return readWrittenValue(description);
  }
}

async function solveBoard(page: Page): Promise<number[]> {
  const cardValues = (await readCards(page)).map(readWrittenValue);
  const labels = await readLabels(findSlots(page));
  const testIDs = await findSlots(page).evaluateAll(slots =>
    slots.map(slot => slot.getAttribute('data-testid')),
  );
  return labels.map((label, index) => {
    const description = label.slice(0, label.lastIndexOf(':'));
    const value = readTargetValue(testIDs[index], description);
    return cardValues.findIndex(
      cardValue => Math.abs(cardValue - value) < 1e-6,
    );
  });
}

export const matchSolver = createSlotSolver(solveBoard);
