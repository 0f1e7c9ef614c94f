import type {Locator, Page} from 'playwright-core';
import {VIEWPORTS, type AppOptions} from '../driver/browser';
import {listLayoutDefects} from '../driver/layoutAudit';
import {
  getSolver,
  openFirstProfile,
  startUnit,
  submitRightAnswer,
  submitWrongAnswer,
  pressNext,
} from '../driver/play';
import {
  dragPiece,
  findSelected,
  readLabels,
  SELECTED_PATTERN,
} from '../driver/solvers/dragBoard';
import {readStacks} from '../driver/solvers/tilingReader';
import {
  createTouchSender,
  findVisible,
  getCenter,
  readLabel,
  resizeViewport,
  tapElement,
  tapCenter,
} from '../driver/touch';
import {setUpBrowser} from './setUpBrowser';

const MATCH_UNIT = 9;
const TILING_UNIT = 11;
const ORDERING_UNIT = 22;

const openApp = setUpBrowser();

async function openUnit(unitId: number, options: AppOptions = {}) {
  const page = await openApp({
    save: 'all-open',
    hasReducedMotion: true,
    viewport: VIEWPORTS.smallPhone,
    ...options,
  });
  await openFirstProfile(page);
  await startUnit(page, unitId);
  await findPiece(page).waitFor();
  return page;
}

function findPiece(page: Page) {
  return findVisible(page, /^(tray-card|tile-stack)$/).first();
}

function findTarget(page: Page) {
  return findVisible(page, /^(slot-|cell-floor)/).first();
}

/** The labels of the tray and of the targets say where every piece is. */
function readBoard(page: Page) {
  return readLabels(
    findVisible(page, /^(tray-card|tile-stack|slot-|cell-floor)/),
  );
}

/** Like readBoard, but the same whether or not a piece is selected. */
async function readPositions(page: Page) {
  return (await readBoard(page)).map(label =>
    label.replace(SELECTED_PATTERN, ''),
  );
}

async function dragFirstPiece(
  page: Page,
  beforeRelease?: () => Promise<unknown>,
) {
  await dragPiece(
    page,
    await getCenter(findPiece(page)),
    await getCenter(findTarget(page)),
    beforeRelease,
  );
}

/** Returns the board after a one-finger drag of the first piece, and undoes that drag. */
async function readBoardAfterFirstDrag(page: Page) {
  await dragFirstPiece(page);
  const board = await readBoard(page);
  await tapElement(page, 'undo');
  await waitForReturnToTray(page);
  return board;
}

/** The ends of the first piece's drag, as touch 0, and a function that sends raw touch events. */
async function prepareTouches(page: Page) {
  return {
    from: {...(await getCenter(findPiece(page))), id: 0},
    to: {...(await getCenter(findTarget(page))), id: 0},
    sendTouch: await createTouchSender(page),
  };
}

/** Waits until the picture of the first piece is centered on `target`, which may still be moving. */
async function waitForFirstSprite(target: Locator) {
  const page = target.page();
  const elements = await Promise.all([
    findVisible(page, 'drag-sprite').first().elementHandle(),
    target.elementHandle(),
  ]);
  await page.waitForFunction(pair => {
    const [first, second] = pair.map(element => {
      const {x, y, width, height} = element.getBoundingClientRect();
      return {x: x + width / 2, y: y + height / 2};
    });
    return Math.hypot(first.x - second.x, first.y - second.y) < 2;
  }, elements);
}

function waitForReturnToTray(page: Page) {
  return waitForFirstSprite(findPiece(page));
}

// The dragging finger is still down, so these use the mouse.
const INTERRUPTIONS: [string, (page: Page) => Promise<unknown>][] = [
  ['Check', page => findVisible(page, 'check').click()],
  [
    'Pause',
    async page => {
      await findVisible(page, 'pause').click();
      await findVisible(page, 'resume').click();
    },
  ],
  ['a resize', page => resizeViewport(page, VIEWPORTS.portraitTablet)],
];

describe('dragging', () => {
  test('a piece follows the finger', async () => {
    const page = await openUnit(TILING_UNIT, {hasReducedMotion: false});
    const initialBoard = await readBoard(page);
    await dragFirstPiece(page, () => waitForFirstSprite(findTarget(page)));
    expect(await readBoard(page)).not.toEqual(initialBoard);
  });

  test('a piece released away from every target returns to the tray', async () => {
    const page = await openUnit(ORDERING_UNIT);
    const expected = await readBoard(page);
    await dragPiece(
      page,
      await getCenter(findPiece(page)),
      await getCenter(findVisible(page, 'question')),
    );
    await waitForReturnToTray(page);
    expect(await readBoard(page)).toEqual(expected);
  });

  test.each(INTERRUPTIONS)(
    '%s cancels a drag',
    async (_name, interruptDrag) => {
      const page = await openUnit(MATCH_UNIT);
      const expected = await readBoard(page);
      await dragFirstPiece(page, async () => {
        await interruptDrag(page);
        await waitForReturnToTray(page);
      });
      expect(await readPositions(page)).toEqual(expected);
      expect(await readLabel(page, 'tries')).toMatch(/^\D*2/);
    },
  );

  test('a second finger on another piece does not disturb a drag', async () => {
    const page = await openUnit(TILING_UNIT);
    const expected = await readBoardAfterFirstDrag(page);
    const {from, to, sendTouch} = await prepareTouches(page);
    const secondFinger = {
      ...(await getCenter(findVisible(page, 'tile-stack').last())),
      id: 1,
    };
    await sendTouch('touchStart', [from]);
    await sendTouch('touchMove', [to]);
    await sendTouch('touchStart', [to, secondFinger]);
    await sendTouch('touchMove', [
      to,
      {...secondFinger, x: secondFinger.x - 60},
    ]);
    await sendTouch('touchEnd', []);
    expect(await readBoard(page)).toEqual(expected);
  });

  test.each([
    ['an empty slot', 'slot-step', 20],
    ['another card', 'tray-card', 10],
  ])(
    'a piece is dragged and dropped while a palm rests on %s',
    async (_name, palmTestID, slipDistance) => {
      const page = await openUnit(ORDERING_UNIT);
      const expected = await readBoardAfterFirstDrag(page);
      const {from, to, sendTouch} = await prepareTouches(page);
      const palm = {
        ...(await getCenter(findVisible(page, palmTestID).last())),
        id: 1,
      };
      const movedPalm = {...palm, x: palm.x + slipDistance};
      await sendTouch('touchStart', [palm]);
      await sendTouch('touchMove', [movedPalm]);
      await sendTouch('touchStart', [movedPalm, from]);
      await sendTouch('touchMove', [movedPalm, to]);
      await waitForFirstSprite(findTarget(page));
      await sendTouch('touchEnd', [to]);
      expect(await readBoard(page)).toEqual(expected);
    },
  );

  test('a touch that the system cancels returns its piece', async () => {
    const page = await openUnit(ORDERING_UNIT);
    const expected = await readBoard(page);
    const {from, to, sendTouch} = await prepareTouches(page);
    await sendTouch('touchStart', [from]);
    await sendTouch('touchMove', [to]);
    await waitForFirstSprite(findTarget(page));
    await sendTouch('touchCancel', []);
    await waitForReturnToTray(page);
    expect(await readPositions(page)).toEqual(expected);
  });

  test('a drag held into the next question places nothing there', async () => {
    const page = await openUnit(ORDERING_UNIT, {language: 'en'});
    await (await getSolver(page)).enterRightAnswer(page);
    const steps = findVisible(page, 'slot-step');
    await dragPiece(
      page,
      await getCenter(steps.first()),
      await getCenter(steps.last()),
      async () => {
        await page.keyboard.press('Enter');
        await findVisible(page, 'cheer').waitFor();
        await findVisible(page, 'next').click();
        await findVisible(page, 'check').waitFor();
      },
    );
    expect(
      (await readLabels(steps)).filter(label => !label.endsWith('empty')),
    ).toEqual([]);
  });

  test('a mouse drag between slots leaves no card selected', async () => {
    const page = await openUnit(ORDERING_UNIT);
    await (await getSolver(page)).enterRightAnswer(page);
    const initialBoard = await readBoard(page);
    const steps = findVisible(page, 'slot-step');
    await steps.first().dragTo(steps.last(), {steps: 4});
    expect(await readBoard(page)).not.toEqual(initialBoard);
    expect(await findSelected(page).count()).toBe(0);
  });
});

describe('tapping', () => {
  test('a shaky tap selects a piece once', async () => {
    const page = await openUnit(MATCH_UNIT);
    const {x, y} = await getCenter(findPiece(page));
    await dragPiece(page, {x, y}, {x: x + 9, y: y - 7});
    expect(await findSelected(page).count()).toBe(1);
  });

  test('a shaky tap on a slot places the selected card', async () => {
    const page = await openUnit(MATCH_UNIT, {language: 'en'});
    await tapCenter(findPiece(page));
    const {x, y} = await getCenter(findTarget(page));
    await dragPiece(page, {x, y}, {x: x + 9, y: y - 7});
    expect(await findTarget(page).getAttribute('aria-label')).toMatch(/\d$/);
  });

  test('a second tap on a tile turns it', async () => {
    const page = await openUnit(TILING_UNIT);
    const triangle = findVisible(page, 'tile-stack')
      .and(page.getByLabel(/τρίγωνο/))
      .first();
    await tapCenter(triangle);
    await tapCenter(triangle);
    expect(
      (await readStacks(page)).filter(({turns}) => turns === 1),
    ).toHaveLength(1);
  });

  test.each([MATCH_UNIT, TILING_UNIT])(
    'undo reverts a move made by two taps in unit %d',
    async unitId => {
      const page = await openUnit(unitId);
      const expected = await readBoard(page);
      await tapCenter(findPiece(page));
      await tapCenter(findTarget(page));
      expect(await readBoard(page)).not.toEqual(expected);
      await tapElement(page, 'undo');
      expect(await readBoard(page)).toEqual(expected);
    },
  );

  test('undo reverts the last move after the method card was open', async () => {
    const page = await openUnit(ORDERING_UNIT);
    await tapCenter(findPiece(page));
    await tapCenter(findVisible(page, 'slot-step').last());
    const expected = await readBoard(page);
    await tapCenter(findVisible(page, 'tray-card').last());
    await tapCenter(findTarget(page));
    await tapElement(page, 'method-open');
    await tapElement(page, 'method-close');
    await tapElement(page, 'undo');
    expect(await readBoard(page)).toEqual(expected);
  });
});

test.each([MATCH_UNIT, TILING_UNIT, ORDERING_UNIT])(
  'the worked answer of unit %d fits the smallest phone',
  async unitId => {
    const page = await openUnit(unitId, {viewport: VIEWPORTS.smallestPhone});
    await submitRightAnswer(page);
    await pressNext(page);
    await submitWrongAnswer(page);
    await findVisible(page, 'hint').waitFor();
    await submitWrongAnswer(page);
    await findVisible(page, 'worked-answer').waitFor();
    expect(await listLayoutDefects(page)).toEqual([]);
  },
);
