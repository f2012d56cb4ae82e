import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { Screen, SegmentedControl } from '../../components/common';
import { ScenarioPicker } from '../shared/ScenarioPicker';
import { SocialSecurityPanel } from '../socialSecurity/SocialSecurityPanel';
import { useScrollPosition } from './useScrollPosition';
import { WithdrawalsPanel } from './WithdrawalsPanel';

const SEGMENTS = ['withdrawals', 'socialSecurity'];

export function IncomeScreen({ navigation, route }) {
  const { t } = useTranslation('withdrawals');
  const { offset, onScroll } = useScrollPosition();
  const segment = route.params?.segment ?? 'withdrawals';

  return (
    <Screen
      title={t('title')}
      headerRight={<ScenarioPicker />}
      headerContent={
        <SegmentedControl
          variant="gradient"
          label={t('segments.label')}
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
      ScrollComponent={Animated.ScrollView}
      scrollProps={{ onScroll, scrollEventThrottle: 16 }}
    >
      {segment === 'withdrawals' ? (
        <WithdrawalsPanel scrollOffset={offset} />
      ) : (
        <SocialSecurityPanel />
      )}
    </Screen>
  );
}
