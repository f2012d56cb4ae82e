import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { spacing } from '../../constants/theme';
import { i18n } from '../../i18n';
import { AppText, Card, IconContainer } from '../common';
import { CheckboxField } from '../forms';

const ICON_BY_TOPIC = {
  education: 'school-outline',
  estimates: 'chart-timeline-variant',
  privacy: 'lock-outline',
};

export function createDisclaimerSchema() {
  return z.object({
    hasAcceptedDisclaimer: z.literal(true, i18n.t('onboarding:disclaimer.required')),
  });
}

/** The educational disclaimer, and a checkbox bound to the form value `hasAcceptedDisclaimer`. */
export function Disclaimer() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'disclaimer' });

  return (
    <>
      <Card>
        <View style={styles.topics}>
          {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
            <View key={topic} accessible style={styles.topic}>
              <IconContainer name={icon} />
              <View style={styles.text}>
                <AppText variant="titleSmall">{t(`${topic}.title`)}</AppText>
                <AppText color="textSecondary">{t(`${topic}.body`)}</AppText>
              </View>
            </View>
          ))}
        </View>
      </Card>
      <Card>
        <CheckboxField name="hasAcceptedDisclaimer" label={t('accept')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  topics: { gap: spacing.lg },
  topic: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
