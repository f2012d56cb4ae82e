import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card, DividedList, ListRow, SectionHeader } from '../../components/common';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { findAnswers, listAdjustablePeople } from '../../engine';
import { selectDollarMode } from '../../store';
import { useLivePlan } from '../dashboard/LivePlan';
import { listFixItems, listLimitItems } from './answerItems';
import { AnswerRow } from './AnswerRow';
import { AnswerSheet } from './AnswerSheet';
import { canTryItem } from './scenarioMatch';
import { useSlicedResult } from './useSlicedResult';
import { useTryScenario } from './useTryScenario';
import { listWhatIfItems } from './whatIfItems';

const AnswerList = memo(function AnswerList({ plan, projection, answers }) {
  const { t } = useTranslation('answers');
  const navigation = useNavigation();
  const dollarMode = useSelector(selectDollarMode);
  const tryItem = useTryScenario(plan);
  const isNarrow = useNarrowLayout();
  const [openId, setOpenId] = useState(null);

  const limitItems = listLimitItems(plan, answers);
  const fixItems = projection.signal === 'green' ? [] : listFixItems(plan, answers);
  const whatIfItems = listWhatIfItems(plan, answers, dollarMode);
  const openItem = [...limitItems, ...fixItems, ...whatIfItems].find(({ id }) => id === openId);
  if (openId !== null && !openItem) setOpenId(null);
  const workerCount = listAdjustablePeople(plan).length;
  const context = workerCount === 2 ? undefined : 'single';
  const inset = isNarrow ? 0 : undefined;

  const getTryHandler = (item) => (canTryItem(item, plan) ? () => tryItem(item) : undefined);
  const renderRow = (item) => (
    <AnswerRow
      key={item.id}
      item={item}
      onExplain={() => setOpenId(item.id)}
      onTry={getTryHandler(item)}
    />
  );

  return (
    <>
      {fixItems.length > 0 && (
        <Card padding="rows" title={t('fixes.title')} subtitle={t('fixes.subtitle')}>
          <DividedList inset={inset}>{fixItems.map(renderRow)}</DividedList>
        </Card>
      )}
      <Card padding="rows">
        <DividedList inset={inset}>
          {limitItems.map(renderRow)}
          {workerCount > 0 && (
            <ListRow
              icon={isNarrow ? undefined : 'view-grid-outline'}
              title={t('map.title')}
              subtitle={t('map.entry', { context })}
              onPress={() => navigation.navigate('AgeMap')}
            />
          )}
        </DividedList>
      </Card>
      <SectionHeader title={t('whatIf.title')} right={t(`common:dollars.caption.${dollarMode}`)} />
      <Card padding="rows">
        <DividedList inset={inset}>{whatIfItems.map(renderRow)}</DividedList>
      </Card>
      {openItem && (
        <AnswerSheet
          item={openItem}
          plan={plan}
          projection={projection}
          currentTrial={answers?.current}
          dollarMode={dollarMode}
          onTry={getTryHandler(openItem)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
});

/** The answers for the Dashboard's settled `plan`. They are withheld while a slider is dragged. */
export function AnswerCards({ plan, projection }) {
  // Deferred, so that the first step of a drag draws the curve before the answers are cleared.
  const isDragging = useDeferredValue(useLivePlan().isDragging);
  const answers = useSlicedResult(findAnswers, plan, { isPaused: isDragging });

  return <AnswerList plan={plan} projection={projection} answers={answers} />;
}
