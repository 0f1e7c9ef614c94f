import {StyleSheet} from 'react-native';
import {RADII, TONES, type Tone} from '../../../config/tokens';
import {getToneStyle} from '../../common/toneStyle';
import {Typography} from '../../common/Typography';

interface StopTitleProps {
  title: string;
  size: number;
  tone: Tone;
}

export function StopTitle({title, size, tone}: StopTitleProps) {
  return (
    <Typography
      size={size}
      color={TONES[tone].text}
      align="center"
      style={[getToneStyle(tone), styles.title]}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: 2,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
});
