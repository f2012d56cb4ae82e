import { cashFlowSchema } from '../../../../functions/shared/schemas';
import { describeAgesInYear, getSpanFractions } from '../../../utils/cashFlowPeriod';
import { createCashFlowSchema, getCashFlowValues, getTemplateValues } from '../cashFlowForm';
import { TEMPLATES } from '../templates';

const DANA = { id: 'dana', displayLabel: 'Dana', birthDate: '1973-01-04' };
const LUIS = { id: 'luis', displayLabel: 'Luis', birthDate: '1975-01-08' };
const CONTEXT = { personId: 'dana', hasPartner: true, currentYear: 2027, retirementYear: 2035 };
const PENSION = {
  name: 'Pension',
  type: 'pension',
  holderId: 'dana',
  annualAmount: 24000,
  startYear: 2035,
  endYear: null,
  isInflationAdjusted: false,
  survivorPct: 50,
};

const parseValues = (values, people = [DANA, LUIS]) =>
  createCashFlowSchema(values, { people }).safeParse(values);
const parsePension = (changes, people) =>
  parseValues({ ...getCashFlowValues(PENSION), ...changes }, people);

test.each(Object.keys(TEMPLATES))('the %s template yields a valid record', (templateId) => {
  const typed = { name: 'Entry', annualAmount: 1000, startYear: 2030, endYear: 2034 };
  const { data } = parseValues({ ...getTemplateValues(templateId, CONTEXT), ...typed });
  expect(cashFlowSchema.safeParse(data).success).toBe(true);
});

test('part-time work starts now for someone who has already retired', () => {
  const values = getTemplateValues('partTimeWork', { ...CONTEXT, retirementYear: 2020 });
  expect(values).toMatchObject({ startYear: 2027, endYear: 2031 });
});

test.each([null, 2035, 2040])('a record with endYear %p is unchanged by the form', (endYear) => {
  const cashFlow = { ...PENSION, endYear };
  expect(parseValues(getCashFlowValues(cashFlow)).data).toEqual(cashFlow);
});

test('a hidden last year is ignored', () => {
  expect(parsePension({ duration: 'once', endYear: 'soon' }).data.endYear).toBe(2035);
});

test('a last year before the first is rejected', () => {
  const { error } = parsePension({ duration: 'range', endYear: 2034 });
  expect(error.issues[0].message).toBe('The last year can’t be before the first, 2035.');
});

test('a household of one keeps the stored survivor share', () => {
  expect(parsePension({}, [DANA]).data.survivorPct).toBe(50);
});

test('a year is described by both people’s ages', () => {
  const context = { people: [DANA, LUIS], currentPerson: LUIS, currentYear: 2027 };
  expect(describeAgesInYear(2035, context)).toBe('The year Dana turns 62 and you turn 60.');
});

test.each([
  [2035, null, { offset: 0.5, length: 0.5 }],
  [2020, 2030, { offset: 0, length: 0.1 }],
  [2020, 2025, { offset: 0, length: 0 }],
])('the span %p to %p is clamped to the plan’s years', (startYear, endYear, expected) => {
  const planYears = { startYear: 2030, endYear: 2039 };
  expect(getSpanFractions({ startYear, endYear }, planYears)).toEqual(expected);
});
