export const REFERENCE_TIME = new Date(2027, 0, 10, 12).getTime();

/**
 * Milliseconds to add to the real clock so that a test runs on January 10, 2027, the date that
 * its expected ages and figures assume.
 */
export function getReferenceOffset() {
  return REFERENCE_TIME - Date.now();
}
