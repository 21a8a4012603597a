import {
  type CountryCode,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min/es6';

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

/** `region` as libphonenumber's default country, if it knows it. */
export function toDefaultCountry(region: string): CountryCode | undefined {
  return isSupportedCountry(region) ? region : undefined;
}

/** Splits a number typed in any usual way, such as "555-0142 ext. 12". Null if it is not full. */
export function parseNumberAndExtension(
  text: string,
  region: string,
): { e164: string; extension: string | null } | null {
  const phoneNumber = parsePhoneNumberFromString(text, toDefaultCountry(region));
  if (!phoneNumber?.isPossible()) return null;
  return { e164: phoneNumber.number, extension: phoneNumber.ext ?? null };
}

/** The E.164 form of `text`, or null if it cannot be a full number. */
export function parsePhoneNumber(text: string, region: string): string | null {
  return parseNumberAndExtension(text, region)?.e164 ?? null;
}
