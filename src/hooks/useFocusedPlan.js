import { useIsFocused } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';

import { selectActivePlan } from '../store';

const omitScenarioFields = (plan) => plan && { ...plan, scenario: plan.scenario.id };

function isEqualExceptScenarioFields(left, right) {
  return shallowEqual(omitScenarioFields(left), omitScenarioFields(right));
}

/**
 * Returns the active plan. A change to the scenario's fields, such as a released slider, is deferred
 * until the screen has the focus. Any other change, such as the end of sharing, applies at once.
 */
export function useFocusedPlan() {
  const isFocused = useIsFocused();
  return useSelector(selectActivePlan, isFocused ? Object.is : isEqualExceptScenarioFields);
}
