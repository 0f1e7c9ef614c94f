import type {MirrorPuzzle} from '../../types/games/mirror';

// prettier-ignore
export const HORIZONTAL_AXIS_PUZZLES: MirrorPuzzle[] = [
  {key: 'arrow', level: 2, axis: 'horizontal', rows: [
    '.....o..',
    'bb...oo.',
    '.bbyyooo',
    '.bbyyooo',
    'bb...oo.',
    '.....o..',
  ]},
  {key: 'fish', level: 2, axis: 'horizontal', rows: [
    'o..pp...',
    'oo.bbbb.',
    '.obbbbBb',
    '.obbbbBb',
    'oo.bbbb.',
    'o..pp...',
  ]},
  {key: 'boat', level: 2, axis: 'horizontal', rows: [
    '...p....',
    '..ppp...',
    '.nnnnnn.',
    '.nnnnnn.',
    '..ppp...',
    '...p....',
  ]},
  {key: 'turtle', level: 3, axis: 'horizontal', rows: [
    '.g...g..',
    '..nnn...',
    '.nnynngG',
    '.nnynngG',
    '..nnn...',
    '.g...g..',
  ]},
  {key: 'car', level: 3, axis: 'horizontal', rows: [
    '..bbb...',
    '.pPppPp.',
    '........',
    '........',
    '.pPppPp.',
    '..bbb...',
  ]},
  {key: 'dragonfly', level: 4, axis: 'horizontal', rows: [
    '..bb.bb.',
    '...b.b..',
    'vgvgvvG.',
    'vgvgvvG.',
    '...b.b..',
    '..bb.bb.',
  ]},
  {key: 'snake', level: 4, axis: 'horizontal', rows: [
    '.gyg.gGp',
    'gg.gyg..',
    '........',
    '........',
    'gg.gyg..',
    '.gyg.gGp',
  ]},
  {key: 'whale', level: 5, axis: 'horizontal', rows: [
    'v....v..',
    'vv.bbbb.',
    '.bbbbBbb',
    '.bbbbBbb',
    'vv.bbbb.',
    'v....v..',
  ]},
];
