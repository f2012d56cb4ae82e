// A value type pairs the parser of typed text with the formatter that shows the parsed value.
import { formatCurrency, formatLongDate, formatPercent } from './format';
import { parseDate } from './parseDate';
import { parseAmount, parseInteger, parsePercent, parseYear } from './parseNumber';

const MAX_PERCENT_DECIMAL_COUNT = 6;

// Typed cents stay visible, so that a field shows exactly what will be saved.
function formatAmount(amount) {
  const [dollars, cents] = Math.abs(amount).toFixed(2).split('.');
  const sign = amount < 0 ? '−' : '';
  return sign + formatCurrency(Number(dollars)) + (cents === '00' ? '' : `.${cents}`);
}

export const VALUE_TYPES = {
  amount: { parse: parseAmount, format: formatAmount },
  percent: {
    parse: parsePercent,
    format: (percent) => formatPercent(percent, MAX_PERCENT_DECIMAL_COUNT),
  },
  integer: { parse: parseInteger, format: String },
  year: { parse: parseYear, format: String },
  date: { parse: parseDate, format: formatLongDate },
};

/**
 * Returns `{ value }` or `{ error }` for a form value, which is typed text, an already parsed
 * value or absent. A blank field has the value null.
 */
export function parseFormValue(valueType, formValue) {
  if (typeof formValue === 'number') return { value: formValue };
  return formValue?.trim() ? valueType.parse(formValue) : { value: null };
}
