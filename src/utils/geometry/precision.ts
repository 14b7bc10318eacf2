/** Float noise on the unit sphere, and in ratios near 1, stays far below this. */
export const EPSILON = 1e-9;
