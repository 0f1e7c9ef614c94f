import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {QUESTIONS_PER_ROUND, TRIES_PER_QUESTION} from '../../config/limits';
import {COLORS, MIN_TARGET_SIZE, RADII} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {createRange} from '../../utils/numbers';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Typography} from '../common/Typography';

interface RoundToolbarProps {
  title: string;
  questionIndex: number;
  triesLeft: number;
  /** For CompactWorkspace's short row. */
  isCompact: boolean;
  onPause(): void;
  onOpenMethod(): void;
}

export const RoundToolbar = memo(function RoundControls({
  title,
  questionIndex,
  triesLeft,
  isCompact,
  onPause,
  onOpenMethod,
}: RoundToolbarProps) {
  const {translate} = useMessages();
  const {isPhone, isPortrait, scaleSize, spacing} = useMetrics();
  const isVertical = isPhone && !isPortrait;
  const directionStyle = !isVertical && styles.row;
  return (
    <>
      <IconButton
        testID="pause"
        icon="pause"
        label={translate('round.pause')}
        onPress={onPause}
      />
      <View
        style={[
          styles.status,
          directionStyle,
          !isCompact && {gap: spacing},
          !isVertical && {paddingHorizontal: spacing * 1.5},
        ]}>
        {!isPhone && (
          <Typography
            isBold
            color={COLORS.white}
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Typography>
        )}
        <Typography
          testID="question-index"
          size={scaleSize(13, 26)}
          color={COLORS.goldLight}>
          {`${questionIndex + 1}/${QUESTIONS_PER_ROUND}`}
        </Typography>
        <View
          accessible
          role="img"
          testID="tries"
          aria-label={translate('round.triesLeft', {count: triesLeft})}
          style={isCompact ? styles.row : directionStyle}>
          {createRange(TRIES_PER_QUESTION).map(index => (
            <Icon
              key={index}
              name="heart"
              size={isCompact ? 22 : scaleSize(28, 38)}
              strokeWidth={1.6}
              color={COLORS.pinkTint}
              fill={index < triesLeft ? COLORS.pink : 'none'}
            />
          ))}
        </View>
      </View>
      <IconButton
        testID="method-open"
        icon="bulb"
        tone="gold"
        label={translate('round.method')}
        onPress={onOpenMethod}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  status: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    borderRadius: RADII.large,
    backgroundColor: COLORS.panel,
  },
  title: {flex: 1},
});
