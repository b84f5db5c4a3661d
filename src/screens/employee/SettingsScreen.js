import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import SignOutButton from '../../components/common/SignOutButton.js';
import NotificationToggles from '../../components/notifications/NotificationToggles.js';
import AccountRows from '../../components/profile/AccountRows.js';
import AppVersion from '../../components/profile/AppVersion.js';
import LanguageOptions from '../../components/profile/LanguageOptions.js';
import SectionHeader from '../../components/ui/SectionHeader.js';

export default function SettingsScreen() {
    const { t } = useTranslation();
    return (
        <ScreenLayout title={t('profile.settings.title')}>
            <SectionHeader title={t('profile.settings.notifications')} />
            <NotificationToggles />
            <SectionHeader title={t('profile.settings.language')} />
            <LanguageOptions />
            <SectionHeader title={t('profile.settings.account')} />
            <AccountRows />
            <SignOutButton />
            <AppVersion />
        </ScreenLayout>
    );
}
