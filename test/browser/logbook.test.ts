import type {Page} from 'playwright-core';
import {VIEWPORTS, type AppOptions} from '../driver/browser';
import {listLayoutDefects} from '../driver/layoutAudit';
import {openFirstProfile} from '../driver/play';
import {waitForPaint} from '../driver/touch';
import {setUpBrowser} from './setUpBrowser';

const openApp = setUpBrowser();

// The sample save has three stars in units 1, 4, 7, … 22 and no attempt at unit 23.
async function openLogbook(options?: AppOptions): Promise<Page> {
  const page = await openApp({
    save: 'all-open',
    language: 'en',
    hasReducedMotion: true,
    ...options,
  });
  await openFirstProfile(page);
  await page.getByTestId('logbook-open').tap();
  await page.getByTestId('logbook-creature-22').waitFor();
  return page;
}

test('opens on the last creature earned', async () => {
  const page = await openLogbook();
  expect(await page.getByTestId('logbook-caption').innerText()).toBe(
    'Stairgoat',
  );
  expect(await page.getByTestId('logbook-subtitle').innerText()).toBe(
    'Creatures: 8 of 23',
  );
});

test('a hidden creature says how to earn it instead of its name', async () => {
  const page = await openLogbook();
  await page.getByTestId('logbook-previous').tap();
  await page.getByTestId('logbook-creature-14').tap();
  await page.getByText('Who is hiding here?').waitFor();
  expect(await page.getByTestId('logbook-note').innerText()).toMatch(
    /^Earn three stars in unit 14:/,
  );
});

test("a hidden creature's play button opens its unit", async () => {
  const page = await openLogbook();
  await page.getByTestId('logbook-creature-20').tap();
  await page.getByTestId('logbook-play').tap();
  const heading = page.getByTestId('screen-unit').getByRole('heading').first();
  expect(await heading.innerText()).toMatch(/^20\./);
});

test('the ship tab counts the parts of completed regions only', async () => {
  const page = await openLogbook();
  await page.getByTestId('logbook-tab-ship').tap();
  expect(await page.getByTestId('logbook-part-mountain').innerText()).toContain(
    '1 unit to go',
  );
  expect(await page.getByTestId('logbook-caption').innerText()).toBe(
    'Parts: 4 of 5',
  );
});

test('a replayed scene returns to the chapter it was opened from', async () => {
  const page = await openLogbook();
  await page.getByTestId('logbook-tab-story').tap();
  await page.getByTestId('logbook-previous').tap();
  await page.getByTestId('logbook-scene-after14').tap();
  await page.getByTestId('scene-skip').tap();
  await page.getByTestId('screen-scene').waitFor({state: 'detached'});
  await page.getByTestId('screen-logbook').waitFor();
  expect(await page.getByTestId('logbook-subtitle').innerText()).toBe(
    'Chapter 4',
  );
});

test('every tab fits the smallest phone in Greek', async () => {
  const page = await openLogbook({
    language: 'el',
    viewport: VIEWPORTS.smallestPhone,
  });
  for (const tabId of ['creatures', 'ship', 'story']) {
    await page.getByTestId(`logbook-tab-${tabId}`).tap();
    expect(await listLayoutDefects(page)).toEqual([]);
  }
});

test.each([
  {hasReducedMotion: false, isAnimated: true},
  {hasReducedMotion: true, isAnimated: false},
])(
  'the cast is animated: $isAnimated, with reduced motion: $hasReducedMotion',
  async ({hasReducedMotion, isAnimated}) => {
    const page = await openLogbook({hasReducedMotion});
    await page.getByTestId('logbook-tab-story').tap();
    await page
      .getByTestId('logbook-snapshot')
      .locator('path')
      .first()
      .waitFor({state: 'attached'});
    await waitForPaint(page);
    const animationCount = await page.evaluate<number>(
      'document.querySelector("[data-testid=logbook-snapshot]").getAnimations({subtree: true}).length',
    );
    expect(animationCount > 0).toBe(isAnimated);
  },
);
