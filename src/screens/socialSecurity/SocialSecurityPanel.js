import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateClaimingMatrix } from '../../engine';
import { useFocusedPlan } from '../../hooks/useFocusedPlan';
import { useSaveActiveScenario } from '../../hooks/useSaveActiveScenario';
import { updateActiveScenario } from '../../store';
import { BenefitNotices, NoBenefits } from './BenefitNotices';
import { BreakEvenCard } from './BreakEvenCard';
import { ClaimAgesCard } from './ClaimAgesCard';
import { MatrixCard } from './MatrixCard';
import { SurvivorCard } from './SurvivorCard';

const BenefitCards = memo(function BenefitCards({ plan }) {
  const { t } = useTranslation('socialSecurity');
  const saveActiveScenario = useSaveActiveScenario();
  const matrix = useMemo(() => calculateClaimingMatrix(plan), [plan]);
  const peopleById = Object.fromEntries(plan.people.map((person) => [person.id, person]));

  function saveClaimAges(changedAges) {
    const claimAges = { ...matrix.selected.claimAges, ...changedAges };
    const ages = plan.people.map(({ id }) => claimAges[id]);
    saveActiveScenario(
      (options) => updateActiveScenario({ claimAges: changedAges }, options),
      t('saved', { count: ages.length, ages, scenarioName: plan.scenario.name }),
    );
  }

  return (
    <>
      <MatrixCard matrix={matrix} peopleById={peopleById} onSelect={saveClaimAges} />
      <BenefitNotices outcome={matrix.selected} peopleById={peopleById} />
      <ClaimAgesCard matrix={matrix} peopleById={peopleById} onSelect={saveClaimAges} />
      <BreakEvenCard plan={plan} peopleById={peopleById} />
      {plan.people.length > 1 && (
        <SurvivorCard key={Object.keys(peopleById).join()} plan={plan} peopleById={peopleById} />
      )}
    </>
  );
});

/** The cards of the Income tab's Social Security segment, for the active scenario. */
export function SocialSecurityPanel() {
  const plan = useFocusedPlan();
  if (!plan) return null;
  const hasBenefits = plan.people.some(({ ssPiaMonthly }) => ssPiaMonthly > 0);
  return hasBenefits ? <BenefitCards plan={plan} /> : <NoBenefits />;
}
