import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext(() => {});

/** Renders overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/**
 * Renders `children` in the `OverlayHost`, where they receive only the contexts above that host.
 * Unlike native modals, one overlay can open while another is closing.
 */
export function Overlay({ children }) {
  const setOverlayCount = useContext(SetOverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
