import {VIEWPORTS} from '../driver/browser';
import {listLayoutDefects} from '../driver/layoutAudit';
import {showLastStep} from '../driver/notebook';
import {
  openFirstProfile,
  startUnit,
  submitRightAnswer,
  submitWrongAnswer,
} from '../driver/play';
import {tapCell} from '../driver/solvers/columnSolver';
import {findVisible, getCenter, readLabel, typeOnKeypad} from '../driver/touch';
import {setUpBrowser} from './setUpBrowser';

const openPage = setUpBrowser();

async function openUnit(unitId: number, viewport = VIEWPORTS.smallPhone) {
  const page = await openPage({
    save: 'all-open',
    viewport,
    hasReducedMotion: true,
  });
  await openFirstProfile(page);
  await startUnit(page, unitId);
  return page;
}

test('a long division is corrected on the second try', async () => {
  const page = await openUnit(16, VIEWPORTS.smallestPhone);
  await submitWrongAnswer(page);
  await findVisible(page, 'hint').waitFor();
  expect(await page.getByLabel(/ξαναδές το/).count()).toBe(1);
  await submitRightAnswer(page);
  expect(await listLayoutDefects(page)).toEqual([]);
});

test('the worked answer plays beside what the child wrote', async () => {
  const page = await openUnit(3);
  await submitWrongAnswer(page);
  await submitWrongAnswer(page);
  await showLastStep(page);
  const [rightDigit, ownDigit] = await findVisible(
    page,
    'cell-result-0',
  ).allTextContents();
  expect(Number(ownDigit)).toBe((Number(rightDigit) + 1) % 10);
  expect(await listLayoutDefects(page)).toEqual([]);
});

test('a tap reaches a carry cell that is too small to be a button', async () => {
  const page = await openUnit(20);
  await tapCell(findVisible(page, 'cell-carry-partial0-2'));
  await typeOnKeypad(page, '4');
  expect(await readLabel(page, 'cell-carry-partial0-2')).toBe(
    'Κρατούμενο, Εκατοντάδες, 4',
  );
  expect(await listLayoutDefects(page)).toEqual([]);
});

test('the pencil moves with the cursor to the next empty cell', async () => {
  const page = await openUnit(3);
  await typeOnKeypad(page, '4');
  const pencil = await getCenter(findVisible(page, 'cursor-pencil'));
  const cell = await getCenter(findVisible(page, 'cell-result-1'));
  expect(Math.hypot(pencil.x - cell.x, pencil.y - cell.y)).toBeLessThan(1);
});

test('the pencil does not cover a written digit', async () => {
  const page = await openUnit(3);
  await typeOnKeypad(page, '4');
  await tapCell(findVisible(page, 'cell-result-0'));
  expect(await findVisible(page, 'cursor-pencil').count()).toBe(0);
});
