// Jest runs no layout. These tests pin the styles that Yoga and a browser lay out differently.
import { screen } from '@testing-library/react-native';

import { ListRow, SegmentedControl } from '..';
import { renderWithProviders } from './renderWithProviders';

test('an inline segmented control has no growing segment', () => {
  const options = [{ value: 'today', label: 'Today' }];
  renderWithProviders(<SegmentedControl label="Dollars" options={options} value="today" />);

  expect(screen.getByRole('radio')).not.toHaveStyle({ flexGrow: 1 });
});

test('the main part of a list row does not shrink, so that its action can wrap', () => {
  renderWithProviders(<ListRow title="Theme" onPress={() => {}} />);

  expect(screen.getByRole('button')).not.toHaveStyle({ flexShrink: 1 });
});
