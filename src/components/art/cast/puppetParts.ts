import {weakMapMemoize} from '@reduxjs/toolkit';
import type {
  Expression,
  LimbIndex,
  Puppet,
  PuppetPose,
} from '../../../types/cast';
import {INK} from '../drawing/palette';
import {traceEllipse} from '../drawing/paths';
import {composeDrawing, drawFill, transformDrawing} from '../drawing/shapes';
import {drawArm} from './arms';
import {drawBrows, drawEyes, drawMouth} from './face';

// Each part is computed on first use and keeps its identity, so PuppetPart skips unchanged parts.

export const getShadow = weakMapMemoize((puppet: Puppet) =>
  drawFill(traceEllipse(154, 392, puppet.shadowRadius, 8), INK, 0.28),
);

export const getTorso = weakMapMemoize((puppet: Puppet) => puppet.drawTorso());

export const getLeg = weakMapMemoize(
  (puppet: Puppet, index: LimbIndex, isWalking: boolean) => {
    const [x, y] = puppet.hips[index];
    // Standing feet point outwards; walking feet both point forwards.
    const scaleX = index === 0 && !isWalking ? -1 : 1;
    return transformDrawing(puppet.drawLeg(), {x, y, scaleX});
  },
);

export const getArm = weakMapMemoize(
  (puppet: Puppet, index: LimbIndex, pose: PuppetPose) =>
    drawArm(
      puppet.armStyle,
      puppet.shoulders[index],
      puppet.armPoses[pose][index],
      index === 0 ? puppet.drawHeldItem?.() : undefined,
    ),
);

export const getHead = weakMapMemoize(
  (puppet: Puppet, expression: Expression) =>
    composeDrawing(
      puppet.drawHead(expression),
      drawBrows(puppet.face, expression),
    ),
);

export const getAntennae = weakMapMemoize(
  (puppet: Puppet, expression: Expression) => puppet.drawAntennae?.(expression),
);

export const getEyes = weakMapMemoize(drawEyes);

export const getMouth = weakMapMemoize(drawMouth);
