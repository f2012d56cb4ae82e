import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { HeaderBannerContext, SnackbarProvider } from '../components/common';
import { PlanErrorScreen } from '../screens/sync/PlanErrorScreen';
import { PlanLoadingScreen } from '../screens/sync/PlanLoadingScreen';
import { SyncBanner } from '../screens/sync/SyncBanner';
import { selectAppStatus, selectPendingInviteCode, selectQueuedInviteCode } from '../store';
import { getRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

const SYNC_BANNER = <SyncBanner />;
const LOADING_ROUTES = [{ name: 'PlanLoading', component: PlanLoadingScreen }];

const ROUTES_BY_STATUS = {
  starting: LOADING_ROUTES,
  loadingPlan: LOADING_ROUTES,
  planError: [{ name: 'PlanError', component: PlanErrorScreen }],
  signedOut: getRoutes('signedOut'),
  needsOnboarding: getRoutes('onboarding'),
  ready: [{ name: 'Tabs', component: TabNavigator }, ...getRoutes('editor')],
};

/** Shows the stack for the app's status, and opens Join for an invitation link or an unsent join. */
export function AppNavigator() {
  const status = useSelector(selectAppStatus);
  const inviteCode = useSelector(
    (state) => selectPendingInviteCode(state) ?? selectQueuedInviteCode(state),
  );
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const routes = ROUTES_BY_STATUS[status];
  const canJoin = isReady && routes.some((route) => route.name === 'Join');

  useEffect(() => {
    if (canJoin && inviteCode) navigationRef.navigate('Join', { code: inviteCode });
  }, [canJoin, inviteCode, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <HeaderBannerContext value={SYNC_BANNER}>
        <SnackbarProvider>
          <Stack.Navigator screenOptions={useStackOptions()}>
            {routes.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </SnackbarProvider>
      </HeaderBannerContext>
    </NavigationContainer>
  );
}
