// Three households are entered through the screens, and two rows of each annual table are compared
// with arithmetic done outside the engine. A withdrawal pays for its own tax, so each one is the
// solution of the equation beside it, whose terms are rounded. Ages are those reached in 2027.
import { fillFields } from '../support/controls';
import {
  addAccount,
  editSettings,
  expectTableRow,
  fillForm,
  joinPlan,
  openTableInFutureDollars,
  startOnboarding,
  stepRetireAge,
} from '../support/households';
import { pressButton, test } from '../support/phone';

const PIA_LABEL = 'Monthly benefit at full retirement age';
const SPENDING_LABEL = 'Yearly spending in retirement';
const RETIRED_PARTNER_SWITCHES = ['Plan for a partner too', 'They’re already retired'];

async function enterCaliforniaHousehold(openPhone) {
  const page = await startOnboarding(openPhone, {
    name: 'Maya',
    birthDate: '4/12/1975',
    state: 'California',
  });
  await stepRetireAge(page, 53);
  await pressButton(page, 'Continue');
  await fillFields(page, { 'Yearly salary': '160,000', [SPENDING_LABEL]: '80,000' });
  await pressButton(page, 'Create my plan');
  await editSettings(page, 'Maya', { fields: { [PIA_LABEL]: '2,900' } });

  const spousePage = await joinPlan(openPhone, page, {
    fields: { 'First name': 'Theo', 'Birth date': '9/3/1978', 'Yearly salary': '90,000' },
    retireAge: 50,
  });
  await editSettings(spousePage, 'Theo', { fields: { [PIA_LABEL]: '2,000' } });
  await addAccount(spousePage, {
    type: '401(k)',
    isShared: true,
    fields: { Name: 'School plan', Balance: '400,000', 'Added each year': '10,000' },
  });

  await addAccount(page, {
    type: '401(k)',
    fields: {
      Name: 'Work plan',
      Balance: '900,000',
      'Added each year': '24,000',
      'Employer match': '4',
    },
  });
  await addAccount(page, {
    type: 'Roth IRA',
    fields: { Name: 'First Roth', Balance: '100,000', 'Contributions so far': '60,000' },
  });
  await addAccount(page, {
    type: 'Taxable brokerage',
    holder: 'Joint',
    fields: { Name: 'Index funds', Balance: '800,000', 'Cost basis': '600,000' },
  });
  return page;
}

async function enterNewYorkHousehold(openPhone) {
  const page = await startOnboarding(openPhone, {
    name: 'Ruth',
    birthDate: '2/10/1966',
    state: 'New York',
  });
  await fillForm(page, { switches: ['I’m already retired'], fields: { 'Age you retired': '60' } });
  await pressButton(page, 'Continue');
  await fillForm(page, {
    switches: RETIRED_PARTNER_SWITCHES,
    fields: {
      [SPENDING_LABEL]: '64,000',
      'Partner’s first name': 'Omar',
      'Partner’s birth date': '5/20/1969',
      'Age they retired': '57',
    },
  });
  await pressButton(page, 'Create my plan');
  await editSettings(page, 'Ruth', {
    fields: { [PIA_LABEL]: '2,600', 'Age to start benefits': '67' },
  });
  await editSettings(page, 'Omar', { fields: { [PIA_LABEL]: '1,800' } });
  await editSettings(page, 'Assumptions', {
    fields: { Inflation: '0', 'Monthly premium per person': '1,050' },
  });
  await addAccount(page, {
    type: 'Traditional IRA',
    fields: { Name: 'Rollover', Balance: '1,200,000', 'Expected return': '4' },
  });

  await pressButton(page, 'Income and expenses');
  await pressButton(page, 'Pension');
  await fillFields(page, {
    'Amount a year': '36,000',
    'First year': '2027',
    'Survivor share': '50',
  });
  await pressButton(page, /^Save$/);
  await pressButton(page, 'Add income or expense');
  await pressButton(page, 'Mortgage');
  await fillFields(page, { 'Amount a year': '24,000', 'Last year': '2032' });
  await pressButton(page, /^Save$/);
  return page;
}

async function enterPennsylvaniaHousehold(openPhone) {
  const page = await startOnboarding(openPhone, {
    name: 'June',
    birthDate: '8/5/1961',
    state: 'Pennsylvania',
  });
  await stepRetireAge(page, 67);
  await pressButton(page, 'Continue');
  await fillForm(page, {
    switches: RETIRED_PARTNER_SWITCHES,
    fields: {
      'Yearly salary': '70,000',
      [SPENDING_LABEL]: '96,000',
      'Partner’s first name': 'Walt',
      'Partner’s birth date': '3/14/1959',
      'Age they retired': '65',
    },
  });
  await pressButton(page, 'Create my plan');
  await editSettings(page, 'June', {
    fields: { [PIA_LABEL]: '2,000', 'Age to start benefits': '67' },
  });
  await editSettings(page, 'Walt', {
    switches: ['Already receiving'],
    fields: { 'Monthly benefit today': '2,400', 'Age benefits started': '66' },
  });
  await addAccount(page, {
    type: '401(k)',
    fields: {
      Name: 'Clinic plan',
      Balance: '300,000',
      'Added each year': '10,000',
      'Employer match': '3',
    },
  });
  await addAccount(page, {
    type: 'Traditional IRA',
    holder: 'Walt',
    fields: { Name: 'Rollover', Balance: '500,000' },
  });
  return page;
}

test('52 and 49 in California retire early on a Roth ladder', async ({ openPhone }) => {
  test.slow();
  const page = await enterCaliforniaHousehold(openPhone);
  await openTableInFutureDollars(page, 'Roth ladder');

  // 2027, both at work, ends at (2,200,000 + 34,000 + 6,400 of match) × 1.05 = 2,352,420.
  // In 2028 prices are × 1.025, and California's 2026 figures × 1.025². The brokerage holds 882,000
  // on a basis of 600,000, so the sale realizes 42,993 of gains. There is no subsidy.
  await expectTableRow(page, 2028, {
    'Moved to Roth': 140_681, // (104,050 + 33,200) × 1.025
    'Federal tax': 18_722, // 11,974 × 1.025 + 15% × 42,993
    'State tax': 7_859, // 6,957 + 9.3% × (140,681 + 42,993 − 12,397 − 158,008) − 332 of credits
    'Health cost': 25_887, // 703 × 12 × (2.040 + 1.786) / 1.278 × 1.025
    'Taxable account': 134_468, // 82,000 + 18,722 + 7,859 + 25,887
    'Ending balance': 2_335_573, // 2,352,420 × 1.05 − 134,468
  });
  // The brokerage holds 784,909 on a basis of 508,525, so the sale realizes 49,415 of gains.
  await expectTableRow(page, 2029, {
    'Moved to Roth': 144_198, // 137,250 × 1.025²
    'Federal tax': 19_992, // 11,974 × 1.025² + 15% × 49,415
    'State tax': 8_553, // 7,131 + 9.3% × (144,198 + 49,415 − 12,707 − 161,958) − 340
    'Health cost': 27_740, // 703 × 12 × (2.135 + 1.865) / 1.278 × 1.025²
    'Taxable account': 140_336, // 84,050 + 19,992.47 + 8,552.81 + 27,740.45
    'Ending balance': 2_312_016, // 2,335,573 × 1.05 − 140,336
  });
});

test('61 and 58 in New York have a pension and a mortgage that ends in six years', async ({
  openPhone,
}) => {
  const page = await enterNewYorkHousehold(openPhone);
  await openTableInFutureDollars(page, 'Conventional');

  // Income is 36,000 + 92,740 = 128,740, above the subsidy cliff. New York excludes 20,000 of it,
  // and recaptures 333 × (108,740 − 107,650) / 50,000 = 7.
  await expectTableRow(page, 2027, {
    'Federal tax': 10_953, // 2,560 + 12% × (128,740 − 33,200 − 25,600)
    'State tax': 4_587, // 1,146 + 5.3% × (108,740 − 16,050 − 27,900) + 7
    'Health cost': 25_200, // 2 × 12 × 1,050
    '401(k) and IRA': 92_740, // 64,000 + 24,000 of mortgage + 10,953 + 4,587 + 25,200 − 36,000
    'Ending balance': 1_155_260, // 1,200,000 × 1.04 − 92,740
  });
  // The withdrawal repeats through 2030. With Ruth on Medicare from February 2031, the same
  // equation gives 81,304 and then 80,287, which leave 927,586 when the mortgage ends.
  // In 2033 income is 36,000 + 14,888 = 50,888, plus benefits of which 24,010 are taxable:
  // 6,000 + 85% × (50,888 + 14,300 − 44,000). A MAGI of 79,488 is 367% of the poverty line.
  await expectTableRow(page, 2033, {
    'Social Security': 28_600, // 11 × 2,600
    'Federal tax': 4_288, // 2,560 + 12% × (50,888 + 24,010 − 33,200 − 1,700 − 25,600)
    'State tax': 564, // 3.8% × (50,888 − 20,000 − 16,050)
    'Health cost': 10_636, // 12 × 209.40 + 10.22% × 79,488
    '401(k) and IRA': 14_888, // 64,000 + 4,288 + 564 + 10,636 − 36,000 − 28,600
    'Ending balance': 949_802, // 927,586 × 1.04 − 14,888
  });
});

test('68 and 66 in Pennsylvania, one on Social Security, plan from one phone', async ({
  openPhone,
}) => {
  const page = await enterPennsylvaniaHousehold(openPhone);
  await openTableInFutureDollars(page, 'Conventional');

  // Deductions are 33,200 + 2 × 1,700 + 2 × 6,000 = 48,600, so wages alone owe 1,140.
  // Take-home pay is 70,000 − 10,000 − 5,355 of payroll tax − 1,140 − 2,149 = 51,356.
  await expectTableRow(page, 2027, {
    'Social Security': 28_800, // 12 × 2,400
    'Federal tax': 6_659, // 2,560 + 12% × (60,000 + 23,875 + 85% × 28,800 − 48,600 − 25,600)
    'State tax': 2_149, // 3.07% × 70,000
    'Health cost': 2_513, // 12 × 209.40, for Walt
    '401(k) and IRA': 23_875, // 96,000 + 2,512.80 + (6,658.65 − 1,140) − 51,356 − 28,800
    'Ending balance': 828_830, // (800,000 + 10,000 + 2,100 of match) × 1.05 − 23,875
  });
  // June retires, and claims in August. Deductions are 36,600 × 1.025 + 12,000 = 49,515.
  await expectTableRow(page, 2028, {
    'Social Security': 39_770, // (28,800 + 5 × 2,000) × 1.025
    'Federal tax': 5_959, // 2,624 + 12% × (69,740 + 85% × 39,770 − 49,515 − 26,240)
    'State tax': 0, // Withdrawals and benefits are exempt.
    'Health cost': 5_151, // 2 × 12 × 209.40 × 1.025
    '401(k) and IRA': 69_740, // 98,400 + 5,959 + 5,151 − 39,770
    'Ending balance': 800_531, // 828,830 × 1.05 − 69,740
  });
});
