import {VIEWPORTS} from '../driver/browser';
import {listLayoutDefects} from '../driver/layoutAudit';
import {
  openFirstProfile,
  startUnit,
  submitRightAnswer,
  submitWrongAnswer,
} from '../driver/play';
import {tapSigns} from '../driver/solvers/compareSolver';
import {fillBoxes} from '../driver/solvers/keypadSolver';
import {
  findVisible,
  readLabel,
  tapElement,
  typeOnKeypad,
} from '../driver/touch';
import {setUpBrowser} from './setUpBrowser';

const openApp = setUpBrowser();

async function openUnit(unitId, viewport = VIEWPORTS.smallPhone) {
  const page = await openApp({
    save: 'all-open',
    viewport,
    hasReducedMotion: true,
  });
  await openFirstProfile(page);
  await startUnit(page, unitId);
  return page;
}

function readBoxes(page) {
  return findVisible(page, /^box-/).allTextContents();
}

test('Tab and the next key move between the boxes', async () => {
  const page = await openUnit(5);
  await findVisible(page, 'box-quotient').waitFor();
  for (const key of ['1', 'Tab', '5']) {
    await page.keyboard.press(key);
  }
  await tapElement(page, 'key-next');
  await typeOnKeypad(page, '2');
  expect(await readBoxes(page)).toEqual(['12', '5']);
});

test('a miss clears the boxes and keeps the first answer in view', async () => {
  const page = await openUnit(17);
  await fillBoxes(page, ['88', '77']);
  await tapElement(page, 'check');
  await typeOnKeypad(page, '3');
  expect(await readBoxes(page)).toEqual(['3', '']);
  expect(await findVisible(page, 'earlier-try').textContent()).toMatch(
    /88.*77/,
  );
});

test('two wrong fractions stay above the picture on a wide phone', async () => {
  const page = await openUnit(18, VIEWPORTS.phone);
  await submitWrongAnswer(page);
  await submitWrongAnswer(page);
  const chip = await findVisible(page, 'earlier-try').nth(1).boundingBox();
  const picture = await findVisible(page, 'picture').boundingBox();
  expect(chip.y + chip.height).toBeLessThanOrEqual(picture.y);
});

test('tapping stones selects the last one and costs no try', async () => {
  const page = await openUnit(2);
  await tapElement(page, 'choice-3');
  await tapElement(page, 'choice-7');
  expect(
    await page.getByRole('radio', {checked: true}).allTextContents(),
  ).toEqual(['7']);
  expect(await readLabel(page, 'tries')).toMatch(/^2/);
});

test('only the first of two wrong pairs is lit, and the retry can be solved', async () => {
  const page = await openUnit(6);
  await tapSigns(page, [1, 2]);
  await tapElement(page, 'check');
  await findVisible(page, 'pair-retry').waitFor();
  const states = await findVisible(page, /^pair-/).evaluateAll(cards =>
    cards.map(card => card.dataset.testid),
  );
  expect(states).toEqual(['pair-idle', 'pair-retry', 'pair-idle']);
  await submitRightAnswer(page);
});

test.each([10, 18, 19])(
  'the worked answer of unit %i has a picture and fits a small phone',
  async unitId => {
    const page = await openUnit(unitId);
    await submitWrongAnswer(page);
    await submitWrongAnswer(page);
    await findVisible(page, 'worked-answer').waitFor();
    expect(await findVisible(page, 'picture').count()).toBe(1);
    expect(await listLayoutDefects(page)).toEqual([]);
  },
);
