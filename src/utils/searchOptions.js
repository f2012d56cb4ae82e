import { normalizeTypedText } from './normalizeTypedText';

const normalizeTerm = (text = '') => normalizeTypedText(text).replaceAll('.', '');

/** Returns the options whose `keyword` equals `query`, then those whose `label` contains it. */
export function searchOptions(options, query) {
  const term = normalizeTerm(query);
  if (!term) return options;

  const keywordMatches = options.filter(({ keyword }) => normalizeTerm(keyword) === term);
  const prefixMatches = options.filter(({ label }) => normalizeTerm(label).startsWith(term));
  const substringMatches = options.filter(({ label }) => normalizeTerm(label).includes(term));
  return [...new Set([...keywordMatches, ...prefixMatches, ...substringMatches])];
}
