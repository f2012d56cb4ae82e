import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button, ConfirmDialog, ExplanationSheet, OptionSheet, useSnackbar } from '..';
import { renderWithProviders } from './renderWithProviders';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('OptionSheet', () => {
  const OPTIONS = [
    { value: 'early', label: 'Head start' },
    { value: 'late', label: 'Both at 62' },
  ];

  function Picker({ onSelect }) {
    const [isVisible, setIsVisible] = useState(false);
    return (
      <>
        <Button label="Choose" onPress={() => setIsVisible(true)} />
        <OptionSheet
          isVisible={isVisible}
          title="Scenario"
          options={OPTIONS}
          selectedValue="early"
          onSelect={onSelect}
          onClose={() => setIsVisible(false)}
        />
      </>
    );
  }

  async function openPicker(onSelect) {
    renderWithProviders(<Picker onSelect={onSelect} />);
    await pressButton('Choose');
    await screen.findByRole('heading', { name: 'Scenario' });
  }

  async function dragSheet(translationY) {
    await act(async () =>
      fireGestureHandler(getByGestureTestId('sheetDrag'), [
        { state: State.ACTIVE, translationY },
        { state: State.END, translationY, velocityY: 0 },
      ]),
    );
  }

  test('reports the pressed option and closes', async () => {
    const onSelect = jest.fn();
    await openPicker(onSelect);

    await userEvent.press(screen.getByRole('radio', { name: 'Both at 62', checked: false }));

    expect(onSelect).toHaveBeenCalledWith('late');
    expect(screen.queryByText('Scenario')).not.toBeOnTheScreen();
  });

  test('hides the screen from screen readers only while it is open', async () => {
    await openPicker();
    expect(screen.queryByRole('button', { name: 'Choose' })).not.toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Choose' })).toBeOnTheScreen();
  });

  test('closes after a long downward drag', async () => {
    await openPicker();

    await dragSheet(200);

    expect(screen.queryByText('Scenario')).not.toBeOnTheScreen();
  });

  test('stays open after a short downward drag', async () => {
    await openPicker();

    await dragSheet(20);

    expect(screen.getByText('Scenario')).toBeOnTheScreen();
  });
});

describe('ExplanationSheet', () => {
  const explanation = { title: 'Net worth', figure: '$90K', sentence: 'What is left.' };

  test('names each arithmetic row with its operator', async () => {
    const groups = [
      {
        rows: [{ operator: 'minus', label: 'Tax', value: '$10,000' }],
        total: { label: 'Left', value: '$90,000' },
      },
    ];
    renderWithProviders(<ExplanationSheet explanation={{ ...explanation, groups }} />);

    expect(await screen.findByLabelText('minus, Tax, $10,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('equals, Left, $90,000')).toBeOnTheScreen();
  });

  test('closes before it runs an action', async () => {
    const calls = [];
    const actions = [{ label: 'Edit assumptions', onPress: () => calls.push('action') }];
    renderWithProviders(
      <ExplanationSheet
        explanation={{ ...explanation, actions }}
        onClose={() => calls.push('close')}
      />,
    );

    await pressButton('Edit assumptions');

    expect(calls).toEqual(['close', 'action']);
  });
});

test('ConfirmDialog cannot be canceled while it is busy', async () => {
  const onCancel = jest.fn();
  renderWithProviders(
    <ConfirmDialog isVisible isBusy title="Delete?" confirmLabel="Delete" onCancel={onCancel} />,
  );

  await pressButton('Cancel');

  expect(onCancel).not.toHaveBeenCalled();
});

test('a new snackbar message replaces the current one', async () => {
  function MessageButtons() {
    const { showSnackbar } = useSnackbar();
    return ['First', 'Second'].map((label) => (
      <Button key={label} label={label} onPress={() => showSnackbar(`${label} message`)} />
    ));
  }
  renderWithProviders(<MessageButtons />);

  await pressButton('First');
  await pressButton('Second');

  expect(screen.getByRole('alert')).toHaveTextContent('Second message');
});
