import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import {
  AppText,
  Button,
  Card,
  Gradient,
  Hint,
  IconContainer,
  Logo,
  Notice,
} from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { radii, spacing } from '../../constants/theme';
import { selectPendingInviteCode } from '../../store';
import { WelcomeIllustration } from './WelcomeIllustration';

const CARD_OVERLAP = 56;
const MIN_ILLUSTRATED_HEIGHT = 740;
const ICON_BY_FEATURE = {
  curve: 'chart-timeline-variant',
  sharing: 'lock-outline',
  explanations: 'message-text-outline',
};

function WelcomeHeader({ isCompact }) {
  const { t } = useTranslation('auth');
  const { top } = useSafeAreaInsets();

  return (
    <Gradient style={[styles.header, { paddingTop: top + spacing.md }]}>
      <View style={styles.brand}>
        <Logo size={isCompact ? 64 : 98} />
        <AppText role="heading" variant="display" color="onGradient" style={styles.name}>
          {t('common:appName')}
        </AppText>
        <AppText color="onGradientSecondary" align="center" style={!isCompact && styles.tagline}>
          {t('welcome.tagline')}
        </AppText>
      </View>
      <View style={isCompact ? styles.spacer : styles.illustration}>
        {!isCompact && <WelcomeIllustration />}
      </View>
    </Gradient>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const backgroundColor = useColor('background');
  const { bottom } = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_ILLUSTRATED_HEIGHT;
  const hasInvitation = Boolean(useSelector(selectPendingInviteCode));

  return (
    <ScrollView bounces={false} style={{ backgroundColor }} contentContainerStyle={styles.content}>
      <WelcomeHeader isCompact={isCompact} />
      <View style={[styles.body, { paddingBottom: Math.max(bottom, spacing.md) }]}>
        {hasInvitation ? (
          <Notice
            icon="email-heart-outline"
            title={t('welcome.invitationTitle')}
            message={t('welcome.invitationMessage')}
            style={styles.invitation}
          />
        ) : (
          <Card style={styles.features}>
            {Object.entries(ICON_BY_FEATURE).map(([feature, icon]) => (
              <View key={feature} style={styles.feature}>
                <IconContainer name={icon} size={isCompact ? 28 : 36} />
                <AppText variant={isCompact ? 'bodyStrong' : 'titleSmall'} style={styles.label}>
                  {t(`welcome.${feature}`)}
                </AppText>
              </View>
            ))}
          </Card>
        )}
        <View style={!isCompact && styles.signedOut}>
          <Hint icon="cloud-lock-outline">{t('welcome.signedOut')}</Hint>
        </View>
        <Button
          label={t('createAccount.title')}
          isCompact={isCompact}
          onPress={() => navigation.navigate('CreateAccount')}
        />
        <Button
          variant="outlined"
          label={t('signIn.title')}
          isCompact={isCompact}
          onPress={() => navigation.navigate('SignIn')}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('educationNote')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    paddingBottom: CARD_OVERLAP,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
  },
  name: { marginTop: spacing.md, marginBottom: spacing.xs },
  tagline: { fontSize: 17, lineHeight: 24 },
  illustration: { flexGrow: 3, minHeight: 110 },
  spacer: { flexGrow: 1, minHeight: spacing.md },
  body: { gap: spacing.md, marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg },
  features: { gap: 10 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  invitation: { padding: spacing.xl, paddingVertical: spacing.xl, borderRadius: radii.card },
  signedOut: { paddingHorizontal: spacing.xxl },
});
