// The strategies split a withdrawal over the sources of funds.js, and size the Roth conversion.
import { calculateBracketRoom } from '../tax';
import { summarizeIncome } from '../tax/income';

// Dollars by which a capped MAGI stays below the cliff, so that rounding cannot cross it.
const SUBSIDY_CLIFF_MARGIN = 1;

/** Draws up to `amount` from `source`, and returns the rest. */
function drawFrom(source, amount) {
  const { balance } = source;
  if (amount < balance) {
    source.drawnShare = amount / balance;
    return 0;
  }
  source.drawnShare = balance === 0 ? 0 : 1;
  return amount - balance;
}

/** Draws penalized traditional money up to `fillLimit`, the Roth, the remainder, and the HSA. */
function drawPastPenaltyFree(funds, amount, fillLimit) {
  if (amount === 0 && !funds.isPastPenaltyFree) return;
  funds.isPastPenaltyFree = amount > 0;
  const fill = Math.min(amount, funds.penalizedTraditional.balance, fillLimit);
  let rest = drawFrom(funds.recentConversions, amount - fill);
  rest = drawFrom(funds.rothEarnings, rest);
  rest = drawFrom(funds.penalizedTraditional, fill + rest);
  drawFrom(funds.hsa, rest);
}

/** Sets each source's `drawnShare` for a withdrawal of `amount` beyond the RMDs. */
export function allocateConventional(funds, amount) {
  let rest = drawFrom(funds.other, amount);
  rest = drawFrom(funds.taxable, rest);
  rest = drawFrom(funds.traditional, rest);
  rest = drawFrom(funds.roth, rest);
  drawPastPenaltyFree(funds, rest, Infinity);
}

/**
 * Returns the largest traditional part of `amount` that fits in `subsidyRoom` together with the
 * gains that the rest of `amount` realizes.
 */
function getSubsidizedFill({ other, taxable, unrealizedGains }, amount, subsidyRoom) {
  if (subsidyRoom === Infinity || unrealizedGains === 0) return subsidyRoom;
  const gainShare = unrealizedGains / taxable.balance;
  const roomWithoutFill = subsidyRoom - gainShare * (amount - other.balance);
  const fillWithPartialSale = roomWithoutFill > 0 ? roomWithoutFill / (1 - gainShare) : 0;
  const fillWithFullSale = subsidyRoom - unrealizedGains;
  return Math.max(Math.min(subsidyRoom, fillWithPartialSale), fillWithFullSale);
}

/** Like `allocateConventional`, but traditional money that fits in both rooms comes first. */
export function allocateBracketFill(funds, amount, { bracketRoom, subsidyRoom }) {
  const { traditional } = funds;
  const subsidizedFill = getSubsidizedFill(funds, amount, subsidyRoom);
  const fill = Math.min(amount, traditional.balance, bracketRoom, subsidizedFill);
  let rest = drawFrom(funds.other, amount - fill);
  rest = drawFrom(funds.taxable, rest);
  rest = drawFrom(funds.roth, rest);
  rest = drawFrom(traditional, fill + rest);
  drawPastPenaltyFree(funds, rest, Math.max(0, bracketRoom - traditional.balance));
}

/** Returns a withdrawal up to which a capped fill or conversion can absorb the realized gains. */
export function getSubsidizedMaximum({ other, taxable, unrealizedGains }, { subsidyRoom }) {
  if (unrealizedGains <= subsidyRoom) {
    return other.balance + taxable.balance + subsidyRoom - unrealizedGains;
  }
  return other.balance + (taxable.balance * subsidyRoom) / unrealizedGains;
}

function getSubsidyRoom({ assumptions, coverage, rules, income }) {
  if (!assumptions.keepsSubsidy || coverage === null) return Infinity;
  const { baseIncome, socialSecurity } = summarizeIncome(rules.tax, income);
  const magi = baseIncome + socialSecurity;
  return Math.max(0, rules.health.subsidyCliff - SUBSIDY_CLIFF_MARGIN - magi);
}

/**
 * Returns how much more ordinary income fits under the top of the 12% bracket (`bracketRoom`) and
 * under the subsidy cliff (`subsidyRoom`, Infinity unless the scenario keeps the subsidy).
 */
export function calculateRooms(context) {
  return {
    bracketRoom: calculateBracketRoom(context.rules.tax, context.income),
    subsidyRoom: getSubsidyRoom(context),
  };
}

function getConvertibleBalance(funds, holder, year) {
  if (year >= holder.rmdStartYear) return 0;
  return (
    holder.traditional * (1 - funds.traditional.drawnShare) +
    holder.penalizedTraditional * (1 - funds.penalizedTraditional.drawnShare)
  );
}

/**
 * Converts what the current withdrawal leaves room for, pro rata, and adds it to `context.income`.
 * Returns `{ amount, convertibleBalance, rooms }`, or null when nothing can be converted.
 */
export function allocateConversion(context) {
  const { funds, holders, year } = context;
  let convertibleBalance = 0;
  for (let index = 0; index < holders.length; index += 1) {
    convertibleBalance += getConvertibleBalance(funds, holders[index], year);
  }
  funds.convertedShare = 0;
  if (convertibleBalance === 0) return null;

  const rooms = calculateRooms(context);
  const amount = Math.min(convertibleBalance, rooms.bracketRoom, rooms.subsidyRoom);
  funds.convertedShare = amount / convertibleBalance;
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    holder.income.rothConversion =
      getConvertibleBalance(funds, holder, year) * funds.convertedShare;
  }
  return { amount, convertibleBalance, rooms };
}
