import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, COLORS, RADII} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import type {RegionId} from '../../../types/unit';
import {ShipPart} from '../../art/ship/ShipPart';
import {getStopFrame, type MapLayout} from './mapLayout';
import {NodeBadges} from './NodeBadges';
import {StopTitle} from './StopTitle';

interface ShipPartMarkerProps {
  layout: MapLayout;
  regionId: RegionId;
  isFound: boolean;
}

export const ShipPartMarker = memo(function ShipPartMarkerView({
  layout,
  regionId,
  isFound,
}: ShipPartMarkerProps) {
  const {translate} = useMessages();
  const {nodeSize, titleSize} = layout;
  const part = translate(`shipParts.${regionId}`);
  return (
    <View
      testID={`map-part-${regionId}`}
      accessible
      role="img"
      aria-label={translate(isFound ? 'map.partFound' : 'map.partMissing', {
        part,
      })}
      style={[styles.marker, getStopFrame(layout, regionId)]}>
      <View
        style={[
          styles.frame,
          isFound ? styles.foundFrame : styles.missingFrame,
          {width: nodeSize, height: nodeSize},
        ]}>
        <View style={!isFound && styles.missingPart}>
          <ShipPart regionId={regionId} size={nodeSize * 0.78} />
        </View>
      </View>
      <StopTitle
        title={part}
        size={titleSize}
        tone={isFound ? 'paper' : 'panel'}
      />
      <NodeBadges
        nodeSize={nodeSize}
        state={isFound ? 'completed' : 'locked'}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  marker: {position: 'absolute', alignItems: 'center'},
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.card,
  },
  foundFrame: {backgroundColor: COLORS.goldTint, borderColor: COLORS.gold},
  missingFrame: {
    backgroundColor: COLORS.panel,
    borderColor: COLORS.primaryLight,
    borderStyle: 'dashed',
  },
  missingPart: {opacity: 0.55},
});
