import {useMemo, useState} from 'react';
import {COLORS} from '../../../../config/tokens';
import {
  EMPTY_MIRROR_DRAFT,
  startPaintStroke,
  toggleCell,
} from '../../../../engine/mirror/painting';
import {
  createReflection,
  getGridSize,
  listPaintedCells,
  listSourceCells,
} from '../../../../engine/mirror/reflection';
import {useDraftHistory} from '../../../../hooks/useDraftHistory';
import {useGridStroke} from '../../../../hooks/useGridStroke';
import {useMetrics} from '../../../../hooks/useMetrics';
import type {BoardProps} from '../../../../types/board';
import type {MirrorDraft, MirrorQuestion} from '../../../../types/games/mirror';
import {
  getPointKey,
  isSamePoint,
  listGridPoints,
} from '../../../../utils/vectors';
import {GestureDemo} from '../../GestureDemo';
import {DrawingFrame} from '../drawing/DrawingFrame';
import {GridLayer} from '../drawing/GridLayer';
import {
  computeGridLayout,
  convertToPoints,
  HISTORY_TOOL_COUNT,
} from '../drawing/gridLayout';
import {GridTarget} from '../drawing/GridTarget';
import {AxisLine} from './AxisLine';
import {CellRings} from './CellRings';
import {FoldingHalf} from './FoldingHalf';
import {HalfPicture} from './HalfPicture';
import {MirrorExplanation} from './MirrorExplanation';
import {MirrorGrid} from './MirrorGrid';
import {PaintButton} from './PaintButton';

function describeGrid(question: MirrorQuestion) {
  const gridSize = getGridSize(question);
  const gridCells = listGridPoints(gridSize);
  const {isPaintable} = createReflection(question);
  const middleRow = Math.floor(gridSize.height / 2);
  return {
    gridSize,
    gridCells,
    isPaintable,
    givenCells: listPaintedCells(question),
    paints: [...new Set(listSourceCells(question).map(cell => cell.paint))],
    // The same row for every picture, so the demonstration reveals nothing.
    demoCells: gridCells.filter(
      cell => cell.y === middleRow && isPaintable(cell),
    ),
  };
}

export function MirrorBoard(board: BoardProps<MirrorQuestion, MirrorDraft>) {
  const {question, draft, marking, explanationIndex, isLocked} = board;
  const {gridSize, gridCells, isPaintable, givenCells, paints, demoCells} =
    useMemo(() => describeGrid(question), [question]);
  const [paint, setPaint] = useState(paints[0]);
  const toolCount =
    explanationIndex === null ? paints.length + HISTORY_TOOL_COUNT : 0;
  const layout = computeGridLayout(gridSize, board, toolCount, useMetrics());
  const {cellSize} = layout;

  const history = useDraftHistory(board);
  const {gesture, previewDraft, handlePress} = useGridStroke({
    board,
    cellSize,
    startStroke: position => startPaintStroke(question, draft, paint, position),
    applyTap: cell => toggleCell(draft, {...cell, paint}),
    onCommit: history.commitDraft,
  });

  const {cells} = previewDraft ?? draft;
  const shownCells = [...givenCells, ...cells];
  const isSolved = marking?.verdict === 'right';
  const highlights = marking?.verdict === 'wrong' ? marking.highlights : [];
  const highlightedCells = shownCells.filter(cell =>
    highlights.includes(getPointKey(cell)),
  );
  const isDemoShown =
    board.isFirstUse && !isLocked && !history.canUndo && !previewDraft;

  return (
    <DrawingFrame
      layout={layout}
      gesture={gesture}
      canUndo={history.canUndo}
      canClear={draft.cells.length > 0}
      onUndo={history.undoChange}
      onClear={() => history.commitDraft(EMPTY_MIRROR_DRAFT)}
      isLocked={isLocked}
      isSolved={isSolved}
      tools={paints.map(option => (
        <PaintButton
          key={option}
          paint={option}
          size={layout.toolSize}
          isSelected={option === paint && !isLocked}
          isDisabled={isLocked}
          onSelect={setPaint}
        />
      ))}>
      <MirrorGrid question={question} />
      <HalfPicture question={question} />
      {explanationIndex === null ? (
        <>
          <HalfPicture question={question} cells={cells} />
          {isSolved && (
            <FoldingHalf question={question} paperColor={COLORS.green} />
          )}
          <AxisLine question={question} />
          {highlightedCells.length > 0 && (
            <GridLayer gridSize={gridSize}>
              <CellRings cells={highlightedCells} />
            </GridLayer>
          )}
          {gridCells.map(cell => {
            const content = shownCells.find(shown => isSamePoint(shown, cell));
            return (
              <GridTarget
                key={getPointKey(cell)}
                {...cell}
                cellSize={cellSize}
                contentKey={
                  content ? `mirror.paints.${content.paint}` : 'common.empty'
                }
                onPress={isPaintable(cell) ? handlePress : undefined}
              />
            );
          })}
        </>
      ) : (
        <MirrorExplanation
          question={question}
          draft={draft}
          stepIndex={explanationIndex}
          cellSize={cellSize}
        />
      )}
      {isDemoShown && (
        <GestureDemo
          from={convertToPoints(demoCells[0], cellSize)}
          to={convertToPoints(demoCells[demoCells.length - 1], cellSize)}
        />
      )}
    </DrawingFrame>
  );
}
