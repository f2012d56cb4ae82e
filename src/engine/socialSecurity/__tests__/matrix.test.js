import { createPerson, createPlan } from '../../__tests__/benefitFixtures';
import { calculateClaimingMatrix } from '../matrix';
import cases from './cases/socialSecurity.json';

const dana = createPerson('dana', { birthDate: '1965-06-15', lifeExpectancy: 85 });
const luis = createPerson('luis', {
  birthDate: '1967-03-10',
  ssPiaMonthly: 1000,
  lifeExpectancy: 92,
});

function calculateMatrix(people, options) {
  return calculateClaimingMatrix(createPlan(people, options));
}

test('the nine totals equal those of the reference couple', () => {
  const totals = calculateMatrix([dana, luis])
    .rows.flat()
    .map((cell) => cell.lifetimeTotal);
  expect(totals).toEqual(cases.slice(0, 9).map(({ expected }) => expected.lifetimeHouseholdTotal));
});

test('the 70/70 cell has 124% of each PIA, with the spousal top-up apart', () => {
  expect(calculateMatrix([dana, luis]).rows[2][2].people).toMatchObject([
    { piaPct: 124, ownMonthly: 3720, spousalMonthly: 0 },
    { piaPct: 124, ownMonthly: 1240, spousalMonthly: 260, totalMonthly: 1500 },
  ]);
});

test('only the largest total is marked highest', () => {
  const cells = calculateMatrix([dana, luis]).rows.flat();
  const lifetimeTotal = Math.max(...cells.map((cell) => cell.lifetimeTotal));
  expect(cells.filter((cell) => cell.isHighest)).toMatchObject([{ lifetimeTotal, intensity: 1 }]);
});

test('no cell is highest without benefits', () => {
  const [cells] = calculateMatrix([{ ...dana, ssPiaMonthly: 0 }]).rows;
  expect(cells.some((cell) => cell.isHighest)).toBe(false);
});

test('the claim ages of the scenario select a cell', () => {
  const { rows } = calculateMatrix([dana, luis], { scenario: { claimAges: { dana: 70 } } });
  const selectedCells = rows.flat().filter((cell) => cell.isSelected);
  expect(selectedCells).toMatchObject([{ claimAges: { dana: 70, luis: 67 } }]);
});

test('claim ages outside the matrix have their own outcome', () => {
  const { selected } = calculateMatrix([dana], { scenario: { claimAges: { dana: 64 } } });
  expect(selected.people).toMatchObject([{ claimAge: 64, ownMonthly: 2400 }]);
});

test('one person has one row', () => {
  const { rowAxis, rows } = calculateMatrix([dana]);
  expect(rowAxis).toBeNull();
  expect(rows.map((row) => row.length)).toEqual([3]);
});

test('an age that has passed is disabled and never highest', () => {
  const [cells] = calculateMatrix([{ ...dana, birthDate: '1963-06-15', lifeExpectancy: 72 }]).rows;
  expect(cells).toMatchObject([
    { isDisabled: true, isHighest: false },
    { isDisabled: false, isHighest: true },
    { isDisabled: false, isHighest: false },
  ]);
});

test.each([
  ['has claimed', { birthDate: '1961-06-15', hasClaimedSocialSecurity: true, ssClaimAge: 64 }],
  ['is past 70', { birthDate: '1954-06-15', ssClaimAge: 70 }],
])('a partner who %s leaves the three choices of the other enabled', (_, fields) => {
  const { rows } = calculateMatrix([{ ...dana, ...fields }, luis]);
  expect(rows).toMatchObject([
    [62, 67, 70].map((age) => ({
      isDisabled: false,
      claimAges: { dana: fields.ssClaimAge, luis: age },
    })),
  ]);
});

test('a claim while working reports what the earnings test withholds', () => {
  const [cells] = calculateMatrix([{ ...dana, salary: 150000, retireAge: 64 }]).rows;
  expect(cells.map((cell) => cell.withheldTotal)).toEqual([19 * 2100, 0, 0]);
});

test('the itemized lifetime benefits less the withheld amount equal each total', () => {
  const worker = { ...dana, salary: 90000, retireAge: 66 };
  for (const cell of calculateMatrix([worker, luis]).rows.flat()) {
    const [first, second] = cell.people.map(
      ({ lifetimeBenefits: { own, spousal, survivor } }) => own + spousal + survivor,
    );
    expect(first + second - cell.withheldTotal).toBeCloseTo(cell.lifetimeTotal);
  }
});

test('only the person whose wages cause withholding has excess earnings', () => {
  const worker = { ...dana, salary: 90000, retireAge: 66 };
  const { people } = calculateMatrix([worker, luis]).rows[0][0];
  expect(people.map(({ hasExcessEarnings }) => hasExcessEarnings)).toEqual([true, false]);
});
