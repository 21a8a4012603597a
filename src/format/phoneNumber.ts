import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/**
 * National format inside the company's `region`, international outside it.
 * Extensions, star codes and other values that are not E.164 are returned unchanged.
 */
export function formatPhoneNumber(value: string, region: string): string {
  const phoneNumber = parsePhoneNumberFromString(value, { extract: false });
  if (!phoneNumber) return value;
  const isNational =
    isSupportedCountry(region) && getCountryCallingCode(region) === phoneNumber.countryCallingCode;
  return isNational ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}

/** The E.164 form of a number typed in any usual way, or null if it cannot be a full number. */
export function parsePhoneNumber(text: string, region: string): string | null {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
