/** Excludes 0, O, 1, I and L, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 12;

const MAX_TEXT_LENGTH = 2000;
const CHARACTER = `[${INVITE_CODE_ALPHABET}]`;
const CODE_PATTERN = new RegExp(`^${CHARACTER}{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/JOIN\/([A-Z0-9-]+)/g;
const GROUPED_CODE_PATTERN = /\b([A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4})\b/g;
const UNICODE_DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const SEPARATOR_PATTERN = /[\s\u200B-\u200F-]/g;

/**
 * Extracts the code from a typed code (any letter case, with or without dashes and spaces), a
 * link, or a message that contains the link or the formatted code. Returns null if `text` contains
 * no code or several different codes.
 */
export function parseInviteCode(text) {
  if (typeof text !== 'string' || text.length > MAX_TEXT_LENGTH) return null;

  const normalizedText = text.toUpperCase().replace(UNICODE_DASH_PATTERN, '-');
  const findMatches = (pattern) => [...normalizedText.matchAll(pattern)].map((match) => match[1]);
  const codes = [normalizedText, ...findMatches(LINK_PATTERN), ...findMatches(GROUPED_CODE_PATTERN)]
    .map((candidate) => candidate.replace(SEPARATOR_PATTERN, ''))
    .filter((candidate) => CODE_PATTERN.test(candidate));

  return new Set(codes).size === 1 ? codes[0] : null;
}

/** Formats a 12-character code as `XXXX-XXXX-XXXX`. */
export function formatInviteCode(code) {
  return code.match(/.{4}/g).join('-');
}
