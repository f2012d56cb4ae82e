import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STRATEGIES } from '../../../functions/shared/limits';
import { AppText, Icon, OptionSheet, Touchable } from '../../components/common';
import { useStrategyActions } from './useStrategyActions';

/** Names the strategy of the active `scenario`, and opens a sheet that changes it. */
export function StrategyMenu({ scenario }) {
  const { t } = useTranslation('withdrawals');
  const { selectStrategy } = useStrategyActions(scenario);
  const { strategy } = scenario;
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`strategies.names.${strategy}`);

  return (
    <>
      <Touchable
        label={t('table.strategy', { name })}
        feedback="fade"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={t('strategies.label')}
        options={STRATEGIES.map((value) => ({
          value,
          label: t(`strategies.names.${value}`),
          description: t(`strategies.descriptions.${value}`),
        }))}
        selectedValue={strategy}
        onSelect={selectStrategy}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center' },
});
