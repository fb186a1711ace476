export const PHOTO_FADE_MS = 160;
export const PULSE_MS = 900;
export const SHEET_SPRING = { duration: 300, dampingRatio: 1 };
