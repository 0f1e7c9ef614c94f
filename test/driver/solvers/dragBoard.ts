import type {Locator, Page} from 'playwright-core';
import type {Point} from '../../../src/types/geometry';
import {dragThrough} from '../touch';

export const SELECTED_PATTERN = /^(Selected|Το διάλεξες)\. /;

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

export function findSelected(page: Page): Locator {
  return page.getByLabel(SELECTED_PATTERN);
}
