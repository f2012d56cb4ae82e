import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Overlay } from './Overlay';
import { useAnnouncement } from './useAnnouncement';

const MAX_WIDTH = 420;
const WIDTH_RATIO = 0.88;

// On iOS Paper puts `maxWidth` and `maxHeight` on an inner view, where a percentage would refer to
// the dialog's own size.
function useDialogSize() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return {
    width: Math.min(MAX_WIDTH, width * WIDTH_RATIO),
    maxHeight: height - top - bottom - 2 * spacing.xxl,
  };
}

/**
 * Confirmation with `title`, `message` and optional children. The scrim and the Android back button
 * call `onCancel`, except while `isBusy`. Use `BottomSheet` for anything that needs the keyboard.
 */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation('common');
  const size = useDialogSize();
  useAnnouncement(isVisible && title);
  const { colors, isDark } = useAppTheme();
  if (!isVisible) return null;

  return (
    <Overlay>
      <Dialog
        visible
        dismissable={!isBusy}
        onDismiss={onCancel}
        style={[styles.dialog, size, isDark && { borderWidth: 1, borderColor: colors.divider }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <ScrollView contentContainerStyle={styles.text}>
            <AppText role="heading" variant="titleLarge">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <ButtonRow>
            <Button
              variant="tonal"
              label={cancelLabel ?? t('actions.cancel')}
              isDisabled={isBusy}
              onPress={onCancel}
            />
            <Button
              variant={isDestructive ? 'destructiveFilled' : 'gradient'}
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          </ButtonRow>
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: radii.sheet },
  // Paper's Dialog adds the top margin to its first child.
  content: { flexShrink: 1, gap: spacing.xl, padding: spacing.xxl, paddingTop: 0 },
  text: { gap: spacing.sm },
});
