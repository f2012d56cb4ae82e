import { useSelector } from 'react-redux';

import { usePreviewedPartner } from '../../hooks/usePreviewedPartner';
import {
  selectActivePlan,
  selectActiveProjection,
  selectCurrentPerson,
  selectPlanInputs,
  selectSharedActivePlan,
  selectSharedActiveProjection,
} from '../../store';
import { PlanLoadingScreen } from '../sync/PlanLoadingScreen';
import { EmptyDashboard } from './EmptyDashboard';
import { EmptyPartnerPreview } from './PartnerPreview';
import { PlanDashboard } from './PlanDashboard';

export function DashboardScreen() {
  const person = useSelector(selectCurrentPerson);
  const inputs = useSelector(selectPlanInputs);
  const isPreview = Boolean(usePreviewedPartner());
  const plan = useSelector(isPreview ? selectSharedActivePlan : selectActivePlan);
  const projection = useSelector(isPreview ? selectSharedActiveProjection : selectActiveProjection);

  if (!plan || !person) return <PlanLoadingScreen />;
  if (inputs.accounts.length === 0) return <EmptyDashboard name={person.displayLabel} />;
  if (plan.accounts.length === 0) return <EmptyPartnerPreview />;

  // The key restarts the scroll position, so that the preview opens at its notice.
  return (
    <PlanDashboard key={isPreview} plan={plan} projection={projection} isPreview={isPreview} />
  );
}
