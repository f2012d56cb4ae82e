import { isHolderInPlan } from '../../../functions/shared/holders';
import { sumBy } from '../../engine/sumBy';

export const sumBalances = (accounts) => sumBy(accounts, (account) => account.balance);

/** Splits the user's `accounts` by holder. Joint accounts are listed with the user's own. */
export function groupOwnAccounts(accounts, { people, partner }) {
  const groups = { own: [], inPartnerName: [], withoutHolder: [] };
  for (const account of accounts) {
    if (!isHolderInPlan(account, people)) groups.withoutHolder.push(account);
    else if (account.holderId === partner?.id) groups.inPartnerName.push(account);
    else groups.own.push(account);
  }
  return groups;
}
