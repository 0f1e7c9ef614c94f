import type {ArmPose, ArmStyle} from '../../../types/cast';
import type {Coordinates, Drawing} from '../../../types/drawing';
import {INK} from '../drawing/palette';
import {transformPath} from '../drawing/paths';
import {
  composeDrawing,
  drawLine,
  OUTLINE_WIDTH,
  transformDrawing,
} from '../drawing/shapes';

/** The distance from the wrist to the centre of a held item. */
const GRIP_DISTANCE = 36;

export function drawArm(
  style: ArmStyle,
  shoulder: Coordinates,
  {elbow, wrist, handShape, isThumbRight}: ArmPose,
  heldItem: Drawing = [],
): Drawing {
  const [lit, shadow] = style.shading;
  const path = `M${shoulder.join(' ')}Q${elbow.join(' ')} ${wrist.join(' ')}`;
  const [x, y] = wrist;
  const angle = Math.atan2(x - elbow[0], elbow[1] - y);
  return composeDrawing(
    transformDrawing(heldItem, {
      x: x + GRIP_DISTANCE * Math.sin(angle),
      y: y - GRIP_DISTANCE * Math.cos(angle),
      rotation: -8,
    }),
    // Butt caps leave the shoulder without an outline, so the arm joins the torso.
    [
      {
        path,
        stroke: INK,
        strokeWidth: style.width + 2 * OUTLINE_WIDTH - 1,
        hasButtCaps: !style.hasShoulderSeam,
      },
    ],
    drawLine(path, style.width, shadow),
    drawLine(
      transformPath(path, {x: -style.width * 0.08, y: -style.width * 0.08}),
      style.width * 0.76,
      lit,
    ),
    transformDrawing(style.drawHand(handShape), {
      x,
      y,
      rotation: (angle * 180) / Math.PI,
      scaleX: isThumbRight ? -1 : 1,
    }),
  );
}
