import type {Page} from 'playwright-core';
import {findVisible, readLabel, tapElement, typeOnKeypad} from './touch';

/** Reads the first number in an element's accessibility label. */
export async function readLabelNumber(
  page: Page,
  testID: string,
): Promise<number> {
  return Number(/\d+/.exec(await readLabel(page, testID))?.[0]);
}

/** Goes from the picker to the intro of a new profile. */
export async function createProfile(page: Page, name: string, avatarId = 3) {
  await tapElement(page, 'profile-add');
  await findVisible(page, 'name-input').fill(name);
  await tapElement(page, `avatar-${avatarId}`);
  await tapElement(page, 'save');
  await findVisible(page, 'screen-scene').waitFor();
}

/** Taps through scene lines until `endTestID` is on screen. */
export async function advanceSceneUntil(page: Page, endTestID: string) {
  const endElement = findVisible(page, endTestID);
  const nextButton = findVisible(page, 'scene-next');
  while (!(await endElement.isVisible())) {
    await endElement.or(nextButton).first().waitFor();
    // A line also ends by itself, so the button may be gone by the time of the tap.
    await nextButton.tap({timeout: 1000}).catch(() => {});
  }
}

export async function readGateProduct(page: Page): Promise<number> {
  const [left, right] = (await readLabel(page, 'question'))
    .split('×')
    .map(Number);
  return left * right;
}

export async function submitGateAnswer(page: Page, answer: number) {
  await typeOnKeypad(page, String(answer));
  await tapElement(page, 'check');
}

/** Goes from the picker through the gate. */
export async function openAdultArea(page: Page) {
  await tapElement(page, 'adult-open');
  await submitGateAnswer(page, await readGateProduct(page));
  await findVisible(page, 'screen-adult').waitFor();
}

/** Sends the app to the background or brings it back, as switching apps does. */
export function setAppVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
