export const MAP_PAGE_SIZE = 200;
export const MAP_MAX_AGE_DAYS = 180;
export const SEARCH_PAGE_SIZE = 10;
export const SEARCH_WORDS_MAX_LENGTH = 100;
export const SEARCH_MAX_RADIUS_KM = 100;
export const EVENT_MAX_AGE_DAYS = 365;

export const SHORT_TEXT_MAX_LENGTH = 60;
export const DESCRIPTION_LENGTH = { min: 10, max: 1000 };
export const MESSAGE_LENGTH = { min: 10, max: 2000 };

export const PHOTO_MAX_SIDE_PX = 1600;
export const THUMBNAIL_MAX_SIDE_PX = 320;
export const PHOTO_MAX_MEGABYTES = 5;
export const PHOTO_MAX_MEGAPIXELS = 50;

export const LOGIN_CODE_DIGITS = 6;
export const LOGIN_CODE_MINUTES = 10;
export const LOGIN_CODE_ATTEMPTS = 5;
export const SESSION_DAYS = 90;
export const MESSAGE_KEPT_DAYS = 90;

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const RATE_LIMITS = {
  codesPerEmail: { count: 3, seconds: 15 * MINUTE_SECONDS },
  // A mobile network puts thousands of phones behind one address.
  codesPerIp: { count: 300, seconds: HOUR_SECONDS },
  listingsPerPoster: { count: 200, seconds: DAY_SECONDS },
  uploadsPerPoster: { count: 400, seconds: DAY_SECONDS },
  messagesPerSender: { count: 5, seconds: HOUR_SECONDS },
  messagesPerListing: { count: 20, seconds: DAY_SECONDS },
  // Half of the listing's allowance, so that one stranger cannot use up its day.
  messagesPerIpAndListing: { count: 10, seconds: DAY_SECONDS },
  feedbackPerDevice: { count: 3, seconds: HOUR_SECONDS },
  // The caller chooses its device id, so that limit alone leaves the operator's inbox open.
  feedbackPerIp: { count: 100, seconds: HOUR_SECONDS },
};

export type RateLimitName = keyof typeof RATE_LIMITS;
