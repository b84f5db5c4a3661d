import { loginSchema } from '@noonbell/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout.js';
import PasswordField from '../../components/auth/PasswordField.js';
import FormError from '../../components/common/FormError.js';
import FormTextField from '../../components/common/FormTextField.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { selectEndReason } from '../../store/session/session.slice.js';
import { signInWithPassword } from '../../store/session/session.thunks.js';

export default function SignInScreen() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const endReason = useSelector(selectEndReason);
    const form = useSchemaForm({
        schema: loginSchema,
        defaultValues: { email: '', password: '' },
        onSubmit: credentials => dispatch(signInWithPassword(credentials)),
    });

    return (
        <AuthLayout title={t('auth.welcome')} subtitle={t('auth.subtitle')}>
            {endReason && <Banner tone="warning" message={t(`auth.endReason.${endReason}`)} />}
            <FormTextField
                form={form}
                name="email"
                label={t('auth.email')}
                inputMode="email"
                autoComplete="username"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
                form={form}
                name="password"
                label={t('auth.password')}
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={form.submit}
            />
            <FormError form={form} />
            <Button
                label={t('auth.signIn')}
                isLoading={form.formState.isSubmitting}
                onPress={form.submit}
            />
        </AuthLayout>
    );
}
