import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@noonbell/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import PasswordField from './PasswordField.js';

/** The `newPassword` field, which ends a form and submits it. */
export default function NewPasswordField({ form }) {
    const { t } = useTranslation();
    return (
        <PasswordField
            form={form}
            name="newPassword"
            label={t('auth.newPassword')}
            hint={t('auth.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
        />
    );
}
