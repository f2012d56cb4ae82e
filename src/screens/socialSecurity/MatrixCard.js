import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card } from '../../components/common';
import { ClaimingAgeMatrix } from './ClaimingAgeMatrix';
import { EditBenefitsButton } from './EditBenefitsButton';
import { LifetimeSheet } from './LifetimeSheet';

export function MatrixCard({ matrix, peopleById, onSelect }) {
  const { t } = useTranslation('socialSecurity');
  const [isExplained, setIsExplained] = useState(false);
  const topUp = matrix.rows
    .flat()
    .flatMap(({ people }) => people)
    .find(({ spousalMonthly }) => spousalMonthly > 0);
  const topUpCaption =
    topUp && t('matrix.topUpCaption', { name: peopleById[topUp.personId].displayLabel });

  return (
    <Card
      title={t('matrix.title')}
      onInfoPress={() => setIsExplained(true)}
      headerRight={<EditBenefitsButton />}
    >
      <ClaimingAgeMatrix matrix={matrix} peopleById={peopleById} onSelect={onSelect} />
      <AppText variant="labelSmall" color="textSecondary">
        {t('matrix.caption')} {topUpCaption}
      </AppText>
      {isExplained && (
        <LifetimeSheet
          outcome={matrix.selected}
          peopleById={peopleById}
          onClose={() => setIsExplained(false)}
        />
      )}
    </Card>
  );
}
