import type {CSSAnimationProperties} from 'react-native-reanimated';

export const FADE_IN: CSSAnimationProperties = {
  animationName: {from: {opacity: 0}, to: {opacity: 1}},
  animationDuration: 180,
};

export function createPopIn(delayMs: number): CSSAnimationProperties {
  return {
    animationName: {
      from: {opacity: 0, transform: [{scale: 0.3}]},
      '60%': {opacity: 1, transform: [{scale: 1.1}]},
      to: {opacity: 1, transform: [{scale: 1}]},
    },
    animationDuration: 400,
    animationDelay: delayMs,
    animationFillMode: 'backwards',
  };
}
