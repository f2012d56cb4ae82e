import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../components/common';
import { useAppTheme } from '../components/theme/useAppTheme';
import { useNarrowLayout } from '../components/theme/useNarrowLayout';
import { radii, spacing } from '../constants/theme';

const TAB_ICONS = {
  Plan: { active: 'chart-timeline-variant', inactive: 'chart-timeline-variant' },
  Accounts: { active: 'wallet', inactive: 'wallet-outline' },
  Scenarios: { active: 'layers', inactive: 'layers-outline' },
  Income: { active: 'cash-multiple', inactive: 'cash-multiple' },
  More: { active: 'dots-horizontal-circle', inactive: 'dots-horizontal-circle-outline' },
};

// iOS has no trait for `tablist` or `tab`; it presents the children of a `tabbar` as tabs.
const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});
// The labels may enter the margin of the iOS home indicator, but not Android's navigation bar.
const INSET_OFFSET = Platform.OS === 'android' ? spacing.xs : -spacing.xs;

function Tab({ name, isSelected, onPress }) {
  const { t } = useTranslation('common');
  const { colors } = useAppTheme();
  const isNarrow = useNarrowLayout();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      feedback="fade"
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}>
        <Icon name={TAB_ICONS[name][isSelected ? 'active' : 'inactive']} color={color} />
      </View>
      <AppText
        variant="labelSmall"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[isNarrow && styles.narrowLabel, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Bottom bar for the tab navigator: `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({ state, navigation, insets }) {
  const { colors } = useAppTheme();

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      {...TAB_LIST_PROPS}
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom + INSET_OFFSET, spacing.sm),
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 5, paddingHorizontal: 2 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  narrowLabel: { fontSize: 11, letterSpacing: -0.1 },
  selectedLabel: { fontWeight: '700' },
});
