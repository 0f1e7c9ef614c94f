import {computeRecall, filterWrongMarkings} from '../support/markings';
import {generateRounds, listUnitIds} from '../support/rounds';
import {SIMULATED_CHILDREN} from './simulatedChildren';
import {markKeys} from './support';

const ROUNDS_BY_UNIT = Object.fromEntries(
  listUnitIds('keypad').map(unitId => [unitId, generateRounds(unitId, 120)]),
);

test.each(SIMULATED_CHILDREN)(
  'at least 95 percent of the wrong answers of a child with %s are diagnosed in unit %i',
  (mistakeId, unitId, answerTask) => {
    const markings = ROUNDS_BY_UNIT[unitId]
      .flat()
      .filter(({task}) => answerTask(task))
      .map(question => markKeys(question, answerTask(question.task).join(' ')));
    expect(filterWrongMarkings(markings).length).toBeGreaterThan(15);
    expect(computeRecall(markings, mistakeId)).toBeGreaterThanOrEqual(0.95);
  },
);
