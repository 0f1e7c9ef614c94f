import {VIEWPORTS} from '../driver/browser';
import {readLabelNumber, setAppVisibility} from '../driver/navigation';
import {
  getSolver,
  openFirstProfile,
  playRound,
  startUnit,
  submitRightAnswer,
  submitWrongAnswer,
} from '../driver/play';
import {
  findVisible,
  getCenter,
  readLabel,
  resizeViewport,
  tapElement,
  typeOnKeypad,
  waitForPaint,
} from '../driver/touch';
import {doubleTapElement} from './screenQueries';
import {setUpBrowser} from './setUpBrowser';
import story from '../../src/i18n/locales/el/story.json';

const ORDERING_UNIT = 22;

const openApp = setUpBrowser();

async function openRound(options = {}, unitId = 1) {
  const page = await openApp({
    save: 'all-open',
    hasReducedMotion: true,
    ...options,
  });
  await openFirstProfile(page);
  await startUnit(page, unitId);
  return page;
}

async function openSecondWorkedStep() {
  const page = await openRound({}, ORDERING_UNIT);
  await submitWrongAnswer(page);
  await submitWrongAnswer(page);
  await tapElement(page, 'step-next');
  return page;
}

function readText(page, testID) {
  return findVisible(page, testID).innerText();
}

test('an empty answer gets a message and costs no try', async () => {
  const page = await openRound();
  await tapElement(page, 'check');
  await findVisible(page, 'unfinished').waitFor();
  expect(await readLabelNumber(page, 'tries')).toBe(2);
});

test('a first miss shows a hint and leaves one try', async () => {
  const page = await openRound();
  await submitWrongAnswer(page);
  await findVisible(page, 'hint').waitFor();
  expect(await readLabelNumber(page, 'tries')).toBe(1);
});

test('a second miss shows the right answer', async () => {
  const page = await openRound();
  const [left, right] = (await readLabel(page, 'question')).match(/\d+/g);
  await submitWrongAnswer(page);
  await submitWrongAnswer(page);
  expect((await readText(page, 'worked-answer')).split('\n')).toContain(
    String(left * right),
  );
});

test('reopening the method card costs no try and keeps the draft', async () => {
  const page = await openRound();
  await typeOnKeypad(page, '97');
  await tapElement(page, 'method-open');
  await tapElement(page, 'method-close');
  await findVisible(page, 'board-keypad').getByText('97').waitFor();
  expect(await readLabelNumber(page, 'tries')).toBe(2);
});

test('a double tap on Check does not skip the verdict', async () => {
  const page = await openRound();
  await (await getSolver(page)).enterRightAnswer(page);
  await doubleTapElement(page, 'check');
  await findVisible(page, 'cheer').waitFor();
  expect(await readText(page, 'question-index')).toBe('1/10');
});

test('a double tap on Next does not check the next question', async () => {
  const page = await openRound();
  await submitRightAnswer(page);
  await doubleTapElement(page, 'next');
  await findVisible(page, 'instruction').waitFor();
  expect(await readText(page, 'question-index')).toBe('2/10');
});

test('a double tap on a digit types it twice', async () => {
  const page = await openRound();
  await doubleTapElement(page, 'key-7');
  expect(await readText(page, 'board-keypad')).toContain('77');
});

test('a hardware keyboard types, erases and checks', async () => {
  const page = await openRound();
  const [left, right] = (await readLabel(page, 'question')).match(/\d+/g);
  await page.keyboard.type('9');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(String(left * right));
  await page.keyboard.press('Enter');
  await findVisible(page, 'next').waitFor();
  expect(await findVisible(page, 'cheer').count()).toBe(1);
});

test('the left-handed layout moves the keypad without mirroring it', async () => {
  const page = await openRound({settings: {keypadHand: 'left'}});
  const [one, three, question] = await Promise.all(
    ['key-1', 'key-3', 'question'].map(testID =>
      getCenter(findVisible(page, testID)),
    ),
  );
  expect(one.x).toBeLessThan(three.x);
  expect(three.x).toBeLessThan(question.x);
});

test('turning the tablet upright keeps the draft', async () => {
  const page = await openRound();
  await typeOnKeypad(page, '97');
  await resizeViewport(page, VIEWPORTS.portraitTablet);
  expect(await readText(page, 'board-keypad')).toContain('97');
});

test('a paused round hides its question', async () => {
  const page = await openRound();
  await tapElement(page, 'pause');
  await findVisible(page, 'pause-menu').waitFor();
  expect(await page.getByTestId('question').count()).toBe(0);
});

test('a paused round survives the background', async () => {
  const page = await openRound();
  const expectedQuestion = await readLabel(page, 'question');
  await tapElement(page, 'pause');
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await tapElement(page, 'resume');
  expect(await readLabel(page, 'question')).toBe(expectedQuestion);
});

test('a pause keeps the step of a worked answer', async () => {
  const page = await openSecondWorkedStep();
  await tapElement(page, 'pause');
  await tapElement(page, 'resume');
  expect(await readText(page, 'step-index')).toMatch(/^Βήμα 2/);
});

test("a new round's worked answer starts at its first step", async () => {
  const page = await openSecondWorkedStep();
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await tapElement(page, 'retry');
  await submitWrongAnswer(page);
  await submitWrongAnswer(page);
  expect(await readText(page, 'step-index')).toMatch(/^Βήμα 1/);
});

test('leaving a running round abandons it and offers a new one', async () => {
  const page = await openRound();
  await submitWrongAnswer(page);
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await findVisible(page, 'round-abandoned').waitFor();
  await tapElement(page, 'retry');
  expect(await readLabelNumber(page, 'tries')).toBe(2);
});

test('quitting asks first, even on a double tap', async () => {
  const page = await openRound();
  await tapElement(page, 'pause');
  await doubleTapElement(page, 'quit');
  expect(await findVisible(page, 'screen-map').count()).toBe(0);
  await tapElement(page, 'confirm');
  await findVisible(page, 'screen-map').waitFor();
});

test.each([
  [4, 'encourage1'],
  [10, 'after1'],
])(
  'Continue after %i correct plays the scene %s',
  async (correctCount, sceneId) => {
    const page = await openRound();
    await playRound(page, correctCount);
    await tapElement(page, 'continue');
    expect(await readText(page, 'subtitle')).toContain(
      Object.values(story[sceneId])[0],
    );
  },
);

test('a weaker replay says that the best stars are kept', async () => {
  const page = await openRound();
  await playRound(page, 6);
  expect(await readText(page, 'best-kept')).toBe(
    'Το ρεκόρ σου μένει: 3 αστέρια.',
  );
});

test('a review round ends without stars', async () => {
  const page = await openApp({save: 'all-open', hasReducedMotion: true});
  await openFirstProfile(page);
  await tapElement(page, 'review-open');
  await playRound(page);
  expect(await readLabelNumber(page, 'result-correct')).toBe(10);
  expect(await findVisible(page, 'result-stars').count()).toBe(0);
});

test('a failed review is encouraged instead of praised', async () => {
  const page = await openApp({save: 'all-open', hasReducedMotion: true});
  await openFirstProfile(page);
  await tapElement(page, 'review-open');
  await playRound(page, 4);
  expect(await readText(page, 'screen-results')).toContain('Καλή προσπάθεια!');
});

test('the cast holds still while the child works, and cheers a right answer', async () => {
  const page = await openRound({hasReducedMotion: false});
  async function countAnimations() {
    await waitForPaint(page);
    return findVisible(page, 'obstacle').evaluate(
      element => element.getAnimations({subtree: true}).length,
    );
  }
  expect(await countAnimations()).toBe(0);
  await submitRightAnswer(page);
  expect(await countAnimations()).toBeGreaterThan(0);
});
