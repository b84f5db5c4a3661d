import { ssoCompanySchema } from '@noonbell/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout.js';
import SsoStatusBanner from '../../components/auth/SsoStatusBanner.js';
import FormTextField from '../../components/common/FormTextField.js';
import SubmitButton from '../../components/common/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { startSso } from '../../store/auth/sso.thunks.js';

export default function SsoScreen({ navigation }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const form = useSchemaForm({
        schema: ssoCompanySchema,
        defaultValues: { companyName: '' },
        fieldsByErrorCode: { sso_not_configured: 'companyName' },
        onSubmit: values => dispatch(startSso(values)),
    });

    return (
        <AuthLayout
            title={t('auth.sso.title')}
            subtitle={t('auth.sso.subtitle')}
            onBack={navigation.goBack}
        >
            <SsoStatusBanner />
            <FormTextField
                form={form}
                name="companyName"
                label={t('auth.sso.companyName')}
                hint={t('auth.sso.companyNameHint')}
                autoComplete="organization"
                autoCapitalize="words"
                autoCorrect={false}
                autoFocus
                enterKeyHint="go"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} icon="open-in-new" label={t('auth.sso.submit')} />
        </AuthLayout>
    );
}
