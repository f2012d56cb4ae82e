import { NavigationContext } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { BottomSheet, Button, Notice, useSnackbar } from '..';
import { renderWithProviders } from './renderWithProviders';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const getAnnouncements = () => announce.mock.calls.map(([message]) => message);

function expectAnnouncedOnlyOnIos(message) {
  expect(getAnnouncements()).toEqual(Platform.OS === 'ios' ? [message] : []);
}

beforeEach(() => announce.mockClear());

test('a snackbar is announced on iOS', async () => {
  function SaveButton() {
    const { showSnackbar } = useSnackbar();
    return <Button label="Save" onPress={() => showSnackbar('Saved')} />;
  }
  renderWithProviders(<SaveButton />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expectAnnouncedOnlyOnIos('Saved');
});

test('an error notice is announced on iOS and is a live region on Android', () => {
  renderWithProviders(<Notice tone="error" title="Not saved" message="Try again." />);

  expectAnnouncedOnlyOnIos('Not saved. Try again.');
  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
});

test('an error notice on a hidden screen is not announced', () => {
  renderWithProviders(
    <NavigationContext value={{ isFocused: () => false }}>
      <Notice tone="error" message="Try again." />
    </NavigationContext>,
  );

  expect(getAnnouncements()).toEqual([]);
});

test('the title of a sheet is announced on iOS', async () => {
  renderWithProviders(<BottomSheet isVisible title="Scenario" onClose={() => {}} />);

  await screen.findByRole('heading', { name: 'Scenario' });

  expectAnnouncedOnlyOnIos('Scenario');
});
