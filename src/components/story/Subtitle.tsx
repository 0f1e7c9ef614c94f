import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import type {CharacterId} from '../../types/cast';
import type {Line} from '../../types/story';
import {CharacterPortrait} from '../art/cast/CharacterPortrait';
import {getToneStyle} from '../common/toneStyle';
import {Typography} from '../common/Typography';
import {getActing} from './cues';

const SPEAKER_COLORS: Record<CharacterId, {name: string; border: string}> = {
  danae: {name: COLORS.orangeDark, border: COLORS.orange},
  orestis: {name: COLORS.tealDark, border: COLORS.teal},
  lumi: {name: COLORS.primaryDark, border: COLORS.primary},
};

interface SubtitleProps {
  line: Line;
  minHeight: number;
}

export function Subtitle({line, minHeight}: SubtitleProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const {speaker} = line;
  const colors = SPEAKER_COLORS[speaker];
  const cardStyle = {
    minHeight,
    gap: scaleSize(8, 16),
    paddingHorizontal: scaleSize(5, 12),
    borderColor: colors.border,
  };
  return (
    <View
      testID="subtitle"
      accessible
      style={[styles.card, getToneStyle('paper'), cardStyle]}>
      <CharacterPortrait
        characterId={speaker}
        size={scaleSize(46, 78)}
        expression={getActing(line, speaker).expression}
      />
      <View style={styles.text}>
        <Typography variant="caption" isBold color={colors.name}>
          {translate(`cast.${speaker}`)}
        </Typography>
        <Typography variant="button" isBold={false}>
          {translate(line.key)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.large,
    pointerEvents: 'none',
  },
  text: {flex: 1, paddingVertical: 2, paddingRight: 6},
});
