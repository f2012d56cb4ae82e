import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { z } from 'zod';

import { createAmountSchema } from '../../../utils/fieldSchemas';
import { CurrencyField, FormScreen, useAppForm } from '..';
import { enterText, pressText, Providers } from './renderForm';

const Stack = createStackNavigator();
const navigationRef = createNavigationContainerRef();
const PROMPT_TITLE = 'Discard your changes?';

function EditorScreen({ navigation }) {
  const form = useAppForm({
    schema: z.object({ balance: createAmountSchema() }),
    defaultValues: { balance: 1000 },
  });

  function saveBalance() {
    form.markSaved();
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title="Editor" onSubmit={saveBalance}>
      <CurrencyField name="balance" label="Balance" />
    </FormScreen>
  );
}

const getRouteName = () => navigationRef.getCurrentRoute().name;
const goBack = () => act(async () => navigationRef.goBack());

beforeEach(async () => {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List" component={View} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: Providers },
  );
  await act(async () => navigationRef.navigate('Editor'));
});

describe('FormScreen', () => {
  it('leaves without a prompt when the text changed but the value did not', async () => {
    await enterText('Balance', '1k');
    await goBack();
    expect(getRouteName()).toBe('List');
  });

  it('keeps the edit when the discard prompt is declined', async () => {
    await enterText('Balance', '2k');
    await goBack();
    await pressText('Keep editing');
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('$2,000');
  });

  it('leaves only after the discard prompt is confirmed', async () => {
    await enterText('Balance', '2k');
    await goBack();
    expect(getRouteName()).toBe('Editor');
    await pressText('Discard');
    expect(getRouteName()).toBe('List');
  });

  it('leaves without a prompt after a save', async () => {
    await enterText('Balance', '2k');
    await pressText('Save');
    expect(getRouteName()).toBe('List');
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
