import { getPublishedFigures } from '../../engine';
import { i18n } from '../../i18n';
import { formatCurrency, formatPercent } from '../../utils/format';

/** Article ids by group id, in display order. The text is in the `faq` namespace. */
const ARTICLE_IDS = {
  plan: ['projection', 'signal', 'dollars', 'spending', 'cashFlows', 'answers'],
  withdrawals: ['contributions', 'accountTypes', 'strategies', 'rmd', 'penalties'],
  tax: ['federalTax', 'stateTax'],
  benefits: ['socialSecurity', 'breakEven', 'survivor', 'health', 'medicare'],
  tools: ['sepp', 'qcd', 'catchUp'],
  limits: ['monteCarlo', 'notIncluded'],
  privacy: ['visibility', 'partnerAssets', 'decisions', 'endSharing', 'dataStorage', 'offline'],
};

export const GROUP_ICONS = {
  plan: 'chart-timeline-variant',
  withdrawals: 'wallet-outline',
  tax: 'bank-outline',
  benefits: 'shield-account-outline',
  tools: 'calculator-variant-outline',
  limits: 'help-circle-outline',
  privacy: 'shield-lock-outline',
};

function formatValues(values, format) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, format(value)]));
}

/**
 * Returns every article as `{ id, groupId, title, keywords, answer, details, limits }`, with the
 * engine's yearly figures interpolated. `details` and `limits` are lists of paragraphs.
 */
export function listArticles() {
  const { years, amounts, percentages } = getPublishedFigures();
  const replace = {
    ...years,
    ...formatValues(amounts, formatCurrency),
    ...formatValues(percentages, formatPercent),
  };
  return Object.entries(ARTICLE_IDS).flatMap(([groupId, articleIds]) =>
    articleIds.map((id) => ({
      id,
      groupId,
      limits: [],
      ...i18n.t(`faq:articles.${id}`, { replace, returnObjects: true }),
    })),
  );
}
