import type {ViewStyle} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import type {FlightPhase} from '../../../types/story';

export const TOUCHDOWN_MS = 1700;
const LANDING_DURATION_MS = TOUCHDOWN_MS * 2;

/** `x` and `y` are percentages of the moved view's size. */
export function createOffset(x: number, y: number, degrees: number, scale = 1) {
  return {
    transform: [
      {translateX: `${x}%` as const},
      {translateY: `${y}%` as const},
      {rotate: `${degrees}deg`},
      {scale},
    ],
  };
}

interface FlightMotion {
  animation: CSSAnimationProperties;
  stillStyle: ViewStyle;
}

export const FLIGHT_MOTIONS: Record<FlightPhase, FlightMotion> = {
  cruise: {
    stillStyle: createOffset(0, 0, -4),
    animation: {
      animationName: {
        from: createOffset(-1, 2.5, 0),
        to: createOffset(1, -2.5, 0),
      },
      animationDuration: 1900,
      animationDirection: 'alternate',
      animationIterationCount: 'infinite',
      animationTimingFunction: 'ease-in-out',
    },
  },
  breakdown: {
    stillStyle: createOffset(0, 0, 7),
    animation: {
      animationName: {
        from: createOffset(0, 0, 3),
        '25%': createOffset(1, -2, 8),
        '50%': createOffset(-1, 1, 4),
        '75%': createOffset(1, 2, 9),
        to: createOffset(0, 0, 3),
      },
      animationDuration: 800,
      animationIterationCount: 'infinite',
    },
  },
  landing: {
    stillStyle: createOffset(0, 0, 14),
    animation: {
      animationName: {
        from: {
          ...createOffset(-130, -130, 30, 0.4),
          animationTimingFunction: 'ease-in',
        },
        '50%': {
          ...createOffset(-45, 0, 16, 0.95),
          animationTimingFunction: 'ease-out',
        },
        '63%': {
          ...createOffset(-28, -28, -10),
          animationTimingFunction: 'ease-in',
        },
        '76%': {
          ...createOffset(-14, 0, 6),
          animationTimingFunction: 'ease-out',
        },
        '85%': {
          ...createOffset(-6, -9, -3),
          animationTimingFunction: 'ease-in',
        },
        '94%': createOffset(0, 0, 18),
        to: createOffset(0, 0, 14),
      },
      animationDuration: LANDING_DURATION_MS,
    },
  },
  liftOff: {
    stillStyle: createOffset(8, -20, -16),
    animation: {
      animationName: {
        from: createOffset(-25, 0, 0),
        '20%': createOffset(-27, 0, 1),
        '45%': createOffset(-12, -8, -8),
        '70%': createOffset(8, -22, -16),
        to: createOffset(110, -120, -28, 0.4),
      },
      animationDuration: 5000,
      animationFillMode: 'forwards',
      animationTimingFunction: 'linear',
    },
  },
};
