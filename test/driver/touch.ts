import {setTimeout as delay} from 'node:timers/promises';
import type {CDPSession, Locator, Page} from 'playwright-core';
import type {Point, Size} from '../../src/types/geometry';

const MOVES_PER_SEGMENT = 6;

interface TouchTiming {
  /** From touch start to release. */
  holdMs: number;
  /** After a release, in which the driver runs no script in the page. */
  pauseMs: number;
}

const timingByPage = new WeakMap<Page, TouchTiming | null>();

/** With null, the default, taps are instantaneous. */
export function setTouchTiming(page: Page, timing: TouchTiming | null) {
  timingByPage.set(page, timing);
}

/** Finds by testID on the screen in front. Covered screens stay in the document, hidden. */
export function findVisible(page: Page, testID: string | RegExp): Locator {
  return page.getByTestId(testID).filter({visible: true});
}

export async function tapPoint(page: Page, point: Point) {
  const timing = timingByPage.get(page);
  if (!timing) {
    await page.touchscreen.tap(point.x, point.y);
    return;
  }
  const session = await page.context().newCDPSession(page);
  // The release does not wait for the page to handle the touch start.
  await Promise.all([
    session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
    }),
    delay(timing.holdMs).then(() => releaseTouch(page, session)),
  ]);
}

/** Taps by position, without Playwright's actionability checks. */
export async function tapCenter(locator: Locator) {
  await tapPoint(locator.page(), await getCenter(locator));
}

export async function tapLocator(locator: Locator) {
  if (timingByPage.get(locator.page())) {
    await locator.scrollIntoViewIfNeeded();
    await tapCenter(locator);
  } else {
    await locator.tap();
  }
}

export function tapElement(page: Page, testID: string): Promise<void> {
  return tapLocator(findVisible(page, testID).first());
}

async function releaseTouch(page: Page, session: CDPSession) {
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await delay(timingByPage.get(page)?.pauseMs ?? 0);
  await session.detach();
}

/** Returns a function that sends raw touch events. `touchEnd` lifts the given touches, or all of them. */
export async function createTouchSender(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: (Point & {id: number})[],
  ) => session.send('Input.dispatchTouchEvent', {type, touchPoints});
}

export async function readLabel(page: Page, testID: string): Promise<string> {
  return (await findVisible(page, testID).getAttribute('aria-label')) ?? '';
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box.`);
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Drags one finger through `points` with real touch events. */
export async function dragThrough(
  page: Page,
  points: Point[],
  beforeRelease?: () => Promise<unknown>,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [points[0]],
  });
  // Chromium takes a fast release for a fling and swallows the next tap, so the last segment is slow.
  const lastPoint = points[points.length - 1];
  const path = [
    ...points.slice(0, -1),
    {...lastPoint, x: lastPoint.x - 1},
    lastPoint,
  ];
  for (const [index, end] of path.slice(1).entries()) {
    const start = path[index];
    for (let move = 1; move <= MOVES_PER_SEGMENT; move++) {
      const ratio = move / MOVES_PER_SEGMENT;
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [
          {
            x: start.x + (end.x - start.x) * ratio,
            y: start.y + (end.y - start.y) * ratio,
          },
        ],
      });
    }
  }
  await beforeRelease?.();
  await releaseTouch(page, session);
}

/** Taps the keypad key of each character; "," and "." are the separator key. */
export async function typeOnKeypad(page: Page, text: string) {
  for (const character of text) {
    await tapElement(
      page,
      /\d/.test(character) ? `key-${character}` : 'key-separator',
    );
  }
}

/** Waits until deferred content has rendered and every image is decoded. */
export async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    await new Promise(resolve =>
      requestAnimationFrame(() =>
        requestIdleCallback(resolve, {timeout: 1000}),
      ),
    );
    await Promise.allSettled([...document.images].map(image => image.decode()));
    await new Promise(resolve =>
      requestAnimationFrame(() =>
        requestIdleCallback(resolve, {timeout: 1000}),
      ),
    );
  });
}

/** Resizes the window and waits for the final layout. A board is measured a frame after the screen around it. */
export async function resizeViewport(page: Page, viewport: Size) {
  await page.setViewportSize(viewport);
  await page.waitForFunction(width => innerWidth === width, viewport.width);
  await waitForPaint(page);
}
