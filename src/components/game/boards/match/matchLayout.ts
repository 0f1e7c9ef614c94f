import {MIN_TARGET_SIZE} from '../../../../config/tokens';
import type {SlotLayout} from '../../../../types/drag';
import type {MatchQuestion} from '../../../../types/games/match';
import type {Size} from '../../../../types/geometry';
import {clampNumber} from '../../../../utils/numbers';
import {getBoardSpacing} from '../drag/boardSpacing';

const ATTEMPT_SCALE = 0.6;

export interface MatchLayout extends SlotLayout {
  gap: number;
  /** The area above the tray. Its origin is the board's. */
  targetArea: Size;
}

/** Four panels in two rows, or a row of slots over a number line; the tray is below. */
export function createMatchLayout(
  {arrangement, targets, cards}: MatchQuestion,
  size: Size,
  hasUndo: boolean,
): MatchLayout {
  const {width, height} = size;
  const {gap, buttonSize} = getBoardSpacing(size);
  const trayPitch = (hasUndo ? width - buttonSize : width + gap) / cards.length;
  const cardHeight = Math.min(
    trayPitch,
    clampNumber(MIN_TARGET_SIZE, height * 0.19, height * 0.24),
  );
  const cardSize = {
    width: Math.min(trayPitch - gap, cardHeight * 1.4),
    height: cardHeight,
  };
  const trayY = height - cardHeight / 2;
  const targetArea = {width, height: height - cardHeight - 2 * gap};

  function createPanelZone(index: number) {
    const panelWidth = (width - gap) / 2;
    const panelHeight = (targetArea.height - gap) / 2;
    const x = (index % 2) * (panelWidth + gap);
    const y = Math.floor(index / 2) * (panelHeight + gap);
    return {
      frame: {x, y, width: panelWidth, height: panelHeight},
      center: {
        x: x + panelWidth - gap - cardSize.width / 2,
        y: y + panelHeight / 2,
      },
    };
  }

  function createLineZone(index: number) {
    const pitch = (width - gap) / targets.length;
    const x = gap / 2 + index * pitch;
    return {
      frame: {x, y: 0, width: pitch, height: targetArea.height * 0.6},
      center: {x: x + pitch / 2, y: 2 * gap + cardHeight / 2},
    };
  }

  const slotZones = targets.map((_, index) =>
    arrangement === 'pairs' ? createPanelZone(index) : createLineZone(index),
  );
  return {
    gap,
    targetArea,
    cardSize,
    slotZones,
    trayCenters: cards.map((_, index) => ({
      x: index * trayPitch + (trayPitch - gap) / 2,
      y: trayY,
    })),
    attemptCenters: slotZones.map(({center}) => ({
      x: center.x,
      y: center.y + cardHeight * 0.76,
    })),
    attemptScale: ATTEMPT_SCALE,
    undoFrame: {
      x: width - buttonSize,
      y: trayY - buttonSize / 2,
      width: buttonSize,
      height: buttonSize,
    },
  };
}
