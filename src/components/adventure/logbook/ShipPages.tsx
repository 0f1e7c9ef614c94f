import {
  listCompletedRegions,
  REGION_IDS,
} from '../../../engine/progress/rewards';
import {useMessages} from '../../../hooks/useMessages';
import type {UnitProgress} from '../../../types/save';
import {Ship} from '../../art/ship/Ship';
import {FieldNote} from './FieldNote';
import {listRegionUnits} from './logbookEntries';
import {LogbookSpread} from './LogbookSpread';
import {ShipPartRow} from './ShipPartRow';
import {TapedPhoto} from './TapedPhoto';

const SHIP_ASPECT_RATIO = 4 / 3;
const SHIP_SIZE_RATIO = 0.94;

interface ShipPagesProps {
  units: UnitProgress[];
}

export function ShipPages({units}: ShipPagesProps) {
  const {translate} = useMessages();
  const regionIds = listCompletedRegions(units);
  const hasParts = regionIds.length > 0;
  const noteId = hasParts ? regionIds[regionIds.length - 1] : 'wreck';
  return (
    <LogbookSpread
      firstPage={
        <>
          <TapedPhoto
            backdropId="space"
            caption={translate('logbook.partCount', {
              foundCount: regionIds.length,
              total: REGION_IDS.length,
            })}
            renderSubject={({width, height}) => (
              <Ship
                width={
                  Math.min(width, height * SHIP_ASPECT_RATIO) * SHIP_SIZE_RATIO
                }
                regionIds={regionIds}
                hasOutlines
              />
            )}
          />
          <FieldNote
            text={translate(`logbook.shipNotes.${noteId}`)}
            expression={hasParts ? 'happy' : 'worried'}
          />
        </>
      }
      secondPage={REGION_IDS.map(regionId => (
        <ShipPartRow
          key={regionId}
          regionId={regionId}
          regionUnits={listRegionUnits(units, regionId)}
        />
      ))}
    />
  );
}
