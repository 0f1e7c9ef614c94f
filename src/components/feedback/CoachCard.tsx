import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {css, type CSSAnimationProperties} from 'react-native-reanimated';
import {COLORS, MIN_TARGET_SIZE, RADII} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useSpokenLine} from '../../hooks/useSpokenLine';
import type {VoiceKey} from '../../types/message';
import {CharacterPortrait} from '../art/cast/CharacterPortrait';
import {KeyframeView} from '../art/props/KeyframeView';
import {Deferred} from '../common/Deferred';
import {Icon} from '../common/Icon';
import {MathText} from '../common/MathText';
import {SPRING_EASING} from '../common/springTransition';
import {getToneStyle} from '../common/toneStyle';

function createRise(distance: number): CSSAnimationProperties {
  return {
    animationName: css.keyframes({
      from: {transform: [{translateY: distance}]},
      to: {transform: [{translateY: 0}]},
    }),
    animationDuration: 400,
    animationTimingFunction: SPRING_EASING,
  };
}

// An animation restarts only when its keyframes change, so every kind has its own distance.
const APPEARANCE_BY_KIND = {
  instruction: {
    entrance: undefined,
    tone: 'lilac',
    expression: 'happy',
    icon: 'speaker',
    iconColor: COLORS.primaryDark,
  },
  unfinished: {
    entrance: createRise(20),
    tone: 'lilac',
    expression: 'surprised',
    icon: 'pencil',
    iconColor: COLORS.primaryDark,
  },
  hint: {
    entrance: createRise(32),
    tone: 'retry',
    expression: 'thinking',
    icon: 'bulb',
    iconColor: COLORS.goldDark,
  },
  cheer: {
    entrance: createRise(40),
    tone: 'right',
    expression: 'laughing',
    icon: 'check',
    iconColor: COLORS.greenDark,
  },
  caption: {
    entrance: createRise(26),
    tone: 'paper',
    expression: 'neutral',
    icon: 'pencil',
    iconColor: COLORS.primaryDark,
  },
} as const;

export interface CoachLine {
  /** Also the card's testID. */
  kind: keyof typeof APPEARANCE_BY_KIND;
  text: string;
  voiceKey: VoiceKey | null;
}

interface CoachCardProps extends CoachLine {
  /** Lumi is beside the text, above it, or left out. */
  layout?: 'row' | 'stacked' | 'textOnly';
  /** When false, a voiced line waits for a tap. */
  isAutoplayEnabled?: boolean;
}

/** Lumi's current line. A tap repeats a voiced one. */
export const CoachCard = memo(function CoachLineCard({
  kind,
  text,
  voiceKey,
  layout = 'row',
  isAutoplayEnabled,
}: CoachCardProps) {
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  const {isSpeaking, replayLine} = useSpokenLine(voiceKey, {isAutoplayEnabled});
  const spokenText =
    kind === 'hint' || kind === 'cheer'
      ? `${translate(`round.verdicts.${kind}`)} ${text}`
      : text;
  useAnnouncement(kind === 'instruction' ? null : spokenText);

  const {entrance, tone, expression, icon, iconColor} =
    APPEARANCE_BY_KIND[kind];
  const portraitSize = scaleSize(40, 84);
  const iconElement = (
    <Icon name={icon} color={iconColor} size={scaleSize(20, 36)} />
  );
  return (
    <KeyframeView
      aria-live="polite"
      animation={entrance}
      style={[styles.card, getToneStyle(tone)]}>
      <Pressable
        role="button"
        testID={kind}
        aria-label={spokenText}
        accessibilityHint={
          voiceKey ? translate('common.listenAgain') : undefined
        }
        onPress={replayLine}
        style={[
          styles.content,
          layout !== 'stacked' && styles.row,
          layout !== 'row' && {paddingVertical: spacing},
          {paddingHorizontal: spacing, columnGap: spacing},
        ]}>
        {layout !== 'textOnly' && (
          <View style={[styles.row, styles.portraitRow]}>
            <View style={{width: portraitSize, height: portraitSize}}>
              <Deferred>
                <CharacterPortrait
                  characterId="lumi"
                  expression={expression}
                  isSpeaking={isSpeaking}
                  size={portraitSize}
                />
              </Deferred>
            </View>
            {layout === 'stacked' && iconElement}
          </View>
        )}
        <View style={layout !== 'stacked' && styles.text}>
          <MathText
            text={text}
            variant={kind === 'cheer' ? 'heading' : 'body'}
          />
        </View>
        {layout === 'row' && iconElement}
      </Pressable>
    </KeyframeView>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, borderRadius: RADII.card},
  content: {flexGrow: 1, minHeight: MIN_TARGET_SIZE},
  row: {flexDirection: 'row', alignItems: 'center'},
  portraitRow: {justifyContent: 'space-between'},
  text: {flex: 1},
});
