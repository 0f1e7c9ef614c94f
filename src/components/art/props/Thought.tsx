import type {ThoughtId} from '../../../types/story';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {WHITE} from '../drawing/palette';
import {traceCircles, traceScallops} from '../drawing/paths';
import {composeDrawing, drawSolid} from '../drawing/shapes';
import {THOUGHT_DRAWINGS} from './thoughtDrawings';

const CLOUD = drawSolid(
  traceScallops(50, 50, 66, 56, 9) + traceCircles([-4, 116, 9], [-19, 131, 5]),
  WHITE,
  3.5,
);

interface ThoughtProps {
  thoughtId: ThoughtId;
  size: number;
}

/** A picture in a thought cloud whose tail is at the bottom left. */
export function Thought({thoughtId, size}: ThoughtProps) {
  return (
    <DrawingSvg
      drawing={composeDrawing(CLOUD, THOUGHT_DRAWINGS[thoughtId])}
      viewBox="-38 -26 176 176"
      width={size}
      height={size}
    />
  );
}
