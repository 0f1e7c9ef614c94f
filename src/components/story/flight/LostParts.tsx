import {REGION_IDS} from '../../../engine/progress/rewards';
import type {Point} from '../../../types/geometry';
import type {RegionId} from '../../../types/unit';
import {MovingPart} from '../../art/ship/MovingPart';
import {createOffset} from './flightMotion';

/** About the time that Orestis takes to name one part. */
const PART_INTERVAL_MS = 650;

const LOST_OFFSETS: Record<RegionId, Point & {degrees: number}> = {
  valley: {x: -190, y: -40, degrees: -400},
  forest: {x: -70, y: -6, degrees: -35},
  city: {x: 95, y: -95, degrees: 400},
  islands: {x: -45, y: 72, degrees: -25},
  mountain: {x: -120, y: 45, degrees: -390},
};

interface LostPartsProps {
  shipWidth: number;
}

/** The five parts springing off the ship one after another, and falling away to the planet. */
export function LostParts({shipWidth}: LostPartsProps) {
  return REGION_IDS.map((regionId, index) => {
    const {x, y, degrees} = LOST_OFFSETS[regionId];
    return (
      <MovingPart
        key={regionId}
        regionId={regionId}
        shipWidth={shipWidth}
        stillStyle={createOffset(x, y, degrees)}
        animation={{
          animationName: {
            from: createOffset(0, 0, 0),
            '65%': createOffset(x, y, degrees),
            to: createOffset(x * 1.2, y * 1.2, degrees * 1.2, 0),
          },
          animationDuration: 2000,
          animationDelay: (index + 0.5) * PART_INTERVAL_MS,
          animationFillMode: 'both',
          animationTimingFunction: 'ease-out',
        }}
      />
    );
  });
}
