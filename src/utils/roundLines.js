/** Rounds half away from zero, as `formatCurrency` does. */
function roundToDollars(amount) {
  return Math.sign(amount) * Math.round(Math.abs(amount));
}

/**
 * Rounds each line's `amount` to whole dollars by the largest remainder method, so that the results
 * sum to the rounded `total`. A line with `isPinned` is displayed elsewhere and rounds on its own.
 * No line is adjusted by more than $1, so lines that do not sum to `total` are not concealed.
 */
export function roundLines(lines, total) {
  const amounts = lines.map(({ amount }) => roundToDollars(amount));
  const difference = amounts.reduce((rest, amount) => rest - amount, roundToDollars(total));
  const direction = Math.sign(difference);
  const adjustableLines = lines
    .map((line, index) => ({ index, remainder: direction * (line.amount - amounts[index]) }))
    .filter(({ index }) => !lines[index].isPinned)
    .sort((first, second) => second.remainder - first.remainder);
  for (const { index } of adjustableLines.slice(0, Math.abs(difference))) {
    amounts[index] += direction;
  }
  return amounts;
}
