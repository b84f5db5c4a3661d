import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import i18n from '../../../src/i18n/i18n.js';
import { lightTheme } from '../../../src/theme/theme.js';

function Providers({ children }) {
    return (
        <I18nextProvider i18n={i18n}>
            <ThemeProvider theme={lightTheme}>{children}</ThemeProvider>
        </I18nextProvider>
    );
}

export function renderWithTheme(element) {
    return render(element, { wrapper: Providers });
}
