import type {Point, Rectangle} from '../../../types/geometry';
import type {RegionId} from '../../../types/unit';

/** The view box that the hull and every part are drawn in. The ship faces right. */
export const SHIP_BOUNDS: Rectangle = {x: 0, y: 0, width: 400, height: 300};

export const COCKPIT_BOUNDS: Rectangle = {
  x: 164,
  y: 22,
  width: 172,
  height: 150,
};

export const PART_BOUNDS: Record<RegionId, Rectangle> = {
  valley: {x: 78, y: 124, width: 88, height: 46},
  forest: {x: 44, y: 16, width: 130, height: 108},
  city: {x: 332, y: 76, width: 64, height: 72},
  islands: {x: 76, y: 186, width: 148, height: 96},
  mountain: {x: 2, y: 164, width: 84, height: 84},
};

export const PART_SILHOUETTES: Record<RegionId, string> = {
  valley:
    'M90 128H146Q154 128 154 136V139H162V155H154V158Q154 166 146 166H90Q82 166 82 158V136Q82 128 90 128Z',
  forest: 'M54 26H156Q180 68 158 116Q108 104 56 116Q72 70 54 26Z',
  city: 'M336 116a28 28 0 1 0 56 0a28 28 0 1 0-56 0Z',
  islands:
    'M206 208C170 202 130 218 82 220Q84 238 110 238Q100 244 98 248Q112 260 134 252Q128 260 128 266Q146 272 162 260Q160 268 164 274C196 268 220 246 220 226Q220 212 206 208Z',
  mountain:
    'M6 176L38 190Q38 182 46 182H74Q82 182 82 190V228Q82 236 74 236H46Q38 236 38 228L6 242Z',
};

/** Returns the centre of a fitted part in the layout box of a ship `shipWidth` wide. */
export function getPartCenter(regionId: RegionId, shipWidth: number): Point {
  const {x, y, width, height} = PART_BOUNDS[regionId];
  const scale = shipWidth / SHIP_BOUNDS.width;
  return {x: (x + width / 2) * scale, y: (y + height / 2) * scale};
}
