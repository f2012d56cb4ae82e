import { sumBy } from '../../../engine/sumBy';
import { i18n } from '../../../i18n';
import { describePeriod, formatCashFlowAmount } from '../../../utils/cashFlowPeriod';
import { findAuthor, getShortName } from '../../../utils/describeScenario';
import { formatCurrency, formatPercent, formatTableCurrency } from '../../../utils/format';
import { formatYesNo } from '../../../utils/formatText';
import { convertAmount, YEAR_FIGURES } from '../../../utils/yearFigures';
import { createTableLayout } from '../../withdrawals/table/tableLayout';
import { markup } from './markup';

const PAIR_COLUMN_COUNT = 3;
const MAX_FONT_SIZE = 9.5;
/** The width of the app's table, in points, that still fits the page at `MAX_FONT_SIZE`. */
const FITTING_COLUMNS_WIDTH = 1020;

const t = i18n.getFixedT(null, 'userData');

/** Renders `cells` as `tag` elements; those from `firstNumericIndex` on are aligned right. */
function renderCells(tag, cells, firstNumericIndex) {
  return cells.map(
    (cell, index) =>
      markup`<${tag} class="${index >= firstNumericIndex && 'numeric'}">${cell}</${tag}>`,
  );
}

function renderRow(cells, firstNumericIndex, className) {
  return markup`<tr class="${className}">${renderCells('td', cells, firstNumericIndex)}</tr>`;
}

function renderTable(headings, firstNumericIndex, rows) {
  return markup`<table><thead><tr>${renderCells('th', headings, firstNumericIndex)}</tr></thead><tbody>${rows}</tbody></table>`;
}

const listHeadings = (key) => Object.values(t(`summary.${key}`, { returnObjects: true }));

function getHolderName({ people }, { holderId, ownerId, isOtherAssets }) {
  const holder = isOtherAssets
    ? findAuthor(people, ownerId)
    : people.find(({ id }) => id === holderId);
  return holder ? getShortName(holder) : t('summary.joint');
}

/** Renders `{ label, value }` rows down `PAIR_COLUMN_COUNT` columns. */
export function renderPairs(rows) {
  const rowCount = Math.ceil(rows.length / PAIR_COLUMN_COUNT);
  const pairs = rows.map(
    ({ label, value }) => markup`<p><span>${label}</span><strong>${value}</strong></p>`,
  );
  return markup`<div class="pairs" style="grid-template-rows: repeat(${rowCount}, auto)">${pairs}</div>`;
}

function listAccountCells(plan, account) {
  const { name, type, balance, isRedacted, isOtherAssets } = account;
  const terms = isRedacted
    ? [t('summary.notShared'), t('summary.notShared')]
    : [formatTableCurrency(account.annualContribution), formatPercent(account.returnPct)];
  return [
    name ?? t(isOtherAssets ? 'summary.otherAssets' : 'summary.totalOnly'),
    t(isOtherAssets ? 'summary.combined' : `common:accountType.${type}`),
    getHolderName(plan, account),
    formatCurrency(balance),
    ...terms,
  ];
}

export function renderAccounts(plan) {
  const accounts = [...plan.accounts].sort((left, right) => right.balance - left.balance);
  const total = formatCurrency(sumBy(accounts, ({ balance }) => balance));
  return renderTable(listHeadings('accountColumns'), 3, [
    ...accounts.map((account) => renderRow(listAccountCells(plan, account), 3)),
    renderRow([t('summary.total'), '', '', total, '', ''], 3, 'total'),
  ]);
}

export function renderCashFlows(plan) {
  if (plan.cashFlows.length === 0) return markup`<p>${t('summary.noCashFlows')}</p>`;
  const rows = plan.cashFlows.map((cashFlow) => {
    const cells = [
      cashFlow.name,
      t(`cashFlows:type.${cashFlow.type}`),
      getHolderName(plan, cashFlow),
      describePeriod(cashFlow),
      formatCashFlowAmount(cashFlow),
      formatYesNo(cashFlow.isInflationAdjusted),
    ];
    return renderRow(cells, 4);
  });
  return renderTable(listHeadings('cashFlowColumns'), 4, rows);
}

/** Renders the columns and milestones of the app's annual table, scaled to fit the page's width. */
export function renderAnnualTable({ plan, projection, dollarMode }) {
  const layout = createTableLayout({ plan, projection, dollarMode, fontScale: 1 });
  const fontSize = MAX_FONT_SIZE * Math.min(1, FITTING_COLUMNS_WIDTH / layout.columnsWidth);
  const headings = [
    t('csv.year'),
    t('summary.ages'),
    ...layout.columns.map(({ name }) => t(`withdrawals:columns.${name}`)),
  ];
  const describeMilestone = ({ type, personId }) =>
    t(`withdrawals:milestones.${type}`, {
      name: plan.people.find(({ id }) => id === personId)?.displayLabel,
    });

  const rows = projection.years.map((row) => {
    const milestones = layout.milestones.filter(({ year }) => year === row.year);
    const amounts = layout.columns.map(({ name }) => {
      const amount = convertAmount(YEAR_FIGURES[name](row), row, dollarMode);
      return amount === null ? t('common:notEstimated') : formatTableCurrency(amount);
    });
    return [
      milestones.length > 0 &&
        markup`<tr class="milestone"><td colspan="${headings.length}">${milestones.map(describeMilestone).join(' · ')}</td></tr>`,
      renderRow([row.year, row.ages.join(', '), ...amounts], 2),
    ];
  });
  return markup`<div style="font-size: ${fontSize}px">${renderTable(headings, 2, rows)}</div>`;
}
