import {weakMapMemoize} from '@reduxjs/toolkit';
import {memo} from 'react';
import type {Drawing} from '../../../types/drawing';
import type {UnitId} from '../../../types/unit';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {drawSilhouette} from '../drawing/shapes';
import {
  drawMirrorfly,
  drawPennypincher,
  drawTickTockHoo,
  drawTiletoise,
} from './cityCreatures';
import {
  drawNightlightBat,
  drawSeesawStump,
  drawSprinklephant,
  drawTwinklebug,
} from './forestCreatures';
import {
  drawBalloctopus,
  drawCableSloth,
  drawCometFox,
  drawDrizzlefish,
  drawHarecopter,
} from './islandCreatures';
import {
  drawForgetMeKnot,
  drawHedgelock,
  drawKettleDragon,
  drawStairgoat,
  drawSundaePenguin,
} from './mountainCreatures';
import {
  drawBulbtail,
  drawPlankmuncher,
  drawPuffpeep,
  drawSnoozlesnail,
  drawWobblefrog,
} from './valleyCreatures';

const DRAW_FUNCTIONS: Record<UnitId, () => Drawing> = {
  1: drawBulbtail,
  2: drawWobblefrog,
  3: drawPlankmuncher,
  4: drawSnoozlesnail,
  5: drawPuffpeep,
  6: drawSeesawStump,
  7: drawNightlightBat,
  8: drawSprinklephant,
  9: drawTwinklebug,
  10: drawPennypincher,
  11: drawTiletoise,
  12: drawMirrorfly,
  13: drawTickTockHoo,
  14: drawCometFox,
  15: drawDrizzlefish,
  16: drawCableSloth,
  17: drawHarecopter,
  18: drawBalloctopus,
  19: drawForgetMeKnot,
  20: drawSundaePenguin,
  21: drawKettleDragon,
  22: drawStairgoat,
  23: drawHedgelock,
};

const getCreatureDrawing = weakMapMemoize((unitId: UnitId) =>
  DRAW_FUNCTIONS[unitId](),
);

interface CreatureProps {
  unitId: UnitId;
  size: number;
  /** Draws only the creature's shape, in this opaque colour. */
  silhouetteColor?: string;
}

export const Creature = memo(function CreatureView({
  unitId,
  size,
  silhouetteColor,
}: CreatureProps) {
  const drawing = getCreatureDrawing(unitId);
  return (
    <DrawingSvg
      drawing={
        silhouetteColor ? drawSilhouette(drawing, silhouetteColor) : drawing
      }
      viewBox="0 0 200 200"
      width={size}
      height={size}
    />
  );
});
