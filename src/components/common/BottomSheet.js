import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useAnnouncement } from './useAnnouncement';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;
const SHEET_ENTERING = SlideInDown.duration(durations.sheet).easing(Easing.bezier(0, 0, 0.2, 1));
const SHEET_EXITING = SlideOutDown.duration(durations.sheet);
const SCRIM_ENTERING = FadeIn.duration(durations.sheet);
const SCRIM_EXITING = FadeOut.duration(durations.sheet);

function useDragToClose(onClose) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('sheetDrag')
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      // The sheet returns to rest in case `onClose` keeps it open, for example to confirm first.
      offset.set(withTiming(0, { duration: durations.sheet }));
    });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, style };
}

function SheetPanel({ title, heading, header, footer, isScrollable = true, onClose, children }) {
  const { t } = useTranslation('common');
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const drag = useDragToClose(onClose);
  useAndroidBackButton(onClose);
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View
        entering={SCRIM_ENTERING}
        exiting={SCRIM_EXITING}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        entering={SHEET_ENTERING}
        exiting={SHEET_EXITING}
        style={[styles.slider, header && styles.fullHeight]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            header && styles.fullHeight,
            { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, spacing.lg) },
            isDark && [styles.darkEdge, { borderColor: colors.divider }],
            drag.style,
          ]}
        >
          <GestureDetector gesture={drag.gesture}>
            <View collapsable={false} style={styles.dragArea}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <View style={styles.headingRow}>
                <View style={styles.heading}>
                  {heading ?? (
                    <AppText role="heading" variant="titleLarge" numberOfLines={3}>
                      {title}
                    </AppText>
                  )}
                </View>
                <IconButton
                  icon="close"
                  iconSize={22}
                  backgroundColor="surfaceVariant"
                  label={t('actions.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {header && <View style={styles.content}>{header}</View>}
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * Modal sheet that stays above the keyboard. The close button, the scrim, a downward drag and the
 * Android back button call `onClose`. `title` is its heading and accessible name, and `heading`
 * replaces that heading. `header` and `footer` are fixed around the children; with `header` the
 * sheet keeps its full height, so that a search field there does not move as results change.
 * Set `isScrollable={false}` when a child scrolls by itself.
 * Children mount only while `isVisible`, outside the contexts of the screen (see `Overlay`).
 */
export function BottomSheet({ isVisible, ...props }) {
  if (!isVisible) return null;

  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { flex: 1 },
  fullHeight: { flexGrow: 1 },
  slider: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: 640 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  darkEdge: { borderWidth: 1, borderBottomWidth: 0, marginHorizontal: -1 },
  dragArea: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
  handle: { alignSelf: 'center', width: 38, height: 5, borderRadius: radii.full, opacity: 0.45 },
  headingRow: { flexDirection: 'row', gap: spacing.md },
  heading: { flex: 1, justifyContent: 'center' },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
  fixedContent: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
});
