import {useEffect, useState} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {useIsMotionReduced} from '../../../hooks/useIsMotionReduced';
import type {Pose} from '../../../types/cast';
import type {MapLayout} from './mapLayout';
import {TrailFigure, type PartyMember} from './TrailFigure';
import {getStopPosition, STOP_SPACING, type StopId} from './trailGeometry';

const WALK_PER_STOP_MS = 1600;
const CHEER_DURATION_MS = 1500;

// Lumi leads, so the node stands free between the children and their guide.
const PARTY_MEMBERS: PartyMember[] = [
  {characterId: 'orestis', offset: -162, height: 132, restingFacing: 'right'},
  {characterId: 'danae', offset: -102, height: 132, restingFacing: 'right'},
  {characterId: 'lumi', offset: 128, height: 160, restingFacing: 'left'},
];

interface TrailPartyProps {
  layout: MapLayout;
  /** Read on mount only: give the party a new key for each walk. */
  startStopId: StopId;
  endStopId: StopId;
}

export function TrailParty({layout, startStopId, endStopId}: TrailPartyProps) {
  const isMotionReduced = useIsMotionReduced();
  const endX = getStopPosition(endStopId).x;
  const [startX] = useState(
    isMotionReduced ? endX : getStopPosition(startStopId).x,
  );
  const [pose, setPose] = useState<Pose>(startX === endX ? 'idle' : 'walk');
  const partyX = useSharedValue(startX);

  useEffect(() => {
    if (startX === endX) {
      return undefined;
    }
    const duration =
      (Math.abs(endX - startX) / STOP_SPACING) * WALK_PER_STOP_MS;
    partyX.set(withTiming(endX, {duration, easing: Easing.inOut(Easing.sin)}));
    const timeouts = [
      setTimeout(() => setPose('cheer'), duration),
      setTimeout(() => setPose('idle'), duration + CHEER_DURATION_MS),
    ];
    return () => timeouts.forEach(timeout => clearTimeout(timeout));
  }, [partyX, startX, endX]);

  return PARTY_MEMBERS.map(member => (
    <TrailFigure
      key={member.characterId}
      layout={layout}
      member={member}
      partyX={partyX}
      pose={pose}
    />
  ));
}
