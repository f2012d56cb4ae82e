import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import { DatePickerProvider } from './src/components/forms';
import { HapticsProvider } from './src/components/theme/haptics';
import { ThemeProvider } from './src/components/theme/ThemeProvider';
import { ServicesContext } from './src/hooks/useServices';
import { i18n } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { RecoveryScreen } from './src/screens/sync/RecoveryScreen';
import { createAppStore, selectIsHapticsEnabled, selectThemeMode } from './src/store';

function ThemedApp({ services, overlay }) {
  const themeMode = useSelector(selectThemeMode);
  const isHapticsEnabled = useSelector(selectIsHapticsEnabled);

  return (
    <HapticsProvider haptics={services.haptics} isEnabled={isHapticsEnabled}>
      <DatePickerProvider value={services.DatePicker}>
        <ThemeProvider mode={themeMode}>
          <StatusBar style="light" />
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <AppNavigator />
          </ErrorBoundary>
          {overlay}
        </ThemeProvider>
      </DatePickerProvider>
    </HapticsProvider>
  );
}

/** The app on the given `services`. Children render above it, inside its store and theme. */
export function App({ services, children }) {
  const [{ store, start }] = useState(() => createAppStore(services));
  useEffect(() => start(), [start]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <StoreProvider store={store}>
                <ThemedApp services={services} overlay={children} />
              </StoreProvider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
