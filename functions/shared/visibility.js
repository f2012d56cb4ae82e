/** Ordered from the least to the most open. */
export const VISIBILITY_LEVELS = ['private', 'total', 'full'];

export function isVisibilityLowered(from, to) {
  return VISIBILITY_LEVELS.indexOf(to) < VISIBILITY_LEVELS.indexOf(from);
}
