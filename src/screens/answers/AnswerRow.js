import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, IconContainer, SignalBadge, Touchable } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { radii, sizes, spacing, typography } from '../../constants/theme';
import { PendingBar } from './PendingBar';

function TryButton({ name, onPress }) {
  const { t } = useTranslation('answers');
  const backgroundColor = useColor('primaryContainer');

  return (
    <Touchable label={t('try.label', { name })} onPress={onPress} style={styles.tryButton}>
      <View style={[styles.tryPill, { backgroundColor }]}>
        <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.5}>
          {t('try.short')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Reserves its height from the font scale alone, so that a result never moves the layout. */
function ResultLine({ item }) {
  const { fontScale } = useWindowDimensions();
  const isStacked = useStackedLayout();
  const { titleLarge, body } = typography;
  const minHeight = fontScale * (titleLarge.lineHeight + (isStacked ? body.lineHeight : 0));
  const isWhatIf = Boolean(item.changedPlan);

  return (
    <View style={[styles.result, { minHeight }]}>
      {item.isPending && <PendingBar />}
      {item.emptyText && <AppText variant="titleSmall">{item.emptyText}</AppText>}
      {item.trial && (
        <View style={!isStacked && [styles.line, isWhatIf && styles.badgeLine]}>
          {isWhatIf ? (
            <SignalBadge signal={item.trial.signal} />
          ) : (
            <AppText variant="titleLarge" isNumeric>
              {item.value}
            </AppText>
          )}
          <AppText
            variant={isWhatIf ? 'caption' : 'body'}
            color="textSecondary"
            numberOfLines={1}
            style={styles.shrink}
          >
            {item.detail}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** One answer. A press calls `onExplain`; `onTry`, if given, replaces the chevron with a button. */
export function AnswerRow({ item, onExplain, onTry }) {
  const { t } = useTranslation('answers');
  const isStacked = useStackedLayout();
  const isNarrow = useNarrowLayout();
  const labelVariant = isNarrow ? 'caption' : 'body';
  const result = item.isPending ? [t('pending')] : [item.emptyText, item.value, item.detail];

  return (
    <View style={styles.row}>
      <Touchable
        label={[item.label, ...result].filter(Boolean).join(t('separator'))}
        accessibilityHint={t('common:explainHint')}
        feedback="fade"
        onPress={onExplain}
        style={styles.main}
      >
        {!isStacked && !isNarrow && (
          <View style={styles.icon}>
            <IconContainer name={item.icon} />
          </View>
        )}
        <View style={styles.text}>
          <View style={styles.label}>
            <AppText
              variant={item.changedPlan ? 'bodyStrong' : labelVariant}
              color={item.changedPlan ? 'text' : 'textSecondary'}
              style={styles.shrink}
            >
              {item.label}
            </AppText>
            <Icon name="information-outline" size={17} />
          </View>
          <ResultLine item={item} />
        </View>
        {!onTry && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" size={22} color="outline" />
          </View>
        )}
      </Touchable>
      {onTry && <TryButton name={item.trialLabel} onPress={onTry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  icon: { marginRight: spacing.md },
  text: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  result: { justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  badgeLine: { alignItems: 'center' },
  shrink: { flexShrink: 1 },
  // Both have one width, so that the text wraps the same way beside either.
  chevron: { width: sizes.touchTarget, alignItems: 'flex-end', marginRight: -spacing.xs },
  tryButton: { width: sizes.touchTarget, justifyContent: 'center', marginRight: -spacing.xs },
  tryPill: { alignItems: 'center', paddingVertical: 6, borderRadius: radii.full },
});
