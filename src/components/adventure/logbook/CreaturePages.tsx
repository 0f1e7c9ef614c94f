import {useState} from 'react';
import {getUnit} from '../../../config/units';
import {hasCreature} from '../../../engine/progress/rewards';
import {useMessages} from '../../../hooks/useMessages';
import type {UnitProgress} from '../../../types/save';
import {CreatureEntry} from './CreatureEntry';
import {CreatureGrid} from './CreatureGrid';
import {findFeaturedUnitId, listRegionUnits} from './logbookEntries';
import {LogbookSpread} from './LogbookSpread';
import {RegionPager} from './RegionPager';

interface CreaturePagesProps {
  units: UnitProgress[];
}

/** Shows one region at a time, so that at most six creatures are mounted. */
export function CreaturePages({units}: CreaturePagesProps) {
  const {translate} = useMessages();
  const [unitId, setUnitId] = useState(() => findFeaturedUnitId(units));
  const {regionId} = getUnit(unitId);
  return (
    <LogbookSpread
      firstPage={
        <>
          <RegionPager
            regionId={regionId}
            subtitle={translate('logbook.creatureCount', {
              foundCount: units.filter(hasCreature).length,
              total: units.length,
            })}
            onSelect={selectedRegionId =>
              setUnitId(
                findFeaturedUnitId(listRegionUnits(units, selectedRegionId)),
              )
            }
          />
          <CreatureGrid
            units={listRegionUnits(units, regionId)}
            selectedUnitId={unitId}
            onSelect={setUnitId}
          />
        </>
      }
      secondPage={<CreatureEntry unit={units[unitId - 1]} />}
    />
  );
}
