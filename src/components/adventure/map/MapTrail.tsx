import {useNavigation} from '@react-navigation/native';
import {
  Fragment,
  memo,
  useCallback,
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
import {useHasPainted} from '../../../hooks/useHasPainted';
import {useMetrics} from '../../../hooks/useMetrics';
import {useSafePadding} from '../../../hooks/useSafePadding';
import type {ScreenProps} from '../../../types/navigation';
import type {UnitId} from '../../../types/unit';
import {CrashSite} from './CrashSite';
import {FinaleNode} from './FinaleNode';
import {MapArt} from './MapArt';
import {createMapLayout, getCenteringOffset, isSpanInView} from './mapLayout';
import {RegionBanner} from './RegionBanner';
import {ShipPartMarker} from './ShipPartMarker';
import {
  getRegionNameX,
  getStopPosition,
  listRegionUnitIds,
  STOP_SPACING,
} from './trailGeometry';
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

  // The first frame draws only what is in view. The rest, and the figures, follow at once.
  const isFullyDrawn = useHasPainted();
  const isSpanDrawn = (centerX: number, spanWidth: number) =>
    isFullyDrawn || isSpanInView(layout, contentOffset.x, centerX, spanWidth);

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
      <MapArt layout={layout} isSpanDrawn={isSpanDrawn} />
      {isFullyDrawn && (
        <CrashSite layout={layout} regionIds={completedRegionIds} />
      )}
      {isFullyDrawn && (
        <TrailParty
          key={currentStopId}
          layout={layout}
          startStopId={departureUnitId ?? currentStopId}
          endStopId={currentStopId}
        />
      )}
      {REGION_IDS.map(regionId => (
        <Fragment key={regionId}>
          {isSpanDrawn(getRegionNameX(regionId), STOP_SPACING) && (
            <RegionBanner layout={layout} regionId={regionId} />
          )}
          {listRegionUnitIds(regionId).map(unitId => (
            <UnitNode
              key={unitId}
              layout={layout}
              unit={units[unitId - 1]}
              isCurrent={unitId === currentStopId}
              isDrawn={isSpanDrawn(getStopPosition(unitId).x, STOP_SPACING)}
              onOpen={openUnit}
            />
          ))}
          {isFullyDrawn && (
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
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {overflow: 'hidden'},
});
