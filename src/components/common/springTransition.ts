import {
  cubicBezier,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import {SPRING_CURVE, SPRING_DURATION_MS} from '../../config/motion';

export const SPRING_EASING = cubicBezier(...SPRING_CURVE);

export const SPRING_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: SPRING_DURATION_MS,
  transitionTimingFunction: SPRING_EASING,
};
