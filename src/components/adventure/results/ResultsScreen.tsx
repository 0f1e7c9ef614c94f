import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {getUnit} from '../../../config/units';
import {countCorrect, countStars} from '../../../engine/round/scoring';
import {useAppStore} from '../../../hooks/useAppStore';
import {useBackInterceptor} from '../../../hooks/useBackInterceptor';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {useOpenMap} from '../../../hooks/useOpenMap';
import {restartRound} from '../../../store/roundThunks';
import {selectRound} from '../../../store/selectors';
import type {ScreenProps} from '../../../types/navigation';
import type {SceneId} from '../../../types/story';
import type {RegionId} from '../../../types/unit';
import {ActionButton} from '../../common/ActionButton';
import {Deferred} from '../../common/Deferred';
import {Confetti} from '../../feedback/Confetti';
import {Screen} from '../../layout/Screen';
import {ScoreCard} from './ScoreCard';
import {StoryProgressCard} from './StoryProgressCard';

const MIN_CONFETTI_STARS = 2;

const ENCOURAGING_SCENE_BY_REGION: Record<RegionId, SceneId> = {
  valley: 'encourage1',
  forest: 'encourage2',
  city: 'encourage3',
  islands: 'encourage4',
  mountain: 'encourage5',
};

export function ResultsScreen({navigation}: ScreenProps<'Results'>) {
  const store = useAppStore();
  // A snapshot: Retry replaces the round while this screen is still fading out.
  const [round] = useState(() => selectRound(store.getState()));
  const openMap = useOpenMap();
  const isMotionEnabled = useIsMotionEnabled();
  const {translate} = useMessages();
  const {spacing: gap} = useMetrics();
  useBackInterceptor(openMap);
  if (!round) {
    return null;
  }

  const {regionId} = getUnit(round.unitId);
  const isReview = round.mode === 'review';
  const starCount = isReview ? 0 : countStars(countCorrect(round.outcomes));
  const sceneId: SceneId =
    starCount > 0
      ? `after${round.unitId}`
      : ENCOURAGING_SCENE_BY_REGION[regionId];
  const confetti = starCount >= MIN_CONFETTI_STARS && (
    <Deferred>
      <Confetti />
    </Deferred>
  );

  function retryRound() {
    store.dispatch(restartRound());
    navigation.replace('Activity');
  }

  // Still confetti lies behind the cards, where it hides no text.
  return (
    <Screen testID="screen-results" backdropId={regionId}>
      {!isMotionEnabled && confetti}
      <ScrollView tabIndex={0} contentContainerStyle={[styles.cards, {gap}]}>
        <ScoreCard round={round} />
        <StoryProgressCard round={round} />
      </ScrollView>
      <View style={[styles.actions, {gap}]}>
        <ActionButton
          testID="to-map"
          tone="paper"
          icon="map"
          label={translate('common.map')}
          onPress={openMap}
        />
        <ActionButton
          testID="retry"
          tone="gold"
          icon="rotate"
          label={translate('results.retry')}
          onPress={retryRound}
        />
        <ActionButton
          testID="continue"
          tone="green"
          icon="forward"
          label={translate('results.continue')}
          onPress={
            isReview ? openMap : () => navigation.replace('Scene', {sceneId})
          }
        />
      </View>
      {isMotionEnabled && confetti}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
