import { STATE_CODES } from '../../../../functions/shared/limits';
import { isStateTaxEstimated } from '../../../engine';
import contributionLimits from '../../../engine/data/contributionLimits.json';
import { i18n } from '../../../i18n';
import faqText from '../../../i18n/en/faq.json';
import { listArticles } from '../articles';
import { searchArticles } from '../searchArticles';

// prettier-ignore
const LINKED_ARTICLE_IDS = [
  'projection', 'signal', 'dollars', 'spending', 'contributions', 'strategies', 'accountTypes',
  'rmd', 'penalties', 'federalTax', 'stateTax', 'health', 'medicare', 'socialSecurity', 'breakEven',
  'survivor', 'cashFlows', 'answers', 'sepp', 'qcd', 'catchUp', 'monteCarlo', 'notIncluded',
  'visibility', 'partnerAssets', 'endSharing', 'decisions', 'dataStorage', 'offline',
];

function getArticleText(articleId) {
  const { answer, details, limits } = listArticles().find(({ id }) => id === articleId);
  return [answer, ...details, ...limits].join(' ');
}

function searchIds(query) {
  return searchArticles(listArticles(), query).map(({ id }) => id);
}

describe('listArticles', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each(LINKED_ARTICLE_IDS)('has the article %s, with every placeholder filled', (articleId) => {
    expect(getArticleText(articleId)).not.toMatch(/{{|\$t\(|taxSteps|states\.[A-Z]|undefined|NaN/);
  });

  it('lists every article that has text, once', () => {
    const articleIds = listArticles().map(({ id }) => id);

    expect(articleIds.sort()).toEqual(Object.keys(faqText.articles).sort());
  });

  it('takes a yearly figure from the engine’s data', () => {
    jest.replaceProperty(contributionLimits.qcd, 'value', 123456);

    expect(getArticleText('qcd')).toContain('$123,456');
  });

  it('names each of the 18 states whose tax is estimated', () => {
    const text = getArticleText('stateTax');
    const namedCodes = STATE_CODES.filter((code) => text.includes(i18n.t(`forms:states.${code}`)));

    expect(namedCodes).toEqual(STATE_CODES.filter(isStateTaxEstimated));
    expect(namedCodes).toHaveLength(18);
  });
});

describe('searchArticles', () => {
  it.each([
    ['monte carlo', 'monteCarlo'],
    ['  OBAMACARE ', 'health'],
    ['subsidy', 'health'],
    ['72t', 'sepp'],
    ['break even', 'breakEven'],
    ['RMDs', 'rmd'],
    ["today's dollars", 'dollars'],
    ['Georgia', 'stateTax'],
    ['recalled', 'endSharing'],
  ])('ranks the article for "%s" first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('ignores punctuation', () => {
    expect(searchIds('401k')).toEqual(searchIds('401(k)'));
    expect(searchIds('401k')).toContain('catchUp');
  });

  it.each(['roth zeppelin', '(.*[', '🙂'])('finds nothing for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('returns the matching paragraph as the excerpt', () => {
    expect(searchArticles(listArticles(), 'vesting')).toMatchObject([
      { id: 'contributions', excerpt: expect.stringContaining('Vesting') },
    ]);
  });
});
