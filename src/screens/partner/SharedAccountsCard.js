import { useSelector } from 'react-redux';

import { Card } from '../../components/common';
import { selectOwnAccounts } from '../../store';
import { PartnerView } from '../shared/PartnerView';

/** The user's accounts as a partner sees them. Renders nothing for a user without accounts. */
export function SharedAccountsCard({ title }) {
  if (useSelector(selectOwnAccounts).length === 0) return null;

  return (
    <Card padding="rows" title={title}>
      <PartnerView />
    </Card>
  );
}
