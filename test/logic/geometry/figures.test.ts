import {TRACING_PUZZLES} from '../../../src/config/puzzles/tracingPuzzles';
import {listLinkedStars, listStars} from '../../../src/engine/tracing/figures';
import {markTracing} from '../../../src/engine/tracing/markTracing';
import {parsePoints} from '../../../src/utils/pathData';
import {searchShape} from '../../driver/solvers/shapeOracle';

const FIND_PUZZLES = TRACING_PUZZLES.filter(({task}) => task.figureId);

test('a star in the middle of a side links to its neighbours in both directions', () => {
  const {task} = FIND_PUZZLES.find(({key}) => key === 'house');
  expect(listLinkedStars(task, {x: 1, y: 2})).toEqual(
    parsePoints('0,2 4,2 1,5'),
  );
});

test.each(FIND_PUZZLES)('$key can be solved from its links alone', ({task}) => {
  const stars = listStars(task);
  const figureLines = stars.flatMap(star =>
    listLinkedStars(task, star).map(linkedStar => [star, linkedStar]),
  );
  const corners = searchShape({
    shape: task.shape,
    stars,
    givenLine: [],
    figureLines,
  });
  expect(markTracing(task, {lines: [[...corners, corners[0]]]})).toEqual({
    verdict: 'right',
  });
});
