import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, EmptyState, Screen } from '../../components/common';
import { useScenarioProjection } from '../../hooks/useScenarioProjection';
import {
  selectActiveScenario,
  selectDollarMode,
  selectOwnAccounts,
  selectPlanInputs,
  selectToday,
} from '../../store';
import { AddAccountPrompt } from '../shared/AddAccountPrompt';
import { ExportPreviewCard } from './ExportPreviewCard';
import { ExportScopeCard } from './ExportScopeCard';
import { createAnnualTableFile } from './files/annualTableFile';
import { createSummaryFile } from './files/summaryFile';
import { useShareAction } from './useShareAction';

const selectHasPrivateDetails = (state) =>
  selectOwnAccounts(state).some(({ visibility }) => visibility !== 'full');

/** Returns the input of both files. Its `plan` is null once the scenario is gone. */
function useReport(scenarioId, includesPrivate) {
  return {
    ...useScenarioProjection(scenarioId, { isShared: !includesPrivate }),
    dollarMode: useSelector(selectDollarMode),
    today: useSelector(selectToday),
    includesPrivate,
  };
}

function ExportForm({ initialScenarioId, navigation }) {
  const { t } = useTranslation('userData');
  const [scenarioId, setScenarioId] = useState(initialScenarioId);
  const [isPrivateChosen, setIsPrivateChosen] = useState(false);
  const hasPrivateDetails = useSelector(selectHasPrivateDetails);
  const report = useReport(scenarioId, isPrivateChosen && hasPrivateDetails);
  const pdfAction = useShareAction((share) => share.sharePdf(createSummaryFile(report)));
  const csvAction = useShareAction((share) => share.shareFile(createAnnualTableFile(report)));

  if (!report.plan) {
    return (
      <EmptyState
        icon="layers-off-outline"
        title={t('export.missingTitle')}
        message={t('export.missingMessage')}
        action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
      />
    );
  }
  const isEmpty = report.plan.accounts.length === 0;

  return (
    <>
      <ExportPreviewCard report={report} onSelectScenario={setScenarioId} />
      <ExportScopeCard
        includesPrivate={report.includesPrivate}
        isEmpty={isEmpty}
        onChange={hasPrivateDetails ? setIsPrivateChosen : undefined}
      />
      <Button
        icon="file-document-outline"
        label={t('export.pdf')}
        isDisabled={isEmpty}
        {...pdfAction}
      />
      <Button
        variant="tonal"
        icon="table"
        label={t('export.csv')}
        isDisabled={isEmpty}
        {...csvAction}
      />
    </>
  );
}

export function ExportScreen({ navigation, route }) {
  const { t } = useTranslation('userData');
  const activeScenarioId = useSelector(selectActiveScenario)?.id;
  const hasAccounts = useSelector(selectPlanInputs)?.accounts.length > 0;
  const scenarioId = route.params?.scenarioId;

  return (
    <Screen title={t('export.title')} subtitle={t('export.subtitle')} onBack={navigation.goBack}>
      {hasAccounts ? (
        <ExportForm
          key={scenarioId}
          initialScenarioId={scenarioId ?? activeScenarioId}
          navigation={navigation}
        />
      ) : (
        <AddAccountPrompt
          icon="file-document-outline"
          title={t('export.emptyTitle')}
          message={t('export.emptyMessage')}
          actionLabel={t('withdrawals:empty.action')}
        />
      )}
    </Screen>
  );
}
