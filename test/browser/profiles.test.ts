import {VIEWPORTS} from '../driver/browser';
import {createProfile} from '../driver/navigation';
import {findVisible, getCenter, tapCenter, tapElement} from '../driver/touch';
import {doubleTapElement} from './screenQueries';
import {setUpBrowser} from './setUpBrowser';

const KEYBOARD_HEIGHT = 162;

const openApp = setUpBrowser();

async function openForm(name, options = {}) {
  const page = await openApp({hasReducedMotion: true, ...options});
  await tapElement(page, 'profile-add');
  await findVisible(page, 'name-input').fill(name);
  return page;
}

test.each([
  ['   ', 'Γράψε πρώτα'],
  ['α'.repeat(21), 'ως 20 γράμματα'],
])('the name %j is refused with its cause', async (name, expectedText) => {
  const page = await openForm(name);
  await tapElement(page, 'save');
  expect(await findVisible(page, 'name-notice').innerText()).toContain(
    expectedText,
  );
});

test('a name that looks like markup stays text', async () => {
  const page = await openApp({hasReducedMotion: true});
  await createProfile(page, '{{x}} $t(a) <b>');
  await page.reload();
  expect(await findVisible(page, 'profile-card').innerText()).toContain(
    '{{x}} $t(a) <b>',
  );
});

test('a double tap on Save creates one profile', async () => {
  const page = await openForm('Nia');
  await doubleTapElement(page, 'save');
  await findVisible(page, 'screen-scene').waitFor();
  await page.reload();
  await findVisible(page, 'profile-add').waitFor();
  expect(await findVisible(page, 'profile-card').count()).toBe(1);
});

test("a tap on a namesake's avatar keeps the selection", async () => {
  const page = await openForm('Νεφέλη', {save: 'all-open'});
  await tapElement(page, 'avatar-8');
  await tapCenter(findVisible(page, 'avatar-3'));
  expect(await findVisible(page, 'avatar-8').getAttribute('aria-checked')).toBe(
    'true',
  );
});

test('the language switch stays on one row on a 568×320 phone', async () => {
  const page = await openApp({
    save: 'class',
    viewport: VIEWPORTS.smallestPhone,
  });
  const greek = await getCenter(findVisible(page, 'language-el'));
  const english = await getCenter(findVisible(page, 'language-en'));
  expect(english.y).toBe(greek.y);
});

test('leaving the form asks before discarding a typed name', async () => {
  const page = await openForm('Nia');
  await tapElement(page, 'back');
  await tapElement(page, 'cancel');
  expect(await findVisible(page, 'name-input').inputValue()).toBe('Nia');
});

test.each(['name-input', 'name-notice', 'save'])(
  '%s is above the keyboard of a 568×320 phone',
  async testID => {
    const page = await openForm('', {viewport: VIEWPORTS.smallestPhone});
    await tapElement(page, 'save');
    const {y, height} = await findVisible(page, testID).boundingBox();
    expect(y + height).toBeLessThanOrEqual(320 - KEYBOARD_HEIGHT);
  },
);

test('the language switch on the picker is remembered', async () => {
  const page = await openApp({hasReducedMotion: true});
  await tapElement(page, 'language-en');
  await page.getByText('New profile').waitFor();
  await page.reload();
  expect(await findVisible(page, 'profile-add').innerText()).toBe(
    'New profile',
  );
});

test('the picker offers no "+" at eight profiles', async () => {
  const page = await openApp({save: 'class'});
  await findVisible(page, 'profile-card').nth(7).waitFor();
  expect(await findVisible(page, 'profile-add').count()).toBe(0);
});

test('Enter activates the focused button', async () => {
  const page = await openApp({hasReducedMotion: true});
  await findVisible(page, 'language-en').press('Enter');
  expect(await findVisible(page, 'profile-add').innerText()).toBe(
    'New profile',
  );
});
