import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RANGES } from '../../../functions/shared/limits';
import { TONES } from '../../constants/tones';
import { getDefaultRetireAge, getYearAtAge } from '../../utils/personForm';
import { Card } from '../common';
import { FieldMessage, Stepper, useField } from '../forms';
import { AgeSlider } from '../forms/AgeSlider';
import { SLIDER_AGES } from '../forms/useSliderGesture';
import { RetirementFields, useCurrentAge } from './personFields';

function RetirementAgePicker({ today, role }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'person' });
  const { value, onChange, error, viewRef } = useField('retireAge');
  const birthDate = useWatch({ name: 'birthDate' });
  const age = useCurrentAge(today);
  const retireAge = value ?? getDefaultRetireAge(age);
  const minimumAge = Math.max(SLIDER_AGES.min, age ?? 0);
  const isWithinSlider = minimumAge < SLIDER_AGES.max;

  return (
    <View ref={viewRef}>
      <Stepper
        label={t('retireAge')}
        value={retireAge}
        min={minimumAge}
        max={isWithinSlider ? SLIDER_AGES.max : RANGES.retireAge.max}
        caption={age && t('retireYear', { year: getYearAtAge(birthDate, retireAge, today) })}
        color={TONES[role].color}
        onChange={onChange}
      />
      {isWithinSlider && (
        <AgeSlider value={retireAge} minimumAge={minimumAge} role={role} onChange={onChange} />
      )}
      <FieldMessage error={error} />
    </View>
  );
}

/** The user's own retirement age on a stepper and a slider, in the color of `role`. */
export function RetirementAgeCard({ today, role = 'owner' }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'person' });
  const isRetired = useWatch({ name: 'isRetired' });

  return (
    <Card
      title={t(isRetired ? 'retiredQuestion' : 'retireQuestion')}
      subtitle={!isRetired && t('retireQuestionHint')}
    >
      <RetirementFields today={today}>
        <RetirementAgePicker today={today} role={role} />
      </RetirementFields>
    </Card>
  );
}
