// A source is the money of one tax and penalty class. Its accounts are drawn pro rata, so a
// withdrawal is described by the `drawnShare`, from 0 to 1, of each source.
import { recordRothWithdrawal, releaseConversions } from './holders';

function createSource() {
  return { balance: 0, drawnShare: 0 };
}

/** Returns the household's empty sources, which `growAccounts` refills each year. */
export function createFunds() {
  return {
    other: createSource(),
    taxable: createSource(),
    traditional: createSource(),
    roth: createSource(),
    penalizedTraditional: createSource(),
    recentConversions: createSource(),
    rothEarnings: createSource(),
    hsa: createSource(),
    balance: 0,
    rmd: 0,
    unrealizedGains: 0,
    // Whether the current withdrawal goes past the penalty-free sources, its penalized part, and
    // the converted share of what it leaves.
    isPastPenaltyFree: false,
    penalizedAmount: 0,
    convertedShare: 0,
  };
}

/** Splits the Roth balance of a holder under 59½ into basis, recent conversions and earnings. */
function addEarlyHolder(funds, holder, year) {
  const converted = releaseConversions(holder, year);
  const { balance } = holder.rothAccounts;
  holder.roth = Math.min(balance, holder.rothBasis);
  holder.recentConversions = Math.min(balance - holder.roth, converted);
  holder.rothEarnings = balance - holder.roth - holder.recentConversions;
  funds.penalizedTraditional.balance += holder.penalizedTraditional;
  funds.recentConversions.balance += holder.recentConversions;
  funds.rothEarnings.balance += holder.rothEarnings;
}

export function clearFunds(funds, holders) {
  funds.other.balance = 0;
  funds.taxable.balance = 0;
  funds.traditional.balance = 0;
  funds.roth.balance = 0;
  funds.penalizedTraditional.balance = 0;
  funds.recentConversions.balance = 0;
  funds.rothEarnings.balance = 0;
  funds.hsa.balance = 0;
  funds.rmd = 0;
  funds.unrealizedGains = 0;
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    holder.rmd = 0;
    holder.traditional = 0;
    holder.penalizedTraditional = 0;
    holder.rothAccounts.balance = 0;
    holder.rothAccounts.drawnShare = 0;
    holder.recentConversions = 0;
    holder.rothEarnings = 0;
  }
}

/** Adds each holder's part to the sources whose tax depends on the holder, and sets the totals. */
export function completeFunds(funds, holders, year, totalBalance) {
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    if (year < holder.penaltyFreeYear) addEarlyHolder(funds, holder, year);
    else holder.roth = holder.rothAccounts.balance;
    funds.rmd += holder.rmd;
    funds.traditional.balance += holder.traditional;
    funds.roth.balance += holder.roth;
  }
  funds.balance = totalBalance - funds.rmd;
}

/** Writes the taxable result of the RMDs and of each source's `drawnShare` to `income`. */
export function updateWithdrawalIncome(funds, holders, income) {
  const traditionalShare = funds.traditional.drawnShare;
  let penalizedAmount = 0;
  income.longTermGains = funds.unrealizedGains * funds.taxable.drawnShare;
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    let taxableAmount = holder.rmd + holder.traditional * traditionalShare;
    let ownPenalizedAmount = 0;
    if (funds.isPastPenaltyFree) {
      const earlyAmount =
        holder.penalizedTraditional * funds.penalizedTraditional.drawnShare +
        holder.rothEarnings * funds.rothEarnings.drawnShare;
      taxableAmount += earlyAmount;
      ownPenalizedAmount =
        earlyAmount + holder.recentConversions * funds.recentConversions.drawnShare;
      penalizedAmount += ownPenalizedAmount;
    }
    const ownIncome = holder.income;
    ownIncome.traditionalWithdrawal = taxableAmount;
    ownIncome.penalizedWithdrawal = ownPenalizedAmount;
    ownIncome.rothConversion = 0;
  }
  funds.penalizedAmount = penalizedAmount;
}

/** Takes each holder's part of the three Roth sources from that holder's Roth accounts. */
export function applyRothWithdrawals(funds, holders) {
  if (funds.roth.drawnShare === 0 && !funds.isPastPenaltyFree) return;
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    let amount = holder.roth * funds.roth.drawnShare;
    if (funds.isPastPenaltyFree) {
      amount +=
        holder.recentConversions * funds.recentConversions.drawnShare +
        holder.rothEarnings * funds.rothEarnings.drawnShare;
    }
    if (amount === 0) continue;
    holder.rothAccounts.drawnShare = Math.min(1, amount / holder.rothAccounts.balance);
    recordRothWithdrawal(holder, amount);
  }
}
