import { formatCurrency } from './format';
import { roundLines } from './roundLines';

function getOperator(amount, index) {
  if (amount < 0) return 'minus';
  return index === 0 ? undefined : 'plus';
}

/**
 * Returns the props of an `ArithmeticPanel` for `{ title, lines, total }`. The total and each line
 * are `{ label, hint, amount }`, with signed amounts. A line that rounds to $0 is omitted unless it
 * has `isRequired`, and one whose amount is null reads "Not estimated".
 */
export function formatGroup({ title, lines, total }, t) {
  const estimatedLines = lines.filter(({ amount }) => amount !== null);
  const amounts = roundLines(estimatedLines, total.amount);
  const rows = estimatedLines
    .map((line, index) => ({ ...line, amount: amounts[index] }))
    .filter(({ amount, isRequired }) => amount !== 0 || isRequired)
    .map(({ label, hint, icon, amount }, index) => ({
      label,
      hint,
      icon,
      operator: getOperator(amount, index),
      value: formatCurrency(Math.abs(amount)),
    }));
  const unknownRows = lines
    .filter(({ amount }) => amount === null)
    .map(({ label }) => ({ label, icon: 'help', value: t('common:notEstimated') }));

  return {
    title,
    rows: [...rows, ...unknownRows],
    total: { label: total.label, hint: total.hint, value: formatCurrency(total.amount) },
  };
}
