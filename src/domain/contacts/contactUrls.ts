const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
/** Includes the dashes and direction marks in a number that was copied from an address book. */
const PHONE_SEPARATORS = /[\s().,\-\u2010-\u2015\u202a-\u202e]/g;
const PHONE_PATTERN = /^(\+?\d{5,})(?:(?:x|ext)(\d+))?$/i;
const LINKEDIN_PATTERN = /^(?:https?:\/\/)?((?:[a-z]{2,3}\.)?linkedin\.com\/\S+)$/i;

/** Returns a `mailto:` URL in which `email` cannot add headers, or null if it is not an address. */
export function buildEmailUrl(email: string): string | null {
  if (!EMAIL_PATTERN.test(email)) return null;
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Returns a `tel:` URL with any extension after a pause, or null if `phone` is not a number. */
export function buildPhoneUrl(phone: string): string | null {
  // The (0) of +44 (0)20 is a trunk prefix, which an international call omits.
  const compactPhone = phone.replace(/(\+\d+\s*)\(0\)/, '$1').replace(PHONE_SEPARATORS, '');
  const [, digits, extension] = PHONE_PATTERN.exec(compactPhone) ?? [];
  if (digits === undefined) return null;
  return extension === undefined ? `tel:${digits}` : `tel:${digits},${extension}`;
}

/** Returns an HTTPS URL on linkedin.com, or null if `link` points anywhere else. */
export function buildLinkedinUrl(link: string): string | null {
  const [, address] = LINKEDIN_PATTERN.exec(link) ?? [];
  return address === undefined ? null : `https://${address}`;
}
