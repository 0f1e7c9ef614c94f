import type {ReactNode} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useDragState} from '../../../../hooks/useDragState';
import type {Size} from '../../../../types/geometry';
import {createCenteredFrame} from '../../../../utils/zones';
import {getFrameStyle} from '../../../common/frameStyle';

const PREVIEW_OPACITY = 0.45;

interface SnapPreviewProps {
  size: Size;
  angleDegrees?: number;
  children: ReactNode;
}

/** Shows where the dragged piece would land if it were released now. */
export function SnapPreview({
  size,
  angleDegrees = 0,
  children,
}: SnapPreviewProps) {
  const {drag} = useDragState();
  const positionStyle = useAnimatedStyle(() => {
    const snapCenter = drag.get()?.snapCenter;
    return {
      opacity: snapCenter ? PREVIEW_OPACITY : 0,
      transform: [
        {translateX: snapCenter?.x ?? 0},
        {translateY: snapCenter?.y ?? 0},
        {rotate: `${angleDegrees}deg`},
      ],
    };
  });
  return (
    <Animated.View
      style={[
        getFrameStyle(createCenteredFrame({x: 0, y: 0}, size)),
        positionStyle,
      ]}>
      {children}
    </Animated.View>
  );
}
