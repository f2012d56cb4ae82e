import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Notice } from '../../components/common';
import { FormScreen, useAppForm } from '../../components/forms';

/**
 * A card of `fields` above `renderResult(values)`, which runs on every keystroke. While the values
 * fail `schema`, a notice replaces the result. Other props go to `Screen`.
 */
export function CalculatorScreen({ schema, defaultValues, fields, renderResult, ...screenProps }) {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const form = useAppForm({ schema, defaultValues, mode: 'onChange' });
  const { data: values } = schema.safeParse(useWatch({ control: form.control }));

  return (
    <FormScreen form={form} onBack={navigation.goBack} {...screenProps}>
      <Card>{fields}</Card>
      {values ? (
        renderResult(values)
      ) : (
        <Notice
          icon="calculator-variant-outline"
          title={t('incomplete.title')}
          message={t('incomplete.message')}
        />
      )}
    </FormScreen>
  );
}
