import {UNITS} from '../../../src/config/units';
import {getGenerator} from '../../../src/engine/generators';
import type {UnitId} from '../../../src/types/unit';

function listExampleTasks(unitId: UnitId) {
  return getGenerator(unitId)
    .createExamples('regrouping')
    .map(question =>
      question.gameType === 'keypad' ? question.task : question,
    );
}

test.each(UNITS)(
  'unit $id has examples of its own game type',
  ({id, gameType}) => {
    const examples = getGenerator(id).createExamples('equalAdditions');
    expect(new Set(examples.map(question => question.gameType))).toEqual(
      new Set([gameType]),
    );
  },
);

test.each<UnitId>([3, 7, 10, 18, 23])(
  'unit %i shows an addition and then a subtraction',
  unitId => {
    expect(listExampleTasks(unitId)).toMatchObject([
      {operator: 'add'},
      {operator: 'subtract'},
    ]);
  },
);

test.each<UnitId>([3, 7, 10, 23])(
  'unit %i shows the chosen subtraction method',
  unitId => {
    expect(listExampleTasks(unitId)[1]).toMatchObject({
      subtractionMethod: 'regrouping',
    });
  },
);

test('unit 19 shows a conversion in each direction', () => {
  expect(listExampleTasks(19)).toMatchObject([
    {target: 'minor'},
    {target: 'compound'},
  ]);
});
