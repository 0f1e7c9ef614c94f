import type {Marking} from '../../../types/marking';
import type {UnitId} from '../../../types/unit';

interface ObstacleViewProps {
  unitId: UnitId;
  /** 0 to 10. */
  correctCount: number;
  /** The verdict that the cast reacts to. */
  verdict: Marking['verdict'] | null;
}

/** The framed obstacle and the cast, filling the parent. */
export function ObstacleView(_props: ObstacleViewProps) {
  return null;
}
