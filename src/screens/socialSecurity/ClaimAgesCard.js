import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Card,
  DividedList,
  KeyValueRow,
  ListRow,
  OptionSheet,
  PendingBadge,
  PersonAvatar,
} from '../../components/common';
import { spacing } from '../../constants/theme';
import { useIsPending } from '../../hooks/useIsPending';
import { selectActiveScenario } from '../../store';
import { getShortName } from '../../utils/describeScenario';
import { formatCompactCurrency, formatCurrency, formatPercent } from '../../utils/format';
import { formatMonthlyAmount } from '../../utils/formatText';
import { LifetimeSheet } from './LifetimeSheet';

const AVATAR_SIZE = 32;

const getClaimValues = ({ piaPct, claimYear }) => ({
  percent: formatPercent(piaPct, 1),
  year: claimYear,
});

function ClaimRow({ claim, axis, person, onSelect }) {
  const { t } = useTranslation('socialSecurity');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = getShortName(person);
  const options = axis.allOptions
    .filter(({ isDisabled }) => !isDisabled)
    .map((option) => ({
      value: option.claimAge,
      label: t('ages.option', { age: option.claimAge, amount: formatCurrency(option.ownMonthly) }),
      description: t('ages.optionDetail', getClaimValues(option)),
    }));

  return (
    <View>
      <ListRow
        leading={<PersonAvatar name={name} role={person.role} size={AVATAR_SIZE} />}
        title={t(axis.isClaimFixed ? 'ages.claimed' : 'ages.claims', { name, age: claim.claimAge })}
        subtitle={t('ages.detail', getClaimValues(claim))}
        amount={formatMonthlyAmount(claim.ownMonthly)}
        onPress={axis.isClaimFixed ? undefined : () => setIsSheetVisible(true)}
      />
      {claim.spousalMonthly > 0 && (
        <View style={styles.topUp}>
          <KeyValueRow
            label={t('ages.topUp')}
            value={`+${formatMonthlyAmount(claim.spousalMonthly)}`}
          />
        </View>
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('ages.sheetTitle', { name })}
        options={options}
        selectedValue={claim.claimAge}
        onSelect={(age) => age !== claim.claimAge && onSelect({ [person.id]: age })}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

/** The scenario's claim ages, each adjustable to any whole age that has not passed. */
export function ClaimAgesCard({ matrix, peopleById, onSelect }) {
  const { t } = useTranslation('socialSecurity');
  const [isExplained, setIsExplained] = useState(false);
  const isPending = useIsPending(useSelector(selectActiveScenario)?.id);
  const { selected, rowAxis, columnAxis } = matrix;
  const axes = rowAxis ? [rowAxis, columnAxis] : [columnAxis];
  const isFixed = axes.every(({ isClaimFixed }) => isClaimFixed);

  return (
    <Card
      padding="rows"
      title={t('ages.title', { context: rowAxis ? undefined : 'single' })}
      subtitle={t('ages.subtitle', { context: isFixed ? 'fixed' : undefined })}
      headerRight={isPending && <PendingBadge />}
    >
      <DividedList inset={0}>
        {selected.people.map((claim, index) => (
          <ClaimRow
            key={claim.personId}
            claim={claim}
            axis={axes[index]}
            person={peopleById[claim.personId]}
            onSelect={onSelect}
          />
        ))}
        <KeyValueRow
          label={t('ages.lifetime')}
          value={formatCompactCurrency(selected.lifetimeTotal)}
          onPress={() => setIsExplained(true)}
        />
      </DividedList>
      {isExplained && (
        <LifetimeSheet
          outcome={selected}
          peopleById={peopleById}
          onClose={() => setIsExplained(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  topUp: { paddingLeft: AVATAR_SIZE + spacing.md, paddingRight: 22, paddingBottom: spacing.sm },
});
