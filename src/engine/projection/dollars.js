const NON_DOLLAR_FIELDS = new Set(['year', 'ages', 'inflationFactor']);

/** Returns `{ today, future }` for an `amount` in the dollars of the year of `inflationFactor`. */
export function createDollarPair(amount, inflationFactor) {
  return { today: amount / inflationFactor, future: amount };
}

/** Returns the `{ today, future }` sum of `getAmount(row)`. Each row is deflated by its own year. */
export function sumDollars(rows, getAmount) {
  const total = { today: 0, future: 0 };
  for (const row of rows) {
    total.today += getAmount(row) / row.inflationFactor;
    total.future += getAmount(row);
  }
  return total;
}

function deflateFields(record, inflationFactor) {
  const result = { ...record };
  for (const field of Object.keys(record)) {
    const value = record[field];
    if (value === null || NON_DOLLAR_FIELDS.has(field)) continue;
    if (typeof value === 'number') result[field] = value / inflationFactor;
    if (typeof value === 'object') result[field] = deflateFields(value, inflationFactor);
  }
  return result;
}

/** Returns a copy of a projection row with every amount in today's dollars. */
export function convertToTodayDollars(row) {
  return deflateFields(row, row.inflationFactor);
}
