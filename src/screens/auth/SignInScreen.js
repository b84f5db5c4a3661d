import { loginSchema } from '@noonbell/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout.js';
import EmailField from '../../components/auth/EmailField.js';
import OrDivider from '../../components/auth/OrDivider.js';
import PasswordField from '../../components/auth/PasswordField.js';
import SsoStatusBanner from '../../components/auth/SsoStatusBanner.js';
import SubmitButton from '../../components/common/SubmitButton.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { ssoOutcomeCleared } from '../../store/auth/sso.slice.js';
import { selectEndReason } from '../../store/session/session.slice.js';
import { signInWithPassword } from '../../store/session/session.thunks.js';

export default function SignInScreen({ navigation }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const endReason = useSelector(selectEndReason);
    const form = useSchemaForm({
        schema: loginSchema,
        defaultValues: { email: '', password: '' },
        onSubmit(credentials) {
            dispatch(ssoOutcomeCleared());
            return dispatch(signInWithPassword(credentials));
        },
    });

    return (
        <AuthLayout title={t('auth.welcome')} subtitle={t('auth.subtitle')}>
            {endReason && <Banner tone="warning" message={t(`auth.endReason.${endReason}`)} />}
            <SsoStatusBanner />
            <EmailField
                form={form}
                enterKeyHint="next"
                submitBehavior="submit"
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
            <SubmitButton form={form} label={t('auth.signIn')} />
            <OrDivider />
            <Button
                variant="tonal"
                icon="domain"
                label={t('auth.continueWithSso')}
                onPress={() => navigation.navigate('Sso')}
            />
            <Button
                variant="text"
                label={t('auth.forgotPassword')}
                onPress={() =>
                    navigation.navigate('RequestCode', { email: form.getValues('email') })
                }
            />
        </AuthLayout>
    );
}
