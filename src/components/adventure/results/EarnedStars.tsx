import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_STARS} from '../../../config/limits';
import {STAR_INTERVAL_MS} from '../../../config/motion';
import {useAudio} from '../../../hooks/useAudio';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {createRange} from '../../../utils/numbers';
import {KeyframeView} from '../../art/props/KeyframeView';
import {StarIcon} from '../../common/StarIcon';

const LANDING_STYLE = {
  animationName: {
    from: {opacity: 0, transform: [{scale: 2.6}, {rotate: '-40deg'}]},
    '70%': {opacity: 1, transform: [{scale: 0.88}, {rotate: '6deg'}]},
    to: {opacity: 1, transform: [{scale: 1}, {rotate: '0deg'}]},
  },
  animationDuration: 380,
  animationFillMode: 'both' as const,
};

interface EarnedStarsProps {
  starCount: number;
}

export function EarnedStars({starCount}: EarnedStarsProps) {
  const audio = useAudio();
  const {translate} = useMessages();
  const size = useMetrics().scaleSize(54, 128);

  useEffect(() => {
    const timeouts = createRange(starCount, 1).map(number =>
      setTimeout(() => audio.playEffect('star'), number * STAR_INTERVAL_MS),
    );
    return () => timeouts.forEach(timeout => clearTimeout(timeout));
  }, [audio, starCount]);

  return (
    <View
      accessible
      role="img"
      testID="result-stars"
      aria-label={translate('common.stars', {count: starCount})}
      style={styles.row}>
      {createRange(MAX_STARS, 1).map(number => {
        const starSize = number === 2 ? size * 1.25 : size;
        return (
          <View key={number}>
            <StarIcon size={starSize} isEarned={false} />
            {number <= starCount && (
              <KeyframeView
                style={StyleSheet.absoluteFill}
                animation={{
                  ...LANDING_STYLE,
                  animationDelay: number * STAR_INTERVAL_MS,
                }}>
                <StarIcon size={starSize} />
              </KeyframeView>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
});
