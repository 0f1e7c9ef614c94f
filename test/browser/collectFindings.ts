import type {Page} from 'playwright-core';
import {waitForPaint} from '../driver/touch';

export const UNIT_ID_PER_BOARD = [2, 6, 9, 11, 12, 14, 15, 19, 21, 22];

/** Returns a screen visitor that gathers the results of `audit`, each prefixed with its screen. */
export function collectFindings(audit: (page: Page) => Promise<string[]>) {
  const findings: string[] = [];
  async function visit(page: Page, name: string) {
    await waitForPaint(page);
    findings.push(...(await audit(page)).map(finding => `${name}: ${finding}`));
  }
  return {findings, visit};
}
