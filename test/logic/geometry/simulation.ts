import {Random} from 'random';
import {getRules} from '../../../src/engine/gameRules';
import {createTranslator} from '../../../src/i18n/createTranslator';
import type {Question} from '../../../src/types/games';
import type {Point} from '../../../src/types/geometry';
import type {Marking} from '../../../src/types/marking';
import type {Level} from '../../../src/types/question';
import type {StrokeRecorder} from '../../../src/types/stroke';
import type {UnitId} from '../../../src/types/unit';
import {createRange} from '../../../src/utils/numbers';
import {generateQuestions} from '../support/rounds';

export const EASIEST_LEVELS: Level[] = [1, 1, 1, 1, 1, 2, 2, 2, 3, 3];
export const HARDEST_LEVELS: Level[] = [3, 3, 4, 4, 4, 5, 5, 5, 5, 5];

const GUESSED_ROUND_COUNT = 300;
const SAMPLES_PER_CELL = 8;
const TRANSLATORS = [createTranslator('el'), createTranslator('en')];

export function listMistakeIds(marking: Marking): string[] {
  return marking.verdict === 'wrong' ? marking.mistakeIds : [];
}

export function computeShare<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / items.length;
}

/** The share of the wrong markings that name `mistakeId`; NaN if none is wrong. */
export function computeRecall(markings: Marking[], mistakeId: string): number {
  return computeShare(
    markings.filter(marking => marking.verdict === 'wrong'),
    marking => listMistakeIds(marking).includes(mistakeId),
  );
}

/** The share of the easiest rounds passed with two tries a question. An unfinished guess costs no try. */
export function computeGuessPassRate(
  unitId: UnitId,
  markGuess: (question: Question, random: Random) => Marking,
): number {
  const random = new Random('guesser');
  function isTryRight(question: Question): boolean {
    const {verdict} = markGuess(question, random);
    return verdict === 'unfinished'
      ? isTryRight(question)
      : verdict === 'right';
  }
  return computeShare(
    createRange(GUESSED_ROUND_COUNT),
    seed =>
      generateQuestions(unitId, seed, {levels: EASIEST_LEVELS}).filter(
        question => isTryRight(question) || isTryRight(question),
      ).length >= 5,
  );
}

/** Lists the prompts and captions, in either language, that are too long or hold a placeholder or key. */
export function listMalformedTexts(question: Question): string[] {
  const rules = getRules(question.gameType);
  const {captions} = rules.explainAnswer(question, rules.createDraft(question));
  return TRANSLATORS.flatMap(translate =>
    [question.prompt, ...captions].map(({key, values}) =>
      translate(key, values),
    ),
  ).filter(text => text.length > 100 || /[{$]|[a-z]\.[a-z]/.test(text));
}

/** Moves a finger through `route`, with `getWobble` added to each sample. */
export function playStroke<Draft>(
  startStroke: (start: Point) => StrokeRecorder<Draft>,
  route: Point[],
  getWobble = () => 0,
): Draft {
  const addWobble = (x: number, y: number) => ({
    x: x + getWobble(),
    y: y + getWobble(),
  });
  const recorder = startStroke(addWobble(route[0].x, route[0].y));
  route.slice(1).forEach((end, index) => {
    const {x, y} = route[index];
    const sampleCount = Math.ceil(
      Math.hypot(end.x - x, end.y - y) * SAMPLES_PER_CELL,
    );
    for (const sampleIndex of createRange(sampleCount, 1)) {
      const ratio = sampleIndex / sampleCount;
      recorder.addSample(
        addWobble(x + (end.x - x) * ratio, y + (end.y - y) * ratio),
      );
    }
  });
  return recorder.finishStroke();
}
