/** A foreground layer is transparent except in this share of its width at each side. */
export const FOREGROUND_SIDE_RATIO = 0.27;
