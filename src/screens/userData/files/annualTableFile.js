import Papa from 'papaparse';

import { i18n } from '../../../i18n';
import { convertAmount, YEAR_FIGURES } from '../../../utils/yearFigures';
import { createFileName } from './fileName';

// Excel reads a CSV file as UTF-8 only after a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern does not match text that contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

const t = i18n.getFixedT(null, 'userData');

/** Returns the arguments of `shareFile` for the annual table of `report`, in whole dollars. */
export function createAnnualTableFile({ plan, projection, dollarMode, includesPrivate }) {
  const scope = t(includesPrivate ? 'scope.own' : 'scope.shared');
  const context = [
    plan.scenario.name,
    t(`common:dollars.name.${dollarMode}`),
    plan.hasHiddenAssets ? t('scope.hiddenAssetsColumn', { scope }) : scope,
  ];
  const listAmounts = (row) =>
    Object.values(YEAR_FIGURES).map((getAmount) => {
      const amount = convertAmount(getAmount(row), row, dollarMode);
      return amount === null ? t('common:notEstimated') : Math.round(amount);
    });

  const fields = [
    t('csv.year'),
    ...plan.people.map(({ displayLabel }) => t('csv.age', { name: displayLabel })),
    ...Object.keys(YEAR_FIGURES).map((name) => t(`withdrawals:columns.${name}`)),
    ...['scenario', 'dollars', 'scope'].map((name) => t(`csv.${name}`)),
  ];
  const data = projection.years.map((row) => [
    row.year,
    ...row.ages,
    ...listAmounts(row),
    ...context,
  ]);

  return {
    fileName: createFileName(
      [plan.scenario.name, t('files.table'), includesPrivate && t('files.private')],
      'csv',
    ),
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN }),
  };
}
