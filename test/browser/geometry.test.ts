import type {Page} from 'playwright-core';
import {VIEWPORTS, type AppOptions} from '../driver/browser';
import {listLayoutDefects} from '../driver/layoutAudit';
import {showLastStep} from '../driver/notebook';
import {
  getSolver,
  openFirstProfile,
  startUnit,
  submitRightAnswer,
  submitWrongAnswer,
  pressNext,
} from '../driver/play';
import {dragPiece} from '../driver/solvers/dragBoard';
import {
  clearDrawing,
  readGridCells,
  tapCells,
} from '../driver/solvers/gridCells';
import {findRightRoute} from '../driver/solvers/tracingSolver';
import {
  createTouchSender,
  dragThrough,
  findVisible,
  resizeViewport,
  tapElement,
  tapPoint,
} from '../driver/touch';
import {setUpBrowser} from './setUpBrowser';

const openApp = setUpBrowser();

async function openUnit(unitId: number, options?: AppOptions) {
  const page = await openApp({
    save: 'all-open',
    viewport: VIEWPORTS.smallPhone,
    hasReducedMotion: true,
    ...options,
  });
  await openFirstProfile(page);
  await startUnit(page, unitId);
  return page;
}

/** Three cells down the right edge, which take input in the first question of both boards. */
async function readEdgeCells(page: Page) {
  const cells = await readGridCells(page);
  const maxX = Math.max(...cells.map(cell => cell.x));
  return cells.filter(cell => cell.x === maxX).slice(0, 3);
}

/** Two frames: a gesture's callbacks run in the first, and React commits by the second. */
function waitForGestureCommit(page: Page) {
  return page.evaluate(
    'new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );
}

async function readEdgeContents(page: Page) {
  await waitForGestureCommit(page);
  return (await readEdgeCells(page)).map(cell => cell.content);
}

async function dragAlongEdge(
  page: Page,
  beforeRelease?: () => Promise<unknown>,
) {
  const [start, , end] = await readEdgeCells(page);
  await dragPiece(page, start.center, end.center, beforeRelease);
}

/** The ends of a stroke along the edge as touch 0, and a palm on the bottom row as touch 1. */
async function prepareTouches(page: Page) {
  const [start, , end] = await readEdgeCells(page);
  const {center: palmCenter} = (await readGridCells(page)).at(-2);
  return {
    start: {...start.center, id: 0},
    end: {...end.center, id: 0},
    palm: {...palmCenter, id: 1},
    sendTouches: await createTouchSender(page),
  };
}

async function readContents(page: Page) {
  await waitForGestureCommit(page);
  return (await readGridCells(page)).map(cell => cell.content);
}

/** Returns the contents that `draw` leaves, then clears the grid. */
async function readContentsAfter(page: Page, draw: () => Promise<unknown>) {
  await draw();
  const contents = await readContents(page);
  await clearDrawing(page);
  return contents;
}

const INTERRUPTED_DRAGS: Record<string, (page: Page) => Promise<void>> = {
  'system cancellation': async page => {
    const {start, end, sendTouches} = await prepareTouches(page);
    await sendTouches('touchStart', [start]);
    await sendTouches('touchMove', [end]);
    await sendTouches('touchCancel', []);
  },
  Check: page =>
    dragAlongEdge(page, async () => {
      await page.keyboard.press('Enter');
      await findVisible(page, 'unfinished').waitFor();
    }),
  Pause: async page => {
    await dragAlongEdge(page, () => findVisible(page, 'pause').press('Space'));
    await findVisible(page, 'resume').press('Space');
  },
  resize: page =>
    dragAlongEdge(page, () => resizeViewport(page, VIEWPORTS.tablet)),
};

describe.each([
  ['mirror', 12],
  ['tracing', 14],
])('%s board', (_, unitId) => {
  test('an interrupted stroke leaves no trace, and the next stroke draws', async () => {
    const page = await openUnit(unitId);
    const emptyContents = await readEdgeContents(page);
    for (const [interruption, dragAndInterrupt] of Object.entries(
      INTERRUPTED_DRAGS,
    )) {
      await dragAndInterrupt(page);
      expect([interruption, await readEdgeContents(page)]).toEqual([
        interruption,
        emptyContents,
      ]);
    }
    await dragAlongEdge(page);
    expect(await readEdgeContents(page)).not.toEqual(emptyContents);
  });

  test('a palm that lands during a stroke does not disturb it', async () => {
    const page = await openUnit(unitId);
    const expected = await readContentsAfter(page, () => dragAlongEdge(page));
    const {start, end, palm, sendTouches} = await prepareTouches(page);
    await sendTouches('touchStart', [start]);
    await sendTouches('touchMove', [end]);
    await sendTouches('touchStart', [end, palm]);
    await sendTouches('touchEnd', [end]);
    await sendTouches('touchEnd', []);
    expect(await readContents(page)).toEqual(expected);
  });

  test('a stroke draws while a palm that has slipped rests on the grid', async () => {
    const page = await openUnit(unitId);
    const expected = await readContentsAfter(page, () => dragAlongEdge(page));
    const {start, end, palm, sendTouches} = await prepareTouches(page);
    const movedPalm = {...palm, y: palm.y - 30};
    await sendTouches('touchStart', [palm]);
    await sendTouches('touchMove', [movedPalm]);
    await sendTouches('touchStart', [movedPalm, start]);
    await sendTouches('touchMove', [movedPalm, end]);
    await sendTouches('touchEnd', [end]);
    await sendTouches('touchEnd', []);
    expect(await readContents(page)).toEqual(expected);
  });

  test('a tap acts once while a palm rests on the grid', async () => {
    const page = await openUnit(unitId);
    const {start, palm, sendTouches} = await prepareTouches(page);
    const expected = await readContentsAfter(page, () => tapPoint(page, start));
    await sendTouches('touchStart', [palm]);
    await sendTouches('touchStart', [palm, start]);
    await sendTouches('touchEnd', [start]);
    await sendTouches('touchEnd', []);
    expect(await readContents(page)).toEqual(expected);
  });

  test('a palm that lands after a finger and lifts after it draws nothing', async () => {
    const page = await openUnit(unitId);
    const expected = await readContents(page);
    const {start, palm, sendTouches} = await prepareTouches(page);
    await sendTouches('touchStart', [start]);
    await sendTouches('touchStart', [start, palm]);
    await sendTouches('touchEnd', [start]);
    await sendTouches('touchEnd', []);
    expect(await readContents(page)).toEqual(expected);
  });

  test('a stroke does not carry over into the next question', async () => {
    const page = await openUnit(unitId);
    await (await getSolver(page)).enterRightAnswer(page);
    await dragAlongEdge(page, async () => {
      await findVisible(page, 'check').press('Space');
      await findVisible(page, 'cheer').waitFor();
      await findVisible(page, 'next').press('Space');
      await findVisible(page, 'check').waitFor();
    });
    await readEdgeContents(page);
    expect(await findVisible(page, 'undo').isDisabled()).toBe(true);
  });

  test('a shaky tap acts as one tap', async () => {
    const page = await openUnit(unitId);
    const [cell] = await readEdgeCells(page);
    await tapCells(page, [cell]);
    const expected = await readEdgeContents(page);
    await clearDrawing(page);
    await dragPiece(page, cell.center, {
      x: cell.center.x,
      y: cell.center.y + 18,
    });
    expect(await readEdgeContents(page)).toEqual(expected);
  });

  test('undo reverts a clear, then the stroke before it', async () => {
    const page = await openUnit(unitId);
    const emptyContents = await readEdgeContents(page);
    await dragAlongEdge(page);
    const drawnContents = await readEdgeContents(page);
    await tapElement(page, 'clear');
    await tapElement(page, 'undo');
    expect(await readEdgeContents(page)).toEqual(drawnContents);
    await tapElement(page, 'undo');
    expect(await readEdgeContents(page)).toEqual(emptyContents);
  });
});

describe('a mirror cell', () => {
  test('is painted before the finger lifts', async () => {
    const page = await openUnit(12);
    const [{center, content: emptyContent}] = await readEdgeCells(page);
    const sendTouches = await createTouchSender(page);
    await sendTouches('touchStart', [{...center, id: 0}]);
    expect((await readEdgeContents(page))[0]).not.toBe(emptyContent);
  });

  test.each([
    ['finger', cell => cell.tap()],
    ['mouse', cell => cell.click()],
    ['keyboard', cell => cell.press('Space')],
  ])(
    'is painted and then erased by two presses of a %s',
    async (_, pressCell) => {
      const page = await openUnit(12);
      const [{x, y, content: emptyContent}] = await readEdgeCells(page);
      const cell = findVisible(page, `cell-${x}-${y}`);
      await pressCell(cell);
      expect((await readEdgeContents(page))[0]).not.toBe(emptyContent);
      await pressCell(cell);
      expect((await readEdgeContents(page))[0]).toBe(emptyContent);
    },
  );
});

test('a shape traced in one stroke is right', async () => {
  const page = await openUnit(14);
  const route = (await findRightRoute(page)).map(star => star.center);
  const {x, y} = route[route.length - 1];
  // The slow last segment prevents a fling, which would swallow the next tap.
  await dragThrough(page, [...route, {x: x + 1, y}]);
  await tapElement(page, 'check');
  await findVisible(page, 'next').waitFor();
  expect(await findVisible(page, 'cheer').count()).toBe(1);
});

test.each([12, 14, 15])(
  'unit %i fits a small phone from the hint to the last step',
  async unitId => {
    const page = await openUnit(unitId);
    await submitWrongAnswer(page);
    await findVisible(page, 'hint').waitFor();
    const defects = await listLayoutDefects(page);
    await submitWrongAnswer(page);
    await findVisible(page, 'worked-answer').waitFor();
    while (await findVisible(page, 'step-next').isVisible()) {
      await tapElement(page, 'step-next');
      defects.push(...(await listLayoutDefects(page)));
    }
    expect(defects).toEqual([]);
  },
);

test("a chart's worked answer ends with the right number in the answer box", async () => {
  const page = await openUnit(15);
  await submitWrongAnswer(page);
  await submitWrongAnswer(page);
  await showLastStep(page);
  const answer = await findVisible(page, 'box-answer').innerText();
  expect(await findVisible(page, 'worked-answer').innerText()).toMatch(
    new RegExp(`^${answer}$`, 'm'),
  );
});

test('both kinds of chart can be solved from their English screen-reader labels', async () => {
  const page = await openUnit(15, {language: 'en'});
  for (let index = 0; index < 6; index++) {
    await submitRightAnswer(page);
    await pressNext(page);
  }
  expect(await findVisible(page, 'question-index').innerText()).toBe('7/10');
});
