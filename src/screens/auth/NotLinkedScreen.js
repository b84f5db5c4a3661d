import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout.js';
import SignOutButton from '../../components/common/SignOutButton.js';
import { selectUnlinkedEmail } from '../../store/auth/sso.slice.js';
import { selectProfile } from '../../store/session/session.slice.js';

export default function NotLinkedScreen() {
    const { t } = useTranslation();
    const email = useSelector(
        state => selectProfile(state)?.account.email ?? selectUnlinkedEmail(state),
    );
    return (
        <AuthLayout
            title={t('auth.notLinked.title')}
            subtitle={t('auth.notLinked.subtitle', { email })}
        >
            <SignOutButton />
        </AuthLayout>
    );
}
