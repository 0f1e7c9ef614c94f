import {StyleSheet, View} from 'react-native';
import {QUESTIONS_PER_ROUND} from '../../../config/limits';
import {COLORS} from '../../../config/tokens';
import {countCorrect, countStars} from '../../../engine/round/scoring';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {useSpokenLine} from '../../../hooks/useSpokenLine';
import type {Round} from '../../../types/round';
import {Character} from '../../art/cast/Character';
import {Card} from '../../common/Card';
import {Typography} from '../../common/Typography';
import {EarnedStars} from './EarnedStars';
import {RESULT_KEY_BY_STARS} from '../../../config/coachLines';

/** What the texts and the buttons take of a phone's height. */
const PHONE_RESERVED_HEIGHT = 218;
const STARS_HEIGHT = 48;
const BEST_LINE_HEIGHT = 24;
/** An upright screen stacks two cards, which leaves the cast this share of its height. */
const PORTRAIT_CAST_RATIO = 0.14;

interface ScoreCardProps {
  round: Round;
}

export function ScoreCard({round}: ScoreCardProps) {
  const {translate} = useMessages();
  const {height, isPortrait, scaleSize} = useMetrics();
  const correctCount = countCorrect(round.outcomes);
  const starCount = countStars(correctCount);
  const isReview = round.mode === 'review';
  const isSuccess = starCount > 0;
  const voiceKey =
    isReview && isSuccess
      ? 'coach.results.review'
      : RESULT_KEY_BY_STARS[starCount];
  const {isSpeaking} = useSpokenLine(voiceKey);
  const unitTitle = translate(`units.${round.unitId}`);
  const scoreText = translate('results.correct', {
    count: correctCount,
    total: QUESTIONS_PER_ROUND,
  });
  const isBestKept = !isReview && starCount < round.previousStars;
  const reservedHeight =
    PHONE_RESERVED_HEIGHT +
    (isReview ? 0 : STARS_HEIGHT) +
    (isBestKept ? BEST_LINE_HEIGHT : 0);
  const castHeight = Math.min(
    scaleSize(isReview ? 130 : 84, 250),
    isPortrait ? height * PORTRAIT_CAST_RATIO : height - reservedHeight,
  );

  return (
    <Card style={[styles.card, isPortrait && styles.fullWidth]}>
      <Typography
        variant="caption"
        role="heading"
        isBold
        align="center"
        color={COLORS.inkMuted}>
        {isReview ? translate('round.reviewTitle', {unitTitle}) : unitTitle}
      </Typography>
      {!isReview && <EarnedStars starCount={starCount} />}
      <Typography
        testID="result-correct"
        variant="title"
        role="heading"
        aria-label={scoreText}
        align="center">
        {scoreText}
      </Typography>
      <Typography align="center">{translate(voiceKey)}</Typography>
      {isBestKept && (
        <Typography
          testID="best-kept"
          isBold
          align="center"
          color={COLORS.primaryDark}>
          {translate('results.bestKept', {
            stars: translate('common.stars', {count: round.previousStars}),
          })}
        </Typography>
      )}
      <View style={styles.cast}>
        <Character
          characterId="danae"
          pose={isSuccess ? 'cheer' : 'point'}
          height={castHeight * 0.8}
        />
        <Character
          characterId="lumi"
          pose={isSuccess ? 'cheer' : 'wave'}
          isSpeaking={isSpeaking}
          height={castHeight}
        />
        <Character
          characterId="orestis"
          pose={isSuccess ? 'cheer' : 'think'}
          facing="left"
          height={castHeight * 0.8}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1.2,
    flexBasis: 250,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fullWidth: {flexBasis: '100%'},
  cast: {flexDirection: 'row', alignItems: 'flex-end'},
});
