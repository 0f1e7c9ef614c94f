export const PRESSED_SCALE = 0.94;

/** The control points of a cubic Bézier curve that overshoots once, like a spring. */
export const SPRING_CURVE = [0.25, 1.4, 0.5, 1] as const;

export const SPRING_DURATION_MS = 240;

export const STAR_INTERVAL_MS = 250;

export const DOUBLE_TAP_WINDOW_MS = 400;

export const TOAST_DURATION_MS = 4000;
