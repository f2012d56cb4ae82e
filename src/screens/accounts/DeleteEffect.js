import { useSelector } from 'react-redux';

import { Hint } from '../../components/common';
import { useViewer } from '../../hooks/useViewer';
import { selectOwnAccounts, selectPeople } from '../../store';
import { OtherAssetsChange } from './OtherAssetsChange';
import { previewDelete } from './sharingChange';

/** The effect on "Other assets" of deleting the user's account `accountId`, if there is one. */
export function DeleteEffect({ accountId }) {
  const { notJoinedNote } = useViewer();
  const change = previewDelete(
    useSelector(selectOwnAccounts),
    accountId,
    useSelector(selectPeople),
  );

  return (
    <>
      <OtherAssetsChange change={change} />
      {change.type && notJoinedNote && <Hint icon="clock-outline">{notJoinedNote}</Hint>}
    </>
  );
}
