import {listLinkedStars} from '../../../../engine/tracing/figures';
import type {TracingDraft, TracingTask} from '../../../../types/games/tracing';
import type {Point} from '../../../../types/geometry';
import type {MessageKey, Translate} from '../../../../types/message';
import {isSamePoint} from '../../../../utils/vectors';

export function getStarLabelKey(
  task: TracingTask,
  draft: TracingDraft,
  star: Point,
): MessageKey {
  const includesStar = (line: Point[]) =>
    line.some(point => isSamePoint(point, star));
  if (includesStar(task.givenLine)) {
    return 'tracing.stars.given';
  }
  return draft.lines.some(includesStar)
    ? 'tracing.stars.joined'
    : 'tracing.stars.free';
}

/** Says where the figure's lines lead from `star`. Undefined for a task without a figure. */
export function describeStarLinks(
  task: TracingTask,
  star: Point,
  translate: Translate,
): string | undefined {
  const positions = listLinkedStars(task, star).map(({x, y}) =>
    translate('tracing.stars.position', {row: y + 1, column: x + 1}),
  );
  return positions.length > 0
    ? translate('tracing.stars.links', {positions: positions.join(' ')})
    : undefined;
}
