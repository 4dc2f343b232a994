/** Logo geometry in a square viewBox of `LOGO_SIZE` units. Both waves close along the bottom edge. */
export const LOGO_SIZE = 100;

export const LOGO_SUN = { cx: 66, cy: 38, r: 13.5 } as const;

export const LOGO_BACK_WAVE_PATH =
  "M0 54C6 41 12 35 18 35C32 35 34 61 47 61C55 61 58 54 66 56C74 58 78 61 100 59V100H0Z";

export const LOGO_FRONT_WAVE_PATH =
  "M0 73C8 65 15 61 22 61C34 61 37 75 51 75C59 75 62 71 70 72C78 73 84 75 100 73V100H0Z";
