import isEqual from 'fast-deep-equal';
import type {Random} from 'random';
import {chartRules} from '../../../src/engine/chart/chartRules';
import {
  computeAnswer,
  getMaxCount,
} from '../../../src/engine/chart/chartValues';
import {columnRules} from '../../../src/engine/column/columnRules';
import {createWrittenMethod} from '../../../src/engine/column/createWrittenMethod';
import {listInputCells} from '../../../src/engine/column/readWorking';
import {getForm} from '../../../src/engine/keypad/getForm';
import type {ChartQuestion} from '../../../src/types/games/chart';
import {createRange, sortNumbers} from '../../../src/utils/numbers';
import {drawUntil} from '../../../src/utils/random';
import type {Guesser} from './guesser';

/** Replaces each digit of `text` with a uniformly random one. An integer part of several digits keeps its length. */
export function randomizeDigits(text: string, random: Random): string {
  const minFirstDigit = /^\d\d/.test(text) ? 1 : 0;
  return text.replace(/\d/g, (_digit, index) =>
    String(random.int(index === 0 ? minFirstDigit : 0, 9)),
  );
}

/** Knows how many digits each box takes. */
export const keypadGuesser: Guesser<'keypad'> = {
  guessDraft: ({task}, random) => ({
    entries: getForm(task.kind)
      .solveTask(task)
      .map(entry => randomizeDigits(entry, random)),
    activeIndex: 0,
    firstEntries: null,
  }),
  isSolvedByDiagnosis: true,
};

/** Knows which cells the working uses. The second try keeps the digits before the highlighted one. */
export const columnGuesser: Guesser<'column'> = {
  guessDraft(question, random) {
    const cells = listInputCells(createWrittenMethod(question)).filter(
      cell => cell.isRequired,
    );
    return {
      digits: Object.fromEntries(cells.map(({id}) => [id, random.int(0, 9)])),
      cursorId: cells[0].id,
    };
  },
  reviseDraft(question, random, {draft, marking}) {
    const {cursorId} = columnRules.prepareRetry(question, draft, marking);
    const entries = Object.entries(draft.digits);
    const wrongIndex = entries.findIndex(([cellId]) => cellId === cursorId);
    const wrongDigit = draft.digits[cursorId] ?? 0;
    const digits = {
      ...columnGuesser.guessDraft(question, random).digits,
      ...Object.fromEntries(entries.slice(0, wrongIndex)),
      [cursorId]: (wrongDigit + random.int(1, 9)) % 10,
    };
    return {digits, cursorId};
  },
  isSolvedByDiagnosis: true,
};

/** Draws counts that the chart's axis can show and that rank as its bars or rows do. */
function guessCounts({counts, scale}: ChartQuestion, random: Random): number[] {
  const step = counts.every(count => count % scale === 0) ? scale : scale / 2;
  const possibleCounts = createRange(getMaxCount(scale) / step, 1).map(
    stepCount => stepCount * step,
  );
  const positiveCounts = sortNumbers(counts.filter(count => count > 0));
  const guessedCounts = sortNumbers(
    random.sample(possibleCounts, positiveCounts.length),
  );
  return counts.map(count =>
    count === 0 ? 0 : guessedCounts[positiveCounts.indexOf(count)],
  );
}

/**
 * Knows the range of the axis. The second try is the answer of a random chart
 * on which the first try would get the same hint and the same highlights.
 */
export const chartGuesser: Guesser<'chart'> = {
  guessDraft: ({scale}, random) => ({
    digits: String(random.int(1, getMaxCount(scale))),
  }),
  reviseDraft(question, random, {draft, marking}) {
    const guessedChart = drawUntil(
      () => ({...question, counts: guessCounts(question, random)}),
      chart => isEqual(chartRules.markDraft(chart, draft), marking),
    );
    return {digits: String(computeAnswer(guessedChart))};
  },
};
