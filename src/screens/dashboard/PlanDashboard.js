import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card, Screen } from '../../components/common';
import { useScenarioProjection } from '../../hooks/useScenarioProjection';
import { selectBaselineScenario, selectPartnerPerson } from '../../store';
import { AnswerCards } from '../answers/AnswerCards';
import { useExplanation } from '../explanations/useExplanation';
import { PartnerView } from '../shared/PartnerView';
import { ScenarioPicker } from '../shared/ScenarioPicker';
import { NoticesSheet } from './CurveNotices';
import { ExploreGrid } from './ExploreGrid';
import { HouseholdButton } from './HouseholdButton';
import { KeyFigures } from './KeyFigures';
import { LivePlanProvider } from './LivePlan';
import { LiveSignalBadge, LiveSignalSummary } from './LiveSignal';
import { Overview } from './Overview';
import { ExitPreviewButton, PartnerPreviewCard, PartnerPreviewNotice } from './PartnerPreview';
import { RetirementAgesCard } from './RetirementAgesCard';
import { SetupChecklist } from './SetupChecklist';
import { TaxYearNote } from './TaxYearNote';

/** The Dashboard of a plan with accounts. With `isPreview`, `plan` holds what both partners see. */
export function PlanDashboard({ plan, projection, isPreview }) {
  const { t } = useTranslation('dashboard');
  const partner = useSelector(selectPartnerPerson);
  const [areNoticesOpen, setAreNoticesOpen] = useState(false);
  const baselineId = useSelector(selectBaselineScenario).id;
  const baseline = useScenarioProjection(baselineId, { isShared: isPreview });
  const { openExplanation, explanationSheet } = useExplanation(plan, projection, { baseline });

  return (
    <LivePlanProvider plan={plan} projection={projection}>
      <Screen
        headerCenter={<ScenarioPicker />}
        headerRight={isPreview ? <ExitPreviewButton /> : <HouseholdButton />}
        collapsedHeaderRight={!isPreview && <LiveSignalBadge />}
        headerContent={<LiveSignalSummary onExplain={openExplanation} />}
      >
        <Overview
          header={isPreview && <PartnerPreviewNotice />}
          baselineProjection={baseline.projection}
          onOpenNotices={() => setAreNoticesOpen(true)}
          onExplain={openExplanation}
        >
          <RetirementAgesCard plan={plan} />
        </Overview>
        <KeyFigures plan={plan} projection={projection} onExplain={openExplanation} />
        <AnswerCards plan={plan} projection={projection} />
        {isPreview ? (
          <Card padding="rows" title={t('preview.accounts', { name: partner.displayLabel })}>
            <PartnerView />
          </Card>
        ) : (
          <>
            <SetupChecklist />
            {partner && <PartnerPreviewCard partner={partner} />}
            <ExploreGrid />
          </>
        )}
        <TaxYearNote stateCode={plan.household.stateCode} />
      </Screen>
      {explanationSheet}
      {areNoticesOpen && <NoticesSheet onClose={() => setAreNoticesOpen(false)} />}
    </LivePlanProvider>
  );
}
