import {VIEWPORTS} from '../driver/browser';
import {
  openAdultArea,
  readGateProduct,
  setAppVisibility,
  submitGateAnswer,
} from '../driver/navigation';
import {openFirstProfile} from '../driver/play';
import {findVisible, readLabel, tapElement} from '../driver/touch';
import {listOpenUnits} from './screenQueries';
import {setUpBrowser} from './setUpBrowser';

const openApp = setUpBrowser();

async function openAsAdult(options = {}) {
  const page = await openApp({
    save: 'class',
    hasReducedMotion: true,
    ...options,
  });
  await openAdultArea(page);
  return page;
}

test('the gate asks a new sum after a miss', async () => {
  const page = await openApp({hasReducedMotion: true});
  await tapElement(page, 'adult-open');
  const firstProduct = await readGateProduct(page);
  await submitGateAnswer(page, firstProduct + 1);
  expect(await readGateProduct(page)).not.toBe(firstProduct);
});

test("a digit clears the gate's request for an answer", async () => {
  const page = await openApp({language: 'en', hasReducedMotion: true});
  await tapElement(page, 'adult-open');
  await tapElement(page, 'check');
  const notice = page.getByText('Type the answer first.');
  expect(await notice.count()).toBe(1);
  await tapElement(page, 'key-1');
  expect(await notice.count()).toBe(0);
});

test('leaving the app locks the adult screens', async () => {
  const page = await openAsAdult();
  await tapElement(page, 'settings-open');
  await setAppVisibility(page, 'hidden');
  await findVisible(page, 'screen-picker').waitFor();
  expect(await page.getByTestId(/^screen-(adult|settings)$/).count()).toBe(0);
});

test('a report shows three mistakes, each on a board', async () => {
  const page = await openAsAdult();
  const boards = findVisible(page, 'frequent-mistake').getByTestId(
    /^board-[a-z]+$/,
  );
  await boards.nth(2).waitFor();
  expect(await boards.count()).toBe(3);
});

test('an edited name shows in the list', async () => {
  const page = await openAsAdult();
  await tapElement(page, 'profile-edit');
  await findVisible(page, 'name-input').fill('Ζωή');
  await tapElement(page, 'save');
  expect(
    await findVisible(page, 'adult-profile').first().innerText(),
  ).toContain('Ζωή');
});

test.each(['profile-delete', 'profile-reset'])(
  '%s names the child',
  async testID => {
    const page = await openAsAdult();
    await tapElement(page, testID);
    expect(await page.getByRole('dialog').innerText()).toContain('Νεφέλη');
  },
);

test.each(['tablet', 'smallestPhone'])(
  'on a %s the confirming button is clear of the one that asked',
  async viewportName => {
    const page = await openAsAdult({viewport: VIEWPORTS[viewportName]});
    const resetBox = await findVisible(page, 'profile-reset').boundingBox();
    await tapElement(page, 'profile-reset');
    const confirmBox = await findVisible(page, 'confirm').boundingBox();
    expect(confirmBox.x + confirmBox.width).toBeLessThan(resetBox.x);
  },
);

test('a reset removes the stars and keeps the profile', async () => {
  const page = await openAsAdult({save: 'all-open'});
  await tapElement(page, 'profile-reset');
  await tapElement(page, 'confirm');
  await tapElement(page, 'back');
  expect(await readLabel(page, 'profile-card')).toMatch(/^Νεφέλη, 0 αστέρια,/);
});

test('opening grade 3 for all children reaches a child who has not played', async () => {
  const page = await openAsAdult();
  await tapElement(page, 'report-units');
  await tapElement(page, 'open-grade-3');
  await tapElement(page, 'confirm-all');
  await tapElement(page, 'back');
  await findVisible(page, 'profile-card').last().tap();
  expect(await listOpenUnits(page)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13,
  ]);
});

test('one unit can be opened for one child', async () => {
  const page = await openAsAdult();
  await tapElement(page, 'report-units');
  await tapElement(page, 'open-unit-21');
  await tapElement(page, 'confirm');
  await tapElement(page, 'back');
  await openFirstProfile(page);
  expect((await listOpenUnits(page)).filter(unitId => unitId > 13)).toEqual([
    21,
  ]);
});

test('settings survive a restart', async () => {
  const page = await openAsAdult({save: undefined});
  const testIDs = [
    'subtitles',
    'reduce-motion',
    'hand-left',
    'subtraction-regrouping',
  ];
  await tapElement(page, 'settings-open');
  for (const testID of testIDs) {
    await tapElement(page, testID);
  }
  await tapElement(page, 'back');

  await page.reload();
  await openAdultArea(page);
  await tapElement(page, 'settings-open');
  const states = await Promise.all(
    testIDs.map(testID =>
      findVisible(page, testID).getAttribute('aria-checked'),
    ),
  );
  expect(states).toEqual(['false', 'true', 'true', 'true']);
});

test('a tap on the middle of the voice slider sets it to 50', async () => {
  const page = await openAsAdult();
  await tapElement(page, 'settings-open');
  await tapElement(page, 'voice-volume');
  await tapElement(page, 'back');
  await tapElement(page, 'settings-open');
  expect(
    await findVisible(page, 'voice-volume').getAttribute('aria-valuenow'),
  ).toBe('50');
});
