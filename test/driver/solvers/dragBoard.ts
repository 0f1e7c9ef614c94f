import type {Locator, Page} from 'playwright-core';
import type {Point} from '../../../src/types/geometry';
import {dragThrough, getCenter, tapPoint} from '../touch';

export async function readLabels(locator: Locator): Promise<string[]> {
  return locator.evaluateAll(elements =>
    elements.map(element => element.getAttribute('aria-label') ?? ''),
  );
}

export function dragPiece(
  page: Page,
  from: Point,
  to: Point,
  beforeRelease?: () => Promise<unknown>,
) {
  return dragThrough(page, [from, to], beforeRelease);
}

/** Skips the wait for a stable position, which tap areas always have. */
export async function tapCenter(locator: Locator) {
  await tapPoint(locator.page(), await getCenter(locator));
}

export function findSelected(page: Page): Locator {
  return page.getByLabel(/^(Selected|Το διάλεξες)\./);
}
