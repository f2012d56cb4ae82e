import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';

import { getRoutes } from './routes';
import { TabBar } from './TabBar';
import { useStackOptions } from './useStackOptions';

const TAB_NAMES = ['Plan', 'Accounts', 'Scenarios', 'Income', 'More'];
const TAB_OPTIONS = { headerShown: false };

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

// Every tab holds the detail screens, so that Back returns to the screen that opened one.
function TabStack({ route }) {
  const routes = [...getRoutes(route.name), ...getRoutes('detail')];
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {routes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={TAB_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
