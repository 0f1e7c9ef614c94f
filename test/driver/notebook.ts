import type {Page} from 'playwright-core';
import {openFirstProfile} from './play';
import {findVisible, tapElement, typeOnKeypad} from './touch';

const OPERATOR_BY_SIGN: Record<string, string> = {
  '+': 'add',
  '−': 'subtract',
  '×': 'multiply',
  ':': 'divide',
};

/** Goes from the picker to the notebook. */
export async function openNotebook(page: Page) {
  await openFirstProfile(page);
  await tapElement(page, 'notebook-open');
  await findVisible(page, 'box-left').waitFor();
}

/** Types a calculation such as "532 − 178". */
export async function typeCalculation(page: Page, calculation: string) {
  const [left, sign, right] = calculation.split(' ');
  await typeOnKeypad(page, left);
  await tapElement(page, `operator-${OPERATOR_BY_SIGN[sign]}`);
  await typeOnKeypad(page, right);
}

export async function showLastStep(page: Page) {
  await findVisible(page, 'step-index').waitFor();
  while ((await findVisible(page, 'step-next').count()) > 0) {
    await tapElement(page, 'step-next');
  }
}
