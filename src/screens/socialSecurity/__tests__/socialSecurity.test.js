import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { expectText, pressButton, pressControl } from '../../../../dev/jest/userActions';
import { callAsUser, seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';

async function renderPanel(user) {
  await renderApp({ user });
  await pressControl('tab', 'Income');
  await pressControl('radio', 'Social Security');
}

async function renderCouple(danaFields, luisFields) {
  const { household, scenario } = DANA;
  const person = { ...DANA.person, ...danaFields };
  const partner = { ...LUIS.person, ...luisFields };
  await renderPanel(await seedPlan({ household, scenario, person, partner }));
}

describe('Social Security', () => {
  it('marks a pressed cell as chosen and saves its ages', async () => {
    await renderCouple();

    await pressControl('radio', /^Dana at 70, 124%, Luis at 70, 124%.*Highest$/);

    await expectText('Saved to “Both at 62”: claim at 70 and 70.');
    expect(screen.getByRole('radio', { name: /Chosen, Highest$/ })).toBeChecked();
  });

  it('sets an age that is not in the matrix', async () => {
    await renderPanel(await seedPlan(PRIYA));

    await pressButton(/Priya claims at 67/);
    await pressControl('radio', /At 64: \$2,160 a month/);

    await expectText('Priya claims at 64');
    expect(screen.queryByRole('radio', { name: /Chosen/ })).toBeNull();
  });

  it('shows the spousal top-up as its own line', async () => {
    await renderCouple({}, { ssPiaMonthly: 1000 });

    await expectText('+$550/mo');
    await pressButton('Explain Lifetime benefits');
    await expectText('Luis’s spousal top-up');
  });

  it('warns about the earnings test for a claim before retirement', async () => {
    await renderCouple({ retireAge: 63, ssClaimAge: 62 });

    // Twelve checks of $2,170.
    await expectText(/^Dana would claim while still earning.*About \$26,040 is held back/);
  });

  it('gives the break-even age of the chosen pair of ages', async () => {
    await renderPanel(await seedPlan(PRIYA));
    await expectText('Waiting pays off if Priya lives past 80.');

    await pressControl('radio', '67 vs 70');
    await pressButton('Explain Break-even');

    await expectText('82 and 6 months');
  });

  it('says why the survivor benefit is not the larger check', async () => {
    await renderCouple({ ssClaimAge: 62, lifeExpectancy: 80 }, { ssPiaMonthly: 1600 });

    // 82.5% of $3,100, where Dana's own check is $2,170.
    await expectText('Why not the larger check, $2,170?');
    await pressButton(/^Survivor benefit, \$2,557/);
    await expectText('On Dana’s record');
  });

  it('recomputes the survivor benefit for another age at death', async () => {
    await renderCouple({ ssClaimAge: 70, lifeExpectancy: 70 });
    await screen.findByRole('button', { name: /^Survivor benefit, \$3,844/ });

    await pressButton(/Decrease age at death/);

    // 116% of $3,100: the credits earned by 69.
    await screen.findByRole('button', { name: /^Survivor benefit, \$3,596/ });
    await expectText(/^Dana would die before claiming/);
  });

  it('drops the partner’s figures when sharing ends', async () => {
    const { owner, spouse, inviteId } = await seedCouple(DANA, LUIS);
    await renderPanel(owner);
    await expectText('Luis claims at 67');

    await callAsUser(spouse, 'revokeInvite', { inviteId });

    await expectText('Your claiming age');
    expect(screen.queryByText('Survivor benefit')).toBeNull();
  });

  it('opens the editor from the empty state', async () => {
    await renderCouple({ ssPiaMonthly: 0 }, { ssPiaMonthly: 0 });

    await pressButton('Add your benefit');

    await expectText('Already receiving');
  });
});
