import {
  getSolver,
  openFirstProfile,
  startUnit,
  submitRightAnswer,
} from '../driver/play';
import {
  createTouchSender,
  findVisible,
  getCenter,
  tapPoint,
} from '../driver/touch';
import {setUpBrowser} from './setUpBrowser';

const openApp = setUpBrowser();

async function openRound(unitId) {
  const page = await openApp({save: 'all-open', hasReducedMotion: true});
  await openFirstProfile(page);
  await startUnit(page, unitId);
  return page;
}

function readAnswer(page) {
  return findVisible(page, /^box-/).innerText();
}

test('two overlapping fingers type both digits in order', async () => {
  const page = await openRound(1);
  const first = {id: 0, ...(await getCenter(findVisible(page, 'key-4')))};
  const second = {id: 1, ...(await getCenter(findVisible(page, 'key-2')))};
  const sendTouches = await createTouchSender(page);
  await sendTouches('touchStart', [first]);
  await sendTouches('touchStart', [first, second]);
  await sendTouches('touchEnd', []);
  expect(await readAnswer(page)).toBe('42');
});

test.each([
  ['a tap', key => key.tap()],
  ['a mouse click', key => key.click()],
  ['the space bar', key => key.press('Space')],
  ['a synthetic click', key => key.dispatchEvent('click')],
])('%s on a key types its digit once', async (_name, activateKey) => {
  const page = await openRound(1);
  await activateKey(findVisible(page, 'key-7'));
  await findVisible(page, 'key-3').click();
  expect(await readAnswer(page)).toBe('73');
});

test('Check takes a tap while a palm rests on the paper', async () => {
  const page = await openRound(1);
  await (await getSolver(page)).enterRightAnswer(page);
  // Waits until the double-tap guard of Play no longer covers Check.
  await findVisible(page, 'check').tap({trial: true});
  const palm = {id: 0, ...(await getCenter(findVisible(page, 'question')))};
  const finger = {id: 1, ...(await getCenter(findVisible(page, 'check')))};
  const sendTouches = await createTouchSender(page);
  await sendTouches('touchStart', [palm]);
  await sendTouches('touchStart', [palm, finger]);
  await sendTouches('touchEnd', [finger]);
  await findVisible(page, 'next').waitFor();
  expect(await findVisible(page, 'cheer').count()).toBe(1);
});

test('a touch on a stone of a solved question changes nothing', async () => {
  const page = await openRound(2);
  await submitRightAnswer(page);
  const checkedStone = page.getByRole('radio', {checked: true});
  const expectedLabel = await checkedStone.getAttribute('aria-label');
  const otherStone = page.getByRole('radio', {checked: false}).first();
  await tapPoint(page, await getCenter(otherStone));
  expect(await checkedStone.getAttribute('aria-label')).toBe(expectedLabel);
});

test('the focus stays on the button when Check becomes Next', async () => {
  const page = await openRound(1);
  await (await getSolver(page)).enterRightAnswer(page);
  await findVisible(page, 'check').press('Space');
  await findVisible(page, 'cheer').waitFor();
  expect(await page.locator(':focus').getAttribute('data-testid')).toBe('next');
});
