import type {TilingPuzzle} from '../../types/games/tiling';

/** Solved on the method card, so no round asks it. */
export const EXAMPLE_FLOOR: TilingPuzzle = {
  key: 'fir',
  level: 1,
  floor: ['·◢◣·', '◢■■◣', '◢■■◣', '·■■·'],
  stacks: [
    ['largeTriangle', 'green', 2],
    ['domino', 'green', 1],
    ['domino', 'orange', 1],
    ['triangle', 'green', 2],
  ],
  ornaments: [
    [1.5, 1.3],
    [2.6, 1.55],
    [2, 2.5],
  ],
};

/** A grid of at most 6 × 4 or 5 × 5 cells keeps each cell a full tap target on a phone. */
export const TILING_FLOORS: TilingPuzzle[] = [
  {
    key: 'house',
    level: 1,
    floor: ['·◢◣·', '◢■■◣', '·■■·', '·■■·'],
    stacks: [
      ['largeTriangle', 'pink', 2],
      ['block', 'gold', 1],
    ],
    ornaments: [[2, 2.8]],
  },
  {
    key: 'boat',
    level: 1,
    floor: ['·◣··', '·■◣·', '◥■■◤'],
    stacks: [
      ['largeTriangle', 'gold', 1],
      ['domino', 'blue', 1],
      ['triangle', 'blue', 2],
    ],
    ornaments: [
      [1.5, 2.5],
      [2.5, 2.5],
    ],
  },
  {
    key: 'heart',
    level: 1,
    floor: ['◢◣◢◣', '◥■■◤', '·◥◤·'],
    stacks: [
      ['largeTriangle', 'pink', 2],
      ['wideTriangle', 'pink', 2],
    ],
  },
  {
    key: 'gem',
    level: 1,
    floor: ['◢■◣', '◥■◤'],
    stacks: [
      ['square', 'blue', 6],
      ['triangle', 'violet', 4],
    ],
  },
  {
    key: 'fish',
    level: 2,
    floor: ['··◢◣·', '◣◢■■◣', '◤◥■■◤', '··◥◤·'],
    stacks: [
      ['largeTriangle', 'orange', 2],
      ['largeTriangle', 'gold', 2],
      ['wideTriangle', 'pink', 1],
    ],
    eyes: [[3.7, 1.5]],
  },
  {
    key: 'arrow',
    level: 2,
    floor: ['···◣·', '■■■■◣', '■■■■◤', '···◤·'],
    stacks: [
      ['corner', 'blue', 2],
      ['largeTriangle', 'pink', 2],
    ],
  },
  {
    key: 'amphora',
    level: 2,
    floor: ['◥■◤', '◢■◣', '■■■', '■■■', '◥■◤'],
    stacks: [
      ['trapezoid', 'orange', 3],
      ['corner', 'gold', 2],
    ],
    ornaments: [
      [0.5, 2.5],
      [1.5, 2.5],
      [2.5, 2.5],
    ],
  },
  {
    key: 'mushroom',
    level: 2,
    floor: ['◢■■◣', '■■■■', '·■■·', '·■■·'],
    stacks: [
      ['corner', 'pink', 2],
      ['triangle', 'pink', 2],
      ['block', 'gold', 3],
    ],
    ornaments: [
      [1.4, 0.6],
      [2.6, 0.6],
      [0.6, 1.45],
      [3.4, 1.45],
    ],
  },
  {
    key: 'rocket',
    level: 3,
    floor: ['·◢◣·', '·■■·', '·■■·', '◢■■◣', '◤··◥'],
    stacks: [
      ['corner', 'blue', 2],
      ['wideTriangle', 'pink', 1],
      ['parallelogram', 'orange', 1],
      ['mirroredParallelogram', 'orange', 1],
    ],
    ornaments: [[2, 1.55]],
  },
  {
    key: 'crown',
    level: 3,
    floor: ['◣◢◣◢', '■■■■', '■■■■'],
    stacks: [
      ['tetrominoJ', 'gold', 2],
      ['wideTriangle', 'pink', 1],
      ['triangle', 'orange', 2],
    ],
    ornaments: [
      [0.5, 2.5],
      [1.5, 2.5],
      [2.5, 2.5],
      [3.5, 2.5],
    ],
  },
  {
    key: 'pinwheel',
    level: 3,
    floor: ['·◣··', '·■■◤', '◢■■·', '··◥·'],
    stacks: [
      ['rightTrapezoid', 'pink', 1],
      ['rightTrapezoid', 'gold', 1],
      ['rightTrapezoid', 'green', 1],
      ['rightTrapezoid', 'blue', 1],
    ],
    ornaments: [[2, 2]],
  },
  {
    key: 'temple',
    level: 3,
    floor: ['·◢■◣·', '◢■■■◣', '■·■·■', '■·■·■', '■■■■■'],
    stacks: [
      ['tetrominoT', 'gold', 1],
      ['bar', 'gold', 3],
      ['largeTriangle', 'orange', 2],
    ],
    ornaments: [[2.5, 1]],
  },
  {
    key: 'key',
    level: 3,
    floor: ['■■■···', '■·■■■■', '■■■··■'],
    stacks: [
      ['tetrominoT', 'gold', 1],
      ['corner', 'orange', 2],
      ['domino', 'gold', 1],
    ],
  },
  {
    key: 'ship',
    level: 4,
    floor: ['··◣··', '·◢■◣·', '◢■■■◣', '··■··', '◥■■■◤'],
    stacks: [
      ['tetrominoT', 'blue', 1],
      ['largeTriangle', 'gold', 2],
      ['domino', 'gold', 1],
      ['triangle', 'orange', 3],
    ],
    ornaments: [
      [1.5, 4.5],
      [2.5, 4.5],
      [3.5, 4.5],
    ],
  },
  {
    key: 'cat',
    level: 4,
    floor: ['◣◢···', '■■···', '■■◣·■', '·■■◣■', '·■■■■'],
    stacks: [
      ['block', 'orange', 2],
      ['tetrominoJ', 'orange', 1],
      ['triangle', 'gold', 4],
    ],
    eyes: [
      [0.55, 1.8],
      [1.45, 1.8],
    ],
  },
  {
    key: 'duck',
    level: 4,
    floor: ['◢■···', '·■··◢', '·■■■■', '·◥■■◤'],
    stacks: [
      ['tetrominoS', 'gold', 1],
      ['domino', 'blue', 1],
      ['rightTrapezoid', 'gold', 2],
      ['triangle', 'orange', 2],
    ],
    eyes: [[1.4, 0.45]],
  },
  {
    key: 'courtyard',
    level: 4,
    floor: ['■■■■', '■■■■', '■■■■', '■■■■'],
    stacks: [
      ['tetrominoT', 'pink', 1],
      ['tetrominoT', 'gold', 1],
      ['tetrominoT', 'green', 1],
      ['tetrominoT', 'blue', 1],
    ],
    ornaments: [[2, 2]],
  },
  {
    key: 'star',
    level: 5,
    floor: ['·◣◢·', '◥■■◤', '◢■■◣', '·◤◥·'],
    stacks: [
      ['parallelogram', 'gold', 4],
      ['mirroredParallelogram', 'orange', 4],
    ],
    ornaments: [[2, 2]],
  },
  {
    key: 'castle',
    level: 5,
    floor: ['■·■·■', '■■■■■', '■■■■■', '■■·■■'],
    stacks: [
      ['tetrominoT', 'pink', 1],
      ['corner', 'blue', 2],
      ['bar', 'gold', 1],
      ['domino', 'violet', 2],
    ],
    ornaments: [
      [0.5, 1.4],
      [2.5, 1.4],
      [4.5, 1.4],
    ],
  },
  {
    key: 'plaza',
    level: 5,
    floor: ['■■■■■', '■■■■■', '■■■■■', '■■■■■'],
    stacks: [
      ['tetrominoT', 'pink', 2],
      ['block', 'gold', 1],
      ['tetrominoJ', 'blue', 2],
    ],
  },
  {
    key: 'saucer',
    level: 5,
    floor: ['··◢◣··', '◢■■■■◣', '◥■■■■◤', '·◤··◥·'],
    stacks: [
      ['tetrominoJ', 'green', 2],
      ['wideTriangle', 'blue', 3],
      ['triangle', 'orange', 2],
    ],
    ornaments: [
      [1.5, 1.5],
      [2.5, 1.5],
      [3.5, 1.5],
      [4.5, 1.5],
    ],
  },
];
