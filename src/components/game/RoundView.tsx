import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getUnit} from '../../config/units';
import {useIsWorkspaceCramped} from '../../hooks/useIsWorkspaceCramped';
import {useMessages} from '../../hooks/useMessages';
import {useMusic} from '../../hooks/useMusic';
import {useRoundLifecycle} from '../../hooks/useRoundLifecycle';
import {useWorkedStep} from '../../hooks/useWorkedStep';
import type {GameType} from '../../types/games';
import type {RoundProgress} from '../../types/round';
import {ActionButton} from '../common/ActionButton';
import {Overlay} from '../common/Overlay';
import {Screen} from '../layout/Screen';
import {MethodCard} from './MethodCard';
import {QuestionView} from './QuestionView';
import {AbandonedDialog, PauseDialog} from './RoundDialogs';
import {RoundToolbar} from './RoundToolbar';

const DRAWING_GAME_TYPES: GameType[] = ['mirror', 'tracing'];

interface RoundViewProps {
  round: RoundProgress;
  onFinish(): void;
}

export function RoundView({round, onFinish}: RoundViewProps) {
  const {translate} = useMessages();
  const {regionId, gameType} = getUnit(round.unitId);
  const {handlePause, restartIdleTimeout} = useRoundLifecycle(
    round.status === 'running',
  );
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const openMethod = useCallback(() => setIsMethodOpen(true), []);
  // Kept here, because an overlay unmounts the question.
  const {stepIndex, selectStep} = useWorkedStep(
    round.items[round.questionIndex],
  );
  const isCompact =
    useIsWorkspaceCramped() &&
    DRAWING_GAME_TYPES.includes(gameType) &&
    round.phase !== 'explaining';
  useMusic(regionId);

  function renderOverlay() {
    if (round.status === 'paused') {
      return <PauseDialog />;
    }
    if (round.status === 'abandoned') {
      return <AbandonedDialog />;
    }
    return (
      isMethodOpen && (
        <Overlay label={translate('round.method')}>
          <MethodCard unitId={round.unitId}>
            <ActionButton
              testID="method-close"
              tone="green"
              icon="play"
              label={translate('round.resume')}
              onPress={() => setIsMethodOpen(false)}
            />
          </MethodCard>
        </Overlay>
      )
    );
  }

  const overlay = renderOverlay();
  const unitTitle = translate(`units.${round.unitId}`);
  return (
    <View style={styles.container} onTouchStart={restartIdleTimeout}>
      <Screen testID="screen-activity" backdropId={regionId} overlay={overlay}>
        {!overlay && (
          <QuestionView
            round={round}
            isCompact={isCompact}
            stepIndex={stepIndex}
            onSelectStep={selectStep}
            onFinish={onFinish}
            toolbar={
              <RoundToolbar
                title={
                  round.mode === 'review'
                    ? translate('round.reviewTitle', {unitTitle})
                    : unitTitle
                }
                questionIndex={round.questionIndex}
                triesLeft={round.triesLeft}
                isCompact={isCompact}
                onPause={handlePause}
                onOpenMethod={openMethod}
              />
            }
          />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
