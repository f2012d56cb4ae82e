/** Compares two strings alphabetically. On Android, `localeCompare` creates a collator per call. */
export const compareText = new Intl.Collator('en-US').compare;
