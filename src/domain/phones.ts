import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

export const phoneCountries = (): string[] => getCountries();

// Contacts wrap numbers in invisible direction marks.
const stripMarks = (text: string): string =>
  text.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim();

/** True when reading the number depends on the shop's country. */
export const needsCountry = (text: string): boolean => /^[^+\d]*\d/.test(text);

function parse(text: string, country: string): string | null {
  const number = parsePhoneNumberFromString(text, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  if (!number) return null;
  if (number.isValid()) return number.number;
  // Address books still hold Mexico's dropped prefixes, and Brazilian mobiles from before the ninth digit.
  const modern = number.number
    .replace(/^\+52(?:1|01|044|045)(?=\d{10}$)/, '+52')
    .replace(/^\+55\d\d(?=[6-9]\d{7}$)/, '$&9');
  return modern === number.number ? null : parse(modern, country);
}

/** A number as typed or stored in contacts, in E.164. Null unless it is a whole, real number. */
export function readPhone(text: string, country: string): string | null {
  const typed = stripMarks(text)
    .replace(/^\(\s*\+/, '+(')
    .replace(/\s/g, ' ');
  // People write 00 for + even in countries whose own exit code differs.
  return parse(typed.replace(/^00/, '+'), country) ?? parse(typed, country);
}

export const isMobile = (phone: string): boolean =>
  parsePhoneNumberFromString(phone)?.getType() === 'MOBILE';

/** Local numbers as they are dialled, others with their country code. */
export function showPhone(phone: string, country: string): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.country === country ? number.formatNational() : number.formatInternational();
}
