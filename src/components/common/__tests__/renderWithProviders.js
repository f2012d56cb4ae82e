import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../../../i18n';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { SnackbarProvider } from '../SnackbarProvider';

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode="light">
        <SnackbarProvider>{children}</SnackbarProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

export function renderWithProviders(element) {
  return render(element, { wrapper: Providers });
}
