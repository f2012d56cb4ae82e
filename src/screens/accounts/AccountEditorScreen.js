import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { ACCOUNT_DEFAULTS } from '../../../functions/shared/limits';
import { ConfirmDialog, HeaderButton, Hint } from '../../components/common';
import { FormScreen } from '../../components/forms';
import { useHolders } from '../../hooks/useHolders';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useViewer } from '../../hooks/useViewer';
import {
  deleteAccount,
  raiseVisibility,
  saveAccount,
  selectHousehold,
  selectOwnAccounts,
} from '../../store';
import { DeleteRecordDialog } from '../shared/DeleteRecordDialog';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { AccountFields } from './AccountFields';
import { createAccountSchema, createDraftAccount, getAccountValues } from './accountForm';
import { DeleteEffect } from './DeleteEffect';
import { OtherAssetsChange } from './OtherAssetsChange';
import { previewSave } from './sharingChange';
import { VisibilityCard } from './VisibilityCard';

/** `raise` is the level that the save raises the account to, or `unchanged`. */
function SaveDialog({ raise, otherAssets, ...dialogProps }) {
  const { t } = useTranslation('accounts');
  const { names, notJoinedNote } = useViewer();

  return (
    <ConfirmDialog
      title={t(`confirm.title.${raise}`, names)}
      message={t(`confirm.message.${raise}`, names)}
      confirmLabel={t(`confirm.action.${raise}`)}
      {...dialogProps}
    >
      <OtherAssetsChange change={otherAssets} />
      {notJoinedNote && <Hint icon="clock-outline">{notJoinedNote}</Hint>}
    </ConfirmDialog>
  );
}

function AccountForm({ account, accounts, defaultReturnPct, onClose }) {
  const { t } = useTranslation('accounts');
  const { people, currentPerson } = useHolders();
  const [openDialog, setOpenDialog] = useState(null);
  const { form, editedFields, commitAndClose } = useRecordEditor({
    values: getAccountValues(account, { personId: currentPerson.id, defaultReturnPct }),
    createSchema: (values) => createAccountSchema(values, { people, defaultReturnPct }),
  });

  const values = form.watch();
  const draft = createDraftAccount(values, { account, defaultReturnPct });
  const preview = previewSave(accounts, draft, people);
  const savedLevel = account?.visibility ?? ACCOUNT_DEFAULTS.visibility;
  const raise = draft.visibility === savedLevel ? 'unchanged' : draft.visibility;
  const closeDialog = () => setOpenDialog(null);

  function showDialog(name) {
    Keyboard.dismiss();
    setOpenDialog(name);
  }

  function saveFields(fields) {
    const change = { id: account?.id, visibility: draft.visibility };
    // A raise alone queues no edit, which could overwrite one made on another device.
    const isRaiseOnly = account && editedFields.every((field) => field === 'visibility');
    commitAndClose(
      isRaiseOnly ? raiseVisibility(change) : saveAccount({ ...fields, ...change }),
      t('editor.saved', { name: fields.name }),
    );
  }

  function submitForm(fields) {
    if (raise === 'unchanged' && preview.otherAssets.type === null) saveFields(fields);
    else showDialog('save');
  }

  // The form is read again, since the record may have changed while the dialog was open.
  function confirmSave() {
    closeDialog();
    form.handleSubmit(saveFields)();
  }

  function confirmDelete() {
    closeDialog();
    commitAndClose(deleteAccount(account.id), t('editor.deleted', { name: account.name }));
  }

  return (
    <FormScreen
      form={form}
      title={t(account ? 'editor.editTitle' : 'editor.addTitle')}
      subtitle={t('editor.subtitle')}
      onClose={onClose}
      headerRight={
        account && (
          <HeaderButton
            icon="trash-can-outline"
            label={t('editor.delete')}
            onPress={() => showDialog('delete')}
          />
        )
      }
      submitLabel={t(`editor.save.${raise}`)}
      onSubmit={submitForm}
    >
      <AccountFields type={values.type} />
      <VisibilityCard
        level={draft.visibility}
        savedLevel={savedLevel}
        preview={preview}
        owner={currentPerson}
      />
      <SaveDialog
        isVisible={openDialog === 'save'}
        raise={raise}
        otherAssets={preview.otherAssets}
        onConfirm={confirmSave}
        onCancel={closeDialog}
      />
      {account && (
        <DeleteRecordDialog
          isVisible={openDialog === 'delete'}
          name={account.name}
          onConfirm={confirmDelete}
          onCancel={closeDialog}
        >
          <DeleteEffect accountId={account.id} />
        </DeleteRecordDialog>
      )}
    </FormScreen>
  );
}

export function AccountEditorScreen({ navigation, route }) {
  const accountId = route.params?.accountId;
  const household = useSelector(selectHousehold);
  const accounts = useSelector(selectOwnAccounts);
  const { currentPerson } = useHolders();
  const account = accounts.find(({ id }) => id === accountId) ?? null;
  const goBack = () => navigation.goBack();

  if (!household || !currentPerson) return null;
  if (accountId && !account) return <MissingRecordScreen namespace="accounts" onClose={goBack} />;
  return (
    <AccountForm
      account={account}
      accounts={accounts}
      defaultReturnPct={household.defaultReturnPct}
      onClose={goBack}
    />
  );
}
