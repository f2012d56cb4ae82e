import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import { AppText } from '../common';
import { useAppTheme } from '../theme/useAppTheme';
import { useStackedLayout } from '../theme/useStackedLayout';
import { FieldMessage } from './FieldMessage';

export const FIELD_TEXT_STYLE = { fontSize: 16, fontWeight: '500' };
/** The largest scale at which a long date fits one line of a field. */
export const FIELD_MAX_FONT_SCALE = 1.7;

/**
 * Draws `label` on the outline of `children` and the message below. The label wraps, where Paper's
 * floating label would be truncated in a narrow column. At large font scales it is above the outline.
 */
export function FieldFrame({ ref, label, isFocused, children, ...messageProps }) {
  const { colors } = useAppTheme();
  const isStacked = useStackedLayout();
  const validColor = isFocused ? 'primary' : 'textSecondary';

  return (
    <View ref={ref}>
      <AppText
        aria-hidden
        variant="caption"
        color={messageProps.error ? 'signalRed' : validColor}
        style={isStacked ? styles.labelAbove : [styles.label, { backgroundColor: colors.surface }]}
      >
        {label}
      </AppText>
      {children}
      <FieldMessage {...messageProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelAbove: { marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginBottom: -typography.caption.lineHeight / 2,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
});
