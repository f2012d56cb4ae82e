import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';
import { Gradient } from './Gradient';

/** Distance that the body extends beneath the header bar, to fill its rounded corners. */
export const BAR_UNDERLAP = radii.headerCollapsed;
/** Without content, the first card moves up by this much of the gap that follows the extension. */
export const EMPTY_EXTENSION_OFFSET = spacing.sm;
const CARD_OVERLAP = 56;
const OVERSCROLL_HEIGHT = 600;

/** Returns the height of gradient below the extension's content, including the gap to the body. */
export function getOverhang(hasOverlap) {
  return spacing.md + (hasOverlap ? CARD_OVERLAP : 0);
}

/**
 * The scrolling part of `Screen`'s header. It draws the same gradient as `HeaderBar`, offset by
 * `barHeight`, so that the two form one surface at scroll offset 0.
 */
export function HeaderExtension({ barHeight, hasOverlap, onContentLayout, children }) {
  const overscrollColor = useColor('gradientStart');
  const top = BAR_UNDERLAP - barHeight;
  const overhang = getOverhang(hasOverlap);
  const overlap = overhang + (children ? 0 : EMPTY_EXTENSION_OFFSET);

  return (
    <View
      style={[
        styles.extension,
        { paddingBottom: overhang, marginBottom: hasOverlap ? -overlap : spacing.xs },
      ]}
    >
      <View
        style={[
          styles.overscroll,
          { top: top - OVERSCROLL_HEIGHT, backgroundColor: overscrollColor },
        ]}
      />
      <Gradient style={[styles.gradient, { top }]} />
      <View style={styles.content} onLayout={onContentLayout}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  extension: { marginHorizontal: -spacing.lg, paddingTop: BAR_UNDERLAP },
  overscroll: { position: 'absolute', left: 0, right: 0, height: OVERSCROLL_HEIGHT },
  gradient: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
