import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { useAppTheme, useColor } from '../theme/useAppTheme';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

/**
 * Raised surface. `padding` is `content` (16 pt, children 12 pt apart), `rows` (for `ListRow`
 * children) or `none`. `title`, `subtitle`, `onInfoPress` and `headerRight` form a heading. With
 * `onPress` the whole card is one button, so it must contain no other control.
 */
export function Card({
  title,
  subtitle,
  onInfoPress,
  headerRight,
  padding = 'content',
  style,
  children,
  ...props
}) {
  const { colors, isDark } = useAppTheme();
  const Container = props.onPress ? Touchable : View;
  const edge = isDark ? { borderWidth: 1, borderColor: colors.divider } : shadows.card;

  return (
    <Container
      style={[styles.card, styles[padding], { backgroundColor: colors.surface }, edge, style]}
      {...props}
    >
      {Boolean(title) && (
        <SectionHeader
          title={title}
          subtitle={subtitle}
          onInfoPress={onInfoPress}
          right={headerRight}
          style={padding === 'rows' ? styles.rowsHeading : styles.heading}
        />
      )}
      {children}
    </Container>
  );
}

/** Tinted panel inside a card or a sheet. `color` is its background token. */
export function InsetPanel({ color = 'background', style, ...props }) {
  return <View style={[styles.panel, { backgroundColor: useColor(color) }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  content: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  heading: { paddingTop: 0, paddingHorizontal: 0 },
  rowsHeading: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: 0 },
  panel: { padding: spacing.md, gap: spacing.sm, borderRadius: radii.panel },
});
