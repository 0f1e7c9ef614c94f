import {VIEWPORTS} from '../driver/browser';
import {listLayoutDefects} from '../driver/layoutAudit';
import {openNotebook, showLastStep, typeCalculation} from '../driver/notebook';
import {
  findVisible,
  getCenter,
  readLabel,
  tapElement,
  typeOnKeypad,
} from '../driver/touch';
import {setUpBrowser} from './setUpBrowser';

const openPage = setUpBrowser();

async function openWithCalculation(
  calculation: string,
  mode: 'work' | 'watch',
) {
  const page = await openPage({
    save: 'all-open',
    viewport: VIEWPORTS.smallPhone,
    hasReducedMotion: true,
  });
  await openNotebook(page);
  await typeCalculation(page, calculation);
  await tapElement(page, `notebook-${mode}`);
  return page;
}

test('a homework sum gets a hint for its mistake, and a cheer once corrected', async () => {
  const page = await openWithCalculation('532 − 178', 'work');
  await typeOnKeypad(page, '644');
  await tapElement(page, 'check');
  expect(await findVisible(page, 'hint').innerText()).toContain(
    'δανειζόμαστε μια δεκάδα',
  );
  await page.keyboard.type('453\n');
  await findVisible(page, 'cheer').waitFor();
});

test('a watched division ends with its check', async () => {
  const page = await openWithCalculation('83 : 4', 'watch');
  await showLastStep(page);
  expect(await findVisible(page, 'division-check').innerText()).toContain(
    '83 = 4 × 20 + 3',
  );
  expect(await listLayoutDefects(page)).toEqual([]);
});

test('division by zero gets a message that names the cause', async () => {
  const page = await openWithCalculation('7 : 0', 'work');
  expect(await findVisible(page, 'hint').innerText()).toContain(
    'Διαίρεση με το μηδέν',
  );
});

test('Back returns from the grid to the typed numbers', async () => {
  const page = await openWithCalculation('1250,5 + 3', 'work');
  await tapElement(page, 'back');
  expect(await readLabel(page, 'box-left')).toBe('Πρώτος αριθμός: 1.250,5');
});

test('a working taller than the board scrolls to the cursor', async () => {
  const page = await openWithCalculation('999999 : 9', 'work');
  await page.keyboard.type('1909'.repeat(5) + '19');
  const cursor = await getCenter(findVisible(page, 'cell-remainder5-0'));
  const {y = 0, height = 0} =
    (await findVisible(page, 'board-column').boundingBox()) ?? {};
  expect(cursor.y).toBeGreaterThan(y);
  expect(cursor.y).toBeLessThan(y + height);
});
