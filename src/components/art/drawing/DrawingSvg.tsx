import type {StyleProp, ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Drawing} from '../../../types/drawing';

interface DrawingSvgProps {
  drawing: Drawing;
  viewBox: string;
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function DrawingSvg({drawing, ...svgProps}: DrawingSvgProps) {
  return (
    <Svg {...svgProps} aria-hidden strokeLinecap="round" strokeLinejoin="round">
      {drawing.map((shape, index) => (
        <Path
          key={index}
          d={shape.path}
          fill={shape.fill ?? 'none'}
          fillOpacity={shape.opacity}
          stroke={shape.stroke}
          strokeOpacity={shape.opacity}
          strokeWidth={shape.strokeWidth}
          strokeLinecap={shape.hasButtCaps ? 'butt' : undefined}
        />
      ))}
    </Svg>
  );
}
