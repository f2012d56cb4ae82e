import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  AppText,
  Card,
  Hint,
  Notice,
  Screen,
  SegmentedControl,
  SignalBadge,
} from '../../components/common';
import { useViewer } from '../../hooks/useViewer';
import { selectDecisionById, selectDollarMode, selectStartYear } from '../../store';
import { listScenarioRows } from '../../utils/assumptionRows';
import { listFigureRows } from '../../utils/figureRows';
import { describeDollars, listHouseholdRows } from '../../utils/snapshotRows';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { ValueCard } from '../shared/ValueCard';
import { DecisionByline } from './DecisionByline';
import { FrozenAccounts, FrozenCashFlows } from './FrozenRecords';
import { ThenAndNow } from './ThenAndNow';

function FrozenFigures({ snapshot }) {
  const { t } = useTranslation('decisions');
  const dollarMode = useSelector(selectDollarMode);
  const currentYear = useSelector(selectStartYear);
  const rows = listFigureRows([snapshot], { dollarMode }).map(({ id, label, caption, values }) => ({
    id,
    label: [label, caption].filter(Boolean).join(' · '),
    value: values[0],
  }));

  return (
    <ValueCard
      testID="frozen-figures"
      title={t('entry.thatDay', { name: snapshot.scenario.name })}
      subtitle={t('detail.basis', {
        dollars: describeDollars(snapshot, { dollarMode, currentYear }),
        year: snapshot.taxYear,
      })}
      headerRight={<SignalBadge signal={snapshot.figures.signal} />}
      rows={rows}
    />
  );
}

function DecisionDetail({ decision }) {
  const { t } = useTranslation('decisions');
  const { partner, isSharing } = useViewer();
  const [copy, setCopy] = useState('ownCopy');
  const hasTwoCopies =
    decision.hasPrivateSnapshot && isSharing && decision.readerIds.includes(partner?.ownerId);
  const isShared = !decision.hasPrivateSnapshot || (hasTwoCopies && copy === 'sharedCopy');
  const snapshot = isShared ? decision.sharedSnapshot : decision.scenarioSnapshot;

  return (
    <>
      <Card>
        <DecisionByline decision={decision} />
        <AppText role="heading" variant="titleLarge">
          {decision.title}
        </AppText>
        <AppText selectable>{decision.reason}</AppText>
        <Hint icon="lock-outline" isCompact>
          {t('entry.frozenHint')}
        </Hint>
      </Card>
      {hasTwoCopies && (
        <SegmentedControl
          isWide
          label={t('detail.copy')}
          options={['ownCopy', 'sharedCopy'].map((value) => ({
            value,
            label: t(`detail.${value}`),
          }))}
          value={copy}
          onChange={setCopy}
        />
      )}
      {isShared && isSharing && (
        <Notice
          icon="account-multiple-outline"
          title={t('detail.sharedTitle')}
          message={t('detail.sharedMessage')}
        />
      )}
      {snapshot.accounts.length === 0 ? (
        <Notice icon="chart-line" message={t('detail.noFigures')} />
      ) : (
        <>
          <FrozenFigures snapshot={snapshot} />
          <ThenAndNow scenarioId={decision.scenarioId} snapshot={snapshot} isShared={isShared} />
        </>
      )}
      <ValueCard
        testID="frozen-assumptions"
        title={t('detail.assumptions')}
        rows={listScenarioRows(snapshot)}
      />
      <FrozenAccounts snapshot={snapshot} />
      <FrozenCashFlows snapshot={snapshot} />
      <ValueCard title={t('detail.household')} rows={listHouseholdRows(snapshot)} />
    </>
  );
}

export function DecisionDetailScreen({ navigation, route }) {
  const { t } = useTranslation('decisions');
  const decision = useSelector((state) => selectDecisionById(state, route.params.decisionId));
  const goBack = () => navigation.goBack();
  if (!decision) return <MissingRecordScreen namespace="decisions" onClose={goBack} />;

  return (
    <Screen title={t('detail.title')} subtitle={t('detail.subtitle')} onBack={goBack}>
      <DecisionDetail decision={decision} />
    </Screen>
  );
}
