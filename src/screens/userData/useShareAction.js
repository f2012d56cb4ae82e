import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/common';
import { useServices } from '../../hooks/useServices';

/** Returns `{ isBusy, onPress }` for a control that runs `shareItem(shareService)` and reports a failure. */
export function useShareAction(shareItem) {
  const { t } = useTranslation('userData');
  const { share } = useServices();
  const { showSnackbar } = useSnackbar();
  const [isBusy, setIsBusy] = useState(false);

  async function runShare() {
    setIsBusy(true);
    try {
      await shareItem(share);
    } catch {
      showSnackbar(t('shareFailed'));
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, onPress: runShare };
}
