import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {RouteParams} from '../../../types/navigation';
import {Icon} from '../../common/Icon';
import {SpringButton} from '../../common/SpringButton';
import {getToneStyle} from '../../common/toneStyle';
import {Typography} from '../../common/Typography';
import type {TitledSceneId} from './logbookEntries';

interface SceneListProps {
  sceneIds: TitledSceneId[];
}

/** A unit's two scenes share a row; the intro and the finale each take a whole one. */
export function SceneList({sceneIds}: SceneListProps) {
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const gap = scaleSize(4, 12);
  return (
    <View style={[styles.list, {gap}]}>
      {sceneIds.map(sceneId => {
        const title = translate(`scene.titles.${sceneId}`);
        const isCutscene = sceneId === 'intro' || sceneId === 'finale';
        return (
          <SpringButton
            key={sceneId}
            testID={`logbook-scene-${sceneId}`}
            aria-label={translate('logbook.replay', {title})}
            onPress={() =>
              navigation.navigate('Scene', {sceneId, isReplay: true})
            }
            style={[
              getToneStyle(isCutscene ? 'gold' : 'lilac'),
              styles.scene,
              isCutscene && styles.cutscene,
              {gap, paddingHorizontal: gap},
            ]}>
            <Icon
              name="play"
              size={scaleSize(14, 28)}
              color={COLORS.primary}
              fill={COLORS.primary}
            />
            <Typography
              variant={isCutscene ? 'body' : 'caption'}
              isBold
              style={styles.title}>
              {title}
            </Typography>
          </SpringButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
  },
  scene: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    borderWidth: 2,
    borderRadius: RADII.small,
  },
  cutscene: {flexBasis: '100%'},
  title: {flex: 1},
});
