// A source is the money of one tax and penalty class. Its accounts are drawn pro rata, so a
// withdrawal is described by the `drawnShare`, from 0 to 1, of each source.
import { recordRothWithdrawal, releaseConversions } from './holders';

function createSource() {
  return { balance: 0, drawnShare: 0 };
}

/** Returns the household's empty sources, which `updateFunds` refills each year. */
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

function addTraditionalAccount(funds, account, year) {
  const { holder, rmd } = account;
  holder.rmd += rmd;
  if (year >= (account.type === 'k401' ? holder.k401PenaltyFreeYear : holder.penaltyFreeYear)) {
    holder.traditional += account.balance - rmd;
    account.source = funds.traditional;
  } else {
    holder.penalizedTraditional += account.balance;
    account.source = funds.penalizedTraditional;
  }
}

/** Splits the Roth balance of a holder under 59½ into basis, recent conversions and earnings. */
function addEarlyHolder(funds, holder, year) {
  const converted = releaseConversions(holder, year);
  holder.roth = Math.min(holder.rothBalance, holder.rothBasis);
  holder.recentConversions = Math.min(holder.rothBalance - holder.roth, converted);
  holder.rothEarnings = holder.rothBalance - holder.roth - holder.recentConversions;
  funds.penalizedTraditional.balance += holder.penalizedTraditional;
  funds.recentConversions.balance += holder.recentConversions;
  funds.rothEarnings.balance += holder.rothEarnings;
}

function clearFunds(funds, holders) {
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
    holder.rothBalance = 0;
    holder.recentConversions = 0;
    holder.rothEarnings = 0;
  }
}

/**
 * Groups the money that is left after growth and RMDs into sources, and sets each holder's part of
 * those sources whose tax depends on the holder.
 */
export function updateFunds({ funds, accounts, holders }, year) {
  clearFunds(funds, holders);
  let totalBalance = 0;
  for (let index = 0; index < accounts.length; index += 1) {
    const account = accounts[index];
    const { type, balance } = account;
    totalBalance += balance;
    if (account.isTraditional) {
      addTraditionalAccount(funds, account, year);
    } else if (type === 'rothIra') {
      account.holder.rothBalance += balance;
      account.source = account.holder.rothAccounts;
    } else {
      account.source = funds[type];
      account.source.balance += balance;
      if (type === 'taxable' && balance > account.costBasis)
        funds.unrealizedGains += balance - account.costBasis;
    }
  }
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    if (year < holder.penaltyFreeYear) addEarlyHolder(funds, holder, year);
    else holder.roth = holder.rothBalance;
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
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    let amount = holder.roth * funds.roth.drawnShare;
    if (funds.isPastPenaltyFree) {
      amount +=
        holder.recentConversions * funds.recentConversions.drawnShare +
        holder.rothEarnings * funds.rothEarnings.drawnShare;
    }
    holder.rothAccounts.drawnShare = amount === 0 ? 0 : Math.min(1, amount / holder.rothBalance);
    if (amount > 0) recordRothWithdrawal(holder, amount);
  }
}
