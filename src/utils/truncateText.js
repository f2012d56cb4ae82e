/** Returns `text` with at most `maxLength` code points, the last being an ellipsis if it was cut. */
export function truncateText(text, maxLength) {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}
