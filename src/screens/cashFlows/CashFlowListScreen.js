import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  Card,
  EmptyState,
  FloatingActionButton,
  Hint,
  ListRow,
  OptionSheet,
  Screen,
} from '../../components/common';
import { useCountLimit } from '../../hooks/useCountLimit';
import { useViewer } from '../../hooks/useViewer';
import { selectActiveProjection, selectCashFlows, selectCurrentPerson } from '../../store';
import { getDirection } from '../../utils/cashFlowTypes';
import { RowCard } from '../shared/RowCard';
import { CashFlowRow, YearAxis } from './CashFlowRow';
import { LifetimeTotals } from './LifetimeTotals';
import { TEMPLATES } from './templates';

const DIRECTIONS = ['income', 'expense'];

function DirectionCard({ direction, cashFlows, projection }) {
  const { t } = useTranslation('cashFlows');
  const planYears = { startYear: projection.years[0].year, endYear: projection.years.at(-1).year };
  const rows = cashFlows
    .filter((cashFlow) => getDirection(cashFlow.type) === direction)
    .sort((left, right) => left.startYear - right.startYear);
  if (rows.length === 0) return null;

  return (
    <Card padding="rows" title={t(`list.${direction}`)}>
      {rows.map((cashFlow) => (
        <CashFlowRow key={cashFlow.id} cashFlow={cashFlow} planYears={planYears} />
      ))}
      <YearAxis planYears={planYears} />
    </Card>
  );
}

function TemplateCard({ options, onSelect }) {
  return (
    <RowCard>
      {options.map(({ value, label, description, icon }) => (
        <ListRow
          key={value}
          icon={icon}
          title={label}
          subtitle={description}
          onPress={() => onSelect(value)}
        />
      ))}
    </RowCard>
  );
}

export function CashFlowListScreen({ navigation }) {
  const { t } = useTranslation('cashFlows');
  const { names, isSharing } = useViewer();
  const person = useSelector(selectCurrentPerson);
  const cashFlows = useSelector(selectCashFlows);
  const projection = useSelector(selectActiveProjection);
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const ownCount = cashFlows.filter(({ ownerId }) => ownerId === person?.ownerId).length;
  const chooseTemplate = useCountLimit('cashFlows', ownCount, () => setIsChoosingTemplate(true));
  if (!person || !projection) return null;

  const isEmpty = cashFlows.length === 0;
  const openTemplate = (template) => navigation.navigate('CashFlowEditor', { template });
  const templateOptions = Object.entries(TEMPLATES).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`templates.${value}.label`),
    description: t(`templates.${value}.description`),
  }));

  return (
    <Screen
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      onBack={() => navigation.goBack()}
      floatingButton={
        !isEmpty && <FloatingActionButton label={t('list.add')} onPress={chooseTemplate} />
      }
    >
      {isEmpty ? (
        <>
          <EmptyState icon="swap-vertical" title={t('empty.title')} message={t('empty.message')} />
          <TemplateCard options={templateOptions} onSelect={openTemplate} />
        </>
      ) : (
        <>
          <LifetimeTotals projection={projection} />
          {DIRECTIONS.map((direction) => (
            <DirectionCard
              key={direction}
              direction={direction}
              cashFlows={cashFlows}
              projection={projection}
            />
          ))}
        </>
      )}
      {isSharing && <Hint icon="eye-outline">{t('list.sharedNote', names)}</Hint>}
      <OptionSheet
        isVisible={isChoosingTemplate}
        title={t('templates.title')}
        options={templateOptions}
        onSelect={openTemplate}
        onClose={() => setIsChoosingTemplate(false)}
      />
    </Screen>
  );
}
