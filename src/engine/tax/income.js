export const SENIOR_AGE = 65;
const RETIREMENT_AGE = 59.5;

const PERSON_INCOME_FIELDS = [
  'wages',
  'traditionalWithdrawal',
  'rothConversion',
  'pension',
  'otherIncome',
  'socialSecurity',
];

/** Returns an element of `income.people` with `wages` and 0 dollars for every other amount. */
export function createWageIncome(age, isRetirementAge, wages) {
  return {
    age,
    isRetirementAge,
    wages,
    pretaxContribution: 0,
    iraContribution: 0,
    hsaContribution: 0,
    traditionalWithdrawal: 0,
    rothConversion: 0,
    pension: 0,
    otherIncome: 0,
    socialSecurity: 0,
    penalizedWithdrawal: 0,
  };
}

/** Returns an element of `income.people` from `fields`, with 0 dollars for each absent amount. */
export function createPersonIncome(fields) {
  return { ...createWageIncome(fields.age, fields.age >= RETIREMENT_AGE, 0), ...fields };
}

export function sumRetirementIncome(person) {
  return person.traditionalWithdrawal + person.rothConversion + person.pension;
}

/** Returns one person's equal share of the household's interest and gains. */
export function calculateInvestmentShare(income) {
  return (income.longTermGains + income.interest) / income.people.length;
}

/**
 * Returns the household totals that the federal and state calculations share. `baseIncome` is
 * federal adjusted gross income (AGI) without Social Security.
 */
export function summarizeIncome(rules, income) {
  const { people } = income;
  let grossIncome = income.longTermGains + income.interest;
  let pretaxContribution = 0;
  let iraContribution = 0;
  let hsaContribution = 0;
  let socialSecurity = 0;
  let penalizedWithdrawal = 0;
  let seniorCount = 0;

  for (let index = 0; index < people.length; index += 1) {
    const person = people[index];
    grossIncome += person.wages + person.otherIncome + sumRetirementIncome(person);
    pretaxContribution += person.pretaxContribution;
    iraContribution += person.iraContribution;
    hsaContribution += person.hsaContribution;
    socialSecurity += person.socialSecurity;
    if (person.age >= SENIOR_AGE) seniorCount += 1;
    penalizedWithdrawal += person.penalizedWithdrawal;
  }

  return {
    baseIncome: grossIncome - pretaxContribution - iraContribution - hsaContribution,
    pretaxContribution,
    iraContribution,
    hsaContribution,
    socialSecurity,
    penalizedWithdrawal,
    seniorCount,
    filerCount: rules.filerCount,
  };
}

/** Records every kind of income in full, Social Security included, and their subtotal. */
export function recordGrossIncome(income, summary, recorder) {
  for (const field of PERSON_INCOME_FIELDS) {
    income.people.forEach((person, personIndex) => {
      recorder.addLine(field, person[field], { personIndex });
    });
  }
  recorder.addLine('longTermGains', income.longTermGains);
  recorder.addLine('interest', income.interest);

  const contributions =
    summary.pretaxContribution + summary.iraContribution + summary.hsaContribution;
  recorder.addSubtotal('totalIncome', summary.baseIncome + contributions + summary.socialSecurity);
}

/** Records the contributions whose type (`k401`, `ira`, `hsa`) is true in `isDeductible`. */
export function recordContributions(income, isDeductible, recorder) {
  income.people.forEach((person, personIndex) => {
    const details = { personIndex };
    if (isDeductible.k401) {
      recorder.addLine('pretaxContribution', -person.pretaxContribution, details);
    }
    if (isDeductible.ira) recorder.addLine('iraContribution', -person.iraContribution, details);
    if (isDeductible.hsa) recorder.addLine('hsaContribution', -person.hsaContribution, details);
  });
}
