import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type CSSTransitionProperties} from 'react-native-reanimated';
import {useIsMotionEnabled} from '../../../hooks/useIsMotionEnabled';
import type {Camera} from '../../../types/stage';

const CAMERA_MOVE: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 600,
  transitionTimingFunction: 'ease-in-out',
};

// Without any transition, Reanimated would keep no start value for the next move.
const CAMERA_CUT = {...CAMERA_MOVE, transitionDuration: 0};

interface CameraLayerProps {
  camera: Camera;
  /** The share of the camera's move that the layer follows: 1 at the cast's distance, more when nearer. */
  parallax: number;
  /** The next change of `camera` is instant. */
  isCut: boolean;
  children: ReactNode;
}

export function CameraLayer({
  camera,
  parallax,
  isCut,
  children,
}: CameraLayerProps) {
  const isMotionEnabled = useIsMotionEnabled();
  const transform = [
    {translateX: camera.x * parallax},
    {translateY: camera.y * parallax},
    {scale: 1 + (camera.zoom - 1) * parallax},
  ];
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {transform},
        isMotionEnabled && (isCut ? CAMERA_CUT : CAMERA_MOVE),
      ]}>
      {children}
    </Animated.View>
  );
}
