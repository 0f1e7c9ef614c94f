import type {Board, Cell, Sample, Shape} from './tilingReader';

export interface Move {
  stackIndex: number;
  turns: number;
  /** The center of the bounding box, in cells. */
  center: Sample;
  samples: Sample[];
  sampleKeys: string[];
}

function turnShape({samples, width, height}: Shape): Shape {
  return {
    samples: samples.map(([x, y]) => [height - y, x]),
    width: height,
    height: width,
  };
}

function getGridSize({floorCells, fixedCells}: Board) {
  const cells = [...floorCells, ...fixedCells];
  return {
    width: Math.max(...cells.map(cell => cell.x)) + 1,
    height: Math.max(...cells.map(cell => cell.y)) + 1,
  };
}

export function isInCell([x, y]: Sample, cell: Cell): boolean {
  return Math.floor(x) === cell.x && Math.floor(y) === cell.y;
}

/** Lists the moves that touch the floor and no fixed tile. */
function listMoves(board: Board): Move[] {
  const grid = getGridSize(board);
  const floorKeys = new Set(board.floor.map(String));
  const moves: Move[] = [];
  board.stacks.forEach((stack, stackIndex) => {
    let shape: Shape = stack;
    for (let turns = 0; turns < 4; turns++) {
      for (let y = 0; y + shape.height <= grid.height; y++) {
        for (let x = 0; x + shape.width <= grid.width; x++) {
          const samples = shape.samples.map((sample): Sample => [
            sample[0] + x,
            sample[1] + y,
          ]);
          const center: Sample = [x + shape.width / 2, y + shape.height / 2];
          moves.push({
            stackIndex,
            turns,
            center,
            samples,
            sampleKeys: samples.map(String),
          });
        }
      }
      shape = turnShape(shape);
    }
  });
  return moves.filter(
    ({samples, sampleKeys}) =>
      sampleKeys.some(key => floorKeys.has(key)) &&
      !samples.some(sample =>
        board.fixedCells.some(cell => isInCell(sample, cell)),
      ),
  );
}

/** Finds the smallest block that explains the fixed cells, and fills in the floor cells from it. */
function inferPattern(board: Board): Cell[] {
  const {floorCells, fixedCells} = board;
  const grid = getGridSize(board);
  const periods = Array.from(
    {length: grid.width * grid.height},
    (_, index) => ({
      width: (index % grid.width) + 1,
      height: Math.floor(index / grid.width) + 1,
    }),
  ).sort(
    (first, second) =>
      first.width * first.height - second.width * second.height,
  );

  for (const {width, height} of periods) {
    const findTiles = ({x, y}: Cell) =>
      fixedCells.find(
        cell => (cell.x - x) % width === 0 && (cell.y - y) % height === 0,
      )?.tiles ?? [];
    if (
      fixedCells.every(
        cell => JSON.stringify(findTiles(cell)) === JSON.stringify(cell.tiles),
      ) &&
      floorCells.every(cell => findTiles(cell).length > 0)
    ) {
      return floorCells.map(cell => ({...cell, tiles: findTiles(cell)}));
    }
  }
  throw new Error('The fixed cells have no period that determines the floor.');
}

/** Lists the moves that can be part of a right answer. */
function listFittingMoves(board: Board, moves: Move[]): Move[] {
  const floorKeys = new Set(board.floor.map(String));
  const patternCells = board.fixedCells.length > 0 ? inferPattern(board) : [];
  return moves.filter(
    ({stackIndex, turns, samples, sampleKeys}) =>
      sampleKeys.every(key => floorKeys.has(key)) &&
      patternCells
        .filter(cell => samples.some(sample => isInCell(sample, cell)))
        .every(cell =>
          cell.tiles.some(
            tile =>
              tile.name === board.stacks[stackIndex].name &&
              tile.turns === turns,
          ),
        ),
  );
}

function filterPlayable(board: Board, moves: Move[], played: Move[]): Move[] {
  const covered = new Set(played.flatMap(move => move.sampleKeys));
  return moves.filter(
    ({stackIndex, sampleKeys}) =>
      played.filter(move => move.stackIndex === stackIndex).length <
        board.stacks[stackIndex].tileCount &&
      !sampleKeys.some(key => covered.has(key)),
  );
}

function completeCover(
  board: Board,
  moves: Move[],
  played: Move[],
): Move[] | null {
  const covered = new Set(played.flatMap(move => move.sampleKeys));
  const gapKey = board.floor.map(String).find(key => !covered.has(key));
  if (gapKey === undefined) {
    return played;
  }
  for (const move of filterPlayable(board, moves, played)) {
    const cover =
      move.sampleKeys.includes(gapKey) &&
      completeCover(board, moves, [...played, move]);
    if (cover) {
      return cover;
    }
  }
  return null;
}

export function findRightMoves(board: Board): Move[] {
  const cover = completeCover(
    board,
    listFittingMoves(board, listMoves(board)),
    [],
  );
  if (!cover) {
    throw new Error('The tiles of the tray do not cover the floor.');
  }
  return cover;
}

/** Starts with a move that looks like no fitting one, then plays until no move is left. */
export function findWrongMoves(board: Board): Move[] {
  const moves = listMoves(board);
  const getPositionKey = ({stackIndex, sampleKeys}: Move) =>
    `${stackIndex}:${[...sampleKeys].sort()}`;
  const fittingKeys = new Set(
    listFittingMoves(board, moves).map(getPositionKey),
  );
  const played: Move[] = [];
  let next =
    moves.find(move => !fittingKeys.has(getPositionKey(move))) ??
    moves.find(move => !completeCover(board, moves, [move]));
  while (next) {
    played.push(next);
    [next] = filterPlayable(board, moves, played);
  }
  if (played.length === 0) {
    throw new Error('Every first move leads to a right answer.');
  }
  return played;
}
