import { useTranslation } from 'react-i18next';
import AuthLayout from '../../components/auth/AuthLayout.js';
import SignOutButton from '../../components/common/SignOutButton.js';
import { useProfile } from '../../hooks/useProfile.js';

export default function NotLinkedScreen() {
    const { t } = useTranslation();
    const { email } = useProfile().account;
    return (
        <AuthLayout
            title={t('auth.notLinkedTitle')}
            subtitle={t('auth.notLinkedMessage', { email })}
        >
            <SignOutButton />
        </AuthLayout>
    );
}
