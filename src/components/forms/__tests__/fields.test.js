import { screen, waitFor } from '@testing-library/react-native';
import { useWatch } from 'react-hook-form';
import { Platform, TextInput } from 'react-native';
import { z } from 'zod';

import { createAmountSchema, createDateSchema } from '../../../utils/fieldSchemas';
import {
  CheckboxField,
  CurrencyField,
  DateField,
  PasswordField,
  PercentField,
  StateField,
  TextField,
} from '..';
import { enterText, fireFieldEvent, pressText, renderForm } from './renderForm';

const ANY_VALUES = { schema: z.looseObject({}) };

describe('CurrencyField', () => {
  const renderBalance = (balance) =>
    renderForm(<CurrencyField name="balance" label="Balance" />, {
      schema: z.object({ balance: createAmountSchema() }),
      defaultValues: { balance },
    });

  it('formats typed text on blur and not before', async () => {
    await renderBalance(null);
    await fireFieldEvent('Balance', 'changeText', '150k');
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('150k');
    await fireFieldEvent('Balance', 'blur');
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('$150,000');
  });

  it('submits the parsed amount of a field that still has focus', async () => {
    const { onSubmit } = await renderBalance(100);
    await fireFieldEvent('Balance', 'changeText', '$1,250.50');
    await pressText('Save');
    expect(onSubmit).toHaveBeenCalledWith({ balance: 1250.5 });
  });

  it('keeps ambiguous text and shows the cause', async () => {
    await renderBalance(100);
    await enterText('Balance', '1,25');
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('1,25');
    expect(screen.getByRole('alert')).toHaveTextContent(/comma could be read two ways/);
  });

  it('stays blank after a default value is deleted', async () => {
    await renderBalance(100);
    await enterText('Balance', '');
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
  });
});

it('gives a signed PercentField a keypad with a minus', async () => {
  await renderForm(<PercentField name="returnPct" label="Return" isSigned />, ANY_VALUES);
  const expectedKeypad = { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS];
  expect(screen.getByLabelText('Return')).toHaveProp('keyboardType', expectedKeypad);
});

it('fills a DateField from the calendar', async () => {
  await renderForm(<DateField name="date" label="Birth date" initialPickerDate="1973-01-04" />, {
    schema: z.object({ date: createDateSchema() }),
  });
  await fireFieldEvent('Open calendar', 'press');
  await pressText('Pick 1973-01-04');
  expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('January 4, 1973');
});

it('reveals a password on request', async () => {
  await renderForm(<PasswordField name="password" label="Password" />, ANY_VALUES);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await fireFieldEvent('Show password', 'press');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('counts the characters of a multiline TextField', async () => {
  await renderForm(<TextField name="reason" label="Why" multiline counterMax={1000} />, ANY_VALUES);
  await enterText('Why', 'Travel');
  expect(screen.getByText('6 of 1000')).toBeOnTheScreen();
});

it('finds a state by its code and says that its tax is not estimated', async () => {
  const { onSubmit } = await renderForm(<StateField name="stateCode" />, ANY_VALUES);
  await fireFieldEvent('State you live in', 'press');
  await enterText('Search by name or code', 'or');
  await pressText('Oregon');
  await pressText('Save');
  expect(onSubmit).toHaveBeenCalledWith({ stateCode: 'OR' });
  expect(screen.getByText(/State tax not estimated for Oregon/)).toBeOnTheScreen();
});

describe('field order', () => {
  function ConditionalFields() {
    const hasMatch = useWatch({ name: 'hasMatch' });
    return (
      <>
        <CurrencyField name="balance" label="Balance" />
        <CheckboxField name="hasMatch" label="Has match" />
        {hasMatch && <CurrencyField name="match" label="Match" />}
        <CurrencyField name="basis" label="Basis" />
      </>
    );
  }

  const renderFields = () =>
    renderForm(<ConditionalFields />, {
      schema: z.object({ basis: createAmountSchema(), match: createAmountSchema() }),
    });
  const focusMock = TextInput.prototype.focus;
  const expectFocus = (label) =>
    waitFor(() => expect(focusMock.mock.contexts.at(-1)?.props['aria-label']).toBe(label));

  beforeEach(() => focusMock.mockClear());

  it('moves to a field that mounted later when it is next in the layout', async () => {
    await renderFields();
    await pressText('Has match');
    await fireFieldEvent('Balance', 'submitEditing');
    await expectFocus('Match');
  });

  it('gives only the last text input a done key', async () => {
    const { onDone } = await renderFields();
    expect(screen.getByLabelText('Balance')).toHaveProp('returnKeyType', 'next');
    expect(screen.getByLabelText('Basis')).toHaveProp('returnKeyType', 'done');
    await fireFieldEvent('Basis', 'submitEditing');
    expect(onDone).toHaveBeenCalledTimes(1);
  });

  it('focuses the first error in the layout after an invalid submit', async () => {
    await renderFields();
    await pressText('Has match');
    await pressText('Save');
    await expectFocus('Match');
  });
});
