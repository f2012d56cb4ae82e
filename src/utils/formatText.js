// Formats whose wording is translated. The purely numeric ones are in format.js.
import { i18n } from '../i18n';
import { formatCurrency } from './format';

export function formatYesNo(isTrue) {
  return i18n.t(isTrue ? 'common:yes' : 'common:no');
}

/** `$24,000/yr` */
export function formatYearlyAmount(amount) {
  return i18n.t('common:period.perYear', { amount: formatCurrency(amount) });
}

/** `$2,000/mo` */
export function formatMonthlyAmount(amount) {
  return i18n.t('common:period.perMonth', { amount: formatCurrency(amount) });
}
