const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PHONE_PATTERN = /^(\(?\+?[\d\s().-]{5,}?)\s*(?:,?\s*(?:x|ext\.?)\s*(\d+))?$/i;
const LINKEDIN_PATTERN = /^(?:https?:\/\/)?((?:[a-z]{2,3}\.)?linkedin\.com\/\S+)$/i;

/** Returns a `mailto:` URL in which `email` cannot add headers, or null if it is not an address. */
export function buildEmailUrl(email: string): string | null {
  if (!EMAIL_PATTERN.test(email)) return null;
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Returns a `tel:` URL with any extension after a pause, or null if `phone` is not a number. */
export function buildPhoneUrl(phone: string): string | null {
  const [, number, extension] = PHONE_PATTERN.exec(phone) ?? [];
  if (number === undefined) return null;
  // The (0) of +44 (0)20 is a trunk prefix, which an international call omits.
  const digits = number.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return extension === undefined ? `tel:${digits}` : `tel:${digits},${extension}`;
}

/** Returns an HTTPS URL on linkedin.com, or null if `link` points anywhere else. */
export function buildLinkedinUrl(link: string): string | null {
  const [, address] = LINKEDIN_PATTERN.exec(link) ?? [];
  return address === undefined ? null : `https://${address}`;
}
