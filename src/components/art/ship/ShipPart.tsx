import type {RegionId} from '../../../types/unit';
import {OutlinedSvg} from '../props/OutlinedSvg';
import {PART_DRAWINGS} from './partDrawings';
import {PART_BOUNDS} from './shipGeometry';

interface ShipPartProps {
  regionId: RegionId;
  size: number;
}

export function ShipPart({regionId, size}: ShipPartProps) {
  return (
    <OutlinedSvg bounds={PART_BOUNDS[regionId]} width={size} height={size}>
      {PART_DRAWINGS[regionId]}
    </OutlinedSvg>
  );
}
