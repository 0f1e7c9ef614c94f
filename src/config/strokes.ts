/** In cells. A stroke that stays this near its start counts as a tap. */
export const SHAKY_TAP_RADIUS = 0.5;
