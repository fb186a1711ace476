export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** These run out before the app's own 15 s, so that the app hears why. */
export const CONNECT_TIMEOUT_MS = 4000;
export const STATEMENT_TIMEOUT_MS = 8000;
export const SILENCE_TIMEOUT_MS = 10_000;
