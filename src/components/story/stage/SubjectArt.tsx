import {memo} from 'react';
import {QUESTIONS_PER_ROUND} from '../../../config/limits';
import {REGION_IDS} from '../../../engine/progress/rewards';
import type {GroundSubject} from '../../../types/story';
import type {RegionId} from '../../../types/unit';
import {ObstacleArt} from '../../art/obstacles/ObstacleArt';
import {BoxSite} from '../../art/props/BoxSite';
import {Campfire} from '../../art/props/Campfire';
import {LockedBox} from '../../art/props/LockedBox';
import {Ship} from '../../art/ship/Ship';
import {Wreck} from '../../art/ship/Wreck';

function listFittedParts(lastRegionId: RegionId): RegionId[] {
  return REGION_IDS.slice(0, REGION_IDS.indexOf(lastRegionId) + 1);
}

interface SubjectArtProps {
  subject: GroundSubject;
  /** The width of the subject's frame, whose height is 0.625 of it. */
  width: number;
}

export const SubjectArt = memo(function SubjectArtView({
  subject,
  width,
}: SubjectArtProps) {
  const shipWidth = width * 0.83;
  switch (subject.kind) {
    case 'obstacle':
      return (
        <ObstacleArt
          unitId={subject.unitId}
          correctCount={subject.isCleared ? QUESTIONS_PER_ROUND : 0}
          width={width}
        />
      );
    case 'repair':
      return (
        <Ship
          width={shipWidth}
          regionIds={listFittedParts(subject.regionId)}
          newRegionId={subject.regionId}
          hasOutlines
        />
      );
    case 'ship':
      return <Ship width={shipWidth} regionIds={REGION_IDS} hasThirdSeat />;
    case 'wreck':
      return <Wreck width={shipWidth} />;
    case 'camp':
      return <Campfire width={width * 0.9} />;
    case 'box':
      return <BoxSite width={width * 0.78} isBuried={subject.isBuried} />;
    case 'lid':
      return <LockedBox width={width * 0.8} />;
  }
});
