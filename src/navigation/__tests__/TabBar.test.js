import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';

import { Screen } from '../../components/common';
import { renderWithProviders } from '../../components/common/__tests__/renderWithProviders';
import { TabBar } from '../TabBar';

const Tabs = createBottomTabNavigator();

function RouteScreen({ route }) {
  return <Screen title={`${route.name} screen`} />;
}

test('pressing a tab selects it and shows its screen', async () => {
  renderWithProviders(
    <NavigationContainer>
      <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="Plan" component={RouteScreen} />
        <Tabs.Screen name="Accounts" component={RouteScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );

  await userEvent.press(screen.getByRole('tab', { name: 'Accounts', selected: false }));

  expect(screen.getByRole('tab', { name: 'Accounts', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Accounts screen')).toBeOnTheScreen();
});
