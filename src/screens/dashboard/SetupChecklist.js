import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, DividedList, Icon, ListRow } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { radii, spacing } from '../../constants/theme';
import {
  selectCurrentInvite,
  selectCurrentPerson,
  selectIsSharing,
  selectOwnAccounts,
} from '../../store';

const MARK_SIZE = 28;

function useSetupSteps() {
  const person = useSelector(selectCurrentPerson);
  const hasAccount = useSelector(selectOwnAccounts).length > 0;
  const isSharing = useSelector(selectIsSharing);
  const isInvitePending = useSelector(selectCurrentInvite)?.status === 'pending';

  return [
    { id: 'profile', isDone: true },
    { id: 'account', isDone: hasAccount, route: ['AccountEditor'] },
    {
      id: 'socialSecurity',
      isDone: person.ssPiaMonthly > 0,
      route: ['Benefits', { personId: person.id }],
    },
    { id: 'invite', isDone: isSharing || isInvitePending, isOptional: true, route: ['Partner'] },
  ];
}

function StepMark({ number, isDone }) {
  const backgroundColor = useColor(isDone ? 'signalGreen' : 'primaryContainer');

  return (
    <View style={[styles.mark, { backgroundColor }]}>
      {isDone ? (
        <Icon name="check-bold" size={18} color="onPerson" />
      ) : (
        <AppText variant="captionStrong" color="primary" allowFontScaling={false}>
          {number}
        </AppText>
      )}
    </View>
  );
}

/** The set-up steps. It renders nothing once every step that affects the projection is done. */
export function SetupChecklist() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const steps = useSetupSteps();
  if (steps.every(({ isDone, isOptional }) => isDone || isOptional)) return null;

  const doneCount = steps.filter(({ isDone }) => isDone).length;

  function renderStep({ id, isDone, route }, index) {
    const values = { title: t(`checklist.${id}`), number: index + 1 };
    const mark = <StepMark number={values.number} isDone={isDone} />;
    if (isDone) {
      return (
        <View key={id} accessible aria-label={t('checklist.doneStep', values)} style={styles.done}>
          {mark}
          <AppText variant="titleSmall" color="textSecondary" style={styles.doneTitle}>
            {values.title}
          </AppText>
        </View>
      );
    }
    return (
      <ListRow
        key={id}
        leading={mark}
        title={values.title}
        label={t('checklist.step', values)}
        onPress={() => navigation.navigate(...route)}
      />
    );
  }

  return (
    <Card
      padding="rows"
      title={t('checklist.title')}
      headerRight={t('checklist.progress', { doneCount, stepCount: steps.length })}
    >
      <DividedList inset={MARK_SIZE + spacing.md}>{steps.map(renderStep)}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.full,
  },
  done: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 48 },
  doneTitle: { flex: 1, fontWeight: '500' },
});
