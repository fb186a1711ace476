import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';

/** Six of the 32 counties use British numbers. */
const REGIONS = ['IE', 'GB'] as const;

/** 048 reaches a northern landline only from the Republic. Its +44 28 form works anywhere. */
const NORTHERN_SHORTCUT = /^\+35348(?=\d{8}$)/;

/** An 087 mobile with one digit too many reads as a British premium line. */
function isCallable(reading: PhoneNumber | undefined): boolean {
  return reading !== undefined && reading.isValid() && reading.getType() !== 'PREMIUM_RATE';
}

/** The number in E.164, or null when it is not a phone number. */
export function normalisePhone(typed: string): string | null {
  const readings = REGIONS.map((region) => parsePhoneNumberFromString(typed, region));
  const valid = readings.find(isCallable);
  return valid ? valid.number.replace(NORTHERN_SHORTCUT, '+4428') : null;
}

/** An E.164 number with spaces, for reading. */
export function formatPhone(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
