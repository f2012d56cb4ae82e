const MAX_PART_LENGTH = 40;

function createSlug(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Returns `twoward-<parts>.<extension>` in ASCII letters, digits and dashes. Falsy parts are omitted. */
export function createFileName(parts, extension) {
  const slugs = ['twoward', ...parts.filter(Boolean).map(createSlug)];
  return `${slugs.filter(Boolean).join('-')}.${extension}`;
}
