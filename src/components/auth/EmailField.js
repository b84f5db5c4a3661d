import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import FormTextField from '../common/FormTextField.js';

/** The `email` field. Even when readOnly, it tells a password manager whose password to save. */
export default function EmailField(fieldProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <FormTextField
            name="email"
            label={t('auth.email')}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            inputStyle={fieldProps.readOnly && { color: colors.textSecondary }}
            {...fieldProps}
        />
    );
}
