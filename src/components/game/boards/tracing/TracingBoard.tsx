import {useMemo} from 'react';
import {SHAPES, STAR_GRID_SIZE} from '../../../../config/puzzles/shapes';
import {
  analyzeDraft,
  EMPTY_TRACING_DRAFT,
  getPenStar,
  startTraceStroke,
  tapStar,
} from '../../../../engine/tracing/drawing';
import {listPieceCorners, listStars} from '../../../../engine/tracing/figures';
import {useDraftHistory} from '../../../../hooks/useDraftHistory';
import {useGridStroke} from '../../../../hooks/useGridStroke';
import {useMessages} from '../../../../hooks/useMessages';
import {useMetrics} from '../../../../hooks/useMetrics';
import type {BoardProps} from '../../../../types/board';
import type {
  TracingDraft,
  TracingQuestion,
} from '../../../../types/games/tracing';
import type {Point} from '../../../../types/geometry';
import {getPointKey} from '../../../../utils/vectors';
import {GestureDemo} from '../../GestureDemo';
import {DrawingFrame} from '../drawing/DrawingFrame';
import {
  computeGridLayout,
  convertToPoints,
  HISTORY_TOOL_COUNT,
} from '../drawing/gridLayout';
import {GridTarget} from '../drawing/GridTarget';
import {describeStarLinks, getStarLabelKey} from './describeStars';
import {DraftLines} from './DraftLines';
import {NightSky} from './NightSky';
import {RubberBand} from './RubberBand';
import {SolvedShape} from './SolvedShape';
import {TracingExplanation} from './TracingExplanation';

/** A side that is no part of the answer: of a figure's second piece, or along the top edge. */
function listDemoStars({figureId}: TracingQuestion): Point[] {
  return figureId
    ? listPieceCorners(figureId)[1].slice(1, 3)
    : [
        {x: 0, y: 0},
        {x: 2, y: 0},
      ];
}

export function TracingBoard(board: BoardProps<TracingQuestion, TracingDraft>) {
  const {question, draft, marking, explanationIndex, isLocked} = board;
  const stars = useMemo(() => listStars(question), [question]);
  const {translate} = useMessages();
  const linkDescriptions = useMemo(
    () => stars.map(star => describeStarLinks(question, star, translate)),
    [question, stars, translate],
  );
  const toolCount = explanationIndex === null ? HISTORY_TOOL_COUNT : 0;
  const layout = computeGridLayout(
    STAR_GRID_SIZE,
    board,
    toolCount,
    useMetrics(),
  );
  const {cellSize} = layout;

  const history = useDraftHistory(board);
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
  const [demoStart, demoEnd] = listDemoStars(question).map(star =>
    convertToPoints(star, cellSize),
  );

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
      canUndo={history.canUndo}
      canClear={draft.lines.length > 0}
      onUndo={history.undoChange}
      onClear={() => history.commitDraft(EMPTY_TRACING_DRAFT)}
      isLocked={isLocked}
      isSolved={isSolved}>
      <NightSky stars={stars} figureId={question.figureId} />
      {bandOrigin && (
        <RubberBand
          origin={bandOrigin}
          fingerPosition={fingerPosition}
          cellSize={cellSize}
        />
      )}
      {renderDrawing()}
      {explanationIndex === null &&
        stars.map((star, index) => (
          <GridTarget
            key={getPointKey(star)}
            {...star}
            cellSize={cellSize}
            contentKey={getStarLabelKey(question, draft, star)}
            detail={linkDescriptions[index]}
            onPress={handlePress}
          />
        ))}
      {isDemoShown && <GestureDemo from={demoStart} to={demoEnd} />}
    </DrawingFrame>
  );
}
