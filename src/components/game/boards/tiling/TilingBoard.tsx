import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {listHintQuarters} from '../../../../engine/tiling/defects';
import {getMosaic} from '../../../../engine/tiling/mosaic';
import {
  listPlacements,
  listTrayTileIndices,
} from '../../../../engine/tiling/placements';
import {listCellQuarters} from '../../../../engine/tiling/quarters';
import {listTilingSteps} from '../../../../engine/tiling/tilingSteps';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useMessages} from '../../../../hooks/useMessages';
import {useTileMoves} from '../../../../hooks/useTileMoves';
import type {BoardProps} from '../../../../types/board';
import type {TilingDraft, TilingQuestion} from '../../../../types/games/tiling';
import {getFrameCenter} from '../../../../utils/zones';
import {GestureDemo} from '../../GestureDemo';
import {DragSurface} from '../drag/DragSurface';
import {SnapPreview} from '../drag/SnapPreview';
import {StatusBadge} from '../drag/StatusBadge';
import {ToolButton} from '../drag/ToolButton';
import {AttemptThumbnail} from './AttemptThumbnail';
import {FloorCells} from './FloorCells';
import {FloorOverlay} from './FloorOverlay';
import {FloorPicture} from './FloorPicture';
import {StackPanel} from './StackPanel';
import {getTilePictureSize, TilePicture} from './TilePicture';
import {createDropZone, listTilePieces} from './tilePieces';
import {TileSprite} from './TileSprite';
import {TileStack} from './TileStack';
import {createTilingLayout} from './tilingLayout';

export function TilingBoard(board: BoardProps<TilingQuestion, TilingDraft>) {
  const {
    question,
    marking,
    explanationIndex,
    width,
    height,
    isLocked,
    isExample,
    isFirstUse,
  } = board;
  const {translate} = useMessages();
  const mosaic = getMosaic(question.key);
  const layout = useMemo(
    () => createTilingLayout(mosaic, {width, height}, !isExample),
    [mosaic, width, height, isExample],
  );
  const moves = useTileMoves(board, mosaic);
  const {selectedStackIndex, rejectedCell, stackTurns, canUndo} = moves;
  useAnnouncement(rejectedCell && translate('tiling.labels.rejected'));

  const steps = explanationIndex === null ? [] : listTilingSteps(mosaic);
  const step = explanationIndex === null ? null : steps[explanationIndex];
  const draft = step?.draft ?? board.draft;
  const pieces = useMemo(
    () => listTilePieces(mosaic, layout, draft, stackTurns),
    [mosaic, layout, draft, stackTurns],
  );
  const hintQuarters = rejectedCell
    ? listCellQuarters(rejectedCell)
    : listHintQuarters(mosaic, draft, marking);
  const regions =
    step?.regions ?? (hintQuarters.length > 0 ? [hintQuarters] : []);
  const isComplete =
    marking?.verdict === 'right' || explanationIndex === steps.length - 1;
  const isUntouched = !canUndo && selectedStackIndex === null;

  function listTargets(tileIndex: number) {
    return listPlacements(mosaic, draft, tileIndex, pieces[tileIndex].turns);
  }

  function listDropZones(tileIndex: number) {
    return listTargets(tileIndex).map(placement =>
      createDropZone(layout, pieces[tileIndex].shape, placement),
    );
  }

  function renderPreview(tileIndex: number) {
    const {shape, color, turns} = pieces[tileIndex];
    return (
      <SnapPreview
        size={getTilePictureSize(shape, layout.cellSize)}
        angleDegrees={90 * turns}>
        <TilePicture shape={shape} color={color} cellSize={layout.cellSize} />
      </SnapPreview>
    );
  }

  return (
    <DragSurface
      board={board}
      pieces={pieces}
      listDropZones={listDropZones}
      onTapPiece={moves.tapTile}
      onDropPiece={(tileIndex, zoneIndex) =>
        moves.dropTile(
          tileIndex,
          zoneIndex === null ? null : listTargets(tileIndex)[zoneIndex],
        )
      }
      background={
        <>
          <FloorPicture mosaic={mosaic} layout={layout} />
          {layout.stacks.map((frame, stackIndex) => (
            <StackPanel
              key={stackIndex}
              frame={frame}
              isSelected={stackIndex === selectedStackIndex}
            />
          ))}
        </>
      }
      renderPreview={renderPreview}
      sprites={pieces.map(({shape, color, center, turns, scale}, tileIndex) => (
        <TileSprite
          key={tileIndex}
          tileIndex={tileIndex}
          shape={shape}
          color={color}
          {...center}
          turns={turns}
          scale={scale}
          cellSize={layout.cellSize}
        />
      ))}>
      {(isComplete || regions.length > 0) && (
        <FloorOverlay
          layout={layout}
          regions={regions}
          puzzle={mosaic.puzzle}
          isComplete={isComplete}
        />
      )}
      {isComplete && (
        <StatusBadge
          status="right"
          size={layout.undoButton.width * 0.7}
          style={styles.badge}
        />
      )}
      {mosaic.puzzle.stacks.map(([shape, color], stackIndex) => (
        <TileStack
          key={stackIndex}
          stackIndex={stackIndex}
          shape={shape}
          color={color}
          frame={layout.stacks[stackIndex]}
          turns={stackTurns[stackIndex]}
          tileCount={listTrayTileIndices(mosaic, draft, stackIndex).length}
          isSelected={stackIndex === selectedStackIndex}
          onPress={moves.tapStack}
        />
      ))}
      {!step && (
        <>
          <ToolButton
            icon="rotate"
            label={translate('tiling.labels.turn')}
            frame={layout.turnButton}
            isDisabled={isLocked || !moves.canTurn}
            onPress={moves.turnTiles}
          />
          <ToolButton
            icon="undo"
            label={translate('common.undo')}
            frame={layout.undoButton}
            isDisabled={isLocked || !canUndo}
            onPress={moves.undoMove}
          />
        </>
      )}
      <FloorCells
        mosaic={mosaic}
        layout={layout}
        draft={draft}
        onPressCell={moves.tapCell}
      />
      {step && !isExample && (
        <AttemptThumbnail
          mosaic={mosaic}
          draft={board.draft}
          frame={layout.tools}
        />
      )}
      {isFirstUse && !isLocked && isUntouched && (
        <GestureDemo
          from={getFrameCenter(layout.stacks[0])}
          to={getFrameCenter(layout.grid)}
        />
      )}
    </DragSurface>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', left: 6, top: 6},
});
