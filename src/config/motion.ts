export const PRESSED_SCALE = 0.94;

export const PRESS_SPRING = {mass: 0.5, damping: 14, stiffness: 420} as const;

export const SETTLE_SPRING = {mass: 0.7, damping: 16, stiffness: 220} as const;

export const STAR_INTERVAL_MS = 250;

export const DOUBLE_TAP_WINDOW_MS = 400;

export const TOAST_DURATION_MS = 4000;
