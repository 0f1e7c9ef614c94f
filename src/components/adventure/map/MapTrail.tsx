import {useNavigation} from '@react-navigation/native';
import {
  Fragment,
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  type ComponentRef,
} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Journey} from '../../../engine/progress/journey';
import {
  listCompletedRegions,
  REGION_IDS,
} from '../../../engine/progress/rewards';
import {useMetrics} from '../../../hooks/useMetrics';
import {useSafePadding} from '../../../hooks/useSafePadding';
import type {ScreenProps} from '../../../types/navigation';
import type {UnitId} from '../../../types/unit';
import {CrashSite} from './CrashSite';
import {FinaleNode} from './FinaleNode';
import {MapArt} from './MapArt';
import {createMapLayout, getCenteringOffset} from './mapLayout';
import {RegionBanner} from './RegionBanner';
import {ShipPartMarker} from './ShipPartMarker';
import {listRegionUnitIds} from './trailGeometry';
import {TrailParty} from './TrailParty';
import {UnitNode} from './UnitNode';

interface MapTrailProps {
  journey: Journey;
}

export const MapTrail = memo(function MapTrailView({journey}: MapTrailProps) {
  const navigation = useNavigation<ScreenProps<'Map'>['navigation']>();
  const metrics = useMetrics();
  const {paddingBottom} = useSafePadding();
  const layout = useMemo(
    () => createMapLayout(metrics, paddingBottom),
    [metrics, paddingBottom],
  );
  // The figures are the costliest part of the map, so they follow its first frame.
  const hasFigures = useDeferredValue(true, false);

  const {currentStopId, departureUnitId} = journey;
  const {units} = journey.records.progress;
  const completedRegionIds = listCompletedRegions(units);

  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentOffset = useMemo(
    () => ({x: getCenteringOffset(layout, journey.centeredStopId), y: 0}),
    [layout, journey],
  );
  // The contentOffset prop positions the first frame, but does nothing when a new journey has the same offset.
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({...contentOffset, animated: false});
  }, [contentOffset]);

  const openUnit = useCallback(
    (unitId: UnitId) => navigation.navigate('Unit', {unitId}),
    [navigation],
  );

  return (
    <ScrollView
      ref={scrollRef}
      testID="map-scroll"
      horizontal
      bounces={false}
      overScrollMode="never"
      indicatorStyle="white"
      contentOffset={contentOffset}
      contentContainerStyle={[styles.content, {width: layout.contentWidth}]}>
      <MapArt layout={layout} />
      {hasFigures && (
        <CrashSite layout={layout} regionIds={completedRegionIds} />
      )}
      {REGION_IDS.map(regionId => (
        <Fragment key={regionId}>
          <RegionBanner layout={layout} regionId={regionId} />
          {listRegionUnitIds(regionId).map(unitId => (
            <UnitNode
              key={unitId}
              layout={layout}
              unit={units[unitId - 1]}
              isCurrent={unitId === currentStopId}
              onOpen={openUnit}
            />
          ))}
          {hasFigures && (
            <ShipPartMarker
              layout={layout}
              regionId={regionId}
              isFound={completedRegionIds.includes(regionId)}
            />
          )}
        </Fragment>
      ))}
      {completedRegionIds.length === REGION_IDS.length && (
        <FinaleNode
          layout={layout}
          onOpen={() =>
            navigation.navigate('Scene', {sceneId: 'finale', isReplay: true})
          }
        />
      )}
      {hasFigures && (
        <TrailParty
          key={currentStopId}
          layout={layout}
          startStopId={departureUnitId ?? currentStopId}
          endStopId={currentStopId}
        />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {overflow: 'hidden'},
});
