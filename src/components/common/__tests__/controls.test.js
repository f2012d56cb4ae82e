import { screen, userEvent } from '@testing-library/react-native';

import { HapticsProvider } from '../../theme/haptics';
import { Button, Metric, ProgressBar, SegmentedControl } from '..';
import { renderWithProviders } from './renderWithProviders';

describe('Button', () => {
  test('calls onPress when pressed', async () => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('ignores presses while busy', async () => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Save" onPress={onPress} isBusy />);

    await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('SegmentedControl', () => {
  function renderControl({ isHapticsEnabled }) {
    const onChange = jest.fn();
    const playSelection = jest.fn();
    const options = [
      { value: 'light', label: 'Light' },
      { value: 'dark', label: 'Dark' },
    ];
    renderWithProviders(
      <HapticsProvider haptics={{ playSelection }} isEnabled={isHapticsEnabled}>
        <SegmentedControl label="Theme" options={options} value="light" onChange={onChange} />
      </HapticsProvider>,
    );
    return { onChange, playSelection };
  }

  test('reports a new selection with haptic feedback', async () => {
    const { onChange, playSelection } = renderControl({ isHapticsEnabled: true });

    await userEvent.press(screen.getByRole('radio', { name: 'Dark', checked: false }));

    expect(onChange).toHaveBeenCalledWith('dark');
    expect(playSelection).toHaveBeenCalledTimes(1);
  });

  test('ignores a press on the selected option', async () => {
    const { onChange } = renderControl({ isHapticsEnabled: true });

    await userEvent.press(screen.getByRole('radio', { name: 'Light', checked: true }));

    expect(onChange).not.toHaveBeenCalled();
  });

  test('plays no haptic feedback when haptics are disabled', async () => {
    const { playSelection } = renderControl({ isHapticsEnabled: false });

    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(playSelection).not.toHaveBeenCalled();
  });
});

test('Metric exposes its label and value as one button', async () => {
  const onPress = jest.fn();
  renderWithProviders(<Metric label="At age 85" value="$1.15M" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'At age 85, $1.15M' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  [50, 200, 25],
  [300, 200, 100],
  [-1, 200, 0],
  [0, 0, 0],
])('ProgressBar reports %p of %p as %p percent', (value, max, expectedPercent) => {
  renderWithProviders(<ProgressBar label="Contributed" value={value} max={max} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});
