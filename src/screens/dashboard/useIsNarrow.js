import { useWindowDimensions } from 'react-native';

import { useStackedLayout } from '../../components/theme/useStackedLayout';

const MIN_REGULAR_WIDTH = 375;

/** Returns true when a narrow window or large text leaves too little width for a full row. */
export function useIsNarrow() {
  const { width } = useWindowDimensions();
  return useStackedLayout() || width < MIN_REGULAR_WIDTH;
}
