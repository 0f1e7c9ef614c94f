import type {Page} from 'playwright-core';
import {findVisible, readLabel, tapElement, typeOnKeypad} from '../touch';
import {readLabels} from './dragBoard';
import type {Solver} from './solver';

function parseFirstNumber(label: string): number {
  return Number(/\d+/.exec(label)?.[0]);
}

/** Uses only what a screen reader announces. */
async function computeAnswer(page: Page): Promise<number> {
  const prompt = (await readLabel(page, 'question')).toLowerCase();
  const scale = parseFirstNumber(await readLabel(page, 'chart-scale'));
  const labels = await readLabels(findVisible(page, 'chart-category'));
  const categories = labels.map(label => ({
    name: label.split(':')[0].toLowerCase(),
    count:
      (parseFirstNumber(label) + (/μισή|half/.test(label) ? 0.5 : 0)) * scale,
  }));
  const [first, second] = categories
    .filter(({name}) => prompt.includes(name))
    .sort(
      (left, right) => prompt.indexOf(left.name) - prompt.indexOf(right.name),
    );
  if (first) {
    return first.count - (second?.count ?? 0);
  }
  const counts = categories.map(category => category.count);
  return /συνολικά|altogether/.test(prompt)
    ? counts.reduce((sum, count) => sum + count)
    : Math.max(...counts);
}

async function replaceAnswer(page: Page, answer: number) {
  const typedLength = (await readLabel(page, 'box-answer')).replace(
    /\D/g,
    '',
  ).length;
  for (let index = 0; index < typedLength; index++) {
    await tapElement(page, 'key-erase');
  }
  await typeOnKeypad(page, String(answer));
}

export const chartSolver: Solver = {
  enterRightAnswer: async page =>
    replaceAnswer(page, await computeAnswer(page)),
  enterWrongAnswer: async page =>
    replaceAnswer(page, (await computeAnswer(page)) + 1),
};
