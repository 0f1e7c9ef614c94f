import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../config/tokens';
import {REGION_IDS} from '../../../engine/progress/rewards';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {selectActiveProfile} from '../../../store/selectors';
import type {UnitProgress} from '../../../types/save';
import {Character} from '../../art/cast/Character';
import {Icon} from '../../common/Icon';
import {Typography} from '../../common/Typography';
import {CastSnapshot} from './CastSnapshot';
import {FieldNote} from './FieldNote';
import {findFurthestRegionId, listSeenScenes} from './logbookEntries';
import {LogbookSpread} from './LogbookSpread';
import {RegionPager} from './RegionPager';
import {SceneList} from './SceneList';
import {TapedPhoto} from './TapedPhoto';

/** With more scenes than this, the list leaves no room for Orestis. */
const MAX_SCENES_WITH_HINT = 4;

interface StoryPagesProps {
  units: UnitProgress[];
}

export function StoryPages({units}: StoryPagesProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const profile = useAppSelector(selectActiveProfile);
  const [regionId, setRegionId] = useState(() => findFurthestRegionId(units));
  const sceneIds = profile ? listSeenScenes(regionId, units, profile) : [];
  const isReached = sceneIds.length > 0;
  return (
    <LogbookSpread
      firstPage={
        <>
          <RegionPager
            regionId={regionId}
            subtitle={translate('logbook.chapter', {
              number: REGION_IDS.indexOf(regionId) + 1,
            })}
            onSelect={setRegionId}
          />
          <TapedPhoto
            backdropId={regionId}
            isFaded={!isReached}
            renderSubject={size =>
              isReached ? (
                <CastSnapshot regionId={regionId} size={size} />
              ) : (
                <Icon
                  name="lock"
                  size={scaleSize(56, 130)}
                  color={COLORS.skyIndigo}
                />
              )
            }
          />
          <FieldNote
            text={translate(
              `logbook.chapterNotes.${isReached ? regionId : 'unreached'}`,
            )}
            expression={isReached ? 'neutral' : 'worried'}
          />
        </>
      }
      secondPage={
        <>
          {isReached && <SceneList sceneIds={sceneIds} />}
          {sceneIds.length <= MAX_SCENES_WITH_HINT && (
            <View testID="logbook-story-hint" style={styles.hint}>
              <Character
                characterId="orestis"
                pose="think"
                height={isReached ? scaleSize(116, 240) : scaleSize(180, 340)}
              />
              <Typography style={styles.hintText}>
                {translate('logbook.moreScenes')}
              </Typography>
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: {flexGrow: 4, flexDirection: 'row', alignItems: 'center'},
  hintText: {flex: 1},
});
