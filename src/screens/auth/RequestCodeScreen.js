import { passwordCodeRequestSchema } from '@noonbell/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout.js';
import EmailField from '../../components/auth/EmailField.js';
import SubmitButton from '../../components/common/SubmitButton.js';
import Button from '../../components/ui/Button.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { requestPasswordCode } from '../../store/auth/account.thunks.js';

export default function RequestCodeScreen({ navigation, route }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const form = useSchemaForm({
        schema: passwordCodeRequestSchema,
        defaultValues: { email: route.params.email },
        async onSubmit({ email }) {
            await dispatch(requestPasswordCode(email));
            navigation.navigate('ResetPassword', { email, isCodeJustSent: true });
        },
    });
    // The system may have killed the app while the person was reading their mail.
    const enterExistingCode = form.handleSubmit(({ email }) =>
        navigation.navigate('ResetPassword', { email, isCodeJustSent: false }),
    );

    return (
        <AuthLayout
            title={t('auth.request.title')}
            subtitle={t('auth.request.subtitle')}
            onBack={navigation.goBack}
        >
            <EmailField form={form} autoFocus enterKeyHint="send" onSubmitEditing={form.submit} />
            <SubmitButton form={form} label={t('auth.request.submit')} />
            <Button variant="text" label={t('auth.request.hasCode')} onPress={enterExistingCode} />
        </AuthLayout>
    );
}
