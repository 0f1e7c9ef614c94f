import {openFirstProfile, startUnit, submitRightAnswer} from '../driver/play';
import {findVisible, getCenter, tapPoint} from '../driver/touch';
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
  const session = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [
    ['touchStart', [first]],
    ['touchStart', [first, second]],
    ['touchEnd', []],
  ]) {
    await session.send('Input.dispatchTouchEvent', {type, touchPoints});
  }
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
  await submitRightAnswer(page);
  expect(await page.locator(':focus').getAttribute('data-testid')).toBe('next');
});
