import { MAX_COUNTS } from '../../functions/shared/limits';
import { useSnackbar } from '../components/common';
import { describeRefusal } from '../utils/describeRefusal';

/** Returns `startAdding`, or a handler that reports the limit once `ownCount` has reached it. */
export function useCountLimit(collectionName, ownCount, startAdding) {
  const { showSnackbar } = useSnackbar();
  const limit = MAX_COUNTS[collectionName];
  if (ownCount < limit) return startAdding;
  return () => showSnackbar(describeRefusal({ reason: 'limitReached', details: { limit } }));
}
