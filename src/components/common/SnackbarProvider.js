import { createContext, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { OverlayHost } from './Overlay';
import { announceOnIos } from './useAnnouncement';

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 50;
/** Height of the tab bar plus the floating button, which the snackbar must not cover. */
const BOTTOM_CLEARANCE = 128;

const SnackbarContext = createContext(null);

/**
 * Returns `{ showSnackbar(message, action) }`, whose identity is stable. `action` is an optional
 * `{ label, onPress }`. A new message replaces the current one.
 */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

/** Hosts sheets and dialogs, and shows the snackbar above them. Mount it as the innermost provider. */
export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const [api] = useState(() => ({
    showSnackbar(message, action) {
      setSnackbar((previous) => ({ message, action, key: (previous?.key ?? 0) + 1 }));
      announceOnIos(message);
    },
  }));

  return (
    <SnackbarContext value={api}>
      <OverlayHost>{children}</OverlayHost>
      {snackbar && (
        <KeyboardStickyView style={[StyleSheet.absoluteFill, styles.layer]}>
          <Snackbar
            key={snackbar.key}
            visible
            action={snackbar.action}
            duration={BASE_DURATION_MS + snackbar.message.length * DURATION_PER_CHARACTER_MS}
            onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}
          >
            <AppText role="alert" color="onInverseSurface">
              {snackbar.message}
            </AppText>
          </Snackbar>
        </KeyboardStickyView>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  wrapper: { bottom: BOTTOM_CLEARANCE },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.button },
});
