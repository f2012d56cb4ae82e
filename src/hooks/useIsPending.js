import { useSelector } from 'react-redux';

import { selectPendingRecordIds } from '../store';

/** Returns whether the record `recordId` has an unsent change, and so is marked "Waiting". */
export function useIsPending(recordId) {
  return useSelector((state) => selectPendingRecordIds(state).includes(recordId));
}
