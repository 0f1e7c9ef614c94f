import type {Locator, Page} from 'playwright-core';
import {findVisible, getCenter, tapLocator, tapCenter} from '../touch';
import {dragPiece, findSelected, readLabels} from './dragBoard';
import type {Solver} from './solver';

export function findSlots(page: Page): Locator {
  return findVisible(page, /^slot-/);
}

/** The label of a tray position or of a slot ends with its card, after a colon. */
async function readCardTexts(locator: Locator): Promise<string[]> {
  return (await readLabels(locator)).map(label =>
    label.slice(label.lastIndexOf(':') + 2),
  );
}

/** Reads every card of the board, in tray order. */
export function readCards(page: Page): Promise<string[]> {
  return readCardTexts(findVisible(page, 'tray-card'));
}

/** Returns the index of the card in each slot, or -1 for an empty slot. */
async function readSlots(page: Page): Promise<number[]> {
  const cards = await readCards(page);
  return (await readCardTexts(findSlots(page))).map(text =>
    cards.indexOf(text),
  );
}

async function dragCardToSlot(
  page: Page,
  cardIndex: number,
  slotIndex: number,
) {
  const from = await getCenter(findVisible(page, 'tray-card').nth(cardIndex));
  const to = await getCenter(findSlots(page).nth(slotIndex));
  await dragPiece(page, from, to);
}

/** Drags the first card and moves the others by taps, which are quicker, until the slots hold `expectedSlots`. */
async function fillSlots(page: Page, expectedSlots: number[]) {
  const maxMoveCount = expectedSlots.length;
  for (let moveCount = 0; moveCount <= maxMoveCount; moveCount++) {
    const slots = await readSlots(page);
    const slotIndex = slots.findIndex(
      (cardIndex, index) => cardIndex !== expectedSlots[index],
    );
    if (slotIndex === -1) {
      return;
    }
    const cardIndex = expectedSlots[slotIndex];
    if (slots.every(occupantIndex => occupantIndex === -1)) {
      await dragCardToSlot(page, cardIndex, slotIndex);
    } else {
      const card = slots.includes(cardIndex)
        ? findSlots(page).nth(slots.indexOf(cardIndex))
        : findVisible(page, 'tray-card').nth(cardIndex);
      await clearSelection(page);
      await tapCenter(card);
      await tapCenter(findSlots(page).nth(slotIndex));
    }
  }
  throw new Error(
    `The slots do not hold [${expectedSlots}] after ${maxMoveCount} moves.`,
  );
}

async function clearSelection(page: Page) {
  if ((await findSelected(page).count()) > 0) {
    await tapLocator(findSelected(page));
  }
}

/** `solveBoard` returns the index of the right card for each slot. */
export function createSlotSolver(
  solveBoard: (page: Page) => Promise<number[]>,
): Solver {
  return {
    async enterRightAnswer(page) {
      await fillSlots(page, await solveBoard(page));
    },
    async enterWrongAnswer(page) {
      const [first, second, ...rest] = await solveBoard(page);
      await fillSlots(page, [second, first, ...rest]);
    },
  };
}
