/** Returns ascending brackets `{ start, limit, rate, baseTax }`; `baseTax` is the tax at `start`. */
export function createBrackets(thresholds, rates) {
  const brackets = [];
  let baseTax = 0;
  for (let index = 0; index < thresholds.length; index += 1) {
    const start = thresholds[index];
    const limit = index + 1 < thresholds.length ? thresholds[index + 1] : Infinity;
    brackets.push({ start, limit, rate: rates[index], baseTax });
    baseTax += (limit - start) * rates[index];
  }
  return brackets;
}

/** Returns the first of the ascending `tiers` whose `limit` is at least `amount`, or null. */
export function findTier(tiers, amount) {
  for (let index = 0; index < tiers.length; index += 1) {
    const tier = tiers[index];
    if (amount <= tier.limit) return tier;
  }
  return null;
}

function recordBracketLines(brackets, start, end, code, recorder) {
  for (const bracket of brackets) {
    const { rate } = bracket;
    const base = Math.min(end, bracket.limit) - Math.max(start, bracket.start);
    if (base <= 0) continue;
    if (rate === 0) recorder.addZeroLine(code, { rate, base });
    else recorder.addLine(code, base * rate, { rate, base });
  }
}

/** Returns the tax on a non-negative `amount`. A `recorder` gets one line per bracket. */
export function applyBrackets(brackets, amount, recorder) {
  if (amount === 0) return 0;
  if (recorder) recordBracketLines(brackets, 0, amount, 'bracketTax', recorder);
  const { start, rate, baseTax } = findTier(brackets, amount);
  return baseTax + (amount - start) * rate;
}

/** Returns the tax on the gains that occupy taxable income from `start` to `end`. */
export function applyGainBrackets(brackets, start, end, recorder) {
  if (recorder) recordBracketLines(brackets, start, end, 'gainsTax', recorder);
  return applyBrackets(brackets, end, null) - applyBrackets(brackets, start, null);
}
