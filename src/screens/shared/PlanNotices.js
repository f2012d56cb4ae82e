import { Notice } from '../../components/common';
import { usePlanNotices } from '../../hooks/usePlanNotices';

/** One `Notice` for each gap in the projected data, as siblings. */
export function PlanNotices() {
  return usePlanNotices().map(({ id, ...notice }) => <Notice key={id} {...notice} />);
}
