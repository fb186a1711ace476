import {
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

/** 048 reaches a northern landline only from the Republic. Its +44 28 form works anywhere. */
const NORTHERN_SHORTCUT = /^\+35348(?=\d{8}$)/;

/** Without its area code, a landline's first digits would be taken for another town's code. */
function isIrishOrInternational(reading: PhoneNumber, typed: string): boolean {
  const hasCode = /^(0|\+|353)/.test(parseIncompletePhoneNumber(typed));
  return hasCode || reading.getType() === 'MOBILE';
}

/** The north uses these two kinds. Any other British reading is an Irish number with a slip in it. */
function isNorthern(reading: PhoneNumber, typed: string): boolean {
  return reading.getType() === 'MOBILE' || /^(0|44)28/.test(parseIncompletePhoneNumber(typed));
}

/** The number in E.164, read as Irish and then as British, or null when it is neither. */
export function normalisePhone(typed: string): string | null {
  const irish = parsePhoneNumberFromString(typed, 'IE');
  if (irish?.isValid() && isIrishOrInternational(irish, typed)) {
    return irish.number.replace(NORTHERN_SHORTCUT, '+4428');
  }
  const british = parsePhoneNumberFromString(typed, 'GB');
  return british?.isValid() && isNorthern(british, typed) ? british.number : null;
}

/** An E.164 number with spaces, for reading. */
export function formatPhone(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
