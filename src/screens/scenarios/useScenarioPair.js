import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectActiveScenario, selectScenarios } from '../../store';

/**
 * Returns the ids of two different scenarios, and their setters. The default is `initialId` or the
 * active scenario, against the baseline. A deleted scenario is replaced by the next available one;
 * `secondId` is undefined if there is only one. Selecting the other side's scenario swaps the two.
 */
export function useScenarioPair(initialId) {
  const scenarios = useSelector(selectScenarios);
  const activeId = useSelector(selectActiveScenario)?.id;
  const [chosenIds, setChosenIds] = useState([initialId]);
  const ids = scenarios.map(({ id }) => id);
  const firstId = [chosenIds[0], activeId].find((id) => ids.includes(id));
  // The baseline is first in `ids`.
  const secondId = [chosenIds[1], ids[0], activeId, ...ids].find(
    (id) => id !== firstId && ids.includes(id),
  );

  return {
    firstId,
    secondId,
    selectFirst: (id) => setChosenIds([id, id === secondId ? firstId : secondId]),
    selectSecond: (id) => setChosenIds([id === firstId ? secondId : firstId, id]),
    swapSides: () => setChosenIds([secondId, firstId]),
  };
}
