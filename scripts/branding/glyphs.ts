/** The centre line of a character, to be stroked. The baseline is y = 0 and the x-height is 76. */
export interface Glyph {
  d: string;
  width: number;
  /** The x of a star that stands for a dot. */
  starX?: number;
}

const CAPITAL_A: Glyph = {d: 'M0 0L42-132H50L92 0M14-32H78', width: 90};
const LETTER_O: Glyph = {d: 'M31-76C-10-76-10 0 31 0S72-76 31-76Z', width: 62};

export const GLYPHS: Record<string, Glyph> = {
  A: CAPITAL_A,
  a: {d: 'M60-76V0M60-42C56-90 0-84 0-38S56 14 60-34', width: 60},
  h: {d: 'M0-124V0M0-44C6-84 56-88 56-44V0', width: 56},
  i: {d: 'M0-76V0', width: 0, starX: 0},
  m: {
    d: 'M0-76V0M0-48C4-84 45-86 45-48V0M45-48C49-84 90-86 90-48V0',
    width: 90,
  },
  n: {d: 'M0-76V0M0-44C6-84 56-88 56-44V0', width: 56},
  o: LETTER_O,
  r: {d: 'M0-76V0M0-40Q6-78 40-75', width: 38},
  s: {d: 'M46-71C10-88-18-52 23-39S38 12 0-6', width: 48},
  t: {d: 'M13-108V-28Q13 4 40-1M0-74H38', width: 40},
  u: {d: 'M0-76V-32C0 12 50 8 56-32M56-76V0', width: 56},
  Α: CAPITAL_A,
  α: {d: 'M64-76C56-24 46 0 25 0C-10 0-8-76 28-76C58-76 50-4 70 0', width: 68},
  ε: {d: 'M48-70C8-90-18-42 30-39C-22-36 0 16 50-6', width: 48},
  θ: {d: 'M30-124C-10-124-10 0 30 0S70-124 30-124ZM2-62H58', width: 60},
  ι: {d: 'M0-76V-22Q0 2 17 0', width: 14},
  μ: {d: 'M0-76V42M0-34C2 12 52 10 54-34V-76M54-24Q54 0 66 0', width: 63},
  ν: {d: 'M0-76L24 0H30Q58-34 56-76', width: 56},
  ο: LETTER_O,
  ρ: {d: 'M0 42V-40C0-88 60-88 60-39C60 10 6 10 0-26', width: 60},
  ς: {d: 'M50-73C0-90-20-16 26-3C56 5 52 28 34 38', width: 50},
  τ: {d: 'M0-75H56M26-75V-26Q26 4 50-1', width: 55},
  ύ: {d: 'M0-76V-34C0 12 56 12 56-40Q56-60 50-76M24-112L33-132', width: 56},
  1: {d: 'M8-72L32-90V0', width: 50},
  2: {d: 'M2-72C10-102 68-94 46-54L2 0H54', width: 56},
  3: {d: 'M4-82C46-108 72-52 24-47C78-44 52 20 2-8', width: 56},
  '+': {d: 'M0-45H70M35-80V-10', width: 70},
  '−': {d: 'M0-45H70', width: 70},
  '×': {d: 'M8-72L62-18M62-72L8-18', width: 70},
  '÷': {d: 'M0-45H70M35-80v1M35-11v1', width: 70},
};
