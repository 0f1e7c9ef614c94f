import {useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {findHintedTileIndex} from '../engine/tiling/defects';
import type {Mosaic} from '../engine/tiling/mosaic';
import {
  findPlacementAtCell,
  listTileIndicesInQuarters,
  listTrayTileIndices,
  placeTiles,
} from '../engine/tiling/placements';
import {listCellQuarters} from '../engine/tiling/quarters';
import type {BoardProps} from '../types/board';
import type {Placement, TilingDraft} from '../types/games/tiling';
import type {Point} from '../types/geometry';
import {useAudio} from './useAudio';
import {useDraftHistory} from './useDraftHistory';

/** Turns drops and taps on the tiling board into changes of its draft and of its tray. */
export function useTileMoves(
  board: BoardProps<unknown, TilingDraft>,
  mosaic: Mosaic,
) {
  const {draft, marking, isLocked} = board;
  const audio = useAudio();
  const {canUndo, commitDraft, undoChange} = useDraftHistory(board);
  const [selectedStackIndex, setSelectedStackIndex] = useState<number | null>(
    null,
  );
  const [rejectedCell, setRejectedCell] = useState<Point | null>(null);
  const [stackTurns, setStackTurns] = useState(
    mosaic.puzzle.stacks.map(() => 0),
  );
  const hintedTileIndex = findHintedTileIndex(mosaic, draft, marking);

  function selectStack(stackIndex: number | null) {
    setSelectedStackIndex(stackIndex);
    setRejectedCell(null);
  }

  /** Turns the selected stack, or all of them when none is selected. */
  function turnStacks() {
    audio.playEffect('key');
    setRejectedCell(null);
    setStackTurns(
      stackTurns.map((turns, stackIndex) =>
        selectedStackIndex === null || stackIndex === selectedStackIndex
          ? (turns + 1) % 4
          : turns,
      ),
    );
  }

  /** Returns laid tiles to the tray and selects the first, so that the next tap can lay it elsewhere. */
  function liftTiles(tileIndices: number[], addedTurns = 0) {
    const {stackIndex} = mosaic.tiles[tileIndices[0]];
    const placement = draft.placements[tileIndices[0]];
    setStackTurns(
      stackTurns.map((turns, index) =>
        placement && index === stackIndex
          ? (placement.turns + addedTurns) % 4
          : turns,
      ),
    );
    selectStack(stackIndex);
    commitDraft(placeTiles(draft, tileIndices, null));
  }

  /** A hint asks the child to turn the highlighted tile, so that tile has priority over unselected stacks. */
  function turnTiles() {
    if (selectedStackIndex === null && hintedTileIndex !== undefined) {
      liftTiles([hintedTileIndex], 1);
    } else {
      turnStacks();
    }
  }

  function dropTile(tileIndex: number, placement: Placement | null) {
    selectStack(null);
    commitDraft(placeTiles(draft, [tileIndex], placement));
  }

  function tapStack(stackIndex: number) {
    if (stackIndex === selectedStackIndex) {
      turnStacks();
    } else if (listTrayTileIndices(mosaic, draft, stackIndex).length > 0) {
      audio.playEffect('key');
      selectStack(stackIndex);
    }
  }

  function tapTile(tileIndex: number) {
    if (draft.placements[tileIndex]) {
      liftTiles([tileIndex]);
    } else {
      tapStack(mosaic.tiles[tileIndex].stackIndex);
    }
  }

  function findSelectedMove(cell: Point) {
    if (selectedStackIndex === null) {
      return undefined;
    }
    const [tileIndex] = listTrayTileIndices(mosaic, draft, selectedStackIndex);
    const placement = findPlacementAtCell(mosaic, draft, tileIndex, {
      ...cell,
      turns: stackTurns[selectedStackIndex],
    });
    return placement && {tileIndex, placement};
  }

  function tapCell(cell: Point) {
    const move = findSelectedMove(cell);
    const tileIndices = listTileIndicesInQuarters(
      mosaic,
      draft,
      listCellQuarters(cell),
    );
    if (move) {
      dropTile(move.tileIndex, move.placement);
    } else if (tileIndices.length > 0) {
      liftTiles(tileIndices);
    } else if (selectedStackIndex !== null) {
      setRejectedCell(cell);
    }
  }

  function undoMove() {
    selectStack(null);
    undoChange();
  }

  return {
    selectedStackIndex: isLocked ? null : selectedStackIndex,
    /** The tapped cell that the selected tile does not fit. */
    rejectedCell: isLocked ? null : rejectedCell,
    stackTurns,
    canTurn: hintedTileIndex !== undefined || draft.placements.includes(null),
    canUndo,
    dropTile,
    tapCell: useLatestCallback(tapCell),
    tapStack: useLatestCallback(tapStack),
    tapTile,
    turnTiles: useLatestCallback(turnTiles),
    undoMove: useLatestCallback(undoMove),
  };
}
