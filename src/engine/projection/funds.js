// A source is the money of one tax and penalty class. Its accounts are drawn pro rata, so a
// withdrawal is described by the `drawnShare`, from 0 to 1, of each source.
import { releaseConversions } from './holders';

function createSource() {
  return { balance: 0, drawnShare: 0 };
}

function addTraditionalAccount(funds, account, year) {
  const { holder, rmd } = account;
  const balance = account.balance - rmd;
  holder.funds.rmd += rmd;
  funds.rmd += rmd;
  if (year >= (account.type === 'k401' ? holder.k401PenaltyFreeYear : holder.penaltyFreeYear)) {
    holder.funds.traditional += balance;
    account.source = funds.traditional;
  } else {
    holder.funds.penalizedTraditional += balance;
    account.source = funds.penalizedTraditional;
  }
  account.source.balance += balance;
}

/** Splits the Roth balance of a holder under 59½ into basis, recent conversions and earnings. */
function addRothBalance(funds, holder, year) {
  const own = holder.funds;
  releaseConversions(holder, year);
  if (year >= holder.penaltyFreeYear) {
    own.roth = own.rothBalance;
  } else {
    const converted = holder.recentConversions.reduce((sum, { amount }) => sum + amount, 0);
    own.roth = Math.min(own.rothBalance, holder.rothBasis);
    own.recentConversions = Math.min(own.rothBalance - own.roth, converted);
    own.rothEarnings = own.rothBalance - own.roth - own.recentConversions;
    funds.recentConversions.balance += own.recentConversions;
    funds.rothEarnings.balance += own.rothEarnings;
  }
  funds.roth.balance += own.roth;
}

/**
 * Groups the money that is left after growth and RMDs into sources, and sets `holder.funds` to each
 * holder's part of those sources whose tax depends on the holder.
 */
export function createFunds({ accounts, holders }, year) {
  const funds = {
    other: createSource(),
    taxable: createSource(),
    traditional: createSource(),
    roth: createSource(),
    penalizedTraditional: createSource(),
    recentConversions: createSource(),
    rothEarnings: createSource(),
    hsa: createSource(),
    rmd: 0,
    unrealizedGains: 0,
    penalizedAmount: 0,
    // The share of each convertible account's remainder that moves to a Roth.
    convertedShare: 0,
  };
  for (let index = 0; index < holders.length; index += 1) {
    holders[index].funds = {
      rmd: 0,
      traditional: 0,
      penalizedTraditional: 0,
      rothBalance: 0,
      roth: 0,
      recentConversions: 0,
      rothEarnings: 0,
    };
  }
  for (let index = 0; index < accounts.length; index += 1) {
    const account = accounts[index];
    const { type, balance } = account;
    if (account.isTraditional) {
      addTraditionalAccount(funds, account, year);
    } else if (type === 'rothIra') {
      account.holder.funds.rothBalance += balance;
    } else {
      account.source = funds[type];
      account.source.balance += balance;
      if (type === 'taxable') funds.unrealizedGains += Math.max(0, balance - account.costBasis);
    }
  }
  for (let index = 0; index < holders.length; index += 1) {
    addRothBalance(funds, holders[index], year);
  }
  return funds;
}

/** Writes the taxable result of the RMDs and of each source's `drawnShare` to `income`. */
export function updateWithdrawalIncome(funds, holders, income) {
  funds.penalizedAmount = 0;
  income.longTermGains = funds.unrealizedGains * funds.taxable.drawnShare;
  for (let index = 0; index < holders.length; index += 1) {
    const { funds: own, income: ownIncome } = holders[index];
    let taxableAmount = own.rmd + own.traditional * funds.traditional.drawnShare;
    if (!ownIncome.isRetirementAge) {
      const earlyAmount =
        own.penalizedTraditional * funds.penalizedTraditional.drawnShare +
        own.rothEarnings * funds.rothEarnings.drawnShare;
      taxableAmount += earlyAmount;
      ownIncome.penalizedWithdrawal =
        earlyAmount + own.recentConversions * funds.recentConversions.drawnShare;
      funds.penalizedAmount += ownIncome.penalizedWithdrawal;
    }
    ownIncome.traditionalWithdrawal = taxableAmount;
    ownIncome.rothConversion = 0;
  }
}

export function getRothWithdrawal(funds, { funds: own }) {
  return (
    own.roth * funds.roth.drawnShare +
    own.recentConversions * funds.recentConversions.drawnShare +
    own.rothEarnings * funds.rothEarnings.drawnShare
  );
}

export function getAvailableBalance(funds) {
  const penaltyFree =
    funds.other.balance + funds.taxable.balance + funds.traditional.balance + funds.roth.balance;
  const penalized =
    funds.penalizedTraditional.balance +
    funds.recentConversions.balance +
    funds.rothEarnings.balance;
  return penaltyFree + penalized + funds.hsa.balance;
}
