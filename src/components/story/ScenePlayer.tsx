import {useMemo, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {SCENES} from '../../config/scenes/scenes';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useSafePadding} from '../../hooks/useSafePadding';
import {useScenePlayback} from '../../hooks/useScenePlayback';
import {useStageViewport} from '../../hooks/useStageViewport';
import {useTapGuard} from '../../hooks/useTapGuard';
import type {SceneId} from '../../types/story';
import {ActionButton} from '../common/ActionButton';
import {Deferred} from '../common/Deferred';
import {listCues} from './cues';
import {NextButton} from './NextButton';
import {Stage} from './stage/Stage';
import {Subtitle} from './Subtitle';

interface ScenePlayerProps {
  /** Constant for the life of the player. */
  sceneId: SceneId;
  canSkip: boolean;
  /** A button shown beside Skip. */
  extraControl?: ReactNode;
  /** Runs once, after the last line or on Skip. */
  onEnd(): void;
}

/** Plays a scene over the whole window. */
export function ScenePlayer({
  sceneId,
  canSkip,
  extraControl,
  onEnd,
}: ScenePlayerProps) {
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  const safePadding = useSafePadding();
  const acceptPress = useTapGuard();
  const footerHeight = scaleSize(66, 104);
  const viewport = useStageViewport(footerHeight);

  const cues = useMemo(() => listCues(SCENES[sceneId]), [sceneId]);
  const {cue, isSpeaking, isSubtitleVisible, advanceLine, endScene} =
    useScenePlayback(cues, onEnd);

  function handleStagePress(event: GestureResponderEvent) {
    if (acceptPress(event)) {
      advanceLine();
    }
  }

  return (
    <View style={styles.player}>
      <Deferred>
        <Stage cue={cue} viewport={viewport} isSpeaking={isSpeaking} />
      </Deferred>
      {/* Screen readers and keyboards use the Next button. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={handleStagePress}
      />
      <View style={[styles.controls, safePadding]}>
        <View style={[styles.row, {gap: spacing}]}>
          {canSkip && (
            <ActionButton
              testID="scene-skip"
              tone="panel"
              icon="skip"
              isSmall
              label={translate('scene.skip')}
              onPress={endScene}
            />
          )}
          {extraControl}
        </View>
        <View style={[styles.row, {gap: spacing, minHeight: footerHeight}]}>
          {isSubtitleVisible && (
            <Subtitle line={cue.line} minHeight={footerHeight} />
          )}
          <NextButton onPress={advanceLine} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {flex: 1},
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
