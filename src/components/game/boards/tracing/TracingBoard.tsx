import {useMemo} from 'react';
import {SHAPES, STAR_GRID_SIZE} from '../../../../config/puzzles/shapes';
import {
  analyzeDraft,
  EMPTY_TRACING_DRAFT,
  getPenStar,
  removeLastSide,
  startTraceStroke,
  tapStar,
} from '../../../../engine/tracing/drawing';
import {listStars} from '../../../../engine/tracing/figures';
import {useDraftHistory} from '../../../../hooks/useDraftHistory';
import {useGridStroke} from '../../../../hooks/useGridStroke';
import {useMetrics} from '../../../../hooks/useMetrics';
import type {BoardProps} from '../../../../types/board';
import type {
  TracingDraft,
  TracingQuestion,
} from '../../../../types/games/tracing';
import type {Point} from '../../../../types/geometry';
import type {MessageKey} from '../../../../types/message';
import {getPointKey, isSamePoint} from '../../../../utils/vectors';
import {GestureDemo} from '../../GestureDemo';
import {DrawingFrame} from '../drawing/DrawingFrame';
import {
  computeGridLayout,
  convertToPoints,
  HISTORY_TOOL_COUNT,
} from '../drawing/gridLayout';
import {GridTarget} from '../drawing/GridTarget';
import {DraftLines} from './DraftLines';
import {NightSky} from './NightSky';
import {RubberBand} from './RubberBand';
import {SolvedShape} from './SolvedShape';
import {StarLayer} from './StarLayer';
import {TracingExplanation} from './TracingExplanation';

function getStarLabelKey(
  question: TracingQuestion,
  draft: TracingDraft,
  star: Point,
): MessageKey {
  const includesStar = (line: Point[]) =>
    line.some(point => isSamePoint(point, star));
  if (includesStar(question.givenLine)) {
    return 'tracing.stars.given';
  }
  return draft.lines.some(includesStar)
    ? 'tracing.stars.joined'
    : 'tracing.stars.free';
}

export function TracingBoard(board: BoardProps<TracingQuestion, TracingDraft>) {
  const {question, draft, marking, explanationIndex, isLocked} = board;
  const stars = useMemo(() => listStars(question), [question]);
  const toolCount = explanationIndex === null ? HISTORY_TOOL_COUNT : 0;
  const layout = computeGridLayout(
    STAR_GRID_SIZE,
    board,
    toolCount,
    useMetrics(),
  );
  const {cellSize} = layout;

  const history = useDraftHistory({
    draft,
    emptyDraft: EMPTY_TRACING_DRAFT,
    removeLastPart: removeLastSide,
    onChangeDraft: board.onChangeDraft,
  });
  const {gesture, previewDraft, fingerPosition, handlePress} = useGridStroke({
    board,
    cellSize,
    startStroke: position => startTraceStroke(question, draft, position),
    applyTap: star => tapStar(question, draft, star),
    onCommit: history.commitDraft,
  });

  const isSolved = marking?.verdict === 'right';
  const bandOrigin =
    previewDraft &&
    previewDraft !== draft &&
    getPenStar(question, previewDraft);
  const isDemoShown =
    board.isFirstUse && !isLocked && !history.canUndo && !previewDraft;

  function renderDrawing() {
    if (explanationIndex !== null) {
      return (
        <TracingExplanation
          question={question}
          draft={draft}
          stepIndex={explanationIndex}
          cellSize={cellSize}
        />
      );
    }
    const solvedOutline = isSolved ? analyzeDraft(question, draft) : null;
    return solvedOutline?.kind === 'closed' ? (
      <SolvedShape
        corners={solvedOutline.corners}
        properties={SHAPES[question.shape].properties}
      />
    ) : (
      <DraftLines
        question={question}
        draft={previewDraft ?? draft}
        highlights={marking?.verdict === 'wrong' ? marking.highlights : []}
      />
    );
  }

  return (
    <DrawingFrame
      layout={layout}
      gesture={gesture}
      history={history}
      isLocked={isLocked}
      isSolved={isSolved}>
      <NightSky figureId={question.figureId} />
      <StarLayer stars={stars} hasDiscs={question.figureId !== undefined} />
      {bandOrigin && (
        <RubberBand
          origin={bandOrigin}
          fingerPosition={fingerPosition}
          cellSize={cellSize}
        />
      )}
      {renderDrawing()}
      {explanationIndex === null &&
        stars.map(star => (
          <GridTarget
            key={getPointKey(star)}
            {...star}
            cellSize={cellSize}
            contentKey={getStarLabelKey(question, draft, star)}
            onPress={handlePress}
          />
        ))}
      {isDemoShown && (
        <GestureDemo
          from={convertToPoints(stars[0], cellSize)}
          to={convertToPoints(stars[2], cellSize)}
        />
      )}
    </DrawingFrame>
  );
}
