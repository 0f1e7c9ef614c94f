import type {Page} from 'playwright-core';
import {DOUBLE_TAP_WINDOW_MS} from '../../src/config/motion';
import greekStory from '../../src/i18n/locales/el/story.json';
import englishStory from '../../src/i18n/locales/en/story.json';
import {VIEWPORTS, type AppOptions} from '../driver/browser';
import {listLayoutDefects} from '../driver/layoutAudit';
import {openFirstProfile, playRound, startUnit} from '../driver/play';
import {findVisible, tapElement} from '../driver/touch';
import {setUpBrowser} from './setUpBrowser';

const openPage = setUpBrowser();

const CLOCK_MARGIN_MS = 10_000;

function openAppWithClock(options: AppOptions): Promise<Page> {
  return openPage({
    viewport: VIEWPORTS.smallPhone,
    hasReducedMotion: true,
    async preparePage(page) {
      await page.clock.install();
      // A clip would end in real time, whatever the page's clock says.
      await page.addInitScript(
        'HTMLMediaElement.prototype.play = async () => {}',
      );
    },
    ...options,
  });
}

/** With the clock paused, no line moves on by itself. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt(
    (await page.evaluate(() => Date.now())) + CLOCK_MARGIN_MS,
  );
}

async function openUnitScene(options: AppOptions = {}): Promise<Page> {
  const page = await openAppWithClock({save: 'all-open', ...options});
  await openFirstProfile(page);
  await findVisible(page, 'unit-23').waitFor();
  await pauseClock(page);
  await tapOnce(page, 'unit-23');
  return page;
}

async function openFirstIntro(options: AppOptions = {}): Promise<Page> {
  const page = await openAppWithClock(options);
  await tapElement(page, 'profile-add');
  await findVisible(page, 'name-input').fill('Nia');
  await tapElement(page, 'avatar-3');
  await pauseClock(page);
  await tapOnce(page, 'save');
  return page;
}

/** Taps, then lets the double-tap guard expire. */
async function tapOnce(page: Page, testID: string) {
  await tapElement(page, testID);
  await page.clock.fastForward(DOUBLE_TAP_WINDOW_MS);
}

function readSubtitle(page: Page): Promise<string> {
  return findVisible(page, 'subtitle').innerText();
}

function countAnimations(page: Page): Promise<number> {
  return findVisible(page, 'screen-unit').evaluate(
    screen => screen.getAnimations({subtree: true}).length,
  );
}

test('the subtitle names the speaker and mirrors the line', async () => {
  const page = await openUnitScene({language: 'en'});
  expect(await readSubtitle(page)).toBe(`Orestis\n${englishStory.before23[1]}`);
});

test("the subtitle's portrait changes together with its text", async () => {
  const page = await openUnitScene();
  const subtitle = findVisible(page, 'subtitle');
  const pathsAtTextChange = await subtitle.evaluateHandle(element => {
    const paths = [];
    new MutationObserver(() =>
      paths.push(element.querySelector('path').getAttribute('d')),
    ).observe(element, {subtree: true, characterData: true});
    return paths;
  });
  await tapOnce(page, 'scene-next');
  expect(await pathsAtTextChange.jsonValue()).toEqual([
    await subtitle.locator('path').first().getAttribute('d'),
  ]);
});

test('a double tap on the picture moves on by one line', async () => {
  const page = await openUnitScene();
  await page.touchscreen.tap(200, 150);
  await page.touchscreen.tap(200, 150);
  expect(await readSubtitle(page)).toContain(greekStory.before23[2]);
});

test('a line that ends moves on by itself', async () => {
  const page = await openUnitScene({preparePage: ({clock}) => clock.install()});
  await page.clock.resume();
  await expect(
    page.getByText(greekStory.before23[2]).waitFor(),
  ).resolves.toBeUndefined();
});

test('a muted voice shows the subtitle even when subtitles are off', async () => {
  const page = await openUnitScene({
    settings: {subtitles: false, voiceVolume: 0},
  });
  expect(await readSubtitle(page)).toContain(greekStory.before23[1]);
});

test('a scene is animated', async () => {
  const page = await openUnitScene({hasReducedMotion: false});
  expect(await countAnimations(page)).toBeGreaterThan(0);
});

test('reduce motion shows a still frame with the numbers of the signal', async () => {
  const page = await openUnitScene();
  expect(await countAnimations(page)).toBe(0);
  expect(await findVisible(page, 'screen-unit').innerText()).toContain(
    '90\n92',
  );
});

test('the first intro plays every line with no Skip, and ends on the map', async () => {
  const page = await openFirstIntro();
  for (const line of Object.values(greekStory.intro)) {
    expect(await readSubtitle(page)).toContain(line);
    expect(await findVisible(page, 'scene-skip').count()).toBe(0);
    await tapOnce(page, 'scene-next');
  }
  await findVisible(page, 'screen-map').waitFor();
});

test.each(['smallestPhone', 'portraitTablet'] as const)(
  'the controls fit on a %s',
  async viewportName => {
    const page = await openUnitScene({viewport: VIEWPORTS[viewportName]});
    await findVisible(page, 'subtitle').waitFor();
    expect(await listLayoutDefects(page)).toEqual([]);
  },
);

test('a skipped finale still ends on its card, which leads to the map', async () => {
  const page = await openPage({
    save: 'all-open',
    viewport: VIEWPORTS.smallPhone,
    hasReducedMotion: true,
  });
  await openFirstProfile(page);
  await startUnit(page, 23);
  await playRound(page);
  await tapElement(page, 'continue');
  // The scene after the unit, then the finale.
  await tapElement(page, 'scene-skip');
  await tapElement(page, 'scene-skip');
  expect(await findVisible(page, 'to-be-continued').innerText()).toContain(
    'Συνεχίζεται',
  );
  await tapElement(page, 'scene-next');
  await findVisible(page, 'screen-map').waitFor();
});
