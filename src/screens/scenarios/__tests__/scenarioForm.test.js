import { createScenarioSchema, getScenarioValues, listFormPeople } from '../scenarioForm';
import { ANN, BEN, createPlan } from './createPlan';

const TODAY = '2027-01-10';

function parseForm(plan, edits) {
  const people = listFormPeople(plan, TODAY);
  const values = { ...getScenarioValues(plan.scenario, people), ...edits };
  return createScenarioSchema(people).safeParse(values);
}

it('keys the saved ages by person id', () => {
  const { data } = parseForm(createPlan(), { retireAges: { owner: 53, spouse: 66 } });
  expect(data).toMatchObject({ retireAges: { ann: 53, ben: 66 }, claimAges: { ann: 67, ben: 67 } });
});

it('rejects a retirement age below the current age', () => {
  const { error } = parseForm(createPlan(), { retireAges: { owner: 52, spouse: 62 } });
  expect(error.issues).toMatchObject([
    {
      path: ['retireAges', 'owner'],
      message: 'Retirement age can’t be below the current age, 53.',
    },
  ]);
});

it('accepts a saved retirement age that has since passed', () => {
  expect(parseForm(createPlan({ retireAges: { ann: 51 } })).success).toBe(true);
});

it('saves no age for a retirement or a claim that has happened', () => {
  const people = [{ ...ANN, birthDate: '1960-06-01', hasClaimedSocialSecurity: true }, BEN];
  const { data } = parseForm(createPlan({ people }));
  expect([data.retireAges, data.claimAges]).toEqual([{ ben: 62 }, { ben: 67 }]);
});

it('offers no claiming age that has passed', () => {
  const plan = createPlan({ people: [{ ...ANN, birthDate: '1961-01-02' }] });
  expect(listFormPeople(plan, TODAY)[0].claimOptions).toEqual([66, 67, 68, 69, 70]);
});

it('keeps a return override of 0% distinct from a blank one', () => {
  const parseReturn = (text) => parseForm(createPlan(), { returnOverridePct: text }).data;
  expect(parseReturn('0%').returnOverridePct).toBe(0);
  expect(parseReturn('').returnOverridePct).toBeNull();
});
