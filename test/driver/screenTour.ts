import type {Page} from 'playwright-core';
import type {AppOptions} from './browser';
import {openAdultArea} from './navigation';
import {
  getSolver,
  openFirstProfile,
  playRound,
  solveQuestions,
  startUnit,
  submitWrongAnswer,
} from './play';
import {findVisible, tapElement, typeOnKeypad} from './touch';

export type OpenApp = (options?: AppOptions) => Promise<Page>;

/** Called with each screen state while it is in front. */
export type VisitScreen = (page: Page, name: string) => Promise<unknown>;

async function visitAfterTaps(
  page: Page,
  visit: VisitScreen,
  steps: [testID: string, name?: string][],
) {
  for (const [testID, name] of steps) {
    await tapElement(page, testID);
    if (name) {
      await visit(page, name);
    }
  }
}

async function tourFirstLaunch(openApp: OpenApp, visit: VisitScreen) {
  const page = await openApp();
  await findVisible(page, 'profile-add').waitFor();
  await visit(page, 'picker-empty');
  await openAdultArea(page);
  await visit(page, 'adult-empty');
  await visitAfterTaps(page, visit, [
    ['back'],
    ['adult-open', 'gate'],
    ['back'],
    ['profile-add'],
  ]);
  await findVisible(page, 'name-input').fill('Άννα-Μαρία');
  await visitAfterTaps(page, visit, [
    ['avatar-3', 'profile'],
    ['save', 'scene'],
  ]);
  await page.close();
}

async function tourAdultArea(openApp: OpenApp, visit: VisitScreen) {
  const page = await openApp({save: 'class'});
  await findVisible(page, 'screen-picker').waitFor();
  await visit(page, 'picker-full');
  await openAdultArea(page);
  await visit(page, 'adult-summary');
  await findVisible(page, 'frequent-mistake').first().scrollIntoViewIfNeeded();
  await visit(page, 'adult-mistakes');
  await tapElement(page, 'report-tables');
  await findVisible(page, 'fact-map').scrollIntoViewIfNeeded();
  await visit(page, 'adult-tables');
  await tapElement(page, 'report-units');
  await findVisible(page, 'unit-row-7').scrollIntoViewIfNeeded();
  await visit(page, 'adult-units');
  await visitAfterTaps(page, visit, [
    ['profile-delete', 'adult-delete'],
    ['cancel'],
    ['settings-open', 'settings'],
    ['back'],
    ['about-open', 'about'],
    ['back'],
    ['back'],
    ['profile-card', 'map'],
  ]);
  await page.close();
}

async function tourAdventure(openApp: OpenApp, visit: VisitScreen) {
  const page = await openApp({save: 'all-open'});
  await findVisible(page, 'screen-picker').waitFor();
  await visit(page, 'picker');
  await openFirstProfile(page);
  await visitAfterTaps(page, visit, [
    ['logbook-open', 'logbook'],
    ['back'],
    ['notebook-open'],
  ]);
  await typeOnKeypad(page, '803');
  await visit(page, 'notebook');
  await tapElement(page, 'back');
  await startUnit(page, 2);
  await visitAfterTaps(page, visit, [['pause', 'pause'], ['resume']]);
  await playRound(page);
  await visit(page, 'results');
  await page.close();
}

/** Visits every screen other than the units' own. */
export async function tourScreens(openApp: OpenApp, visit: VisitScreen) {
  await tourFirstLaunch(openApp, visit);
  await tourAdultArea(openApp, visit);
  await tourAdventure(openApp, visit);
}

export async function quitRound(page: Page) {
  for (const testID of ['pause', 'quit', 'confirm']) {
    await tapElement(page, testID);
  }
}

/** From the map, visits a unit's method card and one question with its hint and worked answer. */
export async function tourUnit(
  page: Page,
  unitId: number,
  questionIndex: number,
  visit: VisitScreen,
) {
  await tapElement(page, `unit-${unitId}`);
  await findVisible(page, 'play').waitFor();
  if (await findVisible(page, 'scene-skip').isVisible()) {
    await tapElement(page, 'scene-skip');
  }
  await visit(page, 'method');
  await tapElement(page, 'play');
  await findVisible(page, 'question').waitFor();
  await solveQuestions(page, questionIndex);
  await getSolver(page);
  await visit(page, 'question');
  await submitWrongAnswer(page);
  await visit(page, 'hint');
  await submitWrongAnswer(page);
  await findVisible(page, 'worked-answer').waitFor();
  while (await findVisible(page, 'step-next').isVisible()) {
    await tapElement(page, 'step-next');
  }
  await visit(page, 'worked-answer');
  await quitRound(page);
}
