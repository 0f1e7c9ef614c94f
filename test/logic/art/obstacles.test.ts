import {drawObstacle} from '../../../src/components/art/obstacles/obstacles';
import {UNITS} from '../../../src/config/units';
import {greekMessages} from '../../../src/i18n/locales/el';
import {englishMessages} from '../../../src/i18n/locales/en';

const CORRECT_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function countDistinct(values) {
  return new Set(values.map(value => JSON.stringify(value))).size;
}

test('every unit has its own obstacle drawing', () => {
  expect(countDistinct(UNITS.map(unit => drawObstacle(unit.id, 0)))).toBe(23);
});

test.each([
  ['Greek', greekMessages],
  ['English', englishMessages],
])('every obstacle has its own %s goal', (_language, messages) => {
  expect(
    countDistinct(UNITS.map(unit => messages.obstacles.goals[unit.id])),
  ).toBe(23);
});

test.each(UNITS)('every right answer changes obstacle $id', ({id}) => {
  expect(
    countDistinct(CORRECT_COUNTS.map(count => drawObstacle(id, count))),
  ).toBe(11);
});

test('every path is well formed, because the native parser throws on others', () => {
  const paths = UNITS.flatMap(({id}) =>
    CORRECT_COUNTS.flatMap(count => drawObstacle(id, count)),
  ).map(shape => shape.path);
  expect(paths.filter(path => !/^M[-\d. MLQCZ]+$/.test(path))).toEqual([]);
});
