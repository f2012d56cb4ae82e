import { normalizeTypedText } from '../../utils/normalizeTypedText';

const PLURAL_SUFFIX = /^(.{3,}?)e?s$/;

// Punctuation is dropped, so that "401k" matches "401(k)" and "breakeven" matches "break-even".
function normalizeText(text) {
  return normalizeTypedText(text).replace(/[^a-z0-9 ]/g, '');
}

function parseTerms(query) {
  return normalizeText(query)
    .split(' ')
    .filter(Boolean)
    .map((term) => term.replace(PLURAL_SUFFIX, '$1'));
}

function countMatches(text, terms) {
  const normalizedText = normalizeText(text);
  return terms.filter((term) => normalizedText.includes(term)).length;
}

function matchArticle(article, terms) {
  const { title, keywords, answer, details, limits } = article;
  const paragraphs = [answer, ...details, ...limits];
  if (countMatches([title, keywords, ...paragraphs].join(' '), terms) < terms.length) return [];

  const matchCounts = paragraphs.map((paragraph) => countMatches(paragraph, terms));
  const excerpt = paragraphs[matchCounts.indexOf(Math.max(...matchCounts))];
  const score = 2 * countMatches(title, terms) + countMatches(keywords, terms) + matchCounts[0];
  return [{ ...article, excerpt, score }];
}

/**
 * Returns the `articles` that contain every word of `query`, ranked by matches in the title,
 * keywords and answer. Each has an `excerpt`, the first paragraph with the most matching words.
 */
export function searchArticles(articles, query) {
  const terms = parseTerms(query);
  if (terms.length === 0) return [];
  return articles
    .flatMap((article) => matchArticle(article, terms))
    .sort((left, right) => right.score - left.score);
}
