const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/**
 * Maps the variants that keyboards and pasted text produce to ASCII: full-width characters,
 * non-breaking spaces, dashes and the true minus. The result is trimmed and lowercase.
 */
export function normalizeTypedText(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
