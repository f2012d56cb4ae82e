import { useTranslation } from 'react-i18next';

import { AppText, Card, Hint, InsetPanel } from '../../components/common';
import { useScenarioResult } from '../../hooks/useScenarioResult';
import { useViewer } from '../../hooks/useViewer';
import { PartnerView } from '../shared/PartnerView';
import { ScenarioOutcome } from '../shared/ScenarioOutcome';

/** What the partner's copy of a decision on `scenarioId` would hold. */
export function PartnerCopyCard({ scenarioId }) {
  const { t } = useTranslation('decisions');
  const { isSharing, names } = useViewer();
  const { plan, figures } = useScenarioResult(scenarioId, { isShared: true });
  const hasFigures = plan.accounts.length > 0;

  return (
    <Card title={t('log.partnerCopy.title', names)} subtitle={t('log.partnerCopy.message')}>
      <InsetPanel>
        <PartnerView />
      </InsetPanel>
      <AppText color="textSecondary">
        {t(hasFigures ? 'log.partnerCopy.figures' : 'log.partnerCopy.noFigures')}
      </AppText>
      {hasFigures && <ScenarioOutcome figures={figures} />}
      {!isSharing && (
        <Hint icon="clock-outline" isCompact>
          {t('log.partnerCopy.notJoined', names)}
        </Hint>
      )}
    </Card>
  );
}
