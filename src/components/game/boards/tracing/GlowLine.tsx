import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';

interface GlowLineProps {
  path: string;
  color: string;
  testID?: string;
}

/** A line of a constellation. Its dark edge separates it from a bright figure. */
export const GlowLine = memo(function ConstellationLine({
  path,
  color,
  testID,
}: GlowLineProps) {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={color} strokeOpacity={0.35} strokeWidth={0.32} />
      <Path
        d={path}
        stroke={COLORS.night}
        strokeOpacity={0.8}
        strokeWidth={0.2}
      />
      <Path testID={testID} d={path} stroke={color} strokeWidth={0.12} />
    </G>
  );
});
