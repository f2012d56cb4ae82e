/** Builds a bracket table in which `baseTaxes[i]` is the tax on an income of `thresholds[i]`. */
export function createBracketTable(thresholds, rates) {
  const baseTaxes = [0];
  for (let index = 1; index < thresholds.length; index += 1) {
    const bracketWidth = thresholds[index] - thresholds[index - 1];
    baseTaxes.push(baseTaxes[index - 1] + bracketWidth * rates[index - 1]);
  }
  return { thresholds, rates, baseTaxes };
}

/** Returns the index of the bracket that contains the last dollar of `amount`. */
export function findBracketIndex({ thresholds }, amount) {
  const bracketCount = thresholds.length;
  let nextIndex = 1;
  while (nextIndex < bracketCount && amount > thresholds[nextIndex]) nextIndex += 1;
  return nextIndex - 1;
}

/** Returns the tax on a non-negative `amount`. */
export function calculateBracketTax(table, amount) {
  if (amount === 0) return 0;
  const index = findBracketIndex(table, amount);
  return table.baseTaxes[index] + (amount - table.thresholds[index]) * table.rates[index];
}

function recordBracketLines(table, start, end, code, recorder) {
  table.rates.forEach((rate, index) => {
    const bracketEnd = table.thresholds[index + 1] ?? Infinity;
    const base = Math.min(end, bracketEnd) - Math.max(start, table.thresholds[index]);
    if (base <= 0) return;
    if (rate === 0) recorder.addZeroLine(code, { rate, base });
    else recorder.addLine(code, base * rate, { rate, base });
  });
}

/** Returns the tax on `taxableIncome` and records one line per bracket. */
export function applyBrackets(table, taxableIncome, recorder) {
  if (recorder) recordBracketLines(table, 0, taxableIncome, 'bracketTax', recorder);
  return calculateBracketTax(table, taxableIncome);
}

/** Returns the tax on the gains that occupy taxable income from `start` to `end`. */
export function applyGainBrackets(table, start, end, recorder) {
  if (recorder) recordBracketLines(table, start, end, 'gainsTax', recorder);
  return calculateBracketTax(table, end) - calculateBracketTax(table, start);
}

/** Returns the first of the ascending `tiers` whose `limit` is at least `amount`, or null. */
export function findTier(tiers, amount) {
  for (let index = 0; index < tiers.length; index += 1) {
    if (amount <= tiers[index].limit) return tiers[index];
  }
  return null;
}
