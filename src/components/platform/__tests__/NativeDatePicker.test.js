import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../common/__tests__/renderWithProviders';
import { NativeDatePicker } from '../NativeDatePicker';

// The native dialog cannot open under Jest, so the test reads the props that it would receive.
jest.mock('@react-native-community/datetimepicker', () => () => null);

function renderPicker(onConfirm) {
  renderWithProviders(
    <NativeDatePicker
      isVisible
      value="1973-01-04"
      minimumDate="1918-01-11"
      maximumDate="2009-01-10"
      onConfirm={onConfirm}
      onDismiss={() => {}}
    />,
  );
  return waitFor(() => screen.UNSAFE_getByType(DateTimePicker));
}

test('opens on the given day in local time', async () => {
  const picker = await renderPicker();
  expect(picker.props.value).toEqual(new Date(1973, 0, 4));
});

test('confirms the local day of a time just before midnight', async () => {
  const onConfirm = jest.fn();
  const picker = await renderPicker(onConfirm);
  fireEvent(picker, 'valueChange', {}, new Date(1968, 11, 31, 23, 59));
  if (Platform.OS === 'ios') fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
  expect(onConfirm).toHaveBeenCalledWith('1968-12-31');
});
