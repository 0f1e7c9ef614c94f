import type {Page} from 'playwright-core';
import {advanceSceneUntil, createProfile} from '../driver/navigation';
import {findVisible, getCenter, tapElement} from '../driver/touch';

/** Goes from the picker to the map of a new profile. */
export async function startAsNewChild(page: Page, name: string) {
  await createProfile(page, name);
  await advanceSceneUntil(page, 'screen-map');
}

export async function listOpenUnits(page: Page): Promise<number[]> {
  await findVisible(page, 'unit-23').waitFor();
  return findVisible(page, /^unit-\d+$/).evaluateAll(nodes =>
    nodes
      .filter(node => node.ariaDisabled !== 'true')
      .map(node => Number(node.dataset.testid.slice('unit-'.length))),
  );
}

/** Reads a unit's row in the adult area. */
export async function readUnitFigures(page: Page, unitId: number) {
  await tapElement(page, 'report-units');
  const row = findVisible(page, `unit-row-${unitId}`);
  const readFigure = name => row.getByTestId(`figure-${name}`).innerText();
  return {
    attempts: await readFigure('attempts'),
    abandoned: await readFigure('abandoned'),
    best: await readFigure('best'),
    lastPlayed: await readFigure('lastPlayed'),
    stars: await row.getByTestId('figure-stars').getAttribute('aria-label'),
  };
}

/** Sends both taps at once, so that a busy machine cannot stretch the gap between them. */
export async function doubleTapElement(page: Page, testID: string) {
  const element = findVisible(page, testID);
  await element.tap({trial: true});
  const {x, y} = await getCenter(element);
  await page.mouse.dblclick(x, y);
}
