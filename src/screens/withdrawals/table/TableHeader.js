import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Icon, Touchable } from '../../../components/common';
import { useAppTheme } from '../../../components/theme/useAppTheme';
import { spacing } from '../../../constants/theme';
import { MAX_FONT_SCALE } from './tableLayout';

function HeaderCell({ name, align, onExplain, style }) {
  const { t } = useTranslation('withdrawals');
  const title = t(`columns.${name}`);

  return (
    <Touchable
      label={t('common:explain', { subject: title })}
      feedback="fade"
      onPress={() => onExplain({ figure: name })}
      style={[styles.cell, style]}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        align={align}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <Icon name="information-outline" size={14} />
    </Touchable>
  );
}

/** The column headers of `table`, the result of `useTable`. They scroll sideways with its body. */
export function TableHeader({ table, onExplain }) {
  const { colors } = useAppTheme();
  const { columns, columnsWidth, yearWidth, headerHeight } = table.layout;
  const borderColor = colors.divider;

  return (
    <View
      style={[
        styles.header,
        { height: headerHeight, backgroundColor: colors.surface, borderColor },
      ]}
    >
      <HeaderCell
        name="year"
        onExplain={onExplain}
        style={[styles.yearCell, { width: yearWidth, borderColor }]}
      />
      <Animated.ScrollView
        {...table.headerScrollProps}
        contentContainerStyle={[styles.columns, { width: columnsWidth }]}
      >
        {columns.map(({ name, width }) => (
          <HeaderCell
            key={name}
            name={name}
            align="right"
            onExplain={onExplain}
            style={[styles.amountCell, { width }]}
          />
        ))}
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  columns: { flexGrow: 1 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingRight: 7 },
  yearCell: { paddingLeft: spacing.md, borderRightWidth: 1 },
  amountCell: { flexGrow: 1, justifyContent: 'flex-end', paddingLeft: 6 },
  title: { flexShrink: 1 },
});
