import type {CDPSession, Page} from 'playwright-core';
import {Random} from 'random';
import type {Point} from '../../src/types/geometry';
import {chooseItem} from '../../src/utils/random';
import {listPageErrors, VIEWPORTS} from './browser';
import {readGateProduct} from './navigation';
import {findVisible} from './touch';

const DEAD_END_TIMEOUT_MS = 20_000;

interface Monkey {
  page: Page;
  session: CDPSession;
  random: Random;
}

/** Lists the centre of each enabled control in view. Rejects when none appears: a dead end. */
async function listTargets(page: Page): Promise<Point[]> {
  const handle = await page.waitForFunction(
    () => {
      const points = [
        ...document.querySelectorAll(
          'button, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], [role=slider]',
        ),
      ]
        .filter(
          element =>
            element.checkVisibility() &&
            !element.closest('[aria-hidden=true], [aria-disabled=true]'),
        )
        .map(element => element.getBoundingClientRect())
        .map(box => ({x: box.x + box.width / 2, y: box.y + box.height / 2}))
        .filter(
          ({x, y}) => x > 0 && y > 0 && x < innerWidth && y < innerHeight,
        );
      return points.length > 0 && JSON.stringify(points);
    },
    null,
    {timeout: DEAD_END_TIMEOUT_MS},
  );
  return JSON.parse(String(await handle.jsonValue()));
}

async function chooseTarget({page, random}: Monkey): Promise<Point> {
  return chooseItem(random, await listTargets(page));
}

function choosePoint({page, random}: Monkey): Point {
  const {width, height} = page.viewportSize()!;
  return {x: random.int(1, width - 1), y: random.int(1, height - 1)};
}

async function tapPoint({page}: Monkey, {x, y}: Point, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) {
    await page.touchscreen.tap(x, y);
  }
}

async function dragFingers(monkey: Monkey, fingerCount: number) {
  const targets = await listTargets(monkey.page);
  const touchPoints = Array.from({length: fingerCount}, (_, id) => ({
    id,
    ...chooseItem(monkey.random, targets),
  }));
  await monkey.session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints,
  });
  for (let index = 0; index < 3; index++) {
    await monkey.session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: touchPoints.map(({id}) => ({id, ...choosePoint(monkey)})),
    });
  }
  await monkey.session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Presses Enter, after typing the product at the gate, which chance would never pass. */
async function pressEnter({page}: Monkey) {
  if (await findVisible(page, 'screen-gate').isVisible()) {
    for (let index = 0; index < 4; index++) {
      await page.keyboard.press('Backspace');
    }
    await page.keyboard.type(String(await readGateProduct(page)));
  }
  await page.keyboard.press('Enter');
}

const ACTIONS: {
  name: string;
  weight: number;
  perform(monkey: Monkey): Promise<unknown>;
}[] = [
  {
    name: 'tap a control',
    weight: 600,
    perform: async monkey => tapPoint(monkey, await chooseTarget(monkey)),
  },
  {
    name: 'double-tap a control',
    weight: 150,
    perform: async monkey => tapPoint(monkey, await chooseTarget(monkey), 2),
  },
  {
    name: 'tap anywhere',
    weight: 70,
    perform: monkey => tapPoint(monkey, choosePoint(monkey)),
  },
  {name: 'drag', weight: 60, perform: monkey => dragFingers(monkey, 1)},
  {
    name: 'two-finger drag',
    weight: 50,
    perform: monkey => dragFingers(monkey, 2),
  },
  {name: 'press Enter', weight: 50, perform: pressEnter},
  {
    name: 'resize',
    weight: 15,
    perform: ({page, random}) =>
      page.setViewportSize(chooseItem(random, Object.values(VIEWPORTS))),
  },
  {name: 'reload', weight: 5, perform: ({page}) => page.reload()},
];

function listVisibleTestIDs(page: Page): Promise<string[]> {
  return findVisible(page, /^(screen|board|error)-[a-z]+$/).evaluateAll(
    elements => elements.map(element => element.dataset.testid!),
  );
}

/** Performs seeded random actions and returns the screens and boards seen. Throws on any failure. */
export async function runMonkey(
  page: Page,
  seed: number,
  actionCount: number,
): Promise<string[]> {
  const random = new Random(String(seed));
  const monkey = {
    page,
    random,
    session: await page.context().newCDPSession(page),
  };
  const weights = ACTIONS.map(action => action.weight);
  const seenTestIDs = new Set<string>();

  for (let index = 0; index < actionCount; index++) {
    const action = random.choice(ACTIONS, weights)!;
    await action.perform(monkey);
    const testIDs = await listVisibleTestIDs(page);
    testIDs.forEach(testID => seenTestIDs.add(testID));
    const errors = [
      ...listPageErrors(page),
      ...testIDs.filter(testID => testID.startsWith('error')),
    ];
    if (errors.length > 0) {
      throw new Error(
        `Seed ${seed}, action ${index} (${action.name}) on ${testIDs}: ${errors.join('\n')}`,
      );
    }
  }
  return [...seenTestIDs].sort();
}
