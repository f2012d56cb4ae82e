import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListRow, StatusBadge } from '../../components/common';
import { useCatchUpAlertCount } from '../../hooks/useCatchUpAlerts';
import {
  selectCashFlows,
  selectCurrentInvite,
  selectDecisions,
  selectHousehold,
  selectIsSharing,
  selectPartnerPerson,
} from '../../store';
import { RowCard } from '../shared/RowCard';

function selectPartnerStatus(state) {
  if (selectIsSharing(state)) return 'joined';
  return selectCurrentInvite(state)?.status === 'pending' ? 'pending' : 'none';
}

export function PlanLinks() {
  const { t } = useTranslation('settings', { keyPrefix: 'more' });
  const navigation = useNavigation();
  const household = useSelector(selectHousehold);
  const partner = useSelector(selectPartnerPerson);
  const partnerStatus = useSelector(selectPartnerStatus);
  const decisionCount = useSelector(selectDecisions).length;
  const cashFlowCount = useSelector(selectCashFlows).length;
  const alertCount = useCatchUpAlertCount();

  const renderLink = (routeName, icon, titleKey, rowProps) => (
    <ListRow
      icon={icon}
      title={t(titleKey)}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );

  return (
    <RowCard>
      {renderLink('Tools', 'calculator-variant-outline', 'tools', {
        trailing: alertCount > 0 && (
          <StatusBadge
            tone="yellow"
            icon="bell-ring-outline"
            label={t('alertCount', { count: alertCount })}
          />
        ),
      })}
      {renderLink('Decisions', 'notebook-outline', 'decisions', {
        value: decisionCount > 0 && t('entryCount', { count: decisionCount }),
      })}
      {renderLink('Partner', 'account-heart-outline', 'partner', {
        value: t(`partnerStatus.${partnerStatus}`, { name: partner?.displayLabel }),
      })}
      {renderLink('CashFlows', 'swap-vertical', 'cashFlows', { value: cashFlowCount })}
      {renderLink('Assumptions', 'tune-variant', 'assumptions', {
        value: t('assumptionsSummary', {
          stateCode: household?.stateCode,
          planEndAge: household?.planEndAge,
        }),
      })}
      {renderLink('Faq', 'help-circle-outline', 'faq')}
    </RowCard>
  );
}
