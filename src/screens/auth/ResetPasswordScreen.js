import { passwordResetSchema } from '@noonbell/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout.js';
import CodeField from '../../components/auth/CodeField.js';
import EmailField from '../../components/auth/EmailField.js';
import NewPasswordField from '../../components/auth/NewPasswordField.js';
import ResendCodeButton from '../../components/auth/ResendCodeButton.js';
import DiscardGuard from '../../components/common/DiscardGuard.js';
import SubmitButton from '../../components/common/SubmitButton.js';
import IconButton from '../../components/ui/IconButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { resetPassword } from '../../store/auth/account.thunks.js';

export default function ResetPasswordScreen({ navigation, route }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { email, isCodeJustSent } = route.params;
    const form = useSchemaForm({
        schema: passwordResetSchema,
        defaultValues: { email, code: '', newPassword: '' },
        fieldsByErrorCode: { invalid_code: 'code', common_password: 'newPassword' },
        onSubmit: values => dispatch(resetPassword(values)),
    });

    return (
        <AuthLayout
            title={t('auth.reset.title')}
            subtitle={t('auth.reset.subtitle')}
            onBack={navigation.goBack}
        >
            <EmailField
                form={form}
                readOnly
                trailing={
                    <IconButton
                        variant="plain"
                        color="textSecondary"
                        icon="pencil-outline"
                        label={t('auth.reset.changeEmail')}
                        onPress={navigation.goBack}
                    />
                }
            />
            <CodeField form={form} nextFieldName="newPassword" />
            <NewPasswordField form={form} />
            <SubmitButton form={form} label={t('auth.reset.submit')} />
            <ResendCodeButton email={email} isCodeJustSent={isCodeJustSent} />
            <DiscardGuard form={form} />
        </AuthLayout>
    );
}
