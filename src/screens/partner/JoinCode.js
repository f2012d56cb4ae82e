import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatInviteCode, parseInviteCode } from '../../../functions/shared/inviteCode';
import { Card, HeaderTitle, Hint, Notice } from '../../components/common';
import { FormScreen, TextField, useAppForm } from '../../components/forms';
import { useServices } from '../../hooks/useServices';
import { describeRefusal } from '../../utils/describeRefusal';

function createCodeSchema(t) {
  return z.object({
    code: z
      .string()
      .trim()
      .min(1, t('join.code.required'))
      .transform(parseInviteCode)
      .refine((code) => code !== null, t('join.code.invalid')),
  });
}

/** Asks for a code. `lookup` is the `useInviteLookup` result for the last submitted `code`. */
export function JoinCode({ code, lookup, onSubmit, onClose }) {
  const { t } = useTranslation('partner');
  const { clipboard } = useServices();
  const form = useAppForm({
    schema: createCodeSchema(t),
    mode: 'onSubmit',
    values: { code: code ? formatInviteCode(code) : '' },
  });
  const isLookupCurrent = parseInviteCode(form.watch('code')) === code;
  const status = isLookupCurrent ? lookup.status : 'idle';
  const submitCode = (values) => onSubmit(values.code);

  async function pasteCode() {
    form.setValue('code', await clipboard.readText());
    form.handleSubmit(submitCode)();
  }

  return (
    <FormScreen
      form={form}
      shouldSubmitOnDone
      hasDiscardPrompt={false}
      isBusy={status === 'loading'}
      submitLabel={t(status === 'slow' ? 'common:actions.retry' : 'common:actions.continue')}
      onSubmit={submitCode}
      onClose={onClose}
      headerContent={
        <HeaderTitle title={t('join.code.title')} subtitle={t('join.code.subtitle')} />
      }
    >
      <Card>
        <TextField
          name="code"
          label={t('invite.codeLabel')}
          hint={t('join.code.hint')}
          placeholder={t('join.code.placeholder')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          action={{ icon: 'content-paste', label: t('join.code.paste'), onPress: pasteCode }}
        />
        {status === 'refused' && <Notice tone="error" message={describeRefusal(lookup)} />}
        {status === 'slow' && (
          <Notice
            tone="warning"
            icon="timer-sand"
            title={t('join.code.slow')}
            message={t('call.message.slow')}
          />
        )}
      </Card>
      <Card>
        <Hint icon="help-circle-outline">{t('join.code.help')}</Hint>
      </Card>
    </FormScreen>
  );
}
