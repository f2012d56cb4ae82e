import { StyleSheet, View } from 'react-native';

import { spacing, wrappingFill } from '../../constants/theme';
import { useStackedLayout } from '../theme/useStackedLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconContainer } from './IconContainer';
import { Touchable } from './Touchable';

function RowText({ title, subtitle, value, amount, trailing, isDestructive, children }) {
  const isStacked = useStackedLayout();

  return (
    <View style={styles.columns}>
      <View style={[styles.text, isStacked && styles.fullWidth]}>
        <AppText variant="titleSmall" color={isDestructive ? 'signalRed' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText color="textSecondary">{subtitle}</AppText>}
        {children}
      </View>
      {Boolean(value) && (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {Boolean(amount) && (
        <AppText variant="titleSmall" isNumeric style={styles.value}>
          {amount}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

/**
 * Row of a `Card` with `padding="rows"`. Left: `icon` with `tone`, or a `leading` element. Middle:
 * `title`, `subtitle` and children. Right: `value` (secondary text), `amount` (bold figure) or a
 * `trailing` element. `onPress` makes it a button, with a chevron unless `hasChevron` is false.
 * `accessory` stays at the right edge when the text wraps.
 * `action` is a separate control outside that button. Other props go to `Touchable`.
 */
export function ListRow({
  title,
  subtitle,
  value,
  amount,
  trailing,
  accessory,
  icon,
  tone,
  leading,
  action,
  isDestructive,
  hasChevron = true,
  children,
  ...pressableProps
}) {
  const isStacked = useStackedLayout();
  const mainStyle = [styles.main, isStacked && styles.wideMain];
  const content = (
    <>
      {/* Large text needs the width of the decorative icon. */}
      {icon && !isStacked && <IconContainer name={icon} tone={isDestructive ? 'red' : tone} />}
      {leading}
      <RowText {...{ title, subtitle, value, amount, trailing, isDestructive }}>{children}</RowText>
      {accessory}
    </>
  );

  return (
    <View style={styles.row}>
      {pressableProps.onPress ? (
        <Touchable feedback="fade" style={mainStyle} {...pressableProps}>
          {content}
          {hasChevron && (
            <Icon name="chevron-right" size={22} color="outline" style={styles.chevron} />
          )}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  action: { maxWidth: '100%', paddingVertical: spacing.sm },
  main: {
    ...wrappingFill,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  wideMain: { flexBasis: 190 },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  // The right column wraps below the text when less than this basis would remain for the text.
  text: { ...wrappingFill, flexBasis: 100, gap: 2 },
  fullWidth: { flexBasis: '100%' },
  value: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
