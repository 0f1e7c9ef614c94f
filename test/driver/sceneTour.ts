import type {Page} from 'playwright-core';
import {advanceSceneUntil, createProfile} from './navigation';
import {openFirstProfile, playRound, startUnit} from './play';
import type {OpenApp, VisitScreen} from './screenTour';
import {findVisible, tapElement} from './touch';

const UNIT_ID_PER_REGION = [2, 6, 10, 15, 19];

async function visitEveryLine(
  page: Page,
  sceneName: string,
  visit: VisitScreen,
) {
  await findVisible(page, 'subtitle').waitFor();
  for (
    let number = 1;
    await findVisible(page, 'screen-scene').isVisible();
    number++
  ) {
    await visit(page, `${sceneName}-${number}`);
    await tapElement(page, 'scene-next');
  }
}

async function replayUnitScenes(page: Page, visit: VisitScreen) {
  await tapElement(page, 'logbook-open');
  await tapElement(page, 'logbook-tab-story');
  while (await findVisible(page, 'logbook-previous').isEnabled()) {
    await tapElement(page, 'logbook-previous');
  }
  for (const regionIndex of UNIT_ID_PER_REGION.keys()) {
    if (regionIndex > 0) {
      await tapElement(page, 'logbook-next');
    }
    for (const button of await findVisible(
      page,
      /^logbook-scene-(before|after)/,
    ).all()) {
      const testID = (await button.getAttribute('data-testid')) ?? '';
      await button.tap();
      await tapElement(page, 'scene-next');
      await visit(page, testID.replace('logbook-scene-', ''));
      await tapElement(page, 'scene-skip');
    }
  }
  await tapElement(page, 'back');
}

/** Visits every line of the intro and the ending, and one line of every other scene. */
export async function tourScenes(openApp: OpenApp, visit: VisitScreen) {
  const introPage = await openApp();
  await createProfile(introPage, 'Nia');
  await visitEveryLine(introPage, 'intro', visit);
  await introPage.close();

  const page = await openApp({save: 'all-open'});
  await openFirstProfile(page);
  await startUnit(page, 23);
  await playRound(page);
  await tapElement(page, 'continue');
  await visitEveryLine(page, 'ending', visit);
  await replayUnitScenes(page, visit);
  for (const [index, unitId] of UNIT_ID_PER_REGION.entries()) {
    await startUnit(page, unitId);
    await playRound(page, 4);
    await tapElement(page, 'continue');
    await visit(page, `encourage${index + 1}`);
    await advanceSceneUntil(page, 'screen-map');
  }
  await page.close();
}
