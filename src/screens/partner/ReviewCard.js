import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  ListRow,
  OptionSheet,
  PersonAvatar,
  useSnackbar,
} from '../../components/common';
import {
  markRecordsReviewed,
  selectCurrentPerson,
  selectOwnAccounts,
  selectPeople,
} from '../../store';
import { describeRefusal } from '../../utils/describeRefusal';
import { DeleteEffect } from '../accounts/DeleteEffect';
import { OtherAssetsChange } from '../accounts/OtherAssetsChange';
import { previewSave } from '../accounts/sharingChange';

/** The effect on "Other assets" of reassigning the user's account `accountId`, if there is one. */
function ReassignEffect({ accountId, people }) {
  const accounts = useSelector(selectOwnAccounts);
  const account = accounts.find(({ id }) => id === accountId);
  if (!account) return null;

  // The sum is the same for every holder in `people`.
  const draft = { ...account, holderId: people[0].id };
  return <OtherAssetsChange change={previewSave(accounts, draft, people).otherAssets} />;
}

/**
 * A record with its two choices: keep or delete after a join, reassign or delete after a
 * separation. `row` is the props of its `ListRow`; `saveRecord` and `deleteRecord` are its thunks.
 */
export function ReviewCard({ cause, record, row, saveRecord, deleteRecord }) {
  const { t } = useTranslation('partner');
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const people = useSelector(selectPeople);
  const currentPerson = useSelector(selectCurrentPerson);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const getText = (key) => t(`review.${key}`, { name: record.name });

  function applyChoice(action, messageKey) {
    const { refusal } = dispatch(action);
    closeOverlay();
    showSnackbar(refusal ? describeRefusal(refusal) : getText(messageKey));
  }

  const choice = cause === 'joined' ? 'keep' : 'reassign';
  const choiceHandlers = {
    keep: () => applyChoice(markRecordsReviewed([record.id]), 'kept'),
    reassign: () => setOverlay('reassign'),
  };
  const holderOptions = people.map(({ id, displayLabel, role }) => ({
    value: id,
    label: id === currentPerson.id ? t('review.self', { name: displayLabel }) : displayLabel,
    leading: <PersonAvatar name={displayLabel} role={role} size={36} />,
  }));

  return (
    <Card>
      <ListRow title={record.name} {...row} />
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          label={getText(choice)}
          accessibleName={getText(`${choice}Label`)}
          onPress={choiceHandlers[choice]}
        />
        <Button
          isCompact
          variant="destructive"
          label={t('common:actions.delete')}
          accessibleName={getText('deleteLabel')}
          onPress={() => setOverlay('delete')}
        />
      </ButtonRow>
      <OptionSheet
        isVisible={overlay === 'reassign'}
        title={getText('reassignTitle')}
        options={holderOptions}
        onSelect={(holderId) => applyChoice(saveRecord({ id: record.id, holderId }), 'reassigned')}
        onClose={closeOverlay}
      >
        <ReassignEffect accountId={record.id} people={people} />
      </OptionSheet>
      <ConfirmDialog
        isDestructive
        isVisible={overlay === 'delete'}
        title={getText('deleteTitle')}
        message={getText('deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => applyChoice(deleteRecord(record.id), 'deleted')}
        onCancel={closeOverlay}
      >
        <DeleteEffect accountId={record.id} />
      </ConfirmDialog>
    </Card>
  );
}
