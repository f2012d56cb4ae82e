import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, Button } from '../../components/common';
import { Form, TextField, useAppForm } from '../../components/forms';
import { createNameSchema } from './scenarioForm';

function RenameForm({ name, onRename }) {
  const { t } = useTranslation('scenarios');
  const form = useAppForm({
    schema: z.object({ name: createNameSchema() }),
    defaultValues: { name },
  });
  const submitForm = () => form.handleSubmit((values) => onRename(values.name))();

  return (
    <Form form={form} onDone={submitForm}>
      <TextField name="name" label={t('editor.name')} autoFocus selectTextOnFocus />
      <Button label={t('common:actions.save')} onPress={submitForm} />
    </Form>
  );
}

export function RenameSheet({ name, onRename, onClose }) {
  const { t } = useTranslation('scenarios');

  function renameAndClose(newName) {
    onClose();
    if (newName !== name) onRename(newName);
  }

  return (
    <BottomSheet isVisible title={t('rename.title')} onClose={onClose}>
      <RenameForm name={name} onRename={renameAndClose} />
    </BottomSheet>
  );
}
