import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { HeaderBannerContext, HeaderTitle, StepIndicator } from '../../components/common';
import { useAndroidBackButton } from '../../components/common/useAndroidBackButton';
import { FormScreen, useAppForm } from '../../components/forms';
import { createHousehold, selectQueuedCallId, selectToday } from '../../store';
import { createHouseholdInput, ONBOARDING_DEFAULT_VALUES } from './onboardingForm';
import { PendingPlan } from './PendingPlan';
import { ONBOARDING_STEPS } from './steps';

/** All steps share one form, so values survive going back and a refused or discarded call. */
export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const callId = useSelector((state) => selectQueuedCallId(state, 'createHousehold'));
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Fields, createSchema } = ONBOARDING_STEPS[stepIndex];
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;
  const form = useAppForm({
    createSchema: (values) => createSchema(values, today),
    defaultValues: ONBOARDING_DEFAULT_VALUES,
  });
  const { reset, getValues } = form;

  // Clears the submitted state, after which the next step's fields would validate on each key.
  useEffect(() => reset(getValues()), [stepIndex, reset, getValues]);

  const goBack = useCallback(() => setStepIndex((index) => index - 1), []);
  const canGoBack = stepIndex > 0 && !callId;
  useAndroidBackButton(useIsFocused() && canGoBack ? goBack : null);

  function submitStep(values) {
    Keyboard.dismiss();
    if (isLastStep) dispatch(createHousehold(createHouseholdInput(values, today)));
    else setStepIndex(stepIndex + 1);
  }

  if (callId) {
    // The header's sync banner would repeat the state and the actions of this screen.
    return (
      <HeaderBannerContext value={null}>
        <PendingPlan callId={callId} />
      </HeaderBannerContext>
    );
  }

  return (
    <FormScreen
      key={name}
      form={form}
      onSubmit={submitStep}
      submitLabel={t(isLastStep ? 'household.submit' : 'common:actions.continue')}
      hasDiscardPrompt={false}
      onBack={canGoBack ? goBack : undefined}
      headerCenter={<StepIndicator step={stepIndex + 1} stepCount={ONBOARDING_STEPS.length} />}
      headerContent={<HeaderTitle title={t(`${name}.title`)} subtitle={t(`${name}.subtitle`)} />}
    >
      <Fields today={today} />
    </FormScreen>
  );
}
