import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState, FloatingActionButton, Screen } from '../../components/common';
import { selectDecisions } from '../../store';
import { TimelineEntry } from './TimelineEntry';

export function DecisionListScreen({ navigation }) {
  const { t } = useTranslation('decisions');
  const decisions = useSelector(selectDecisions);
  const addAction = { label: t('list.add'), onPress: () => navigation.navigate('LogDecision') };
  const screenProps = {
    title: t('list.title'),
    subtitle: t('list.subtitle'),
    onBack: () => navigation.goBack(),
  };

  if (decisions.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="notebook-edit-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ ...addAction, icon: 'plus' }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      hasOverlap={false}
      floatingButton={<FloatingActionButton {...addAction} />}
      listProps={{
        data: decisions,
        initialNumToRender: 6,
        windowSize: 7,
        renderItem: ({ item, index }) => (
          <TimelineEntry
            decision={item}
            isNewest={index === 0}
            isOldest={index === decisions.length - 1}
          />
        ),
      }}
    />
  );
}
