import {REGION_IDS} from '../../../engine/progress/rewards';
import type {RegionId} from '../../../types/unit';
import {MovingPart} from '../../art/ship/MovingPart';
import {createOffset} from './flightMotion';

/** About the time that Orestis takes to name one part. */
const PART_INTERVAL_MS = 650;

const LOST_OFFSETS = {
  valley: createOffset(-190, -40, -400),
  forest: createOffset(-70, -6, -35),
  city: createOffset(95, -95, 400),
  islands: createOffset(-45, 72, -25),
  mountain: createOffset(-120, 45, -390),
} satisfies Record<RegionId, unknown>;

interface LostPartsProps {
  shipWidth: number;
}

/** The five parts springing off the ship one after another. */
export function LostParts({shipWidth}: LostPartsProps) {
  return REGION_IDS.map((regionId, index) => (
    <MovingPart
      key={regionId}
      regionId={regionId}
      shipWidth={shipWidth}
      stillStyle={LOST_OFFSETS[regionId]}
      animation={{
        animationName: {
          from: createOffset(0, 0, 0),
          to: LOST_OFFSETS[regionId],
        },
        animationDuration: 1300,
        animationDelay: (index + 0.5) * PART_INTERVAL_MS,
        animationFillMode: 'backwards',
        animationTimingFunction: 'ease-out',
      }}
    />
  ));
}
