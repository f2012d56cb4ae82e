import { lightColors } from '../../../constants/theme';
import { TONES } from '../../../constants/tones';
import { getKeyFigures, isStateTaxEstimated } from '../../../engine';
import { i18n } from '../../../i18n';
import { listScenarioRows } from '../../../utils/assumptionRows';
import { describeTaxTables } from '../../../utils/describeTaxRules';
import { listFigureRows } from '../../../utils/figureRows';
import { formatLongDate, formatPercent } from '../../../utils/format';
import { listHouseholdRows } from '../../../utils/snapshotRows';
import { describeTrialOutcome } from '../../../utils/trialText';
import { createFileName } from './fileName';
import { markup } from './markup';
import { renderCurve } from './summaryCurve';
import { SUMMARY_STYLES } from './summaryStyles';
import { renderAccounts, renderAnnualTable, renderCashFlows, renderPairs } from './summaryTables';

const t = i18n.getFixedT(null, 'userData');

function listNames({ people }) {
  const [first, second] = people.map(({ displayLabel }) => displayLabel);
  return { first, second };
}

function renderHeader({ plan, projection, dollarMode, includesPrivate, today }, figures) {
  const names = listNames(plan);
  const tone = TONES[projection.signal];
  const outcome = describeTrialOutcome(
    { ...projection, endingBalance: figures.netWorthAtEnd },
    dollarMode,
  );
  const details = [
    names.second ? t('summary.couple', names) : names.first,
    t('summary.prepared', { date: formatLongDate(today) }),
    !includesPrivate && t('scope.shared'),
  ];
  return markup`
    <header>
      <div class="title">
        <p>${t('summary.heading')}</p>
        <h1>${plan.scenario.name}</h1>
        <p>${details.filter(Boolean).join(' · ')}</p>
        <p>${t('auth:educationNote')}</p>
      </div>
      <div class="outcome">
        <span class="signal" style="color: ${lightColors[tone.color]}; background: ${lightColors[tone.container]}">${t(`common:signal.${projection.signal}`)}</span>
        <p>${outcome}</p>
      </div>
    </header>`;
}

/** Renders what the figures assume or leave out. */
function renderNotes({ plan, includesPrivate }) {
  const { stateCode, defaultReturnPct } = plan.household;
  const notes = [
    plan.hasHiddenAssets && t('scope.hiddenAssets'),
    plan.accounts.some(({ isRedacted }) => isRedacted) &&
      t('scope.assumed', { rate: formatPercent(defaultReturnPct) }),
    !isStateTaxEstimated(stateCode) &&
      t('dashboard:notices.stateTax.message', { state: t(`forms:states.${stateCode}`) }),
  ].filter(Boolean);
  return [
    includesPrivate && markup`<p class="note warning">${t('scope.own')}</p>`,
    notes.length > 0 && markup`<p class="note">${notes.join(' ')}</p>`,
  ];
}

function renderFigures({ plan, dollarMode }, figures) {
  const tiles = listFigureRows([{ people: plan.people, figures }], { dollarMode }).map(
    ({ label, caption, values: [value] }) =>
      markup`<div class="figure">${label}<strong>${value}</strong><small>${caption}</small></div>`,
  );
  return markup`<div class="figures">${tiles}</div>`;
}

function describeTable(plan) {
  const names = listNames(plan);
  const sentences = [
    t('summary.tableNote'),
    names.second && t('withdrawals:table.ageOrder', names),
    describeTaxTables(plan.household.stateCode),
  ];
  return sentences.filter(Boolean).join(' ');
}

/**
 * Returns the arguments of `sharePdf` for `report`, which is `{ plan, projection, dollarMode,
 * includesPrivate, today }`. Every figure derives from that `plan` alone.
 */
export function createSummaryFile(report) {
  const { plan, projection, dollarMode, includesPrivate } = report;
  const figures = getKeyFigures(plan, projection);
  const dollars = markup`<small>${t(`common:dollars.caption.${dollarMode}`)}</small>`;
  const page = markup`<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${plan.scenario.name}</title>${SUMMARY_STYLES}</head>
      <body>
        ${renderHeader(report, figures)}
        ${renderNotes(report)}
        <h2>${t('summary.curve')}${dollars}</h2>
        ${renderCurve(report)}
        ${renderFigures(report, figures)}
        <section class="compact"><h2>${t('summary.assumptions')}</h2>${renderPairs([...listScenarioRows(plan), ...listHouseholdRows(plan)])}</section>
        <section class="compact"><h2>${t('summary.accounts')}</h2>${renderAccounts(plan)}</section>
        <section class="compact"><h2>${t('summary.cashFlows')}</h2>${renderCashFlows(plan)}</section>
        <section class="annual">
          <h2>${t('withdrawals:table.title')}${dollars}</h2>
          ${renderAnnualTable(report)}
          <footer><p>${describeTable(plan)}</p><p>${t('summary.disclaimer')}</p></footer>
        </section>
      </body>
    </html>`;

  return {
    fileName: createFileName(
      [plan.scenario.name, t('files.summary'), includesPrivate && t('files.private')],
      'pdf',
    ),
    html: page.source,
  };
}
