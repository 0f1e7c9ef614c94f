import type {ChartSymbolId} from '../../../../types/games/chart';
import {formatCircle} from '../../../../utils/pathData';

export const SYMBOL_VIEW_SIZE = 48;

/** Path data by layer, from back to front. */
interface SymbolPaths {
  back: string;
  body: string;
  light: string;
  white: string;
  ink: string;
}

function formatEyes(y: number, spread: number): string {
  return (
    formatCircle({x: 24 - spread, y}, 1.6) +
    formatCircle({x: 24 + spread, y}, 1.6)
  );
}

export const SYMBOL_PATHS: Record<ChartSymbolId, SymbolPaths> = {
  fish: {
    back: 'M15 26Q9 16 3 16Q6 26 3 36Q9 36 15 26ZM30 15Q26 4 13 5Q17 9 15 11Q20 12 19 18ZM28 37Q25 44 18 43L21 35Z',
    body: 'M11 26Q18 13 30 13Q42 14 45 26Q42 38 30 39Q18 39 11 26Z',
    light:
      'M17 31Q30 35 42 30Q38 37 30 37.5Q22 37 17 31ZM29 25Q23 19 18 23Q20 30 29 27Z',
    white: formatCircle({x: 35, y: 22.5}, 4.6),
    ink: formatCircle({x: 36, y: 22.5}, 2.4) + 'M36 29.5q3 1 6 -1q-2 5 -6 1Z',
  },
  bird: {
    back: 'M38 17l8 4l-8 4ZM13 26L3 19l1 8l-1 5l11 2ZM21 38l-2 6h5l1 -6ZM28 38v6h5l-2 -7Z',
    body: 'M9 26Q19 25 20 16Q22 7 31 8Q41 10 40 22Q40 39 25 40Q12 39 9 26Z',
    light: 'M15 28Q24 21 30 27Q28 38 15 28ZM33 35Q37 30 37 25Q33 27 31 36Z',
    white: formatCircle({x: 32, y: 17}, 4.4),
    ink: formatCircle({x: 33, y: 17}, 2.3),
  },
  cloud: {
    back: '',
    body: 'M12 38A9 9 0 0 1 11 20A13.1 13.1 0 0 1 37 20A9 9 0 0 1 36 38Z',
    light: 'M14 22A10.2 10.2 0 0 1 33 17Q21 13 14 22Z',
    white:
      formatCircle({x: 18.5, y: 26}, 3.4) + formatCircle({x: 29.5, y: 26}, 3.4),
    ink: formatEyes(26.4, 5.5) + 'M20.5 31.5h7q-3.5 5 -7 0Z',
  },
  balloon: {
    back: 'M24 33l-4 6h8ZM24 39q-3 3 0 7q-3 -4 0 -7Z',
    body: 'M24 35C6 28 5 3 24 3S42 28 24 35Z',
    light: 'M34 13Q37 26 25 32Q33 24 34 13Z',
    white: 'M14.5 17Q14 8 22 7Q18 11 17 17Z',
    ink: '',
  },
  kite: {
    back: 'M24 41l-8 -3v8ZM24 41l8 -3v8Z',
    body: 'M24 2L41 16L24 41L7 16Z',
    light: 'M24 4V16H38.5ZM24 16V38.5L8.8 16Z',
    white: formatCircle({x: 24, y: 16}, 3.4),
    ink: formatCircle({x: 24, y: 16}, 1.6),
  },
  flower: {
    back: '',
    body: 'M17 12A7.2 7.2 0 1 1 31 12A7.2 7.2 0 1 1 38 24A7.2 7.2 0 1 1 31 36A7.2 7.2 0 1 1 17 36A7.2 7.2 0 1 1 10 24A7.2 7.2 0 1 1 17 12Z',
    light: formatCircle({x: 24, y: 24}, 11.5),
    white: formatCircle({x: 24, y: 24}, 9),
    ink: formatEyes(22.5, 3.6) + 'M20.5 26.5h7q-3.5 5 -7 0Z',
  },
};
