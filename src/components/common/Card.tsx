import {View, type ViewProps} from 'react-native';
import {RADII, type Tone} from '../../config/tokens';
import {useMetrics} from '../../hooks/useMetrics';
import {getToneStyle} from './toneStyle';

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({tone = 'paper', style, ...viewProps}: CardProps) {
  const {scaleSize, spacing} = useMetrics();
  const sizeStyle = {
    borderRadius: scaleSize(RADII.card, RADII.large),
    padding: scaleSize(10, 22),
    gap: spacing,
  };
  return <View style={[getToneStyle(tone), sizeStyle, style]} {...viewProps} />;
}
