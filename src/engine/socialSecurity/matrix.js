import { getBeneficiaries } from './beneficiaries';
import { EARLIEST_CLAIM_AGE, LATEST_CLAIM_AGE, MATRIX_CLAIM_AGES } from './formulas';
import { calculateSocialSecurity } from './lifetime';
import { calculateBenefitAtAge } from './pia';

const ALL_CLAIM_AGES = Array.from(
  { length: LATEST_CLAIM_AGE - EARLIEST_CLAIM_AGE + 1 },
  (_, index) => EARLIEST_CLAIM_AGE + index,
);

function listOptions(person, claimAges) {
  return (person.isClaimFixed ? [person.claimAge] : claimAges).map((claimAge) => ({
    claimAge,
    claimYear: person.birthYear + claimAge,
    ...calculateBenefitAtAge({ ...person, claimAge }),
    isDisabled: !person.isClaimFixed && claimAge < person.earliestClaimAge,
  }));
}

function createAxis(person) {
  return {
    personId: person.id,
    isClaimFixed: person.isClaimFixed,
    options: listOptions(person, MATRIX_CLAIM_AGES),
    allOptions: listOptions(person, ALL_CLAIM_AGES),
  };
}

function calculateOutcome(people, claimAges, startYear) {
  const claimingPeople = people.map((person, index) => ({ ...person, claimAge: claimAges[index] }));
  const result = calculateSocialSecurity({ people: claimingPeople, startYear });
  return {
    claimAges: Object.fromEntries(claimingPeople.map(({ id, claimAge }) => [id, claimAge])),
    lifetimeTotal: result.lifetimeHouseholdTotal,
    withheldTotal: result.withheldTotal,
    people: claimingPeople.map((person, index) => ({
      personId: person.id,
      claimAge: person.claimAge,
      claimYear: person.birthYear + person.claimAge,
      deathAge: person.deathAge,
      ...calculateBenefitAtAge(person),
      spousalMonthly: result.spousalMonthly[index],
      totalMonthly: result.ownMonthly[index] + result.spousalMonthly[index],
      lifetimeBenefits: result.lifetimeBenefits[index],
      hasExcessEarnings: result.hasExcessEarnings[index],
    })),
  };
}

function rankCells(rows) {
  const totals = rows
    .flat()
    .filter((cell) => !cell.isDisabled)
    .map((cell) => cell.lifetimeTotal);
  const highest = Math.max(...totals);
  const lowest = Math.min(...totals);
  return rows.map((row) =>
    row.map((cell) => {
      const isRanked = !cell.isDisabled && highest > lowest;
      return {
        ...cell,
        isHighest: isRanked && cell.lifetimeTotal === highest,
        intensity: isRanked ? (cell.lifetimeTotal - lowest) / (highest - lowest) : 0,
      };
    }),
  );
}

/**
 * Returns the lifetime household benefit for each pair of claim ages, in today's dollars. For one
 * person, `rowAxis` is null and there is one row. A person whose claim is fixed has one option.
 * `selected` is the outcome of the scenario's own ages, which need not be in the matrix.
 * An axis's `allOptions` has every whole age from 62 to 70.
 * `intensity` runs from 0 at the lowest enabled total to 1 at the highest.
 */
export function calculateClaimingMatrix(plan) {
  const people = getBeneficiaries(plan);
  const axes = people.map(createAxis);
  const rowAxis = axes.length === 2 ? axes[0] : null;
  const columnAxis = axes[axes.length - 1];
  const selectedAges = people.map(({ claimAge }) => claimAge);

  const createCell = (options) => {
    const claimAges = options.map(({ claimAge }) => claimAge);
    return {
      ...calculateOutcome(people, claimAges, plan.startYear),
      isDisabled: options.some(({ isDisabled }) => isDisabled),
      isSelected: claimAges.every((claimAge, index) => claimAge === selectedAges[index]),
    };
  };
  const rows = rowAxis
    ? rowAxis.options.map((row) => columnAxis.options.map((column) => createCell([row, column])))
    : [columnAxis.options.map((column) => createCell([column]))];

  return {
    rowAxis,
    columnAxis,
    rows: rankCells(rows),
    selected: calculateOutcome(people, selectedAges, plan.startYear),
  };
}
