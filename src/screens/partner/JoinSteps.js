import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card, HeaderTitle, StepIndicator } from '../../components/common';
import { useAndroidBackButton } from '../../components/common/useAndroidBackButton';
import { FormScreen, useAppForm } from '../../components/forms';
import { DiscardPrompt } from '../../components/forms/DiscardPrompt';
import {
  createDisclaimerSchema,
  Disclaimer,
  IdentityFields,
  RetirementAgeCard,
  SalaryField,
} from '../../components/person';
import { selectToday } from '../../store';
import { createPersonSchema, EMPTY_PERSON_VALUES } from '../../utils/personForm';
import { addClaimAge } from '../../utils/socialSecurityForm';
import { JoinInvitation } from './JoinInvitation';

const STEP_NAMES = ['invitation', 'disclaimer', 'aboutYou'];

/** The forms of `JoinSteps`. Its parent holds them, so that they outlive a refused call. */
export function useJoinForms() {
  const today = useSelector(selectToday);
  return {
    disclaimer: useAppForm({
      schema: createDisclaimerSchema(),
      defaultValues: { hasAcceptedDisclaimer: false },
    }),
    aboutYou: useAppForm({
      createSchema: (values) => createPersonSchema(values, today),
      defaultValues: EMPTY_PERSON_VALUES,
    }),
  };
}

function AboutYou({ today }) {
  return (
    <>
      <Card>
        <IdentityFields today={today} />
        <SalaryField />
      </Card>
      <RetirementAgeCard today={today} role="spouse" />
    </>
  );
}

/** The steps of a user who has no plan. The last one calls `onJoin(person)`. */
export function JoinSteps({ inviterName, forms, onJoin, onClose }) {
  const { t } = useTranslation('onboarding');
  const today = useSelector(selectToday);
  const [stepIndex, setStepIndex] = useState(0);
  const stepName = STEP_NAMES[stepIndex];
  const goBack = useCallback(() => setStepIndex((index) => index - 1), []);
  useAndroidBackButton(stepIndex > 0 ? goBack : null);

  const isLastStep = stepName === 'aboutYou';
  const stepProps = {
    headerCenter: <StepIndicator step={stepIndex + 1} stepCount={STEP_NAMES.length} />,
    submitLabel: t(isLastStep ? 'partner:join.submit' : 'common:actions.continue'),
    onSubmit: isLastStep
      ? (person) => onJoin(addClaimAge(person, today))
      : () => setStepIndex(stepIndex + 1),
  };

  return (
    <>
      {stepName === 'invitation' ? (
        <JoinInvitation inviterName={inviterName} onClose={onClose} {...stepProps} />
      ) : (
        <FormScreen
          key={stepName}
          form={forms[stepName]}
          hasDiscardPrompt={false}
          onBack={goBack}
          headerContent={
            <HeaderTitle title={t(`${stepName}.title`)} subtitle={t(`${stepName}.subtitle`)} />
          }
          {...stepProps}
        >
          {isLastStep ? <AboutYou today={today} /> : <Disclaimer />}
        </FormScreen>
      )}
      <DiscardPrompt form={forms.aboutYou} />
    </>
  );
}
