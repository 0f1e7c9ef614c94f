/** In cells. A stroke that stays this near its start counts as a tap. */
export const TAP_SLOP_RADIUS = 0.5;
