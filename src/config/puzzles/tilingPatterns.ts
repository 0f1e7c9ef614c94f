import type {TilingPuzzle} from '../../types/games/tiling';

/** Every tile that falls on a `floor` is also shown somewhere else in the pattern. */
export const TILING_PATTERNS: TilingPuzzle[] = [
  {
    key: 'diagonals',
    level: 1,
    floor: ['····■', '····■', '···■■'],
    stacks: [
      ['square', 'gold', 2],
      ['square', 'pink', 2],
      ['square', 'violet', 2],
    ],
    pattern: ['a0 b0 c0', 'b0 c0 a0', 'c0 a0 b0'],
  },
  {
    key: 'meander',
    level: 1,
    floor: ['····■', '····■', '····■'],
    stacks: [
      ['meander', 'blue', 2],
      ['square', 'gold', 1],
      ['square', 'pink', 1],
    ],
    pattern: ['a0 a0', 'b0 c0', 'a0 a0'],
  },
  {
    key: 'basket',
    level: 2,
    floor: ['····■■', '····■■', '····■■', '····■■'],
    stacks: [
      ['domino', 'gold', 3],
      ['domino', 'pink', 3],
    ],
    pattern: ['a0 .. b1 b1', 'a0 .. .. ..', 'b1 b1 a0 ..', '.. .. a0 ..'],
  },
  {
    key: 'rings',
    level: 2,
    floor: ['······', '······', '·····■', '···■■■'],
    stacks: [
      ['arc', 'blue', 3],
      ['arc', 'gold', 3],
    ],
    pattern: ['a0 b1', 'b3 a2'],
  },
  {
    key: 'garland',
    level: 2,
    floor: ['····■■', '······', '····■■'],
    stacks: [
      ['petal', 'gold', 3],
      ['petal', 'violet', 3],
      ['square', 'pink', 1],
    ],
    pattern: ['a1 a0', 'c0 c0', 'b0 b1'],
  },
  {
    key: 'corners',
    level: 3,
    floor: ['····■■', '····■■', '····■■', '····■■'],
    stacks: [
      ['corner', 'pink', 2],
      ['corner', 'violet', 2],
      ['square', 'gold', 3],
    ],
    pattern: ['a0 c0', '.. ..', 'b2 ..', 'c0 ..'],
  },
  {
    key: 'zigzag',
    level: 3,
    floor: ['·····', '····■', '···■■'],
    stacks: [
      ['triangle', 'gold', 4],
      ['triangle', 'blue', 4],
    ],
    pattern: ['a3b1 a0b2', 'a1b3 a2b0'],
  },
  {
    key: 'flowers',
    level: 4,
    floor: ['······', '····■■', '····■■', '·····■'],
    stacks: [
      ['petal', 'pink', 4],
      ['petal', 'violet', 4],
    ],
    pattern: ['a0 a1 b0 b1', 'a1 a0 b1 b0', 'b0 b1 a0 a1', 'b1 b0 a1 a0'],
  },
  {
    key: 'windmills',
    level: 4,
    floor: ['······', '······', '·····■', '····■■'],
    stacks: [
      ['triangle', 'gold', 4],
      ['triangle', 'violet', 4],
    ],
    pattern: ['a0b2 a1b3', 'a3b1 a2b0'],
  },
  {
    key: 'frieze',
    level: 5,
    floor: ['·····■', '····■·', '·····■', '····■■'],
    stacks: [
      ['meander', 'violet', 2],
      ['meander', 'gold', 2],
      ['arc', 'blue', 2],
    ],
    pattern: ['a0 b0', 'c0 c1', 'c3 c2', 'b2 a2'],
  },
  {
    key: 'stars',
    level: 5,
    floor: ['····■·', '····■■', '·····■'],
    stacks: [
      ['square', 'gold', 2],
      ['triangle', 'gold', 3],
      ['triangle', 'violet', 3],
      ['square', 'violet', 2],
    ],
    pattern: ['d0   b0c2 d0', 'b3c1 a0   b1c3', 'd0   b2c0 d0'],
  },
];
