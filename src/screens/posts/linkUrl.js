const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;
const EMAIL_PATTERN = /^[^\s@/:]+@[^\s@/]+\.[^\s@/]+$/;
const PHONE_PATTERN = /^\+?(?:[\s().-]*\d){3,15}$/;
const HOST_PATTERN = /^(?:[a-z0-9-]+\.)+[a-z]{2,}(?:[/?#]\S*)?$/i;

/** Converts a web address, email address or phone number to a URL; returns null for other text. */
export const parseLinkUrl = text => {
  const address = text.trim();
  if (WEB_URL_PATTERN.test(address)) {
    return address;
  }
  if (EMAIL_PATTERN.test(address)) {
    return `mailto:${address}`;
  }
  if (PHONE_PATTERN.test(address)) {
    return `tel:${address.replace(/[^+\d]/g, '')}`;
  }
  return HOST_PATTERN.test(address) ? `https://${address}` : null;
};
