import {
  createReviewState,
  createStepState,
} from '../../../src/components/game/boards/column/gridState';
import {createColumnQuestion} from '../../../src/engine/column/createColumnQuestion';
import {createWrittenMethod} from '../../../src/engine/column/createWrittenMethod';
import {parseEntry} from '../../../src/engine/notebook/parseEntry';

// 785 + 467 = 1252.
const {calculation} = parseEntry({
  left: '785',
  operator: 'add',
  right: '467',
  activeSide: 'right',
});
const method = createWrittenMethod(
  createColumnQuestion({...calculation, subtractionMethod: 'regrouping'}),
);

function listWrongIds(digits, isChecked) {
  return createReviewState(method, digits, isChecked)
    .cells.filter(({tone}) => tone === 'wrong')
    .map(({cell}) => cell.id);
}

const WITHOUT_THOUSANDS = {'result-0': 2, 'result-1': 5, 'result-2': 2};

test('a checked working marks a missing digit', () => {
  expect(listWrongIds(WITHOUT_THOUSANDS, true)).toEqual(['result-3']);
});

test('an unfinished working does not mark a cell that is yet to be written', () => {
  expect(listWrongIds(WITHOUT_THOUSANDS, false)).toEqual([]);
});

test('an unfinished working marks a wrong digit', () => {
  expect(listWrongIds({'result-0': 2, 'result-1': 4}, false)).toEqual([
    'result-1',
  ]);
});

test('the first step of a worked answer shows no cell that looks writable', () => {
  expect(
    createStepState(method, 0).cells.filter(({isInput}) => isInput),
  ).toEqual([]);
});
