import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { runInSlices } from './runInSlices';

/**
 * Returns the result of `createGenerator(plan)`, or null until it is known for this very `plan`.
 * The work runs only while the screen is focused and not `isPaused`, and restarts when `plan` changes.
 */
export function useSlicedResult(createGenerator, plan, { isPaused = false } = {}) {
  const isFocused = useIsFocused();
  const [completed, setCompleted] = useState(null);
  const isCurrent = completed?.plan === plan;
  const shouldRun = isFocused && !isPaused && !isCurrent;

  useEffect(() => {
    if (!shouldRun) return undefined;
    return runInSlices(createGenerator(plan), (result) => setCompleted({ plan, result }));
  }, [createGenerator, plan, shouldRun]);

  return isCurrent && !isPaused ? completed.result : null;
}
