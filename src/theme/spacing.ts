const STEP_POINTS = 4;
const STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 9, 10, 11, 12, 13, 16, 24, 28, 32];

/** In px, because a rem is 14 on the phone and 16 in a browser. Step 11 is the 44-point target. */
export const SPACING = Object.fromEntries(STEPS.map((step) => [step, `${step * STEP_POINTS}px`]));

export const RADII = {
  small: '6px',
  inner: '10px',
  control: '14px',
  card: '20px',
  sheet: '28px',
  full: '999px',
};

export const PAGE_MARGIN = 16;
