import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { fillFields, pressButton, pressControl } from '../../../../dev/jest/userActions';
import { seedPlan } from '../../../../dev/seed';
import { PRIYA } from '../../../../dev/seed/samples';

describe('FAQ', () => {
  beforeEach(async () => {
    await renderApp({ user: await seedPlan({ ...PRIYA, accounts: [] }) });
    await pressControl('tab', 'More');
    await pressButton(/FAQ/);
  });

  it('opens an article from a search result', async () => {
    await fillFields({ 'Search the FAQ': 'firebase' });
    expect(await screen.findByText('1 article')).toBeOnTheScreen();

    await pressButton('Where does my data live?');

    expect(await screen.findByText(/The app has no ads/)).toBeOnTheScreen();
  });

  it('returns to the groups from a search without results', async () => {
    await fillFields({ 'Search the FAQ': 'zeppelin' });

    await pressButton('Show all articles');

    expect(await screen.findByText('Sharing and your data')).toBeOnTheScreen();
  });
});
