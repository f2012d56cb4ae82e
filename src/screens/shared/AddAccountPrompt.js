import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/common';

/** The `EmptyState` of a plan without accounts. Its button, `actionLabel`, opens a new account. */
export function AddAccountPrompt({ actionLabel, ...emptyStateProps }) {
  const navigation = useNavigation();
  const action = {
    label: actionLabel,
    icon: 'plus',
    onPress: () => navigation.navigate('AccountEditor'),
  };
  return <EmptyState action={action} {...emptyStateProps} />;
}
