import { getApplicablePct, getPovertyLinePct, getSubsidyStatus } from '../health/subsidy';
import { calculateMedicarePremium } from '../health/premiums';
import { itemizeTaxes } from '../tax';
import { getTargetBracketTop } from '../tax/bracketRoom';
import { getCashFlowAmount } from './cashFlows';
import { countMedicareMonths, getIrmaaReturn, getMonthlyMedicarePremium } from './healthCosts';
import { getBenefitFactor } from './income';
import { closeYear, summarizeAccounts } from './settlement';
import { simulateUntil } from './simulation';
import { EARLY_WITHDRAWAL_PENALTY_RATE, findWithdrawal } from './withdrawal';
import { openYear } from './yearContext';

const SOURCE_NAMES = [
  'other',
  'taxable',
  'traditional',
  'roth',
  'penalizedTraditional',
  'recentConversions',
  'rothEarnings',
  'hsa',
];

function itemizeSources(funds) {
  return Object.fromEntries(
    SOURCE_NAMES.map((name) => {
      const { balance, drawnShare } = funds[name];
      return [name, { available: balance, drawn: balance * drawnShare }];
    }),
  );
}

function itemizeRmds({ holders }) {
  return holders
    .filter(({ rmd }) => rmd > 0)
    .map(({ person, income, rmd, rmdDivisor }) => ({
      personId: person.id,
      age: income.age,
      divisor: rmdDivisor,
      openingBalance: rmd * rmdDivisor,
      amount: rmd,
    }));
}

function itemizeMarketplace({ coverage, rules: { health } }, { magi, marketplaceCost }) {
  if (coverage === null) return null;
  const pricedMagi = Math.max(magi, health.subsidyFloor);
  const isSubsidized = getSubsidyStatus(health, pricedMagi) === 'eligible';
  return {
    enrollees: coverage.enrollees.map((enrollee) => ({
      ...enrollee,
      amount: enrollee.monthCount * enrollee.monthlyPremium,
    })),
    premium: coverage.premium,
    subsidy: coverage.premium - marketplaceCost,
    cost: marketplaceCost,
    magi,
    pricedMagi,
    status: getSubsidyStatus(health, magi),
    povertyLine: health.povertyLine,
    povertyLinePct: getPovertyLinePct(health, pricedMagi),
    applicablePct: isSubsidized ? getApplicablePct(health, pricedMagi) : null,
    subsidyFloor: health.subsidyFloor,
    subsidyCliff: health.subsidyCliff,
  };
}

function itemizeMedicare(simulation, { year, holders, rules, medicareCost }) {
  if (medicareCost === 0) return null;
  const monthlyPremium = getMonthlyMedicarePremium(simulation, year);
  const standardMonthlyPremium = calculateMedicarePremium(rules.health, 0);
  const irmaaReturn = getIrmaaReturn(simulation, year);
  return {
    enrollees: holders
      .map((holder) => ({
        personId: holder.person.id,
        monthCount: countMedicareMonths(holder, year),
      }))
      .filter(({ monthCount }) => monthCount > 0)
      .map((enrollee) => ({
        ...enrollee,
        monthlyPremium,
        amount: enrollee.monthCount * monthlyPremium,
      })),
    standardMonthlyPremium,
    monthlySurcharge: monthlyPremium - standardMonthlyPremium,
    irmaaYear: irmaaReturn.year,
    irmaaMagi: irmaaReturn.magi,
    isIrmaaMagiBeforeWithdrawals: irmaaReturn === simulation.openingReturn,
    cost: medicareCost,
  };
}

function itemizeSocialSecurity(simulation, { year, holders, inflationFactor }) {
  const people = simulation.benefits[year - simulation.timeline.startYear];
  const factor = getBenefitFactor(simulation, year, inflationFactor);
  return holders.map(({ person, personIndex, income }) => {
    const { own, spousal, survivor, withheld, monthCount } = people[personIndex];
    return {
      personId: person.id,
      claimAge: person.claimAge,
      monthCount,
      own: own * factor,
      spousal: spousal * factor,
      survivor: survivor * factor,
      withheld: withheld * factor,
      total: income.socialSecurity,
    };
  });
}

function itemizeCashFlows({ cashFlows }, { year, inflationFactor }) {
  return cashFlows
    .map((cashFlow) => ({
      id: cashFlow.id,
      type: cashFlow.type,
      amount: getCashFlowAmount(cashFlow, year, inflationFactor),
      isSurvivorShare: year > cashFlow.holderDeathYear,
    }))
    .filter(({ amount }) => amount > 0);
}

/** Replaces the unbounded `subsidyRoom` of a scenario that ignores the cliff with null. */
function itemizeRooms({ bracketRoom, subsidyRoom }, { rules }) {
  return {
    bracketTop: getTargetBracketTop(rules.tax.federal),
    bracketRoom,
    subsidyRoom: subsidyRoom === Infinity ? null : subsidyRoom,
  };
}

function itemizeConversion(context, { conversion }) {
  if (conversion === null) return null;
  const { amount, convertibleBalance, rooms } = conversion;
  return { amount, convertibleBalance, ...itemizeRooms(rooms, context) };
}

/**
 * Reruns the projection through `year` and returns that year's `row` with the steps behind it, in
 * future dollars. A tax step's `personIndex` is an index into `filerIds`, the living people.
 */
export function itemizeYear(plan, year) {
  const simulation = simulateUntil(plan, year);
  const openingBalances = summarizeAccounts(simulation.accounts).balances;
  const context = openYear(simulation, year);
  const outcome = findWithdrawal(context);
  const { funds, income, rules } = context;
  return {
    row: closeYear(simulation, context, outcome),
    openingBalances,
    filerIds: context.holders.map(({ person }) => person.id),
    filingStatus: rules.health.filingStatus,
    hasRetiree: context.hasRetiree,
    spendingPct: simulation.spendingShare * 100,
    unfundedContributions: context.pay.unfundedContributions,
    income,
    taxes: outcome.taxes,
    taxSteps: itemizeTaxes(rules.tax, income),
    penalty: { base: funds.penalizedAmount, rate: EARLY_WITHDRAWAL_PENALTY_RATE },
    sources: itemizeSources(funds),
    rmds: itemizeRmds(context),
    bracketFill: context.isFilling ? itemizeRooms(context.openingRooms, context) : null,
    conversion: itemizeConversion(context, outcome),
    marketplace: itemizeMarketplace(context, outcome),
    medicare: itemizeMedicare(simulation, context),
    socialSecurity: itemizeSocialSecurity(simulation, context),
    cashFlows: itemizeCashFlows(simulation, context),
  };
}
