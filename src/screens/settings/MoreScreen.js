import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, ListRow, Screen, SectionHeader, SegmentedControl } from '../../components/common';
import {
  selectIsHapticsEnabled,
  selectThemeMode,
  setHapticsEnabled,
  setThemeMode,
} from '../../store';
import { SignOutRow } from '../auth/SignOutRow';
import { RowCard } from '../shared/RowCard';
import { SwitchRow } from '../shared/SwitchRow';
import { HouseholdCard } from './HouseholdCard';
import { PlanLinks } from './PlanLinks';
import { ProfileLinks } from './ProfileLinks';

const THEME_MODES = ['auto', 'light', 'dark'];

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const themeMode = useSelector(selectThemeMode);
  const isHapticsEnabled = useSelector(selectIsHapticsEnabled);

  return (
    <Screen title={t('more.title')}>
      <HouseholdCard />
      <PlanLinks />
      <SectionHeader title={t('more.profiles')} />
      <ProfileLinks />
      <SectionHeader title={t('more.settings')} />
      <RowCard>
        <ListRow
          icon="brightness-6"
          title={t('more.theme')}
          action={
            <SegmentedControl
              label={t('more.theme')}
              options={THEME_MODES.map((value) => ({
                value,
                label: t(`more.themeModes.${value}`),
              }))}
              value={themeMode}
              onChange={(mode) => dispatch(setThemeMode(mode))}
            />
          }
        />
        <SwitchRow
          isOn={isHapticsEnabled}
          icon="vibrate"
          title={t('more.haptics')}
          onPress={() => dispatch(setHapticsEnabled(!isHapticsEnabled))}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('more.userData')}
          onPress={() => navigation.navigate('UserData')}
        />
        <SignOutRow />
      </RowCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('auth:educationNote')}
      </AppText>
    </Screen>
  );
}
