import {StyleSheet, View} from 'react-native';
import type {CharacterId, Pose} from '../../../types/cast';
import type {Size} from '../../../types/geometry';
import type {RegionId} from '../../../types/unit';
import {Character} from '../../art/cast/Character';

const POSES_BY_REGION: Record<RegionId, Record<CharacterId, Pose>> = {
  valley: {danae: 'wave', lumi: 'wave', orestis: 'worry'},
  forest: {danae: 'point', lumi: 'idle', orestis: 'think'},
  city: {danae: 'cheer', lumi: 'think', orestis: 'wave'},
  islands: {danae: 'think', lumi: 'wave', orestis: 'cheer'},
  mountain: {danae: 'cheer', lumi: 'cheer', orestis: 'cheer'},
};

const CHILD_HEIGHT_RATIO = 0.8;
const OVERLAP_RATIO = 0.11;

interface CastSnapshotProps {
  regionId: RegionId;
  size: Size;
}

export function CastSnapshot({regionId, size}: CastSnapshotProps) {
  const poses = POSES_BY_REGION[regionId];
  const lumiHeight = Math.min(size.height * 0.9, size.width * 0.58);
  const childHeight = lumiHeight * CHILD_HEIGHT_RATIO;
  return (
    <View testID="logbook-snapshot" style={[styles.row, size]}>
      <Character characterId="danae" pose={poses.danae} height={childHeight} />
      <View style={{marginHorizontal: -lumiHeight * OVERLAP_RATIO}}>
        <Character characterId="lumi" pose={poses.lumi} height={lumiHeight} />
      </View>
      <Character
        characterId="orestis"
        pose={poses.orestis}
        height={childHeight}
        facing="left"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: '2%',
  },
});
