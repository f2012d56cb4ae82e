import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  DividedList,
  Divider,
  Icon,
  Notice,
  ProgressBar,
  Touchable,
} from '../../components/common';
import { spacing } from '../../constants/theme';
import { useArticleLink } from '../../hooks/useArticleLink';
import { formatAge, formatCurrency, formatDate, formatPercent } from '../../utils/format';
import { formatMonthlyAmount } from '../../utils/formatText';
import { InfoSheet } from '../shared/InfoSheet';

const DIVISOR_DECIMAL_COUNT = 6;

function MethodSheet({ result, values, lifeExpectancy, onClose }) {
  const { t } = useTranslation('tools');
  const { method, divisor, annual } = result;
  const rate = formatPercent(values.interestRatePct);
  const rows = [
    { label: t('sepp.balance'), value: formatCurrency(values.balance) },
    {
      operator: 'divide',
      label: t('sepp.sheet.divisor', { context: method }),
      hint: t('sepp.sheet.divisorHint', { age: values.age }),
      value: String(Number(divisor.toFixed(DIVISOR_DECIMAL_COUNT))),
    },
  ];

  return (
    <InfoSheet
      articleId="sepp"
      title={t(`sepp.methods.${method}.title`)}
      figure={formatCurrency(annual)}
      sentence={t(`sepp.methods.${method}.sentence`, { lifeExpectancy, rate })}
      groups={[{ rows, total: { label: t('sepp.sheet.total'), value: formatCurrency(annual) } }]}
      tip={t('sepp.sheet.tip')}
      onClose={onClose}
    />
  );
}

function MethodRow({ result, ...sheetProps }) {
  const { t } = useTranslation('tools');
  const [isExplained, setIsExplained] = useState(false);
  const title = t(`sepp.methods.${result.method}.title`);
  const caption = t(`sepp.methods.${result.method}.caption`);
  const annual = formatCurrency(result.annual);

  return (
    <View style={styles.method}>
      <Touchable
        label={[title, annual, caption].join(', ')}
        accessibilityHint={t('common:explainHint')}
        feedback="fade"
        onPress={() => setIsExplained(true)}
      >
        <View style={styles.line}>
          <View style={styles.title}>
            <AppText variant="titleSmall">{title}</AppText>
            <Icon name="information-outline" size={17} />
          </View>
          <AppText variant="titleLarge" isNumeric>
            {annual}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText color="textSecondary">{caption}</AppText>
          <AppText color="textSecondary" isNumeric>
            {formatMonthlyAmount(result.monthly)}
          </AppText>
        </View>
      </Touchable>
      <ProgressBar
        value={result.fractionOfLargest}
        label={t('sepp.barLabel', { method: title })}
        height={6}
      />
      {isExplained && (
        <MethodSheet result={result} onClose={() => setIsExplained(false)} {...sheetProps} />
      )}
    </View>
  );
}

function LockNotice({ estimate: { lockEndDate, lockEndAge, firstPaymentDate } }) {
  const { t } = useTranslation('tools');
  const title = lockEndDate
    ? t('sepp.lock.title', { date: formatDate(lockEndDate) })
    : t('sepp.lock.title', { context: 'age', age: formatAge(lockEndAge) });
  const sentences = [
    t('sepp.lock.message'),
    lockEndDate && t('sepp.lock.start', { date: formatDate(firstPaymentDate) }),
  ];

  return (
    <Notice
      tone="warning"
      icon="lock-clock"
      title={title}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

/** Shows `estimate`, the result of `estimateSepp` for the form's `values`. */
export function SeppResult({ estimate, values }) {
  const { t } = useTranslation('tools');
  const articleLink = useArticleLink('sepp');

  if (!estimate.isEligible) {
    return (
      <Notice
        tone="warning"
        title={t('sepp.ineligible.title')}
        message={t('sepp.ineligible.message')}
        action={articleLink}
      />
    );
  }

  return (
    <>
      {estimate.isAboveAllowedRate && (
        <Notice
          tone="warning"
          title={t('sepp.highRate.title', { rate: formatPercent(estimate.allowedRatePct) })}
          message={t('sepp.highRate.message')}
        />
      )}
      <Card padding="rows" title={t('sepp.resultTitle')}>
        <View style={styles.methods}>
          <Divider />
          <DividedList inset={0}>
            {estimate.methods.map((result) => (
              <MethodRow
                key={result.method}
                result={result}
                values={values}
                lifeExpectancy={estimate.lifeExpectancy}
              />
            ))}
          </DividedList>
        </View>
      </Card>
      <LockNotice estimate={estimate} />
    </>
  );
}

const styles = StyleSheet.create({
  methods: { marginTop: 6 },
  method: { gap: 6, paddingTop: 10, paddingBottom: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
