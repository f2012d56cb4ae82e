import { applyScenarioAges, splitPersonEdit } from '../personEdits';

const PERSON = { id: 'dana', retireAge: 62, ssClaimAge: 67, isRetired: false };
const SCENARIO = { retireAges: { dana: 60 }, claimAges: {} };

describe('applyScenarioAges', () => {
  it('replaces only the ages that the scenario overrides', () => {
    expect(applyScenarioAges(PERSON, SCENARIO)).toMatchObject({ retireAge: 60, ssClaimAge: 67 });
  });

  it('keeps the age of a retirement that has happened', () => {
    expect(applyScenarioAges({ ...PERSON, isRetired: true }, SCENARIO).retireAge).toBe(62);
  });
});

describe('splitPersonEdit', () => {
  it('writes a changed overriding age to the person and the scenario', () => {
    expect(splitPersonEdit(PERSON, SCENARIO, { retireAge: 64 })).toEqual({
      personFields: { retireAge: 64 },
      scenarioPatch: { retireAges: { dana: 64 } },
    });
  });

  it('does not copy an unchanged overriding age to the person', () => {
    expect(splitPersonEdit(PERSON, SCENARIO, { retireAge: 60, salary: 1 })).toEqual({
      personFields: { salary: 1 },
      scenarioPatch: null,
    });
  });

  it('leaves the scenario alone for an age that it does not override', () => {
    expect(splitPersonEdit(PERSON, SCENARIO, { ssClaimAge: 70 })).toEqual({
      personFields: { ssClaimAge: 70 },
      scenarioPatch: null,
    });
  });

  it('leaves the scenario alone for a person who is now retired', () => {
    const fields = { isRetired: true, retireAge: 54 };
    expect(splitPersonEdit(PERSON, SCENARIO, fields)).toEqual({
      personFields: fields,
      scenarioPatch: null,
    });
  });

  it('replaces the past retirement age of a person who works again', () => {
    const retiredPerson = { ...PERSON, isRetired: true, retireAge: 52 };
    const fields = { isRetired: false, retireAge: 60 };
    expect(splitPersonEdit(retiredPerson, SCENARIO, fields).personFields).toEqual(fields);
  });
});
