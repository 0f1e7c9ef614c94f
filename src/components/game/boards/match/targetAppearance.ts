import {COLORS, TONES} from '../../../../config/tokens';

export const TARGET_APPEARANCE = {
  idle: {fill: '#ECFDF8', border: '#8FDCD0', line: COLORS.tealDark},
  hint: {...TONES.retry, line: COLORS.gold},
  explained: {
    fill: COLORS.primaryTint,
    border: COLORS.primary,
    line: COLORS.primary,
  },
} as const;

export interface TargetState {
  appearance: keyof typeof TARGET_APPEARANCE;
  hasCard: boolean;
}
